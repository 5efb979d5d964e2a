import type { Category, Kind, Style } from "@antique-show/types";

/** Everyday nouns that are too wide to tag a piece with. */
export const LOOSE_NOUNS = new Map<string, { many: string; members: (Category | Kind)[] }>([
  ["furniture", { many: "pieces of furniture", members: ["tables", "seating", "storage", "beds"] }],
  ["kitchenware", { many: "kitchen pieces", members: ["ceramics", "glassware", "silverware"] }],
  ["glasses", { many: "glasses", members: ["goblet", "tumbler", "wine glass"] }],
  ["cup", { many: "cups", members: ["teacup", "mug", "tea set", "goblet"] }],
  ["linens", { many: "linens", members: ["textiles"] }],
  ["picture", { many: "pictures", members: ["art"] }],
  ["drawers", { many: "chests of drawers", members: ["chest of drawers", "dresser"] }],
  ["bling", { many: "jewellery pieces", members: ["jewellery"] }],
]);

const MOODS: [words: string, styles: Style[]][] = [
  ["sparkly glitzy shiny flashy", ["glam"]],
  ["elegant classy", ["formal", "classic"]],
  ["ornate", ["victorian", "french"]],
  ["modern contemporary sleek", ["minimalist", "mid-century"]],
  ["simple plain understated", ["minimalist"]],
  ["funky groovy quirky 1970s 1980s", ["retro"]],
  ["beachy", ["coastal"]],
  ["ranch texan", ["western"]],
  ["weathered distressed", ["rustic", "farmhouse"]],
  ["spooky witchy moody", ["gothic"]],
  ["girly dainty", ["romantic"]],
  ["oriental", ["asian"]],
  ["parisian", ["french"]],
  ["1920s 1930s", ["art-deco"]],
  ["1950s 1960s", ["mid-century"]],
];

/** Moods and decades, with the styles that come closest. */
export const LOOSE_STYLES = new Map(
  MOODS.flatMap(([words, styles]) => words.split(" ").map((word) => [word, styles] as const))
);
