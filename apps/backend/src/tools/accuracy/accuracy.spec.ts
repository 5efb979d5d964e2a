import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { aCatalogue } from "@antique-show/testing";
import { describe, expect, it, onTestFinished } from "vitest";

import { findLabelledFolders } from "./labelled-folder.ts";
import { findsRelevantPieces, guideOfPieces } from "./relevance.ts";
import { measureLines } from "./report.ts";

async function folderWith(files: Record<string, string>) {
  const root = await mkdtemp(join(tmpdir(), "labels-"));
  onTestFinished(() => rm(root, { recursive: true }));
  for (const [name, text] of Object.entries(files)) {
    await mkdir(dirname(join(root, name)), { recursive: true });
    await writeFile(join(root, name), text);
  }
  return root;
}

const NO_TAGS = { style: [], colours: [], materials: [], categories: [] };
const labelled = (labels: object) => ({
  file: "a.jpg",
  kind: [],
  category: [],
  ...NO_TAGS,
  ...labels,
});

describe("labelled folders", () => {
  it("takes each folder's mode from its labels, as a spreadsheet saves them", async () => {
    const root = await folderWith({
      "a/labels.csv": "\uFEFFfile,colours,style\r\n1.jpg,Red | black,\r\n\r\n",
      "b/pieces.csv": "file,category,colours\n1.jpg,tables,brown",
      "c/labels.csv": "file,category,style\n1.jpg,,rustic",
      ...Object.fromEntries(["a", "b", "c", "d"].map((name) => [`${name}/1.jpg`, ""])),
    });
    const folders = findLabelledFolders(root);
    expect(folders.map(({ mode }) => mode)).toEqual(["style", "visual", "room"]);
    expect(folders[0].photos[0].colours).toEqual(["red", "black"]);
    expect(findLabelledFolders(join(root, "c"))).toEqual([folders[2]]);
  });

  it.each([
    [{ "1.jpg": "" }, /no labels.csv/],
    [{ "labels.csv": "file,style\n1.jpg,rustic" }, /1.jpg, which is not in the folder/],
    [{ "labels.csv": "photo,style\n1.jpg,rustic" }, /needs a "file"/],
  ])("names what is wrong with %j", async (files, cause) => {
    const root = await folderWith(files);
    expect(() => findLabelledFolders(root)).toThrow(cause);
  });
});

it("scores only labelled photos, and gives stock its better wording", () => {
  const answers = (label: string[], ours: string[]) => ({
    photo: labelled({ colours: label }),
    centreCrop: { colours: ["grey"] },
    stock: [{ colours: ["pink"] }, { colours: ["red"] }],
    ours: { ...NO_TAGS, colours: ours },
  });
  const lines = measureLines("style", [
    answers(["red", "black"], ["black", "red"]),
    answers(["blue"], ["blue"]),
    answers([], ["green"]),
  ]);
  expect(lines.slice(1).map((line) => line.trim().split(/\s{2,}/))).toEqual([
    ["The first colour is its main one", "2", "0.0 %", "50.0 %", "50.0 %"],
    ["Its main colour is among the first two", "2", "0.0 %", "50.0 %", "100.0 %"],
    ["The first colour is one that it has", "2", "0.0 %", "50.0 %", "100.0 %"],
  ]);
});

it.each([
  [8, true],
  [7, false],
])("with %i red pieces among gold ones, finds enough for a red outfit: %s", (reds, enough) => {
  const pieces = Array.from({ length: 12 }, (_, at) =>
    labelled({ file: `${at}.jpg`, category: ["jewellery"], colours: [at < reds ? "red" : "gold"] })
  );
  const outfit = labelled({ colours: ["red", "gold"], style: ["casual"] });
  const seen = { ...NO_TAGS, style: ["casual"], colours: ["red"] };
  expect(findsRelevantPieces(guideOfPieces(aCatalogue(), pieces), outfit, seen)).toBe(enough);
});
