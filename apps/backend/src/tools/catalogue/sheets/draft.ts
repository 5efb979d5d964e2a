import {
  DEFAULT_ESSENTIALS_RADIUS_M,
  type Essential,
  type EssentialKind,
  type Hours,
  type Item,
  type Point,
  type Show,
  type Vendor,
  type Venue,
  type VenueCategory,
} from "@antique-show/types";

import { dateAmong } from "../cells/dates.ts";
import { readCurrency, readTimeZone } from "../cells/locale.ts";
import { priceIn, readLatitude, readLongitude, readMetres } from "../cells/numbers.ts";
import { type Cell, choiceOf, readId, readList, readNotes, readText } from "../cells/text.ts";
import { describeDoubt, doubtfulEnd, formatTime, readTime } from "../cells/times.ts";
import type { Source } from "../sources/source.ts";
import type { Row } from "./row.ts";

/** A record with the row that it came from. */
export type Entry<T> = T & { row: Row };

/**
 * A show as its rows give it. A cell that could not be read has been reported, and stands here as
 * "" or NaN, so that the rest of its row can still be checked.
 */
export interface Draft {
  show: Entry<Show> | undefined;
  venues: Entry<Omit<Venue, "hours" | "vendorIds">>[];
  hours: Entry<Hours & { venueId: string }>[];
  vendors: Entry<Omit<Vendor, "lat" | "lon"> & { point: Point | undefined }>[];
  items: Entry<Item>[];
  essentials: Entry<Omit<Essential, "fetchedAt">>[];
}

const DEFAULT_CURRENCY = "USD";

const readCategory = choiceOf<VenueCategory>([
  ["shopping", "shop"],
  ["dining", "food", "restaurant"],
  ["lodging", "hotel", "accommodation"],
]);
const readKind = choiceOf<EssentialKind>([
  ["atm", "cashmachine"],
  ["food"],
  ["restroom", "toilet", "bathroom", "wc"],
]);

const readPoint = (row: Row): Point => ({
  lat: row.required("lat", readLatitude) ?? NaN,
  lon: row.required("lon", readLongitude) ?? NaN,
});

function readOptionalPoint(row: Row): Point | undefined {
  if (row.has("lat") !== row.has("lon")) {
    row.error(row.has("lat") ? "lon" : "lat", "Give both lat and lon, or neither.");
    return undefined;
  }
  return row.has("lat") ? readPoint(row) : undefined;
}

function readShow(row: Row, fictional: boolean): Entry<Show> {
  const readDate = dateAmong([row.cell("startDate"), row.cell("endDate")]);
  return {
    row,
    seasonName: row.required("seasonName", readText) ?? "",
    startDate: row.required("startDate", readDate) ?? "",
    endDate: row.required("endDate", readDate) ?? "",
    notes: row.optional("notes", readNotes) ?? "",
    timeZone: row.required("timeZone", readTimeZone) ?? "",
    currency: row.optional("currency", readCurrency) ?? DEFAULT_CURRENCY,
    centre: readOptionalPoint(row),
    essentialsRadiusM: row.optional("essentialsRadiusM", readMetres) ?? DEFAULT_ESSENTIALS_RADIUS_M,
    fictional,
  };
}

const saysClosed = (cell: Cell) => typeof cell === "string" && /^\s*closed\s*$/i.test(cell);

function readHours(rows: Row[], timesAreExact: boolean): Draft["hours"] {
  const readDate = dateAmong(rows.map((row) => row.cell("date")));
  const isClosedDay = (row: Row) =>
    saysClosed(row.cell("open")) && (saysClosed(row.cell("close")) || !row.has("close"));
  return rows
    .filter((row) => !isClosedDay(row))
    .map((row) => {
      const venueId = row.required("venueId", readId) ?? "";
      const date = row.required("date", readDate) ?? "";
      const open = row.required("open", readTime);
      const close = row.required("close", readTime);
      if (!open || !close) {
        return { row, venueId, date, open: "", close: "" };
      }
      const doubtful = timesAreExact ? undefined : doubtfulEnd(open, close);
      if (doubtful) {
        row.error(doubtful, describeDoubt({ open, close }[doubtful]));
      }
      return {
        row,
        venueId,
        date,
        open: formatTime(open.minutes),
        close: formatTime(close.minutes),
      };
    });
}

export function readDraft({ sheets, finished }: Source): Draft {
  const { venues = [], hours = [], vendors = [], items = [], essentials = [] } = sheets;
  const [showRow, ...otherShowRows] = sheets.show ?? [];
  for (const row of otherShowRows) {
    row.error(undefined, "The show takes one row only. Remove this one.");
  }
  const show = showRow && readShow(showRow, finished?.fictional ?? false);
  const readPrice = priceIn(show?.currency ?? DEFAULT_CURRENCY);

  return {
    show,
    venues: venues.map((row) => ({
      row,
      id: row.required("id", readId) ?? "",
      name: row.required("name", readText) ?? "",
      ...readPoint(row),
      category: row.required("category", readCategory) ?? "shopping",
      admission: row.optional("admission", readText) ?? "",
    })),
    hours: readHours(hours, finished !== undefined),
    vendors: vendors.map((row) => ({
      row,
      id: row.required("id", readId) ?? "",
      name: row.required("name", readText) ?? "",
      venueId: row.required("venueId", readId) ?? "",
      booth: row.optional("booth", readText) ?? null,
      point: readOptionalPoint(row),
      styleTags: row.optional("styleTags", readList) ?? [],
      categories: row.optional("categories", readList) ?? [],
      priceMin: row.optional("priceMin", readPrice) ?? null,
      priceMax: row.optional("priceMax", readPrice) ?? null,
      photoUrls: row.optional("photos", readList) ?? [],
    })),
    items: items.map((row) => ({
      row,
      id: row.required("id", readId) ?? "",
      vendorId: row.required("vendorId", readId) ?? "",
      title: row.required("title", readText) ?? "",
      tags: row.optional("tags", readList) ?? [],
      colours: row.optional("colours", readList) ?? [],
      price: row.optional("price", readPrice) ?? null,
      photoUrl: row.optional("photo", readText) ?? "",
    })),
    essentials: essentials.map((row) => ({
      row,
      id: row.required("id", readId) ?? "",
      kind: row.required("kind", readKind) ?? "atm",
      ...readPoint(row),
      name: row.optional("name", readText) ?? null,
    })),
  };
}
