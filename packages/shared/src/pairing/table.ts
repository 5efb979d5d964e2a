import type { Category, Colour, Material, Style } from "@antique-show/types";

export const METALS = ["gold", "silver"] as const;
export const OCCASIONS = ["day", "work", "party", "wedding"] as const;

export type Metal = (typeof METALS)[number];
export type Occasion = (typeof OCCASIONS)[number];

/**
 * For each look, the styles of vintage piece that suit it, best first. A complement is better than
 * a twin: a piece that is tagged with both twins tops the list whatever its colour.
 */
export const STYLES_FOR_LOOK: Record<Style, readonly [Style, ...Style[]]> = {
  casual: ["mid-century", "folk", "romantic", "western"],
  formal: ["art-deco", "victorian", "classic"],
  classic: ["mid-century", "french"],
  glam: ["french", "art-deco", "victorian"],
  minimalist: ["art-deco", "retro"],
  romantic: ["art-nouveau", "folk", "victorian"],
  bohemian: ["western", "folk"],
  western: ["bohemian", "rustic", "folk"],
  retro: ["french", "romantic"],
  gothic: ["art-nouveau", "art-deco", "victorian"],
  victorian: ["romantic", "gothic", "art-nouveau", "classic"],
  "art-deco": ["glam", "formal", "classic", "retro"],
  "art-nouveau": ["romantic", "victorian", "bohemian", "art-deco"],
  "mid-century": ["retro", "minimalist", "classic", "glam"],
  french: ["classic", "romantic", "art-nouveau", "art-deco"],
  coastal: ["classic", "bohemian", "casual", "retro"],
  folk: ["bohemian", "western", "rustic", "romantic"],
  asian: ["art-deco", "art-nouveau", "minimalist", "bohemian"],
  farmhouse: ["folk", "rustic", "romantic", "western"],
  rustic: ["western", "folk", "bohemian"],
  industrial: ["minimalist", "mid-century", "gothic", "art-deco"],
};

/** For each occasion, the styles that belong there, best first. */
export const STYLES_FOR_OCCASION: Record<Occasion, readonly [Style, Style, ...Style[]]> = {
  day: ["casual", "bohemian", "retro", "folk", "western", "rustic", "coastal", "minimalist"],
  work: ["classic", "minimalist", "mid-century"],
  party: ["glam", "art-deco"],
  wedding: ["romantic", "victorian", "art-nouveau", "formal"],
};

/** For each colour of cloth, the metal that suits it and the colours that set it off, best first. */
export const FOR_COLOUR: Record<Colour, { metal: Metal; contrasts: readonly Colour[] }> = {
  black: { metal: "silver", contrasts: ["red", "cream"] },
  white: { metal: "gold", contrasts: ["teal", "red"] },
  grey: { metal: "silver", contrasts: ["pink", "yellow"] },
  cream: { metal: "gold", contrasts: ["brown", "green"] },
  beige: { metal: "gold", contrasts: ["navy", "red"] },
  brown: { metal: "gold", contrasts: ["teal", "cream"] },
  red: { metal: "gold", contrasts: ["black", "cream"] },
  pink: { metal: "silver", contrasts: ["green", "navy"] },
  orange: { metal: "gold", contrasts: ["blue", "teal"] },
  yellow: { metal: "gold", contrasts: ["navy", "purple"] },
  green: { metal: "gold", contrasts: ["pink", "cream"] },
  teal: { metal: "silver", contrasts: ["orange", "cream"] },
  blue: { metal: "silver", contrasts: ["orange", "brown"] },
  navy: { metal: "gold", contrasts: ["red", "cream"] },
  purple: { metal: "silver", contrasts: ["green", "yellow"] },
  gold: { metal: "gold", contrasts: ["black", "green"] },
  silver: { metal: "silver", contrasts: ["navy", "purple"] },
};

/** For a cloth, what else to look for. Materials only break ties. */
export const MATERIALS_FOR_CLOTH: Partial<Record<Material, readonly Material[]>> = {
  denim: ["leather", "stone"],
  lace: ["pearl"],
  satin: ["pearl", "rhinestone", "silk"],
  silk: ["pearl"],
  chiffon: ["pearl", "silk"],
  velvet: ["rhinestone"],
  sequin: ["rhinestone"],
  fur: ["pearl", "rhinestone"],
  knit: ["wool", "leather"],
  wool: ["leather", "silk"],
  linen: ["straw", "shell"],
};

/** What suits any room, for a photo that shows no furnishings. */
export const FOR_ANY_ROOM: readonly Category[] = ["lighting", "art", "decor"];
