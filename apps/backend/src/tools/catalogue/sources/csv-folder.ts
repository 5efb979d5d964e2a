import { readdir } from "node:fs/promises";
import { join, parse as parsePath } from "node:path";

import { counted } from "@antique-show/shared/words";
import { CsvError, parse } from "csv-parse/sync";

import { type Findings, InputError } from "../findings.ts";
import { MAX_LINE_LENGTH } from "../limits.ts";
import { findHeader, hasContent, type Line, readGrid, refuseLongSheet } from "../sheets/grid.ts";
import type { SheetName } from "../sheets/layout.ts";
import type { Row } from "../sheets/row.ts";
import { gatherSheets, readLimited, type Source } from "./source.ts";

const DELIMITERS = [",", ";", "\t"];
/** A spreadsheet can save this many rows, nearly all of them empty. */
const SPREADSHEET_ROWS = 1_048_576;
const HEAD_LENGTH = 50_000;
const OPEN_QUOTE = 'A quotation mark (") opens here and is not closed. Remove it, or close it.';
/** Stands for the rest of a file whose last quotation never ends. */
const UNCLOSED = ['"\n'];

/** csv-parse can follow a byte-order mark itself, but then garbles UTF-16 as it trims. */
const decode = (bytes: Buffer) =>
  new TextDecoder(bytes[0] === 0xff ? "utf-16le" : "utf-8").decode(bytes);

/** Refuses what is too large before the slow parse, and drops the empty rows at the end. */
function withinLimits(text: string): string {
  const lines = text.split(/\r\n?|\n/, SPREADSHEET_ROWS + 2);
  const filled = lines.slice(0, lines.findLastIndex((line) => /[^\s,;]/.test(line)) + 1);
  refuseLongSheet(lines.length > SPREADSHEET_ROWS + 1 ? lines.length : filled.length);
  const longLine = filled.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (longLine >= 0) {
    throw new InputError(
      `Line ${longLine + 1} is over the limit of ${counted(MAX_LINE_LENGTH, "character")}.`
    );
  }
  return filled.join("\n");
}

function parseLines(text: string, delimiter: string): Line[] {
  const lines: Line[] = [];
  let number = 0;
  try {
    parse(text, {
      delimiter,
      ltrim: true,
      record_delimiter: "\n",
      relax_column_count: true,
      relax_quotes: true,
      on_record: (cells: string[]) => {
        // Excel obeys a first line such as "sep=;", and does not show it as a row.
        if (number > 0 || !cells[0]?.startsWith("sep=")) {
          number++;
        }
        if (hasContent(cells)) {
          lines.push({ number, cells });
        }
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    lines.push({ number: number + 1, cells: UNCLOSED });
  }
  return lines;
}

/** The delimiter is whichever one splits the header into the most known columns. */
function findDelimiter(sheet: SheetName, text: string) {
  const start = text.slice(0, HEAD_LENGTH);
  return DELIMITERS.flatMap((delimiter) => {
    const header = findHeader(sheet, parseLines(start, delimiter));
    return header ? [{ delimiter, header }] : [];
  }).sort((a, b) => b.header.score - a.header.score)[0];
}

function readCsv(sheet: SheetName, label: string, text: string, findings: Findings): Row[] {
  const found = findDelimiter(sheet, text);
  if (!found) {
    return readGrid(sheet, label, parseLines(text.slice(0, HEAD_LENGTH), ","), findings);
  }
  const { delimiter, header } = found;
  const lines = parseLines(text, delimiter);
  const width = header.cells.length;
  const body = lines.slice(header.index + 1);
  const endsInDelimiter = body.length > 1 && body.every(({ cells }) => cells.length > width);

  const swallowsRows = (cell: unknown) =>
    typeof cell === "string" &&
    cell.includes("\n") &&
    (cell.startsWith('"') || (sheet !== "show" && cell.split(delimiter).length >= width));
  const faultOf = ({ cells }: Line) => {
    if (cells.some(swallowsRows)) {
      return OPEN_QUOTE;
    }
    const spills = endsInDelimiter ? hasContent(cells.slice(width)) : cells.length > width;
    return spills
      ? `This row has ${cells.length} cells, but the header has ${width}. ` +
          `Put quotation marks around any value with ${JSON.stringify(delimiter)} in it.`
      : undefined;
  };

  for (const line of body) {
    const fault = faultOf(line);
    if (fault) {
      findings.error({ sheet: label, row: line.number }, fault);
    }
  }
  return readGrid(
    sheet,
    label,
    lines.filter(({ cells }) => cells !== UNCLOSED),
    findings
  );
}

export async function readCsvFolder(folder: string, findings: Findings): Promise<Source> {
  const files = (await readdir(folder))
    .filter((file) => /^[^.~].*\.[ct]sv$/i.test(file))
    .map((file) => ({ name: parsePath(file).name, label: file }));
  if (files.length === 0) {
    throw new InputError(
      "This folder has no CSV files. For a workbook, name the .xlsx file itself."
    );
  }
  const sheets = await gatherSheets(
    files,
    async (sheet, { label }) => {
      const text = decode(await readLimited(join(folder, label)));
      return readCsv(sheet, label, withinLimits(text), findings);
    },
    findings
  );
  return { sheets };
}
