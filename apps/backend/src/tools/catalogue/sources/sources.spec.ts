import { readFile, rename, rm, truncate } from "node:fs/promises";
import { join } from "node:path";

import AdmZip from "adm-zip";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import writeExcelFile from "write-excel-file/node";

import { aShowFolder } from "../../../../test/support/show-folder.ts";
import { createSampleShow } from "../../sample/create-sample-show.ts";
import { TEMPLATE_FOLDER } from "../command.ts";
import { MAX_FILE_BYTES, MAX_ROWS } from "../limits.ts";
import { SHEET_NAMES } from "../sheets/layout.ts";

const seeded = { seed: 2027, numRuns: 40 };
const template = await Promise.all(
  SHEET_NAMES.map(async (sheet) => ({
    sheet,
    rows: parse(await readFile(join(TEMPLATE_FOLDER, `${sheet}.csv`))),
  }))
);

function typedCell(text: string) {
  if (/^\d{4}-/.test(text)) {
    return { value: new Date(text), format: "mm/dd/yyyy" };
  }
  if (/^\d\d:/.test(text)) {
    return { value: (+text.slice(0, 2) + +text.slice(3) / 60) / 24, format: "h:mm AM/PM" };
  }
  return text === "" ? null : Number.isNaN(+text) ? text : +text;
}

/** The template as a workbook, each tab with a title and an empty row above its header. */
async function aWorkbook(changeItems = (xml: string) => xml) {
  const tabs = template.map(({ sheet, rows }) => ({
    sheet: sheet.toUpperCase(),
    data: [["Spring Show"], [], ...rows.map((row) => row.map(typedCell))],
  }));
  const zip = new AdmZip(await writeExcelFile(tabs).toBuffer());
  const items = "xl/worksheets/sheet5.xml";
  zip.updateFile(items, Buffer.from(changeItems(zip.readAsText(items))));
  return zip.toBuffer();
}

