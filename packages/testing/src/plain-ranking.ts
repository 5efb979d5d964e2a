import {
  type Catalogue,
  type Item,
  type PhotoMode,
  readItemTags,
  readVendorTags,
  type Tags,
  type Vendor,
} from "@antique-show/types";

interface Row {
  id: string;
  item: Item | undefined;
  vendor: Vendor;
  style: Set<string>;
  colours: Set<string>;
  materials: Set<string>;
  categories: Set<string>;
}

interface PlainSearch {
  mode: PhotoMode;
  query: Tags;
  passes?: (row: Row) => boolean;
  metresTo?: (vendor: Vendor) => number;
}

const WORN = ["jewellery", "scarves", "accessories"];

function rowOf(vendor: Vendor, item: Item | undefined, tags: Tags): Row {
  return {
    id: (item ?? vendor).id,
    item,
    vendor,
    style: new Set(tags.style),
    colours: new Set(tags.colours),
    materials: new Set(tags.materials),
    categories: new Set(tags.categories),
  };
}

const shared = (words: string[], own: Set<string>) => words.filter((word) => own.has(word)).length;

function jaccard(words: string[], own: Set<string>): number {
  const both = shared(words, own);
  return both && both / (words.length + own.size - both);
}

function allows(mode: PhotoMode, category: string): boolean {
  const worn = WORN.includes(category);
  return mode === "style" ? worn : mode === "visual" || !(worn || category === "clothing");
}

function top(rows: Row[], search: PlainSearch, limit: number) {
  const { query, passes = () => true, metresTo = () => 0 } = search;
  const left = rows
    .filter(passes)
    .map((row) => {
      const sum =
        0.5 * jaccard(query.style, row.style) +
        0.3 * jaccard(query.colours, row.colours) +
        0.2 * jaccard(query.categories, row.categories);
      const materials = shared(query.materials, row.materials);
      return { row, materials, score: Math.round(sum * 1e9) / 1e9 };
    })
    .filter(({ score }) => score >= 0.15)
    .sort(
      (a, b) =>
        b.score - a.score ||
        b.materials - a.materials ||
        metresTo(a.row.vendor) - metresTo(b.row.vendor) ||
        (a.row.id < b.row.id ? -1 : 1)
    );
  const chosen: typeof left = [];
  for (let first = left[0]; first && chosen.length < limit; first = left[0]) {
    const { score, materials } = first;
    const end = left.findIndex((other) => other.score !== score || other.materials !== materials);
    const fresh = left
      .slice(0, end < 0 ? undefined : end)
      .findIndex(({ row }) => chosen.every((shown) => shown.row.vendor !== row.vendor));
    chosen.push(...left.splice(Math.max(fresh, 0), 1));
  }
  return chosen;
}

/** The ranking written the obvious way, with sets: the tests' reference and the bench's baseline. */
export function plainRanking({ items, vendors }: Catalogue) {
  const vendorById = new Map(vendors.map((vendor) => [vendor.id, vendor]));
  const allPieces = items.flatMap((item) => {
    const vendor = vendorById.get(item.vendorId);
    return vendor ? rowOf(vendor, item, readItemTags(item)) : [];
  });
  const allVendors = vendors.map((vendor) => rowOf(vendor, undefined, readVendorTags(vendor)));

  return (search: PlainSearch): { id: string; score: number }[] => {
    const allowed = (row: Row) => [...row.categories].filter((word) => allows(search.mode, word));
    const suits = (row: Row) =>
      search.mode === "style"
        ? allowed(row).length > 0
        : allowed(row).length === row.categories.size;
    const pieces = top(allPieces.filter(suits), search, 30).map(({ row }) => row);
    const unlisted = allVendors
      .filter((row) => pieces.every(({ vendor }) => vendor !== row.vendor))
      .filter((row) => allowed(row).length > 0 || suits(row))
      .map((row) => ({ ...row, categories: new Set(allowed(row)) }));
    const rows = [...pieces, ...top(unlisted, search, 5).map(({ row }) => row)];
    return top(rows, search, 30).map(({ row, score }) => ({ id: row.id, score }));
  };
}
