import { stripVTControlCharacters } from "node:util";

import { InputError, quote } from "../findings.ts";
import { MAX_ID_LENGTH, MAX_NOTES_LENGTH, MAX_TEXT_LENGTH } from "../limits.ts";

/** Text from a CSV file, a typed value from a workbook, or any value of a finished catalogue. */
export type Cell = unknown;

const SPREADSHEET_ERROR = /^(#(N\/A|[A-Z/0_]+[!?]|#{2,})|Err:\d{3})$/;
const INVISIBLE = /[^\P{Cc}\s]|[\u200B\u202A-\u202E\uFEFF]/gu;

export const isBlank = (cell: Cell): boolean =>
  cell == null || (typeof cell === "string" && cell.replace(INVISIBLE, "").trim() === "");

function readLines(cell: Cell, maxLength: number): string {
  if (cell instanceof Date) {
    throw new InputError(
      "The spreadsheet has turned this into a date. Format the column as text and type it again."
    );
  }
  if (typeof cell !== "string" && typeof cell !== "number") {
    throw new InputError(`Expected text or a number, but found ${quote(JSON.stringify(cell))}.`);
  }
  const raw = String(cell);
  if (raw.length > maxLength) {
    throw new InputError(`This has ${raw.length} characters, and the limit is ${maxLength}.`);
  }
  const text = stripVTControlCharacters(raw).replace(INVISIBLE, "").normalize().trim();
  if (text.includes("\uFFFD")) {
    throw new InputError(`${quote(text)} has a garbled letter. Save the file as "CSV UTF-8".`);
  }
  if (SPREADSHEET_ERROR.test(text)) {
    throw new InputError(`A formula gave ${text} here. Mend it, or type the value in its place.`);
  }
  return text;
}

const onOneLine = (text: string) => text.replace(/\s+/g, " ").trim();

export const readText = (cell: Cell): string => onOneLine(readLines(cell, MAX_TEXT_LENGTH));

export const readId = (cell: Cell): string => onOneLine(readLines(cell, MAX_ID_LENGTH));

export const readNotes = (cell: Cell): string =>
  readLines(cell, MAX_NOTES_LENGTH).replace(/\r\n?/g, "\n");

export function readList(cell: Cell): string[] {
  const entries: Cell[] = Array.isArray(cell) ? cell : readNotes(cell).split(/[,;|\n]/);
  return [...new Set(entries.filter((entry) => !isBlank(entry)).map(readText))];
}

/** A name without its case, spacing or punctuation. */
export const foldName = (name: string): string =>
  name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

/** Reads one of a few words, each given with the other words that mean it. */
export function choiceOf<Word extends string>(choices: [Word, ...string[]][]) {
  return (cell: Cell): Word => {
    const text = readText(cell);
    const choice = choices.find((words) => words.includes(foldName(text).replace(/s$/, "")));
    if (!choice) {
      throw new InputError(
        `${quote(text)} is not one of: ${choices.map(([word]) => word).join(", ")}.`
      );
    }
    return choice[0];
  };
}
