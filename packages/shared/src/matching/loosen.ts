import type { Guide } from "../guide/index.ts";
import {
  type Choices,
  correctTag,
  type Look,
  reviseLook,
  type Revision,
} from "../pairing/index.ts";
import { rankMatches } from "./rank.ts";
import type { Filters, Surroundings } from "./search.ts";

const MOST_OFFERS = 3;
const FILTERS = ["categories", "budget", "openNow", "nearby"] as const;
const CHOICES = ["contrast", "occasion", "metal"] as const;
const TAG_FIELDS = ["style", "colours"] as const;

type Change =
  | { drop: "filter"; name: keyof Filters; filters: Filters }
  | { drop: "filters"; filters: Filters }
  | { drop: "choice"; name: keyof Choices; revision: Revision }
  | { drop: "tag"; name: string; revision: Revision };

/** One thing to let go of, and how many rows that would bring. */
export type Loosening = Change & { rows: number };

function singleChanges(look: Look, filters: Filters): Change[] {
  const { seen, choices } = look;
  return [
    ...FILTERS.filter((name) => filters[name] !== undefined).map((name): Change => ({
      drop: "filter",
      name,
      filters: { ...filters, [name]: undefined },
    })),
    ...CHOICES.filter((name) => choices[name]).map((name): Change => ({
      drop: "choice",
      name,
      revision: { choices: { ...choices, [name]: undefined } },
    })),
    ...TAG_FIELDS.flatMap((field) =>
      seen[field].map((name): Change => ({
        drop: "tag",
        name,
        revision: correctTag(look, { field, from: name }),
      }))
    ),
  ];
}

/** For an empty list: the changes that really would fill it, filters first. */
export function looseningsFor(
  guide: Guide,
  look: Look,
  filters: Filters,
  surroundings?: Surroundings
): Loosening[] {
  const helpful = (changes: Change[]) =>
    changes
      .map((change) => {
        const search =
          "revision" in change
            ? { ...reviseLook(look, change.revision), filters }
            : { ...look, filters: change.filters };
        return { ...change, rows: rankMatches(guide, { ...search, surroundings }).length };
      })
      .filter(({ rows }) => rows > 0);
  const single = helpful(singleChanges(look, filters)).slice(0, MOST_OFFERS);
  return single.length > 0 ? single : helpful([{ drop: "filters", filters: {} }]);
}

/** Visual search opens on the kind of piece that it saw, unless the show has none. */
export function openingFilters(guide: Guide, { mode, query }: Look): Filters {
  const filters = { categories: query.categories.slice(0, 1) };
  const narrows = mode === "visual" && filters.categories.length > 0;
  return narrows && rankMatches(guide, { mode, query, filters }).length > 0 ? filters : {};
}
