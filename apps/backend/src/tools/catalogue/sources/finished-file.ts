import { z } from "zod";

import { type Findings, InputError } from "../findings.ts";
import { refuseLongSheet } from "../sheets/grid.ts";
import { columnsOf, type SheetName } from "../sheets/layout.ts";
import { Row, type Table } from "../sheets/row.ts";
import { readLimited, type Source } from "./source.ts";

const record = z.looseObject({});

/** Only the outline. Each field is then read as a cell, by the same rules as a sheet's. */
const outlineSchema = z.object({
  show: record.extend({ centre: record.nullish(), fictional: z.boolean().default(false) }),
  venues: z.array(
    record.extend({
      hours: z.array(record).default([]),
      vendorIds: z.array(z.string()).default([]),
    })
  ),
  vendors: z.array(record),
  items: z.array(record),
  essentials: z.array(record).default([]),
});

const FIELD_NAMES: Table["keys"] = { photo: "photoUrl", photos: "photoUrls" };

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new InputError(`This is not valid JSON. (${String(error)})`);
  }
}

export async function readFinishedFile(path: string, findings: Findings): Promise<Source> {
  const { data, error } = outlineSchema.safeParse(parseJson(await readLimited(path)));
  if (error) {
    for (const {
      path: [sheet = "catalogue", ...rest],
      message,
    } of error.issues) {
      const index = rest.find((key) => typeof key === "number");
      const column = rest.findLast((key) => typeof key === "string");
      findings.error(
        { sheet: String(sheet), row: index === undefined ? index : index + 1, column },
        `${message}.`
      );
    }
    return { sheets: {} };
  }
  const rowsOf = (sheet: SheetName, records: object[], label: string = sheet) => {
    refuseLongSheet(records.length);
    const keys = Object.fromEntries(
      columnsOf(sheet).map((name) => [name, FIELD_NAMES[name] ?? name])
    );
    const table = { label, findings, keys };
    return records.map((cells, index) => new Row(table, index + 1, cells));
  };
  const venues = rowsOf("venues", data.venues);
  return {
    sheets: {
      show: rowsOf("show", [{ ...data.show, ...data.show.centre }]),
      venues,
      hours: data.venues.flatMap(({ id, hours }, index) =>
        rowsOf(
          "hours",
          hours.map((entry) => ({ ...entry, venueId: id })),
          `hours of venue ${index + 1}`
        )
      ),
      vendors: rowsOf("vendors", data.vendors),
      items: rowsOf("items", data.items),
      essentials: rowsOf("essentials", data.essentials),
    },
    finished: {
      fictional: data.show.fictional,
      listings: venues.map((row, index) => ({
        row,
        vendorIds: data.venues[index]?.vendorIds ?? [],
      })),
    },
  };
}