describe("a folder of CSV files", () => {
  it("gives the same catalogue however it was saved", async () => {
    const show = await aShowFolder();
    const clean = await show.check();
    const habits = fc.record({
      delimiter: fc.constantFrom(",", ";", "\t"),
      lineEnd: fc.constantFrom("\n", "\r\n", "\r"),
      encoding: fc.constantFrom(["", "utf8"], ["\uFEFF", "utf8"], ["\uFEFF", "utf16le"]),
      title: fc.constantFrom([], ["Spring Show, final list", ""]),
      heading: fc.constantFrom("as it is", "capitals", "words"),
      padding: fc.constantFrom("", " "),
      isReversed: fc.boolean(),
      hasGaps: fc.boolean(),
      endsInDelimiter: fc.boolean(),
    });
    const property = fc.asyncProperty(habits, async (habit) => {
      const { delimiter, padding } = habit;
      const respell = (name) =>
        ({ capitals: name.toUpperCase(), words: name.replace(/[A-Z]/g, " $&") })[habit.heading] ??
        name;
      for (const { sheet, rows } of template) {
        const lines = [rows[0].map(respell), ...rows.slice(1)].flatMap((row) => [
          (habit.isReversed ? row.toReversed() : row)
            .map((cell) => (cell.includes(delimiter) ? `"${cell}"` : cell))
            .join(delimiter + padding) + (habit.endsInDelimiter ? delimiter : ""),
          ...(habit.hasGaps ? [delimiter.repeat(3), " "] : []),
        ]);
        const [mark, encoding] = habit.encoding;
        const text = mark + [...habit.title, ...lines].join(habit.lineEnd);
        await show.write(`${sheet}.csv`, Buffer.from(text, encoding));
      }
      expect(await show.check()).toEqual(clean);
    });
    await fc.assert(property, seeded);
  });

  it("gives a catalogue or errors, whatever is typed into it", async () => {
    const show = await aShowFolder();
    const junk = fc.oneof(
      fc.constantFrom('"', ",", "\n", "-", "../", "\0"),
      fc.string({ unit: "binary" })
    );
    const property = fc.asyncProperty(
      fc.constantFrom(...SHEET_NAMES),
      fc.nat(400),
      fc.nat(9),
      junk,
      async (sheet, from, length, typed) => {
        const text = await readFile(join(TEMPLATE_FOLDER, `${sheet}.csv`), "utf8");
        const at = from % text.length;
        await show.write(`${sheet}.csv`, text.slice(0, at) + typed + text.slice(at + length));
        const { catalogue, errors } = await show.check();
        expect(catalogue === undefined).toBe(errors.length > 0);
        await show.write(`${sheet}.csv`, text);
      }
    );
    await fc.assert(property, { ...seeded, numRuns: 120 });
  });

  it("numbers rows as a spreadsheet does", async () => {
    const items =
      'sep=,\nStock\n\nid,vendorId,title,price\ni1,v1,"Ring\nin box",5\n\ni2,v1,Ring,cheap';
    const { errors } = await (await aShowFolder({ "items.csv": items })).check();
    expect(errors).toEqual([expect.stringContaining('items.csv, row 6, column price: "cheap"')]);
  });

  it("keeps inch marks, and takes other names for files and columns", async () => {
    const show = await aShowFolder({
      "items.csv":
        'ID,Vendor,Title,Colors,Price ($),Dealer note\ni1,v1,12" platter,blue,"$1,200",x',
    });
    await rename(join(show.folder, "items.csv"), join(show.folder, "Spring - Items.CSV"));
    const { catalogue, warnings } = await show.check();
    expect(catalogue.items).toMatchObject([
      { title: '12" platter', colours: ["blue"], price: 1200 },
    ]);
    expect(warnings).toEqual([
      expect.stringContaining('column F: The column "Dealer note" is left out'),
    ]);
  });

  it("leaves out a row of totals, and says so", async () => {
    const show = await aShowFolder();
    await show.edit("items.csv", (text) => `${text}Total,,,,,2077.5,`);
    const { catalogue, warnings } = await show.check();
    expect(catalogue.items).toHaveLength(4);
    expect(warnings).toEqual(["items.csv, row 6: This row of totals is left out."]);
  });

  const header = "id,vendorId,title,price\n";
  it.each([
    ["an unquoted comma", `${header}i1,v1,Ring,$1,200`, "row 2: This row has 5 cells"],
    ["a quotation never closed", `${header}i1,v1,"Ring,5\ni2,v1,Pin,6`, "row 2: A quotation mark"],
    [
      "a quotation closed rows later",
      `${header}i1,v1,"Ring,5\ni2,v1,Pin 2",6`,
      "row 2: A quotation mark",
    ],
    ["another encoding", Buffer.from(`${header}i1,v1,Appliqué,5`, "latin1"), "CSV UTF-8"],
    ["a missing column", "id,title\ni1,Ring", "row 1, column vendorId: The header lacks"],
    ["a doubled column", "id,vendorId,title,price,Price\ni1,v1,Ring,5,6", "Two columns"],
    ["no header", "i1,v1,Ring,5", "No header was found"],
    ["an empty file", "", "This is empty"],
    ["an endless line", header + "x".repeat(60_000), "Line 2 is over the limit"],
    ["too many rows", header + "i,v1,Ring,5\n".repeat(MAX_ROWS + 1), "250,000 rows"],
  ])("names %s", async (_, items, cause) => {
    const { errors } = await (await aShowFolder({ "items.csv": items })).check();
    expect(errors).toEqual([expect.stringContaining(cause)]);
  });

  it("refuses a file past the size limit", async () => {
    const show = await aShowFolder();
    await truncate(join(show.folder, "items.csv"), MAX_FILE_BYTES + 1);
    expect((await show.check()).errors).toEqual([expect.stringContaining("the limit is 64 MB")]);
  });

  it("reports a missing sheet once, and not each reference to it", async () => {
    const show = await aShowFolder();
    await rm(join(show.folder, "vendors.csv"));
    expect((await show.check()).errors).toEqual(["vendors: This sheet is missing."]);
  });
});

