import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { basename, join } from "node:path";

import type { PhotoMode } from "@antique-show/types";
import { parse } from "csv-parse/sync";
import { z } from "zod";

const LABEL_FILES = ["labels.csv", "pieces.csv"];

export class LabelsError extends Error {}

const words = z
  .string()
  .default("")
  .transform((cell) => cell.split("|").flatMap((word) => word.trim().toLowerCase() || []));

const rowSchema = z.object({
  file: z.string().min(1),
  title: z.string().optional(),
  kind: words,
  category: words,
  style: words,
  colours: words,
  materials: words,
});

export type LabelledPhoto = z.infer<typeof rowSchema>;

export interface LabelledFolder {
  name: string;
  path: string;
  mode: PhotoMode;
  photos: LabelledPhoto[];
}

function readRows(csvPath: string): LabelledPhoto[] {
  try {
    const options = { columns: true, bom: true, trim: true, skip_empty_lines: true };
    return z.array(rowSchema).parse(parse(readFileSync(csvPath), options));
  } catch (error) {
    const cause = error instanceof z.ZodError ? 'Each row needs a "file".' : String(error);
    throw new LabelsError(`${csvPath} cannot be read. ${cause}`);
  }
}

/** Photos with a category are pieces; of the rest, those with colours are outfits. */
function modeOf(photos: readonly LabelledPhoto[]): PhotoMode {
  if (photos.some(({ category }) => category.length > 0)) {
    return "visual";
  }
  return photos.some(({ colours }) => colours.length > 0) ? "style" : "room";
}

/** The folder's labelled photos, or undefined if it has no labels. */
export function readLabelledFolder(path: string): LabelledFolder | undefined {
  const csvPath = LABEL_FILES.map((name) => join(path, name)).find((file) => existsSync(file));
  if (!csvPath) {
    return undefined;
  }
  const photos = readRows(csvPath);
  const missing = photos.find(({ file }) => !existsSync(join(path, file)));
  if (missing) {
    throw new LabelsError(`${csvPath} lists ${missing.file}, which is not in the folder.`);
  }
  return { name: basename(path), path, mode: modeOf(photos), photos };
}

/** The folder itself if it has labels, or else those of its subfolders that have. */
export function findLabelledFolders(path: string): LabelledFolder[] {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) {
    throw new LabelsError(`${path} is not a folder.`);
  }
  const own = readLabelledFolder(path);
  const folders = own
    ? [own]
    : readdirSync(path).flatMap((name) => readLabelledFolder(join(path, name)) ?? []);
  if (folders.length === 0) {
    throw new LabelsError(`There is no ${LABEL_FILES.join(" or ")} in ${path} or its subfolders.`);
  }
  return folders;
}
