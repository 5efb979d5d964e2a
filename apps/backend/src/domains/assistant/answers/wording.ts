import { distanceBetween, formatDistance, minutesOnFoot } from "@antique-show/shared/geo";
import { formatMoney } from "@antique-show/shared/money";
import type { PriceLimit } from "@antique-show/shared/price-limit";
import { counted } from "@antique-show/shared/words";
import type { Answer, Point } from "@antique-show/types";

const LONGEST_WALK_MINUTES = 20;

export const allOf = (parts: string[]) => new Intl.ListFormat("en-GB").format(parts);
export const anyOf = (parts: string[]) =>
  new Intl.ListFormat("en-GB", { type: "disjunction" }).format(parts);

/** An answer with no cards. */
export const say = (text: string): Answer => ({ text, citedIds: [] });

/** An opening, then a line and a card for each pick. */
export function present(opening: string, picks: { id: string; line: string }[]): Answer {
  return {
    text: [opening, ...picks.map(({ line }) => `• ${line}.`)].join("\n\n"),
    citedIds: picks.map(({ id }) => id),
  };
}

/** " for $500 or less", or nothing when there is no limit. */
export function limitText({ min, max }: PriceLimit, currency: string): string {
  const money = (amount: number) => formatMoney(amount, currency);
  if (max === undefined) {
    return min === undefined ? "" : ` at ${money(min)} or more`;
  }
  return min === undefined
    ? ` for ${money(max)} or less`
    : ` between ${money(min)} and ${money(max)}`;
}

/** The server does not know the visitor's units, so a walk is in minutes and a drive in both. */
export function howFar(from: Point, to: Point): string {
  const metres = distanceBetween(from, to);
  const minutes = minutesOnFoot(metres);
  return minutes <= LONGEST_WALK_MINUTES
    ? `about ${counted(minutes, "minute")} on foot`
    : `${formatDistance(metres, "mi")} (${formatDistance(metres, "km")}) away`;
}

export const nearestFirst = <Spot extends Point>(from: Point, spots: readonly Spot[]): Spot[] =>
  spots.toSorted((a, b) => distanceBetween(from, a) - distanceBetween(from, b));
