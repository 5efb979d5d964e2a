import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rename, rm } from "node:fs/promises";
import { join } from "node:path";

import type { Catalogue } from "@antique-show/types";
import { lock } from "proper-lockfile";
import writeFileAtomic from "write-file-atomic";

import { cataloguePath, photosPath } from "../../config/data-folder.ts";

/** A lock that has not been renewed for this long was left by a publish that was killed. */
const STALE_LOCK_MS = 8000;
const RETRY_MS = 250;
const LONGEST_WAIT_MS = 60 * 60_000;

const previousPath = (dataDir: string): string => join(dataDir, "catalogue.previous.json");

async function lockFolder(dataDir: string, onWait?: () => void): Promise<() => Promise<void>> {
  const options = {
    lockfilePath: join(dataDir, ".publishing"),
    stale: STALE_LOCK_MS,
    update: 1000,
  };
  return lock(dataDir, options).catch((error: unknown) => {
    if (!(error instanceof Error && "code" in error && error.code === "ELOCKED")) {
      throw error;
    }
    onWait?.();
    const retries = { retries: LONGEST_WAIT_MS / RETRY_MS, factor: 1, minTimeout: RETRY_MS };
    return lock(dataDir, { ...options, retries });
  });
}

/** Runs `work` as the data folder's only writer, with an empty folder for new photos. */
export async function asOnlyWriter<T>(
  dataDir: string,
  work: (incoming: string) => Promise<T>,
  onWait?: () => void
): Promise<T> {
  await mkdir(dataDir, { recursive: true });
  const release = await lockFolder(dataDir, onWait);
  const incoming = join(dataDir, ".incoming");
  const clear = () => rm(incoming, { recursive: true, force: true });
  try {
    await clear();
    await mkdir(incoming);
    return await work(incoming);
  } finally {
    await clear().finally(release);
  }
}

/** Photos go first and the catalogue last, each by a rename, so a kill leaves one whole show. */
export async function install(
  catalogue: Catalogue,
  dataDir: string,
  incoming: string
): Promise<void> {
  await mkdir(photosPath(dataDir), { recursive: true });
  for (const file of await readdir(incoming)) {
    await rename(join(incoming, file), join(photosPath(dataDir), file));
  }
  const path = cataloguePath(dataDir);
  const replace = async (target: string, content: string | Buffer) => {
    await writeFileAtomic(join(incoming, "next"), content);
    await rename(join(incoming, "next"), target);
  };
  if (existsSync(path)) {
    await replace(previousPath(dataDir), await readFile(path));
  }
  await replace(path, JSON.stringify(catalogue));
}
