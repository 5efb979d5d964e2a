import type { Colour, Style } from "@antique-show/types";

import { FOR_COLOUR, isMetal, type Look, type Occasion } from "../pairing/index.ts";
import { capitalised, listOf } from "../words/index.ts";
import type { Match } from "./search.ts";

const SUBJECTS = { style: "outfit", room: "room", visual: "photo" };

const OCCASION_PHRASES: Record<Occasion, string> = {
  day: "for daytime",
  work: "for work",
  party: "for a party",
  wedding: "for a wedding",
};

const STRENGTHS = [
  { from: 0.6, word: "Superb match" },
  { from: 0.4, word: "Strong match" },
  { from: 0.25, word: "Good match" },
];

/** A piece has one category and few tags, so even a fine match scores only 40 to 60 %. */
export function strengthOf(score: number): string {
  const shown = percentOf(score) / 100;
  return STRENGTHS.find(({ from }) => shown >= from)?.word ?? "Loose match";
}

export function percentOf(score: number): number {
  // In floating point 0.285 * 100 falls just short of 28.5.
  return Math.round(score * 100 + 1e-6);
}

const common = <Word>(a: readonly Word[], b: readonly Word[]) =>
  a.filter((word) => b.includes(word));

function styleClause(shared: Style[], { mode, seen, choices }: Look): string | undefined {
  const alike = common(shared, seen.style);
  if (alike.length > 0) {
    return `${listOf(alike)}, like your ${SUBJECTS[mode]}`;
  }
  if (shared.length === 0) {
    return undefined;
  }
  return choices.occasion
    ? `${listOf(shared)}, ${OCCASION_PHRASES[choices.occasion]}`
    : `${listOf(shared)}, to suit your ${SUBJECTS[mode]}`;
}

/** Why a colour of the query is there, when it is more than a colour that she wears. */
function pairingClause(colour: Colour, { seen, choices }: Look): string | undefined {
  const suited = seen.colours.find((worn) => !isMetal(worn) && FOR_COLOUR[worn].metal === colour);
  if (suited) {
    return `${colour} suits ${suited}`;
  }
  if (seen.colours.includes(colour)) {
    return undefined;
  }
  const setOff = seen.colours.find((worn) => FOR_COLOUR[worn].contrasts.includes(colour));
  if (setOff) {
    return `${colour} sets off ${setOff}`;
  }
  return colour === choices.metal ? `${colour}, as you chose` : `in ${colour}`;
}

function colourClauses(shared: Colour[], look: Look): (string | undefined)[] {
  const paired = shared.map((colour) =>
    look.mode === "style" ? pairingClause(colour, look) : undefined
  );
  const echoed = listOf(shared.filter((_, at) => !paired[at]));
  const echo = look.mode === "visual" ? `also ${echoed}` : `picks up the ${echoed}`;
  return [echoed && echo, ...paired];
}

/** Why a row is listed, from the tags that it shares with the query and from nothing else. */
export function reasonFor({ tags, item }: Match, look: Look): string {
  const { query, mode } = look;
  const clauses = [
    styleClause(common(query.style, tags.style), look),
    ...colourClauses(common(query.colours, tags.colours), look),
  ].filter(Boolean);
  const categories = listOf(common(query.categories, tags.categories));
  if (categories && !item) {
    clauses.push(`sells ${categories}`);
  } else if (clauses.length === 0) {
    clauses.push(`${categories}, ${mode === "visual" ? "like" : "for"} your ${SUBJECTS[mode]}`);
  }
  return capitalised(clauses.join("; "));
}
