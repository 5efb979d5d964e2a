import { spelledToDigits } from "./spelled-numbers.ts";

/** Both ends count. A limit with neither says "any price". */
export interface PriceLimit {
  min?: number;
  max?: number;
}

export interface PriceReading {
  limit: PriceLimit | undefined;
  /** The text in lower case, with a comma where it spoke of a limit. */
  rest: string;
}

const AROUND = 0.2;
/** A bare number below this is more likely a count, a date or a time than a price. */
const SMALLEST_BARE_PRICE = 32;

const CURRENCY = "(?:[$£€]|(?:dollars?|bucks|usd|gbp|eur|euros?|quid|pounds?)\\b)";
const NUMBER =
  "\\d{1,3}(?:[,.]\\d{3}){1,3}(?:\\.\\d\\d?)?|\\d\\d?(?: \\d00)|\\d{1,12}(?:[.,]\\d\\d?)?";
const AMOUNT = `(?:(?:us)?[$£€] ?|usd ?)?(?<!\\d)(${NUMBER})(?![.,]?\\d)( ?k\\b)?(?: ?${CURRENCY}(?!\\d))?`;
const AMOUNTS = new RegExp(
  `${AMOUNT}(?:(?: ?[-–—] ?| to |(?<=between .{1,20}) and )${AMOUNT})?`,
  "g"
);
const HAS_CURRENCY = new RegExp(CURRENCY);

