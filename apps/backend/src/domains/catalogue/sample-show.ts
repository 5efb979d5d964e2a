import type { Catalogue } from "@antique-show/types";

export const SAMPLE_SHOW = Symbol("SAMPLE_SHOW");

/** What is served until a show is published. */
export interface SampleShow {
  /** Changes whenever `create` would give other dates. */
  versionAt: (now: number) => number;
  create: (options: { now: number }) => Catalogue;
  /** A WebP picture, or nothing for a name that the sample never uses. */
  drawPicture: (name: string) => Promise<Buffer | undefined>;
}
