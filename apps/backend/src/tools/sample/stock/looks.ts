import type { Colour, Style } from "@antique-show/types";

interface Look {
  /** How a title in this style begins. */
  eras: readonly string[];
  /** Styles that the same dealer would also carry. */
  kin: readonly Style[];
  /** The colours that it is known for. */
  palette: readonly Colour[];
}

export const LOOKS: Record<Style, Look> = {
  farmhouse: {
    eras: ["Farmhouse", "1920s farmhouse", "Country"],
    kin: ["rustic", "folk", "french"],
    palette: ["white", "cream", "beige", "brown", "blue"],
  },
  rustic: {
    eras: ["Rustic", "1930s", "Hill Country"],
    kin: ["farmhouse", "western", "industrial"],
    palette: ["brown", "beige", "green", "red"],
  },
  industrial: {
    eras: ["Industrial", "Machine Age", "1940s"],
    kin: ["rustic", "minimalist", "casual"],
    palette: ["black", "grey", "brown", "silver"],
  },
  "mid-century": {
    eras: ["Mid-century", "1950s", "1960s"],
    kin: ["retro", "minimalist", "glam"],
    palette: ["orange", "teal", "yellow", "brown", "green"],
  },
  "art-deco": {
    eras: ["Art Deco", "1920s", "1930s"],
    kin: ["glam", "formal", "art-nouveau"],
    palette: ["black", "green", "gold", "silver"],
  },
  "art-nouveau": {
    eras: ["Art Nouveau", "1900s"],
    kin: ["romantic", "victorian", "art-deco"],
    palette: ["green", "teal", "purple", "gold"],
  },
  victorian: {
    eras: ["Victorian", "Edwardian", "1890s"],
    kin: ["romantic", "gothic", "formal"],
    palette: ["black", "red", "purple", "cream"],
  },
  french: {
    eras: ["French", "1920s French", "Provençal"],
    kin: ["romantic", "classic", "farmhouse"],
    palette: ["cream", "blue", "grey", "gold"],
  },
  classic: {
    eras: ["Classic", "1940s", "1950s"],
    kin: ["formal", "french", "casual"],
    palette: ["navy", "brown", "cream", "black", "red"],
  },
  coastal: {
    eras: ["Coastal", "1950s seaside", "Nautical"],
    kin: ["casual", "bohemian", "classic"],
    palette: ["white", "blue", "navy", "teal", "beige"],
  },
  bohemian: {
    eras: ["Bohemian", "1970s"],
    kin: ["folk", "western", "casual"],
    palette: ["orange", "brown", "teal", "red"],
  },
  western: {
    eras: ["Western", "1950s Western", "Southwestern"],
    kin: ["rustic", "bohemian", "casual"],
    palette: ["teal", "brown", "silver", "beige"],
  },
  minimalist: {
    eras: ["Modernist", "Scandinavian", "1980s"],
    kin: ["casual", "mid-century", "classic"],
    palette: ["black", "white", "grey", "beige", "silver"],
  },
  glam: {
    eras: ["Hollywood", "1950s", "1980s"],
    kin: ["formal", "art-deco", "retro"],
    palette: ["gold", "black", "silver", "pink"],
  },
  romantic: {
    eras: ["1920s", "1930s", "1940s"],
    kin: ["victorian", "french", "bohemian"],
    palette: ["pink", "cream", "white", "purple"],
  },
  retro: {
    eras: ["Retro", "1960s", "1970s"],
    kin: ["mid-century", "casual", "glam"],
    palette: ["red", "yellow", "orange", "teal", "pink"],
  },
  folk: {
    eras: ["Folk", "Handmade", "Americana"],
    kin: ["bohemian", "farmhouse", "rustic"],
    palette: ["red", "blue", "yellow", "green"],
  },
  asian: {
    eras: ["Chinese export", "Chinoiserie", "1930s Shanghai"],
    kin: ["art-deco", "classic", "bohemian"],
    palette: ["red", "green", "blue", "black"],
  },
  casual: {
    eras: ["Vintage", "1980s", "1990s"],
    kin: ["minimalist", "retro", "classic"],
    palette: ["blue", "white", "black", "brown", "grey"],
  },
  formal: {
    eras: ["1930s", "1950s", "Estate"],
    kin: ["classic", "glam", "art-deco"],
    palette: ["black", "white", "navy", "silver", "gold"],
  },
  gothic: {
    eras: ["Gothic Revival", "Gothic"],
    kin: ["victorian", "romantic"],
    palette: ["black", "red", "purple", "silver"],
  },
};

/** The colours that a pattern sets beside each main colour. */
export const COMPANIONS: Record<Colour, readonly Colour[]> = {
  black: ["white", "gold", "red", "grey"],
  white: ["navy", "blue", "black", "green"],
  grey: ["white", "black", "pink"],
  cream: ["brown", "red", "green", "navy"],
  beige: ["brown", "black", "white", "navy"],
  brown: ["cream", "orange", "beige", "teal"],
  red: ["cream", "navy", "black", "gold"],
  pink: ["white", "grey", "green"],
  orange: ["brown", "cream", "teal"],
  yellow: ["white", "navy", "brown"],
  green: ["cream", "gold", "pink"],
  teal: ["cream", "orange", "gold"],
  blue: ["white", "navy", "yellow"],
  navy: ["white", "red", "gold"],
  purple: ["cream", "gold", "pink"],
  gold: ["black", "cream"],
  silver: ["black", "blue"],
};
