import { stat } from "node:fs/promises";
import { dirname, extname } from "node:path";

import { type Findings, InputError } from "../findings.ts";
import { readCsvFolder } from "./csv-folder.ts";
import { readFinishedFile } from "./finished-file.ts";
import type { Source } from "./source.ts";
import { readWorkbook } from "./workbook.ts";

async function open(path: string, findings: Findings): Promise<Source & { folder: string }> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats) {
    throw new InputError("There is no such file or folder.");
  }
  if (stats.isDirectory()) {
    return { ...(await readCsvFolder(path, findings)), folder: path };
  }
  switch (extname(path).toLowerCase()) {
    case ".xlsx":
      return { ...(await readWorkbook(path, findings)), folder: dirname(path) };
    case ".json":
      return { ...(await readFinishedFile(path, findings)), folder: dirname(path) };
    case ".csv":
      throw new InputError("This is only one sheet. Name the folder that holds all the CSV files.");
    default:
      throw new InputError(
        "Expected an .xlsx workbook, a folder of CSV files or a .json catalogue."
      );
  }
}

/** The sheets at a path, and the folder in which their photos are. */
export function readSource(path: string, findings: Findings): Promise<Source & { folder: string }> {
  return open(path, findings).catch((error: unknown) => {
    findings.absorb({ sheet: path }, error);
    return { sheets: {}, folder: path };
  });
}
