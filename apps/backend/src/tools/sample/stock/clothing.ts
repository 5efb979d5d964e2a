import type { Design } from "./design.ts";

export const CLOTHING = {
  dress: {
    kind: "dress",
    noun: "swing dress",
    styles: ["retro", "mid-century", "romantic", "glam", "formal"],
    media: ["cotton", "silk", "satin"],
    price: [70, 320],
    trim: "pattern",
  },
  jacket: {
    kind: "jacket",
    styles: ["western", "casual", "rustic", "industrial"],
    media: ["denim", "hide"],
    price: [85, 380],
    menswear: true,
  },
  kimono: {
    kind: "kimono",
    noun: "robe",
    styles: ["asian", "bohemian", "art-deco"],
    media: ["silk"],
    price: [90, 420],
    trim: "pattern",
  },
} satisfies Record<string, Design>;
