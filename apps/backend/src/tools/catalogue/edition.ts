import { resolve } from "node:path";

import type { Catalogue } from "@antique-show/types";

import { cataloguePath, photosPath } from "../../config/data-folder.ts";
import {
  BrokenCatalogueError,
  readPublished,
  stampOf,
} from "../../domains/catalogue/published-file.ts";
import { sampleVersion } from "../sample/calendar.ts";
import { assemble } from "./assemble.ts";
import { describeChanges } from "./changes.ts";
import { checkIds } from "./checks/ids.ts";
import { checkPlaces, essentialsInReach } from "./checks/places.ts";
import { checkSchedule } from "./checks/schedule.ts";
import { checkStock } from "./checks/stock.ts";
import { asOnlyWriter, install } from "./data-folder-writer.ts";
import { Findings } from "./findings.ts";
import { preparePhotos } from "./photos/prepare-photos.ts";
import { readDraft } from "./sheets/draft.ts";
import { readSource } from "./sources/read-source.ts";

export interface EditionOptions {
  dataDir: string;
  clock?: () => number;
  onPhoto?: (done: number, total: number) => void;
  /** Called if another publish must finish first. */
  onWait?: () => void;
}

export interface Edition {
  /** Absent when there are errors. */
  catalogue?: Catalogue;
  changes: string[];
  errors: string[];
  warnings: string[];
}

async function readCurrent(dataDir: string, findings: Findings): Promise<Catalogue | undefined> {
  const path = cataloguePath(dataDir);
  try {
    return (await stampOf(path)) ? await readPublished(path) : undefined;
  } catch (error) {
    if (!(error instanceof BrokenCatalogueError)) {
      throw error;
    }
    findings.warn({ sheet: path }, "The published file is damaged, so everything counts as new.");
    return undefined;
  }
}

/** Versions are seconds, so they rise across the sample, published shows and separate servers. */
const versionAfter = (current: Catalogue | undefined, now: number) =>
  Math.max(Math.floor(now / 1000), sampleVersion(now) + 1, (current?.catalogueVersion ?? 0) + 1);

/** Reads and checks the sheets. `finish` then does the part that depends on the data folder. */
async function begin(path: string, { dataDir, clock = Date.now, onPhoto }: EditionOptions) {
  const findings = new Findings();
  const source = await readSource(resolve(path), findings);
  const draft = readDraft(source);
  for (const sheet of ["show", "venues"] as const) {
    if (source.sheets[sheet]?.length === 0) {
      findings.error({ sheet }, "This sheet needs at least one row below its header.");
    }
  }
  checkIds(draft, source);
  checkPlaces(draft);
  checkSchedule(draft);
  checkStock(draft);

  const finish = async (incoming?: string): Promise<Edition> => {
    const folders = { source: source.folder, published: photosPath(dataDir), incoming };
    const photoUrls = await preparePhotos(draft, folders, findings, onPhoto);
    if (findings.errorCount > 0) {
      return { changes: [], ...findings.describe() };
    }
    const current = await readCurrent(dataDir, findings);
    const carried = { ...draft, essentials: essentialsInReach(draft) };
    const now = clock();
    const catalogue = assemble(carried, {
      catalogueVersion: versionAfter(current, now),
      updatedAt: new Date(now).toISOString(),
      photoUrls,
      pricesFromItems: !source.finished,
    });
    const changes = describeChanges(current, catalogue, findings);
    return { catalogue, changes, ...findings.describe() };
  };
  return { finish, hasErrors: findings.errorCount > 0 };
}

/** Does all that publishing does, but writes nothing. */
export async function checkShow(path: string, options: EditionOptions): Promise<Edition> {
  return (await begin(path, options)).finish();
}

/** Publishes the show, unless it has errors. */
export async function publishShow(path: string, options: EditionOptions): Promise<Edition> {
  const { finish, hasErrors } = await begin(path, options);
  const write = async (incoming: string) => {
    const edition = await finish(incoming);
    if (edition.catalogue) {
      await install(edition.catalogue, options.dataDir, incoming);
    }
    return edition;
  };
  return hasErrors ? finish() : asOnlyWriter(options.dataDir, write, options.onWait);
}
