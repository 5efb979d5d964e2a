import type { PhotoMode, Tags } from "@antique-show/types";

import type { LabelledPhoto } from "./labelled-folder.ts";

export interface Measure {
  name: string;
  label: "colours" | "style" | "category";
  /** Whether only the first of several labels counts. */
  mainOnly?: boolean;
  /** How many of the first answers may hold it. */
  among: number;
}

const FIELD_OF_LABEL = { colours: "colours", style: "style", category: "categories" } as const;

export const MEASURES: Record<PhotoMode, readonly Measure[]> = {
  style: [
    { name: "The first colour is its main one", label: "colours", mainOnly: true, among: 1 },
    { name: "Its main colour is among the first two", label: "colours", mainOnly: true, among: 2 },
    { name: "The first colour is one that it has", label: "colours", among: 1 },
    { name: "The first style is right", label: "style", among: 1 },
    { name: "Its style is among the first two", label: "style", among: 2 },
  ],
  visual: [
    { name: "The first category is right", label: "category", among: 1 },
    { name: "Its style is among the first two", label: "style", among: 2 },
  ],
  room: [{ name: "Its style is among the first two", label: "style", among: 2 }],
};

/** Undefined when the method gives no answers of that kind. */
export function isRight(measure: Measure, photo: LabelledPhoto, seen: Partial<Tags>) {
  const wanted = photo[measure.label].slice(0, measure.mainOnly ? 1 : undefined);
  const answers: readonly string[] | undefined = seen[FIELD_OF_LABEL[measure.label]];
  return answers?.slice(0, measure.among).some((answer) => wanted.includes(answer));
}

/** The share that are true, or undefined if nothing was judged. */
export function shareRight(verdicts: readonly (boolean | undefined)[]): number | undefined {
  const judged = verdicts.filter((verdict) => verdict !== undefined);
  return judged.length > 0 ? judged.filter(Boolean).length / judged.length : undefined;
}
