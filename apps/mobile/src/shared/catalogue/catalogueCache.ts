import { createGuide, type Guide } from "@antique-show/shared/guide";
import { type Catalogue, catalogueSchema } from "@antique-show/types";

import type { CatalogueFiles } from "@/services/catalogueFiles/catalogueFiles";
import type { Services } from "@/services/services";

const ESSENTIALS_LAST_MS = 7 * 24 * 60 * 60 * 1000;

export interface Download {
  guide: Guide;
  downloadedAt: number;
  /** False when it could not be written, so it will be gone at the next launch. */
  cached: boolean;
}

// A file is named `<download time>-<version>.json`, so a new one never overwrites the last good one.
const downloadTimeOf = (name: string) => parseInt(name, 10);

/** The newest cached catalogue that is whole, or null. */
export async function readCache(files: CatalogueFiles): Promise<Download | null> {
  const names = await files.list().catch(() => []);
  for (const name of names.sort((a, b) => downloadTimeOf(b) - downloadTimeOf(a))) {
    try {
      const catalogue = catalogueSchema.parse(JSON.parse(await files.read(name)));
      return { guide: createGuide(catalogue), downloadedAt: downloadTimeOf(name), cached: true };
    } catch {
      // Cut short or damaged: an older file may still be whole.
    }
  }
  return null;
}

async function writeCache(files: CatalogueFiles, catalogue: Catalogue, now: number) {
  const name = `${now}-${catalogue.catalogueVersion}.json`;
  const text = JSON.stringify(catalogue);
  const cached = await files
    .write(name, text)
    .then(async () => (await files.read(name)) === text)
    .catch(() => false);
  const unwanted = cached ? (await files.list()).filter((other) => other !== name) : [name];
  await Promise.allSettled(unwanted.map(files.remove));
  return cached;
}

/** Resolves to `held` itself when the backend has nothing newer. */
export async function refreshCatalogue(
  { api, catalogueFiles, clock }: Pick<Services, "api" | "catalogueFiles" | "clock">,
  held: Download | undefined
): Promise<Download> {
  const reusable = held?.cached && clock.now() - held.downloadedAt < ESSENTIALS_LAST_MS;
  const catalogue = await api.catalogue(reusable ? held.guide.catalogueVersion : undefined);
  if (catalogue) {
    const downloadedAt = clock.now();
    const cached = await writeCache(catalogueFiles, catalogue, downloadedAt);
    return { guide: createGuide(catalogue), downloadedAt, cached };
  }
  if (!held) {
    throw new Error("The backend sent no catalogue");
  }
  return held;
}
