import { splitWords } from "@antique-show/types";

/** Stands among the tags for "has a booth". */
export const BOOTH_TAG = "#booth";

/** A booth in one spelling: "Booth #B-07", "b 7" and "B7" are all "b7". */
export function boothCode(booth: string): string {
  return splitWords(booth)
    .filter((word) => !/^(?:booth|stall|number|no)$/.test(word))
    .map((word) => word.replace(/(?<!\d)0+(?=\d)/g, ""))
    .join("");
}

/** What finds a booth: its code, its number alone, and any words in it, such as "tent". */
export function boothWords(booth: string): string[] {
  const code = boothCode(booth);
  const names = splitWords(booth).filter((word) => /^\D{2,}$/.test(word) && code.includes(word));
  return [code, ...(code.match(/\d+/g) ?? []), ...names];
}
