import type { Kind, Style } from "@antique-show/types";

import type { MediumName } from "./media.ts";

/** One sort of piece, with a drawing of its own. */
export interface Design {
  kind: Kind;
  /** How its title ends, when the kind alone will not do. */
  noun?: string;
  styles: readonly Style[];
  media: readonly MediumName[];
  /** The usual range in dollars, before the medium's worth. */
  price: readonly [low: number, high: number];
  /** Where its other colours come from: a metal setting or a pattern. */
  trim?: "metal" | "pattern";
  menswear?: true;
}
