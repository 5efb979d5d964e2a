import AdmZip from "adm-zip";
import readExcelFile from "read-excel-file/node";

import { type Findings, InputError } from "../findings.ts";
import { MAX_UNPACKED_BYTES, MEGABYTE } from "../limits.ts";
import { hasContent, readGrid } from "../sheets/grid.ts";
import { gatherSheets, readLimited, type Source } from "./source.ts";

const MAX_GRID_CELLS = 20_000_000;
const FILLED_CELL = /<(?:\w+:)?c [^>]*?\br="([A-Z]+)(\d+)"[^>]*(?<!\/)>/g;
const IMPOSSIBLE_ROW = / r="[A-Z]*\d{8}/;
const ERROR_CELL = /(<(?:\w+:)?c [^>]*)t="e"/g;
const UNCALCULATED_CELL =
  /<c (?![^>]*t="str")[^>]*?\b(r="\w+")[^>]*><f\b[^>]*>(?:[^<]*<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** The reader fills in every cell above and left of the last one, which could take all memory. */
function refuseStrayCells(xml: string): void {
  let [rows, columns, widest] = [0, 0, ""];
  for (const [, letters = "", digits] of xml.matchAll(FILLED_CELL)) {
    const column = Array.from(letters).reduce((sum, one) => sum * 26 + one.charCodeAt(0) - 64, 0);
    rows = Math.max(rows, Number(digits));
    [columns, widest] = column > columns ? [column, letters] : [columns, widest];
  }
  if (rows * columns > MAX_GRID_CELLS || IMPOSSIBLE_ROW.test(xml)) {
    throw new InputError(
      `A sheet is too large: it reaches row ${rows} and column ${widest}. Delete its stray cells.`
    );
  }
}

/** The reader takes a failed formula for an empty cell, so each is turned into its error's text. */
const withErrorsAsText = (xml: string) =>
  xml
    .replace(ERROR_CELL, '$1t="str"')
    .replace(UNCALCULATED_CELL, '<c $1 t="str"><v>#NOT_CALCULATED!</v></c>');

/** A copy of the workbook that is safe to read. No part unpacks beyond its declared size. */
function vetted(bytes: Buffer): Buffer {
  const parts = new AdmZip(bytes).getEntries().filter(({ name }) => /\.(xml|rels)$/.test(name));
  if (parts.reduce((sum, { header }) => sum + header.size, 0) > MAX_UNPACKED_BYTES) {
    throw new InputError(
      `The workbook is too large: the limit is ${MAX_UNPACKED_BYTES / MEGABYTE} MB when unpacked.`
    );
  }
  const copy = new AdmZip();
  for (const part of parts.filter(({ header }) => header.size > 0)) {
    const xml = part.getData().toString();
    refuseStrayCells(xml);
    // Method 0 stores a part without compressing it again.
    copy.addFile(part.entryName, Buffer.from(withErrorsAsText(xml))).header.method = 0;
  }
  return copy.toBuffer();
}

async function readTabs(bytes: Buffer) {
  try {
    return await readExcelFile(vetted(bytes));
  } catch (error) {
    throw error instanceof InputError
      ? error
      : new InputError(
          "This workbook is damaged, locked with a password, or not really .xlsx. Save it again " +
            `as an Excel workbook. (${error instanceof Error ? error.message : String(error)})`
        );
  }
}

export async function readWorkbook(path: string, findings: Findings): Promise<Source> {
  const tabs = await readTabs(await readLimited(path));
  const sheets = await gatherSheets(
    tabs.map(({ sheet, data }) => ({ name: sheet, label: sheet, data })),
    (sheet, { label, data }) => {
      const lines = data.flatMap((cells, index) =>
        hasContent(cells) ? { number: index + 1, cells } : []
      );
      return readGrid(sheet, label, lines, findings);
    },
    findings
  );
  return { sheets };
}
