import { type Category, type Kind, KINDS, kindsFor } from "@antique-show/types";

import type { Piece } from "../stock/stock.ts";

/** What kind of thing is wanted. */
export interface Subject {
  /** In the plural, as an answer would say it. */
  many: string;
  members: readonly (Category | Kind)[];
}

/** Something that is wanted of it. Of several facets in one field, any will do. */
export interface Facet {
  field: "style" | "colour" | "material" | "age" | `word ${string}`;
  label: string;
  has: (piece: Piece) => boolean;
  /** The next best thing: wood for oak. */
  wider?: Facet;
}

export interface Wish {
  subjects: Subject[];
  facets: Facet[];
  unwanted: Facet[];
  /** Not required, but a piece that has one comes first. */
  hints: Facet[];
  /** What the subjects are for, when they were chosen for the visitor. */
  purpose?: string;
}

const PLURALS: Partial<Record<Category | Kind, string>> = {
  scarf: "scarves",
  shelf: "shelves",
  "chest of drawers": "chests of drawers",
  dress: "dresses",
  "wine glass": "wine glasses",
  embroidery: "embroideries",
  candelabra: "candelabra",
  art: "artworks",
  seating: "seats",
  lighting: "lights",
};
const UNCOUNTED = /ware$|^(?:jewellery|clothing|storage|decor|garden)$/;

function subjectOf(name: Category | Kind, members: Subject["members"]): Subject {
  const regular = name.endsWith("s") ? name : name + (/(?:ch|x)$/.test(name) ? "es" : "s");
  return { many: PLURALS[name] ?? (UNCOUNTED.test(name) ? `${name} pieces` : regular), members };
}

export const categorySubject = (category: Category): Subject => subjectOf(category, [category]);
export const kindSubject = (kind: Kind): Subject => subjectOf(kind, kindsFor(kind));

/** Chairs for rocking chairs, and otherwise the subject itself. */
export function widerSubject(subject: Subject): Subject {
  const [own] = subject.members;
  const wider = Object.values(KINDS)
    .flat()
    .find((kind) => kind !== own && kindsFor(kind).some((one) => one === own));
  return wider ? kindSubject(wider) : subject;
}

export function isOfSubject(piece: Piece, { members }: Subject): boolean {
  return piece.names.some((name) => members.includes(name));
}

/** A follow-up changes only what it speaks of. */
export function mergeWishes(earlier: Wish, later: Wish): Wish {
  const hasNewSubject = later.subjects.length > 0;
  const isKept = (facet: Facet) =>
    !(hasNewSubject && facet.field !== "style" && facet.field !== "colour") &&
    !later.facets.some(({ field }) => field === facet.field) &&
    !later.unwanted.some(({ label }) => label === facet.label);
  return {
    subjects: (hasNewSubject ? later : earlier).subjects,
    purpose: (hasNewSubject ? later : earlier).purpose,
    facets: [...earlier.facets.filter(isKept), ...later.facets],
    unwanted: [
      ...earlier.unwanted.filter(
        (facet) => !later.facets.some(({ label }) => label === facet.label)
      ),
      ...later.unwanted,
    ],
    hints:
      hasNewSubject || later.facets.length > 0 ? later.hints : [...earlier.hints, ...later.hints],
  };
}
