import { readFile, stat } from "node:fs/promises";

import { type Findings, InputError } from "../findings.ts";
import { MAX_FILE_BYTES, MEGABYTE } from "../limits.ts";
import { SHEET_NAMES, type SheetName, sheetNamed } from "../sheets/layout.ts";
import type { Row } from "../sheets/row.ts";

/** A sheet that could not be read is absent, and has been reported. */
export type Sheets = Partial<Record<SheetName, Row[]>>;

export interface Source {
  sheets: Sheets;
  /** What only a finished catalogue says. Its times are exact, and its blank prices stay blank. */
  finished?: { fictional: boolean; listings: { row: Row; vendorIds: string[] }[] };
}

const ESSENTIAL_SHEETS: readonly SheetName[] = ["show", "venues", "vendors"];

function refuseUnreadable(error: unknown): never {
  throw new InputError(`The file cannot be read. (${String(error)})`);
}

/** The bytes of an ordinary file, unless it is past the size limit. */
export async function readLimited(path: string): Promise<Buffer> {
  const stats = await stat(path).catch(refuseUnreadable);
  if (!stats.isFile()) {
    throw new InputError("This is not a file.");
  }
  if (stats.size > MAX_FILE_BYTES) {
    const [size, limit] = [stats.size, MAX_FILE_BYTES].map((bytes) => Math.ceil(bytes / MEGABYTE));
    throw new InputError(`The file is too large: it is ${size} MB, and the limit is ${limit} MB.`);
  }
  return readFile(path).catch(refuseUnreadable);
}

/** Picks each sheet out of the named tabs or files, and reads it. */
export async function gatherSheets<Part extends { name: string; label: string }>(
  parts: Part[],
  read: (sheet: SheetName, part: Part) => Row[] | Promise<Row[]>,
  findings: Findings
): Promise<Sheets> {
  const sheets: Sheets = {};
  for (const sheet of SHEET_NAMES) {
    const [part, twin] = parts.filter(({ name }) => sheetNamed(name) === sheet);
    if (part && twin) {
      findings.error({ sheet }, `Both ${part.label} and ${twin.label} are here. Keep only one.`);
    } else if (part) {
      try {
        sheets[sheet] = await read(sheet, part);
      } catch (error) {
        findings.absorb({ sheet: part.label }, error);
      }
    } else if (ESSENTIAL_SHEETS.includes(sheet)) {
      findings.error({ sheet }, "This sheet is missing.");
    } else {
      findings.warn({ sheet }, `This sheet is missing, so the show has no ${sheet}.`);
      sheets[sheet] = [];
    }
  }
  for (const { label } of parts.filter(({ name }) => !sheetNamed(name))) {
    findings.warn({ sheet: label }, `This is left out. The sheets are: ${SHEET_NAMES.join(", ")}.`);
  }
  return sheets;
}
