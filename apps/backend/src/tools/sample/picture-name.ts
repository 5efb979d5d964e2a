import { type Colour, COLOURS, type Material, MATERIALS } from "@antique-show/types";
import { z } from "zod";

import { type Shape, SHAPES } from "./stock/designs.ts";

export const VARIANTS = 6;

export interface Picture {
  shape: Shape;
  material: Material;
  /** The main colour, then up to two more. */
  colours: Colour[];
  variant: number;
}

const pictureSchema = z.object({
  shape: z.enum(SHAPES),
  material: z.enum(MATERIALS),
  colours: z.array(z.enum(COLOURS)).min(1).max(3),
  variant: z.coerce.number().lt(VARIANTS),
});

export function pictureUrl({ shape, material, colours, variant }: Picture): string {
  return `/photos/sample/${shape}-${material}-${colours.join("-")}-${variant}.webp`;
}

/** Reads a file name such as `locket-enamel-teal-gold-2.webp`. */
export function readPictureName(name: string): Picture | undefined {
  const [, shape, material, colours, variant] =
    /^([a-z]+)-([a-z]+)-([a-z-]{1,30})-(\d)\.webp$/.exec(name) ?? [];
  return pictureSchema.safeParse({ shape, material, colours: colours?.split("-"), variant }).data;
}
