import type { Colour, Material, Style } from "@antique-show/types";

/** What a piece is made of. */
export interface Medium {
  material: Material;
  /** The colours that it comes in, each as a dealer would put it on a ticket. */
  words: Partial<Record<Colour, string>>;
  /** How dear it is beside other media. */
  worth: number;
  /** Styles from before it was invented, or that never used it. */
  never?: readonly Style[];
}

const DYES = {
  black: "black",
  white: "white",
  grey: "grey",
  cream: "ivory",
  beige: "camel",
  brown: "chocolate",
  red: "crimson",
  pink: "blush",
  orange: "rust",
  yellow: "mustard",
  green: "green",
  teal: "teal",
  blue: "blue",
  navy: "navy",
  purple: "plum",
};
const LUSTRES = { ...DYES, gold: "gold", silver: "silver" };
const EARLY: Style[] = ["victorian", "art-nouveau", "gothic", "french", "farmhouse", "rustic"];

function dyed(material: Material, worth: number, name: string = material, dyes = DYES): Medium {
  const words = Object.entries(dyes).map(([colour, dye]) => [colour, `${dye} ${name}`] as const);
  return { material, worth, words: Object.fromEntries(words) };
}

export const MEDIA = {
  gem: {
    material: "stone",
    worth: 1.6,
    words: {
      black: "onyx",
      white: "moonstone",
      grey: "grey agate",
      beige: "picture jasper",
      brown: "tiger’s eye",
      red: "garnet",
      pink: "rose quartz",
      orange: "carnelian",
      yellow: "citrine",
      green: "jade",
      teal: "turquoise",
      blue: "lapis",
      navy: "sodalite",
      purple: "amethyst",
    },
  },
  desertStone: {
    material: "stone",
    worth: 1.5,
    words: { teal: "turquoise", red: "red jasper", black: "onyx", blue: "lapis", white: "howlite" },
  },
  pearl: {
    material: "pearl",
    worth: 1.4,
    words: { white: "pearl", cream: "cream pearl", grey: "grey pearl", pink: "pink pearl" },
  },
  shell: {
    material: "shell",
    worth: 1,
    words: { beige: "shell", pink: "conch shell", brown: "sardonyx shell" },
  },
  gold: { material: "gold", worth: 1.7, words: { gold: "gold-filled" } },
  sterling: { material: "silver", worth: 1.2, words: { silver: "sterling" } },
  glass: dyed("glass", 0.7, "glass", {
    ...DYES,
    white: "milk",
    beige: "champagne",
    blue: "cobalt",
    orange: "amber",
    yellow: "lemon",
    brown: "smoky",
  }),
  rhinestone: {
    ...dyed("rhinestone", 0.8, "rhinestone", {
      ...DYES,
      beige: "champagne",
      orange: "amber",
      yellow: "lemon",
      brown: "topaz",
    }),
    never: EARLY,
  },
  enamel: dyed("enamel", 1),
  lucite: { ...dyed("plastic", 0.7, "Lucite"), never: [...EARLY, "art-deco"] },
  bakelite: {
    material: "plastic",
    worth: 1.3,
    never: EARLY,
    words: {
      yellow: "butterscotch Bakelite",
      red: "cherry Bakelite",
      green: "spinach Bakelite",
      black: "black Bakelite",
      orange: "pumpkin Bakelite",
      brown: "root beer Bakelite",
    },
  },
  silk: dyed("silk", 1.3, "silk", LUSTRES),
  satin: dyed("satin", 1, "satin", LUSTRES),
  chiffon: dyed("chiffon", 0.8),
  velvet: dyed("velvet", 1.2),
  lace: {
    material: "lace",
    worth: 1.2,
    words: { black: "black lace", white: "white lace", cream: "ecru lace" },
  },
  sequin: { ...dyed("sequin", 1.1, "sequinned", LUSTRES), never: EARLY },
  wool: dyed("wool", 1),
  felt: dyed("wool", 1, "felt"),
  hatFelt: {
    material: "wool",
    worth: 1.2,
    words: {
      black: "black felt",
      grey: "grey felt",
      beige: "fawn felt",
      brown: "brown felt",
      cream: "silverbelly felt",
      navy: "navy felt",
    },
  },
  cotton: dyed("cotton", 0.7),
  linen: dyed("linen", 0.9),
  denim: { material: "denim", worth: 0.8, words: { blue: "faded denim", navy: "indigo denim" } },
  leather: dyed("leather", 1.2, "leather", {
    ...DYES,
    beige: "tan",
    brown: "cognac",
    red: "oxblood",
  }),
  strap: {
    material: "leather",
    worth: 1.2,
    words: {
      black: "black-strap",
      brown: "cognac-strap",
      beige: "tan-strap",
      navy: "navy-strap",
      green: "green-strap",
      red: "oxblood-strap",
      grey: "grey-strap",
      white: "white-strap",
    },
  },
  hide: {
    material: "leather",
    worth: 1.3,
    words: { brown: "saddle leather", black: "black leather", beige: "tan suede" },
  },
  straw: { material: "straw", worth: 0.8, words: { beige: "straw", cream: "bleached straw" } },
  oak: {
    material: "wood",
    worth: 1.1,
    words: { brown: "oak", beige: "bleached oak" },
    never: ["mid-century", "retro", "glam"],
  },
  pine: {
    material: "wood",
    worth: 0.8,
    words: { brown: "longleaf pine", beige: "scrubbed pine" },
    never: ["victorian", "classic", "art-deco", "gothic"],
  },
  walnut: { material: "wood", worth: 1.3, words: { brown: "walnut" }, never: ["coastal"] },
  teak: { material: "wood", worth: 1.2, words: { brown: "teak" }, never: [...EARLY, "art-deco"] },
  painted: {
    material: "wood",
    worth: 0.9,
    words: {
      white: "whitewashed",
      cream: "cream-painted",
      grey: "grey-painted",
      green: "green-painted",
      blue: "blue-painted",
      red: "barn red",
      black: "ebonised",
    },
    never: ["mid-century"],
  },
  lacquer: {
    material: "wood",
    worth: 1.3,
    words: { black: "black lacquer", red: "red lacquer" },
    never: [...EARLY, "coastal", "folk", "western"],
  },
  giltwood: {
    material: "wood",
    worth: 1.4,
    words: { gold: "giltwood", silver: "silver-leaf" },
    never: ["farmhouse", "rustic", "coastal"],
  },
  iron: {
    material: "iron",
    worth: 0.9,
    words: { black: "iron", white: "white-painted iron", green: "green-painted iron" },
  },
  brass: { material: "brass", worth: 1.1, words: { gold: "brass" } },
  copper: { material: "copper", worth: 1.1, words: { orange: "copper" } },
  zinc: { material: "metal", worth: 0.7, words: { grey: "zinc" } },
  enamelled: dyed("enamel", 0.9, "enamelled"),
  marble: {
    material: "stone",
    worth: 1.4,
    words: { white: "marble", black: "black marble", grey: "grey marble" },
  },
  pottery: dyed("ceramic", 0.9, "glazed"),
  porcelain: dyed("ceramic", 1.2, "porcelain"),
  stoneware: {
    material: "ceramic",
    worth: 1,
    words: { grey: "salt-glazed", cream: "stoneware", beige: "stoneware" },
  },
  ironstone: { material: "ceramic", worth: 1, words: { white: "ironstone", cream: "creamware" } },
  oil: {
    material: "canvas",
    worth: 1.3,
    words: {
      green: "spring",
      blue: "bluebonnet",
      orange: "autumn",
      yellow: "harvest",
      purple: "twilight",
    },
  },
  paper: { material: "paper", worth: 0.7, words: DYES },
} satisfies Record<string, Medium>;

export type MediumName = keyof typeof MEDIA;
