import { type Analysis, type PhotoMode, readTags, type Tags } from "@antique-show/types";

import { type Choices, queryFor, WORDS_USED } from "./pairing.ts";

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

export interface Correction {
  field: keyof Tags;
  /** Left out to add a word. */
  from?: string;
  /** Left out to remove one. */
  to?: string;
}

/** A word that she picks always counts: it goes first, unless it takes a place that counts already. */
export function correctTag({ mode, seen }: Look, { field, from, to }: Correction): Revision {
  const words: string[] = seen[field];
  const at = words.slice(0, WORDS_USED[mode][field]).findIndex((word) => word === from);
  const corrected = words.filter((word) => word !== from && word !== to);
  if (to) {
    corrected.splice(Math.max(at, 0), 0, to);
  }
  return { seen: readTags({ ...seen, [field]: corrected }) };
}
