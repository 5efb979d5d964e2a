import type { Colour, Material, Style } from "@antique-show/types";

import type { Question } from "./question.ts";

export const SUBJECT: Question<"outfit" | "other"> = {
  wordings: ["a photo of {}"],
  looks: {
    outfit: [
      "a person wearing an outfit",
      "a dress",
      "a mirror selfie of an outfit",
      "clothes laid on a bed",
      "a shirt",
      "a jacket",
      "trousers",
    ],
    other: [
      "a room",
      "furniture",
      "an object",
      "jewellery",
      "a landscape",
      "food",
      "an animal",
      "a building",
      "a blank wall",
      "a rug",
      "a painting",
      "a bed",
      "a vehicle",
      "a page of text",
    ],
  },
};

export const OUTFIT_STYLE: Question<Style> = {
  wordings: ["a person wearing {}", "{}"],
  looks: {
    casual: [
      "a casual everyday outfit",
      "a t-shirt and jeans",
      "a hoodie and sneakers",
      "shorts and a t-shirt",
      "a casual jacket and jeans",
      "a denim outfit",
      "sportswear",
      "a casual sweater and trousers",
    ],
    formal: [
      "a formal suit and tie",
      "a tuxedo",
      "a formal evening gown",
      "a business suit",
      "an elegant cocktail dress",
    ],
    classic: [
      "a classic elegant outfit",
      "a tailored trench coat",
      "a quiet luxury old money outfit",
      "a tailored wool coat",
      "a preppy blazer and chinos",
      "a blouse and tailored trousers",
    ],
    glam: [
      "a glamorous party outfit",
      "a sparkly sequin dress",
      "a glamorous fur coat",
      "a shiny metallic mini dress",
    ],
    romantic: [
      "a romantic feminine outfit",
      "a pastel dress with ruffles and bows",
      "a delicate lace dress",
      "a cottagecore floral dress",
      "a girly pink coquette outfit",
    ],
    bohemian: [
      "a bohemian outfit",
      "a boho printed maxi dress",
      "a hippie outfit with fringe",
      "a boho patterned maxi skirt",
    ],
    western: [
      "a western cowboy outfit",
      "a cowgirl outfit with cowboy boots and hat",
      "a western shirt with a big belt buckle",
    ],
    retro: [
      "a retro vintage outfit",
      "a 1950s rockabilly swing dress",
      "a 1970s retro outfit",
      "a grandpa style patterned knit vest",
    ],
    gothic: [
      "a gothic outfit",
      "a black goth dress with a corset",
      "a punk outfit with studs and chains",
    ],
    minimalist: ["a minimalist outfit with clean lines"],
  },
};

export const OUTFIT_MATERIAL: Question<Material> = {
  wordings: ["a photo of {} clothing", "a {} dress"],
  looks: {
    leather: ["leather", "suede"],
    denim: ["denim"],
    lace: ["lace"],
    satin: ["satin"],
    silk: ["silk"],
    chiffon: ["chiffon"],
    velvet: ["velvet"],
    knit: ["knitted"],
    wool: ["wool"],
    cotton: ["cotton"],
    linen: ["linen"],
    sequin: ["sequin"],
    fur: ["fur"],
  },
};

export const OUTFIT_COLOUR: Question<Colour> = {
  wordings: ["a person wearing {} clothes", "a {} outfit", "{} clothing"],
  looks: {
    black: ["black"],
    white: ["white"],
    grey: ["grey"],
    cream: ["cream"],
    beige: ["beige", "camel"],
    brown: ["brown"],
    red: ["red", "burgundy"],
    pink: ["pink"],
    orange: ["orange"],
    yellow: ["yellow"],
    green: ["green", "olive green"],
    teal: ["teal"],
    blue: ["blue", "light blue"],
    navy: ["navy blue"],
    purple: ["purple"],
    gold: ["metallic gold"],
    silver: ["metallic silver"],
  },
};
