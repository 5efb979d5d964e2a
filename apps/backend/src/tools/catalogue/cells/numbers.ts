import { InputError, quote } from "../findings.ts";
import { MAX_PRICE } from "../limits.ts";
import { type Cell, readText } from "./text.ts";

const PLAIN = /^\d*\.?\d+(e[+-]?\d+)?$/i;
const GROUPED = /^([1-9]\d{0,2}([,. '’])\d{3}(?:\2\d{3})*|\d+)(?:([.,])(\d{1,2}))?$/;
const LONG_DECIMAL = /^[1-9]\d{0,2}(,\d{3})+\.\d+$/;
const NO_PRICE = /^(n\/?a|tb[acd]|poa|ask|ask for price|on request|[-–—])$/i;
const DEGREES =
  /^([+-]?)(\d+(?:\.\d+)?(?:e[+-]?\d+)?) ?[°º]? ?(?:(\d+(?:\.\d+)?) ?['′’] ?(?:(\d+(?:\.\d+)?) ?(?:["”]|''|′′))?)?$/i;

/** Full-width digits and typographic minus signs become plain ones. */
const numberText = (cell: Cell) =>
  readText(cell).replaceAll("º", "°").normalize("NFKC").replace(/^[−–]/, "-");

/** An amount with at most two decimals, so a comma before three digits marks thousands. */
function readAmount(digits: string, typed: string, example: string): number {
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(digits)) {
    throw new InputError(
      `${quote(typed)} could mean ${digits.replace(".", "")} or ${Number(digits)}. ` +
        "Write it with no thousands point, and at most two decimals."
    );
  }
  if (PLAIN.test(digits) || LONG_DECIMAL.test(digits)) {
    return Number(digits.replaceAll(",", ""));
  }
  const [, whole, thousandsMark, decimalMark, cents = "0"] = GROUPED.exec(digits) ?? [];
  if (!whole || (decimalMark && decimalMark === thousandsMark)) {
    throw new InputError(`${quote(typed)} is not ${example}.`);
  }
  return Number(`${whole.replace(/\D/g, "")}.${cents}`);
}

/** Reads prices in the show's currency, with or without its sign. "Ask" and the like are no price. */
export function priceIn(currency: string): (cell: Cell) => number | null {
  const { value: sign = currency } =
    new Intl.NumberFormat("en", { style: "currency", currency, currencyDisplay: "narrowSymbol" })
      .formatToParts(0)
      .find(({ type }) => type === "currency") ?? {};

  const readTyped = (text: string) => {
    const digits = [currency.slice(0, 2) + sign, currency, sign]
      .reduce((rest, mark) => rest.replace(mark.toUpperCase(), ""), text.toUpperCase())
      .trim();
    if (/\p{Sc}/u.test(digits) && !digits.includes(sign)) {
      throw new InputError(`${quote(text)} is not in the show's currency, ${currency}.`);
    }
    return readAmount(digits, text, "a price such as 1200 or 12.50. Leave it blank for no price");
  };

  return (cell) => {
    const text = numberText(cell);
    if (NO_PRICE.test(text)) {
      return null;
    }
    const price = typeof cell === "number" ? cell : readTyped(text);
    if (!(price >= 0 && price <= MAX_PRICE)) {
      throw new InputError(`${quote(text)} is not a price from 0 to ${MAX_PRICE}.`);
    }
    return Math.round(price * 100) / 100;
  };
}

export function readMetres(cell: Cell): number {
  const text = numberText(cell);
  const metres = readAmount(text.replace(/ ?m$/i, ""), text, "a number of metres");
  if (!(metres > 0 && Number.isFinite(metres))) {
    throw new InputError(`${quote(text)} is not a number of metres above 0.`);
  }
  return metres;
}

/** Reads "-96.69", "-96,69", "96.69° W" or 96°41'24"W. */
function degreesOf(name: string, limit: number, [plus, minus]: [string, string]) {
  const compassLetter = new RegExp(`^[${plus}${minus}] ?| ?[${plus}${minus}]$`, "i");
  return (cell: Cell): number => {
    const text = numberText(cell);
    const letter = compassLetter.exec(text)?.[0].trim().toUpperCase();
    const [, sign, whole, minutes = 0, seconds = 0] =
      DEGREES.exec(text.replace(compassLetter, "").replace(",", ".")) ?? [];
    if (!whole || (sign === "-" && letter === plus) || Math.max(+minutes, +seconds) >= 60) {
      throw new InputError(`${quote(text)} is not a ${name} in degrees, such as 30.0612.`);
    }
    const size = Number(whole) + +minutes / 60 + +seconds / 3600;
    if (size > limit) {
      const hint = size <= 180 ? "Are lat and lon swapped?" : "Is its decimal point missing?";
      throw new InputError(`${quote(text)} is beyond ${limit} degrees. ${hint}`);
    }
    return Number(((sign === "-" || letter === minus ? -1 : 1) * size).toFixed(7)) + 0;
  };
}

export const readLatitude = degreesOf("latitude", 90, ["N", "S"]);
export const readLongitude = degreesOf("longitude", 180, ["E", "W"]);
