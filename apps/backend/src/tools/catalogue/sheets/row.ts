import { type Cell, isBlank } from "../cells/text.ts";
import type { Findings, Place } from "../findings.ts";
import type { Column } from "./layout.ts";

export interface Table {
  /** The sheet's name as the editor knows it. */
  label: string;
  findings: Findings;
  /** The key of each column that the sheet has, in a row's cells. */
  keys: Partial<Record<Column, number | string>>;
}

/** One row of a sheet. A cell that cannot be read is reported, and reads as undefined. */
export class Row {
  constructor(
    private readonly table: Table,
    readonly number: number | undefined,
    private readonly cells: object
  ) {}

  get sheet(): string {
    return this.table.label;
  }

  place(column?: string): Place {
    return { sheet: this.sheet, row: this.number, column };
  }

  cell(column: Column): Cell {
    const key = this.table.keys[column];
    return key === undefined ? undefined : Reflect.get(this.cells, key);
  }

  has(column: Column): boolean {
    return !isBlank(this.cell(column));
  }

  optional<T>(column: Column, read: (cell: Cell) => T): T | undefined {
    try {
      return this.has(column) ? read(this.cell(column)) : undefined;
    } catch (error) {
      this.table.findings.absorb(this.place(column), error);
      return undefined;
    }
  }

  /** A column that is missing altogether has been reported once, with the header. */
  required<T>(column: Column, read: (cell: Cell) => T): T | undefined {
    if (column in this.table.keys && !this.has(column)) {
      this.error(column, "This is empty, but needs a value.");
    }
    return this.optional(column, read);
  }

  error(column: string | undefined, message: string): void {
    this.table.findings.error(this.place(column), message);
  }

  warn(column: Column, message: string): void {
    this.table.findings.warn(this.place(column), message);
  }
}
