import type { Catalogue } from "@antique-show/types";

/** What is served until a show is published. A class, so that Nest can inject it by type. */
export abstract class SampleShow {
  /** Changes whenever `create` would give other dates. */
  abstract versionAt: (now: number) => number;
  abstract create: (options: { now: number }) => Catalogue;
  /** A WebP picture, or nothing for a name that the sample never uses. */
  abstract drawPicture: (name: string) => Promise<Buffer | undefined>;
}
