import { type Analysis, type PhotoMode, readTags, type Tags } from "@antique-show/types";

import { type Choices, queryFor } from "./pairing.ts";

/** All that is kept of a photo: what it showed, what she chose, and what to look for. */
export interface Look {
  mode: PhotoMode;
  seen: Tags;
  choices: Choices;
  query: Tags;
}

export type Revision = Partial<Pick<Look, "seen" | "choices">>;

/** The backend's own query is scored until she changes something. */
export function lookFrom(mode: PhotoMode, analysis: Analysis): Look {
  return {
    mode,
    seen: readTags(analysis.seen ?? analysis),
    choices: {},
    query: readTags(analysis),
  };
}

export function reviseLook(look: Look, revision: Revision): Look {
  const { seen = look.seen, choices = look.choices } = revision;
  return { mode: look.mode, seen, choices, query: queryFor(look.mode, seen, choices) };
}
