import { foldName } from "../cells/text.ts";
import { quote } from "../findings.ts";
import type { Draft, Entry } from "../sheets/draft.ts";
import type { Row } from "../sheets/row.ts";
import type { Source } from "../sources/source.ts";

function checkUnique(records: Entry<{ id: string }>[]): void {
  const firstRows = new Map<string, Row>();
  for (const { id, row } of records) {
    const first = firstRows.get(id);
    if (first) {
      row.error(
        "id",
        `Duplicate id: ${quote(id)} is also in ${first.sheet}, row ${first.number ?? 1}.`
      );
    } else if (id) {
      firstRows.set(id, row);
    }
  }
}

/** Makes a check that an id is one of these records'. */
function referenceTo(noun: string, targets: { id: string; name: string }[]) {
  const ids = new Set(targets.map(({ id }) => id).filter(Boolean));
  const lookAlikes = new Map(
    targets.flatMap(({ id, name }) => [name, id].map((text) => [foldName(text), id]))
  );
  return (row: Row, column: string, id: string) => {
    if (id && !ids.has(id)) {
      const likely = lookAlikes.get(foldName(id));
      row.error(
        column,
        `No ${noun} has the id ${quote(id)}.${likely ? ` Did you mean ${quote(likely)}?` : ""}`
      );
    }
  };
}

export function checkIds(draft: Draft, { sheets, finished }: Source): void {
  const { venues, hours, vendors, items, essentials } = draft;
  checkUnique([...venues, ...vendors, ...items, ...essentials]);

  // A sheet or id column that could not be read would break every reference to it.
  const hasIds = (rows?: Row[]) => rows?.length === 0 || rows?.some((row) => row.has("id"));
  if (hasIds(sheets.venues)) {
    const check = referenceTo("venue", venues);
    for (const { row, venueId } of [...hours, ...vendors]) {
      check(row, "venueId", venueId);
    }
  }
  if (hasIds(sheets.vendors)) {
    const check = referenceTo("vendor", vendors);
    for (const { row, vendorId } of items) {
      check(row, "vendorId", vendorId);
    }
  }
  const venueIdOf = new Map(vendors.map(({ id, venueId }) => [id, venueId]));
  finished?.listings.forEach(({ row, vendorIds }, index) => {
    for (const id of vendorIds.filter((one) => venueIdOf.get(one) !== venues[index]?.id)) {
      row.error("vendorIds", `No vendor at this venue has the id ${quote(id)}.`);
    }
  });
}
