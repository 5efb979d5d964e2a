import type { Catalogue } from "@antique-show/types";

import { type Findings, quote } from "./findings.ts";

const LISTS = ["venues", "vendors", "items", "essentials"] as const;
const NAMES_SHOWN = 3;
const MANY_REMOVALS = 0.2;
const RENEWED_FIELDS = new Set(["catalogueVersion", "updatedAt", "fetchedAt"]);

type Listed = Catalogue[(typeof LISTS)[number]][number];

const contentOf = (record: object) =>
  JSON.stringify(
    Object.entries(record).filter(
      ([field, value]) => !RENEWED_FIELDS.has(field) && value !== undefined
    )
  );

const nameOf = (record: Listed) =>
  quote(("title" in record ? record.title : record.name) ?? record.id);

function describeGroup(verb: string, records: Listed[]): string[] {
  const names = records.slice(0, NAMES_SHOWN).map(nameOf).join(", ");
  const more = records.length > NAMES_SHOWN ? ", …" : "";
  return records.length > 0 ? [`  ${records.length} ${verb}: ${names}${more}`] : [];
}

/** What would change for visitors, line by line. Warns when much of a list is removed. */
export function describeChanges(
  before: Catalogue | undefined,
  after: Catalogue,
  findings: Findings
): string[] {
  const { seasonName, startDate, endDate } = after.show;
  const isShowChanged = before && contentOf(before.show) !== contentOf(after.show);
  const showLine = `show: ${seasonName}, ${startDate} to ${endDate}${isShowChanged ? " (changed)" : ""}`;

  const listLines = LISTS.flatMap((list) => {
    const [old, now]: [Listed[], Listed[]] = [before?.[list] ?? [], after[list]];
    const oldContent = new Map(old.map((record) => [record.id, contentOf(record)]));
    const ids = new Set(now.map(({ id }) => id));
    const kept = now.filter(({ id }) => oldContent.has(id));
    const removed = old.filter(({ id }) => !ids.has(id));
    if (removed.length > old.length * MANY_REMOVALS) {
      findings.warn(
        { sheet: list },
        `This removes ${removed.length} of the ${old.length} published ${list}. ` +
          "Are rows missing, or have ids changed?"
      );
    }
    const groups = [
      ...describeGroup(
        "added",
        now.filter(({ id }) => !oldContent.has(id))
      ),
      ...describeGroup(
        "changed",
        kept.filter((record) => oldContent.get(record.id) !== contentOf(record))
      ),
      ...describeGroup("removed", removed),
    ];
    return [`${list}: ${now.length}${groups.length === 0 ? ", no change" : ""}`, ...groups];
  });
  return [showLine, ...listLines];
}
