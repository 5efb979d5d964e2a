import { ACCESSORIES } from "./accessories.ts";
import { CLOTHING } from "./clothing.ts";
import type { Design } from "./design.ts";
import { FURNITURE } from "./furniture.ts";
import { HOUSEWARES } from "./housewares.ts";
import { JEWELLERY } from "./jewellery.ts";
import { SCARVES } from "./scarves.ts";

const ALL = { ...JEWELLERY, ...SCARVES, ...ACCESSORIES, ...CLOTHING, ...FURNITURE, ...HOUSEWARES };

export type Shape = keyof typeof ALL;

export const DESIGNS: Record<Shape, Design> = ALL;
export const SHAPES = Object.keys(DESIGNS) as readonly Shape[];