const UNIT_AFTER =
  /^(?:["'’”%°]|:\d|\/\d|(?:s|st|nd|rd|th|m|in|l|ct|kt)\b|[ -]?(?:x ?\d|by \d|in\.|in (?:wide|tall|high|long|deep)|(?:feet|foot|ft|inch|inches|cm|mm|met(?:er|re)s?|yards?|miles?|km|lbs?|kg|kilos?|oz|ounces?|grams?|gallons?|[ck]arats?|years?|yrs?|days?|hours?|minutes?|mins?|[ap]\.?m|o['’]?clock|people|persons?|guests|seats?|seaters?|drawers?|pieces|items|results|percent|century)\b))/;
const after = (words: string) =>
  new RegExp(
    `\\b(?:${words})(?: (?:in|from|of|is|up|to|at|least|most|under|over|around|about|between|less|more|than))* $`
  );
/** Words after which a bare number is no price, and the numbers for which that holds. */
const OTHER_NUMBERS: [before: RegExp, number: RegExp][] = [
  [/(?:\b(?:booths?|stalls?|tents?|rows?|no\.) |#)$/, /^\d/],
  [after("weigh\\w*|lighter|heavier"), /^\d/],
  [after("size|aged?|seats?|seating|fits|open"), /^[12]?\d$/],
  [after("made|dated?|dating|built|circa|years?"), /^(?:1\d|20)\d\d$/],
];
const CHILDREN_BEFORE = /\b(?:kids?|child|children|seniors?)\b[a-z ]{0,12}$/;

const FILLER = "(?: (?:is|of|at|be|about|around|roughly|like|say|maybe|just|only))*[ :=]*$";
const BELOW = "under|below|beneath|(?:less|lower|cheaper|less expensive) th[ae]n|<=?|≤";
const ABOVE =
  "over|above|(?:more|higher|dearer|more expensive) th[ae]n|exceed(?:ing)?|beyond|past|>=?|≥";
const before = (words: string) => new RegExp(`(?:^|(?<![a-z])|(?=[<>≤≥]))(?:${words})${FILLER}`);

type Side = "min" | "max" | "around";

/** What the words before an amount make of it. The first that fits wins. */
const CUES_BEFORE: [RegExp, Side][] = [
  [before(`(?:no|not|nothing) (?:${BELOW})`), "min"],
  [
    new RegExp(
      `(?:\\b(?:no|not|nothing|never|without|cannot|cant|dont|wont)|n['’]t)(?: (?!but|and|so)[a-z]+){0,5} (?:${ABOVE})${FILLER}`
    ),
    "max",
  ],
  [
    before(
      `${BELOW}|up ?to|at most|max\\.?|maximum|within|budget(?:['’]s)?|limit|ceiling|capped|spend|spending|afford|(?:i|we)(?: only)?(?: have|['’]ve got| have got| got)`
    ),
    "max",
  ],
  [before(`${ABOVE}|at least|min\\.?|minimum|upwards of|starting(?: from)?`), "min"],
  [before("around|about|roughly|approx\\.?|approximately|~"), "around"],
];

const CUES_AFTER: [RegExp, Side][] = [
  [
    /^ (?:(?:or|and|&) (?:less|under|below|cheaper|lower)|(?:is )?(?:my |our |the )?(?:max|maximum|budget|limit)|tops|at (?:the )?most|to spend)\b/,
    "max",
  ],
  [/^(?:\+| (?:(?:or|and|&) (?:more|over|above|up|higher)|minimum|plus)\b)/, "min"],
  [/^(?:[ -]?ish| or so)\b/, "around"],
];

const ANY_PRICE =
  /\b(?:any (?:price|budget)|no (?:price )?(?:limit|budget)|(?:money|price) is no object|(?:forget|ignore|drop|never mind|regardless of)(?: about)?(?: the| my)? (?:price|budget|limit)|(?:price|budget) (?:doesn['’]?t|does not) matter)\b/;

function toNumber(digits: string, thousands: string | undefined): number {
  const plain = digits.replace(/[,. ](?=\d{3})/g, "").replace(",", ".");
  return Math.round(Number(plain) * (thousands ? 1000 : 1) * 100) / 100;
}

const isYear = (digits: string) => /^1[6-9]\d\d$/.test(digits);

interface Found {
  limit: PriceLimit;
  /** How much of the text before and after the amount belongs to the limit. */
  lead: number;
  tail: number;
}

function readRange(match: RegExpExecArray, textBefore: string): Found | undefined {
  const [whole, from = "", fromK, to = "", toK] = match;
  const lead = /(?:between|from)? ?$/.exec(textBefore)?.[0] ?? "";
  const high = toNumber(to, toK);
  // In "1-2k" the k serves both ends.
  const low = toNumber(from, fromK ?? (toNumber(from, toK) < high ? toK : undefined));
  const isDoubtful = (isYear(from) && isYear(to)) || Math.max(low, high) < SMALLEST_BARE_PRICE;
  if (isDoubtful && !HAS_CURRENCY.test(whole)) {
    return undefined;
  }
  return {
    limit: { min: Math.min(low, high), max: Math.max(low, high) },
    lead: lead.length,
    tail: 0,
  };
}

function findCue(cues: [RegExp, Side][], text: string) {
  for (const [pattern, side] of cues) {
    const length = pattern.exec(text)?.[0].length;
    if (length) {
      return { side, length };
    }
  }
  return undefined;
}

function readAmount(
  match: RegExpExecArray,
  textBefore: string,
  textAfter: string
): Found | undefined {
  const [whole, digits = "", thousands] = match;
  const amount = toNumber(digits, thousands);
  const lead = findCue(CUES_BEFORE, textBefore);
  const tail = findCue(CUES_AFTER, textAfter);
  const isMoney = HAS_CURRENCY.test(whole);
  const isAfterFor = /\bfor $/.test(textBefore) && /^\W*$/.test(textAfter);
  const side = (lead?.side === "around" ? tail?.side : undefined) ?? lead?.side ?? tail?.side;
  if (!isMoney) {
    const isStrong = side === "max" && !/\b(?:have|got) $/.test(textBefore);
    const isDoubtful =
      (amount < SMALLEST_BARE_PRICE && !isStrong) ||
      (isYear(digits) && (side === undefined || side === "around")) ||
      (amount < 100 && CHILDREN_BEFORE.test(textBefore) && !/\bfor\b/.test(textBefore)) ||
      (thousands !== undefined && /^ (?:\w+ )?gold\b/.test(textAfter));
    if (isDoubtful || (side === undefined && !isAfterFor)) {
      return undefined;
    }
  }
  const limits = {
    max: { max: amount },
    min: { min: amount },
    around: { min: Math.round(amount * (1 - AROUND)), max: Math.round(amount * (1 + AROUND)) },
  };
  return { limit: limits[side ?? "max"], lead: lead?.length ?? 0, tail: tail?.length ?? 0 };
}

/** Finds the price limit in a question. Years, sizes, counts, times and booths are not prices. */
export function readPriceLimit(question: string): PriceReading {
  const text = spelledToDigits(question.toLowerCase().replace(/\s+/g, " "));
  let limit: PriceLimit | undefined = ANY_PRICE.test(text) ? {} : undefined;
  let rest = "";
  let readTo = 0;
  for (const match of text.matchAll(AMOUNTS)) {
    const end = match.index + match[0].length;
    const textBefore = text.slice(readTo, match.index);
    const textAfter = text.slice(end);
    const hasSign = /[$£€]|dollar|buck/.test(match[0]);
    const isOtherNumber = OTHER_NUMBERS.some(
      ([words, number]) => words.test(textBefore) && number.test(match[1] ?? "")
    );
    if (!hasSign && (isOtherNumber || UNIT_AFTER.test(textAfter))) {
      continue;
    }
    const found = match[3]
      ? readRange(match, textBefore)
      : readAmount(match, textBefore, textAfter);
    if (found) {
      limit = { ...limit, ...found.limit };
      rest += `${textBefore.slice(0, textBefore.length - found.lead)} , `;
      readTo = end + found.tail;
    }
  }
  // Ends that cross were two separate wishes, and the budget is the one that must hold.
  if (limit?.max !== undefined && (limit.min ?? 0) > limit.max) {
    limit = { max: limit.max };
  }
  return { limit, rest: (rest + text.slice(readTo)).replace(ANY_PRICE, ",") };
}
