/** Each tag, with the other words that mean it. Case, accents, hyphens and plurals fold anyway. */

export const STYLE_WORDS = {
  farmhouse: ["farm", "farm house", "country", "primitive", "shaker", "cottage"],
  rustic: ["lodge", "cabin", "adirondack"],
  industrial: ["loft", "factory"],
  "mid-century": ["midcentury", "mid century modern", "mcm", "danish modern", "atomic"],
  "art-deco": ["deco", "artdeco", "gatsby", "flapper"],
  "art-nouveau": ["nouveau", "jugendstil"],
  victorian: ["edwardian", "eastlake"],
  french: ["french country", "provincial", "provencal", "rococo", "louis xv", "louis xvi"],
  classic: ["traditional", "georgian", "regency", "federal", "chippendale", "preppy"],
  coastal: ["nautical", "beach", "seaside"],
  bohemian: ["boho", "boho chic", "hippie"],
  western: ["cowboy", "cowgirl", "southwestern", "southwest", "rodeo"],
  minimalist: ["minimal", "modernist", "scandinavian"],
  glam: ["glamour", "glamorous", "hollywood regency"],
  romantic: ["shabby chic", "feminine"],
  retro: ["kitsch", "mod", "rockabilly"],
  folk: ["folksy", "americana"],
  asian: ["chinoiserie", "chinese", "japanese"],
  casual: ["everyday"],
  formal: ["evening", "black tie", "dressy"],
  gothic: ["goth"],
} as const;

export const COLOUR_WORDS = {
  black: ["ebony", "jet"],
  white: [],
  grey: ["gray", "charcoal", "slate"],
  cream: ["ivory", "off white", "ecru"],
  beige: ["tan", "khaki", "camel", "taupe", "sand"],
  brown: ["chocolate", "cognac", "bronze", "copper"],
  red: ["burgundy", "crimson", "maroon", "scarlet", "ruby", "oxblood"],
  pink: ["blush", "fuchsia", "magenta"],
  orange: ["coral", "rust", "terracotta", "peach", "amber"],
  yellow: ["mustard", "lemon"],
  green: ["olive", "emerald", "sage", "jade", "mint"],
  teal: ["turquoise", "aqua"],
  blue: ["cobalt", "sapphire", "sky blue", "royal blue"],
  navy: ["navy blue", "indigo", "dark blue"],
  purple: ["violet", "lavender", "lilac", "plum", "amethyst", "mauve"],
  gold: ["golden", "gilt", "gold tone", "rose gold", "yellow gold"],
  silver: ["silver tone", "chrome", "platinum", "white gold"],
} as const;

export const MATERIAL_WORDS = {
  wood: [
    "wooden",
    "oak",
    "pine",
    "walnut",
    "mahogany",
    "teak",
    "maple",
    "rosewood",
    "elm",
    "cherrywood",
    "cedar",
    "birch",
    "beech",
    "cypress",
  ],
  iron: ["cast iron", "wrought iron"],
  steel: ["stainless steel"],
  metal: ["tin", "pewter", "zinc", "aluminium", "aluminum"],
  brass: ["bronze"],
  copper: [],
  silver: ["sterling", "sterling silver", "silver plate"],
  gold: ["gilt", "gold plated", "gold filled", "rose gold", "yellow gold", "white gold"],
  pearl: ["mother of pearl"],
  glass: ["crystal"],
  rhinestone: ["diamante"],
  enamel: ["enamelled", "enameled", "cloisonne"],
  plastic: ["bakelite", "lucite", "celluloid", "acrylic", "acetate", "resin"],
  ceramic: ["porcelain", "stoneware", "ironstone", "earthenware", "clay"],
  stone: [
    "marble",
    "gemstone",
    "turquoise",
    "onyx",
    "jade",
    "garnet",
    "amethyst",
    "agate",
    "opal",
    "topaz",
    "quartz",
    "citrine",
    "peridot",
    "lapis",
    "tourmaline",
    "sodalite",
    "marcasite",
    "emerald",
    "sapphire",
    "diamond",
  ],
  shell: [],
  wicker: ["rattan", "bamboo", "cane"],
  straw: ["raffia", "jute", "sisal"],
  leather: ["suede"],
  denim: [],
  lace: [],
  satin: [],
  silk: [],
  chiffon: [],
  velvet: [],
  knit: ["knitted", "crochet"],
  wool: ["woollen", "woolen", "cashmere", "tweed", "felt"],
  cotton: [],
  linen: [],
  sequin: ["sequinned", "sequined"],
  fur: ["faux fur", "mink"],
  paper: [],
  canvas: [],
} as const;

export const CATEGORY_WORDS = {
  jewellery: ["jewelry", "jewelery", "jewellry", "jewel"],
  scarves: [],
  accessories: [],
  clothing: ["clothes", "apparel"],
  tables: [],
  seating: ["seat"],
  storage: [],
  beds: [],
  lighting: [],
  rugs: [],
  textiles: ["bedding"],
  ceramics: ["pottery", "china"],
  glassware: ["barware"],
  silverware: [],
  mirrors: [],
  clocks: [],
  art: ["artwork", "wall art"],
  decor: ["decoration", "ornament"],
  garden: [],
} as const;

export type Style = keyof typeof STYLE_WORDS;
export type Colour = keyof typeof COLOUR_WORDS;
export type Material = keyof typeof MATERIAL_WORDS;
export type Category = keyof typeof CATEGORY_WORDS;

export const STYLES = Object.keys(STYLE_WORDS) as readonly Style[];
export const COLOURS = Object.keys(COLOUR_WORDS) as readonly Colour[];
export const MATERIALS = Object.keys(MATERIAL_WORDS) as readonly Material[];
export const CATEGORIES = Object.keys(CATEGORY_WORDS) as readonly Category[];

/** What Style match may suggest. */
export const STYLE_MATCH_CATEGORIES: readonly Category[] = ["jewellery", "scarves", "accessories"];
/** What Room match leaves out. */
export const WEARABLE_CATEGORIES: readonly Category[] = [...STYLE_MATCH_CATEGORIES, "clothing"];