describe("a workbook", () => {
  const price = /<c r="F4".*?<\/c>/;

  it("gives the same catalogue from real dates, times and numbers", async () => {
    const show = await aShowFolder({ "show.xlsx": await aWorkbook() });
    expect(await show.check("show.xlsx")).toEqual(await show.check());
  });

  it.each([
    [
      '<c r="F4" t="e"><f>1/0</f><v>#DIV/0!</v></c>',
      "ITEMS, row 4, column price: A formula gave #DIV/0!",
    ],
    [
      '<c r="F4"><f>2*90</f><v/></c>',
      "ITEMS, row 4, column price: A formula gave #NOT_CALCULATED!",
    ],
    ['<c r="XFD1048576"><v>1</v></c>', "reaches row 1048576 and column XFD"],
  ])("names the trouble with %s", async (cell, cause) => {
    const show = await aShowFolder({
      "show.xlsx": await aWorkbook((xml) => xml.replace(price, cell)),
    });
    expect((await show.check("show.xlsx")).errors).toEqual([expect.stringContaining(cause)]);
  });

  it.each([
    [2_000_000_000, "200 MB when unpacked"],
    [10, "damaged"],
  ])("refuses a part that claims to unpack to %i bytes", async (size, cause) => {
    const bytes = await aWorkbook();
    const sizeField = bytes.lastIndexOf("xl/worksheets/sheet5.xml") - 22;
    bytes.writeUInt32LE(size, sizeField);
    const show = await aShowFolder({ "show.xlsx": bytes });
    expect((await show.check("show.xlsx")).errors).toEqual([expect.stringContaining(cause)]);
  });

  it("gives a catalogue or errors, wherever it is damaged", async () => {
    const [show, bytes] = [await aShowFolder(), await aWorkbook()];
    const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (at, byte) => {
      await show.write("show.xlsx", Buffer.from(bytes).fill(byte, at, at + 1));
      const { catalogue, errors } = await show.check("show.xlsx");
      expect(catalogue === undefined).toBe(errors.length > 0);
    });
    await fc.assert(property, seeded);
  });
});

describe("a finished catalogue", () => {
  const sample = createSampleShow({ now: Date.parse("2027-03-20T12:00:00Z") });

  it("passes through unchanged, but for its version", async () => {
    const show = await aShowFolder({ "catalogue.json": JSON.stringify(sample) });
    const { catalogue, warnings } = await show.check("catalogue.json");
    const { catalogueVersion, updatedAt } = catalogue;
    expect(warnings).toEqual([]);
    expect(catalogue).toEqual({
      ...sample,
      catalogueVersion,
      updatedAt,
      show: { ...sample.show, catalogueVersion, updatedAt },
      essentials: sample.essentials.map((essential) => ({ ...essential, fetchedAt: updatedAt })),
    });
  });

  it("meets the same checks", async () => {
    const broken = structuredClone(sample);
    broken.venues[0].vendorIds.push("nobody");
    broken.vendors[1].lon *= -1;
    Object.assign(broken.items[2], { id: "v1", price: {} });
    const show = await aShowFolder({ "catalogue.json": JSON.stringify(broken) });
    const places = (await show.check("catalogue.json")).errors.map((error) => error.split(":")[0]);
    expect(places.sort()).toEqual([
      "items, row 3, column id",
      "items, row 3, column price",
      "vendors, row 2, column lon",
      "venues, row 1, column vendorIds",
    ]);
  });

  it.each([
    ['{"show":', "not valid JSON"],
    ["[]", "expected object"],
  ])("refuses %s", async (text, cause) => {
    const show = await aShowFolder({ "catalogue.json": text });
    expect((await show.check("catalogue.json")).errors).toEqual([expect.stringContaining(cause)]);
  });
});
