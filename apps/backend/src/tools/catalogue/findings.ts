import { groupBy } from "@antique-show/shared/guide";

/** Where the editor should look. */
export interface Place {
  sheet: string;
  /** The row number in a spreadsheet, or the count from 1 in a list of a finished catalogue. */
  row?: number;
  column?: string;
}

interface Finding extends Place {
  message: string;
}

/** A fault in the editor's input, in words for the editor. */
export class InputError extends Error {}

const LONGEST_QUOTE = 60;
const MOST_REPEATS = 3;

/** A value as a message shows it: short, on one line, and with no control characters. */
export function quote(value: string): string {
  return JSON.stringify(value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value);
}

function describeRows(rows: number[]): string {
  const runs: [first: number, last: number][] = [];
  for (const row of rows) {
    const run = runs.at(-1);
    if (run && row - run[1] <= 1) {
      run[1] = row;
    } else {
      runs.push([row, row]);
    }
  }
  const spans = runs.map(([first, last]) => (first === last ? first : `${first}-${last}`));
  return `${rows.length > 1 ? "rows" : "row"} ${spans.join(", ")}`;
}

/** In sheet and row order. A finding that repeats down a column is one line, with all its rows. */
function describe(findings: Finding[]): string[] {
  return [...groupBy(findings, ({ sheet }) => sheet)].flatMap(([sheet, inSheet]) => {
    const inOrder = inSheet.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0));
    const alike = groupBy(inOrder, ({ column = "", message }) => `${column}\n${message}`);
    return inOrder.flatMap((finding) => {
      const { column = "", message } = finding;
      const repeats = alike.get(`${column}\n${message}`) ?? [];
      const together = repeats.length > MOST_REPEATS ? repeats : [finding];
      if (together[0] !== finding) {
        return [];
      }
      const rows = together.flatMap(({ row }) => row ?? []);
      const place = [sheet, rows.length > 0 && describeRows(rows), column && `column ${column}`];
      return `${place.filter(Boolean).join(", ")}: ${message}`;
    });
  });
}

/** Everything wrong with a show. An error stops it being published, and a warning does not. */
export class Findings {
  private readonly errors: Finding[] = [];
  private readonly warnings: Finding[] = [];

  get errorCount(): number {
    return this.errors.length;
  }

  error(place: Place, message: string): void {
    this.errors.push({ ...place, message });
  }

  warn(place: Place, message: string): void {
    this.warnings.push({ ...place, message });
  }

  /** Records an `InputError`, and throws anything else on. */
  absorb(place: Place, error: unknown): void {
    if (!(error instanceof InputError)) {
      throw error;
    }
    this.error(place, error.message);
  }

  describe(): { errors: string[]; warnings: string[] } {
    return { errors: describe(this.errors), warnings: describe(this.warnings) };
  }
}
