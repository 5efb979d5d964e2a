import { type Cell, foldName } from "../cells/text.ts";

export const LAYOUT = {
  show: {
    required: ["seasonName", "startDate", "endDate", "timeZone"],
    optional: ["notes", "currency", "lat", "lon", "essentialsRadiusM"],
  },
  venues: { required: ["id", "name", "lat", "lon", "category"], optional: ["admission"] },
  hours: { required: ["venueId", "date", "open", "close"], optional: [] },
  vendors: {
    required: ["id", "name", "venueId"],
    optional: ["booth", "lat", "lon", "styleTags", "categories", "priceMin", "priceMax", "photos"],
  },
  items: { required: ["id", "vendorId", "title"], optional: ["tags", "colours", "price", "photo"] },
  essentials: { required: ["id", "kind", "lat", "lon"], optional: ["name"] },
} as const;

export type SheetName = keyof typeof LAYOUT;
export type Column = (typeof LAYOUT)[SheetName]["required" | "optional"][number];

export const SHEET_NAMES = Object.keys(LAYOUT) as readonly SheetName[];

const OTHER_HEADINGS: Partial<Record<Column, string[]>> = {
  seasonName: ["season"],
  startDate: ["start"],
  endDate: ["end"],
  lat: ["latitude"],
  lon: ["longitude", "long", "lng"],
  venueId: ["venue"],
  vendorId: ["vendor"],
  booth: ["booth number", "booth no"],
  styleTags: ["style"],
  categories: ["category"],
  priceMin: ["min price"],
  priceMax: ["max price"],
  colours: ["color"],
  photo: ["image", "photoUrl"],
  photos: ["image", "photoUrl"],
};

/** A name without its case, spacing, plural or a note in brackets, as in "Prices ($)". */
const keyOf = (name: string) => foldName(name.replace(/\([^()]*\)\s*$/, "")).replace(/s$/, "");

export const columnsOf = (sheet: SheetName): Column[] => [
  ...LAYOUT[sheet].required,
  ...LAYOUT[sheet].optional,
];

/** The column under each heading. Another name for a column counts only if its own is absent. */
export function matchHeadings(sheet: SheetName, headings: Cell[]): (Column | undefined)[] {
  const keys = headings.map((heading) => (typeof heading === "string" ? keyOf(heading) : ""));
  const byKey = new Map(
    columnsOf(sheet).flatMap((column) =>
      (keys.includes(keyOf(column)) ? [column] : (OTHER_HEADINGS[column] ?? [])).map(
        (name) => [keyOf(name), column] as const
      )
    )
  );
  return keys.map((key) => byKey.get(key));
}

/** The sheet that a tab or file is named after. Google Sheets saves "items" as "Book - items". */
export function sheetNamed(name: string): SheetName | undefined {
  const key = foldName(name.split(" - ").at(-1) ?? "").replace(/s$/, "");
  return SHEET_NAMES.find((sheet) => keyOf(sheet) === key);
}
