import { readFile, stat } from "node:fs/promises";

import { type Catalogue, catalogueSchema } from "@antique-show/types";
import { z } from "zod";

const MAX_ISSUES = 5;

/** The file is there and readable, but holds no catalogue. */
export class BrokenCatalogueError extends Error {}

/** Changes whenever the file does, and is undefined while there is none. */
export async function stampOf(path: string): Promise<string | undefined> {
  try {
    const { ino, size, ctimeMs } = await stat(path);
    return `${ino}:${size}:${ctimeMs}`;
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ENOENT") {
      return undefined;
    }
    throw error;
  }
}

export async function readPublished(path: string): Promise<Catalogue> {
  // TextDecoder drops the byte-order mark that some editors add.
  const text = new TextDecoder().decode(await readFile(path));
  try {
    return catalogueSchema.parse(JSON.parse(text));
  } catch (error) {
    throw new BrokenCatalogueError(
      error instanceof z.ZodError
        ? z.prettifyError({ issues: error.issues.slice(0, MAX_ISSUES) })
        : String(error)
    );
  }
}
