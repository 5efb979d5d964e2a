import { counted } from "@antique-show/shared/words";

import { type Cell, isBlank } from "../cells/text.ts";
import { type Findings, InputError, quote } from "../findings.ts";
import { MAX_ROWS } from "../limits.ts";
import { columnsOf, LAYOUT, matchHeadings, type SheetName } from "./layout.ts";
import { Row, type Table } from "./row.ts";

/** How far down a sheet its header may be. */
const HEADER_SEARCH_ROWS = 50;

/** A row that has something in it, with the number that a spreadsheet shows beside it. */
export interface Line {
  number: number;
  cells: Cell[];
}

export const hasContent = (cells: Cell[]): boolean => !cells.every(isBlank);

export function refuseLongSheet(rowCount: number): void {
  if (rowCount > MAX_ROWS) {
    throw new InputError(`This is too large: the limit is ${counted(MAX_ROWS, "row")} a sheet.`);
  }
}

/** The first of the lines that names the most columns. */
export function findHeader(sheet: SheetName, lines: Line[]) {
  return lines
    .slice(0, HEADER_SEARCH_ROWS)
    .map((line, index) => {
      const columns = matchHeadings(sheet, line.cells);
      return { ...line, index, columns, score: new Set(columns.filter(Boolean)).size };
    })
    .filter(({ score }) => score > 1)
    .sort((a, b) => b.score - a.score)[0];
}

const saysTotal = (cell: Cell) =>
  typeof cell === "string" && /^\s*(grand )?totals?:?\s*$/i.test(cell);

const letterOf = (index: number): string =>
  (index < 26 ? "" : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** The rows below a sheet's header. */
export function readGrid(
  sheet: SheetName,
  label: string,
  lines: Line[],
  findings: Findings
): Row[] {
  refuseLongSheet(lines.length);
  const { required } = LAYOUT[sheet];
  const header = findHeader(sheet, lines);
  if (!header) {
    const cause = lines.length === 0 ? "This is empty" : "No header was found";
    throw new InputError(`${cause}. One row must name the columns: ${required.join(", ")}.`);
  }
  const body = lines.slice(header.index + 1);
  const table: Table = { label, findings, keys: {} };
  const place = (column: string) => ({ sheet: label, row: header.number, column });

  header.columns.forEach((column, index) => {
    if (column && column in table.keys) {
      findings.error(place(column), "Two columns have this name. Remove or rename one.");
    } else if (column) {
      table.keys[column] = index;
    } else if (body.some(({ cells }) => !isBlank(cells[index]))) {
      const heading = header.cells[index];
      const name = typeof heading === "string" && heading ? quote(heading) : "with no heading";
      const known = columnsOf(sheet).join(", ");
      findings.warn(
        place(letterOf(index)),
        `The column ${name} is left out. Known ones: ${known}.`
      );
    }
  });
  for (const column of required.filter((name) => !(name in table.keys))) {
    findings.error(place(column), "The header lacks this column.");
  }
  const rows = body.map(({ number, cells }) => new Row(table, number, cells));
  const last = rows.at(-1);
  if (last && body.at(-1)?.cells.some(saysTotal) && !required.every((name) => last.has(name))) {
    findings.warn(last.place(), "This row of totals is left out.");
    rows.pop();
  }
  return rows;
}
