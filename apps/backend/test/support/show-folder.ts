import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { onTestFinished } from "vitest";

import { TEMPLATE_FOLDER } from "../../src/tools/catalogue/command.ts";
import { checkShow, publishShow } from "../../src/tools/catalogue/edition.ts";

export const PUBLISH_TIME = Date.parse("2027-03-25T21:00:00Z");

/** A copy of the editor's template, with some files replaced, beside an unmade data folder. */
export async function aShowFolder(files: Record<string, string | Buffer> = {}) {
  const root = await mkdtemp(join(tmpdir(), "show-"));
  onTestFinished(() => rm(root, { recursive: true }));
  const [folder, dataDir] = [join(root, "sheets"), join(root, "data")];
  await cp(TEMPLATE_FOLDER, folder, { recursive: true });
  const write = (name: string, content: string | Buffer) => writeFile(join(folder, name), content);
  await Promise.all(Object.entries(files).map(([name, content]) => write(name, content)));
  const options = { dataDir, clock: () => PUBLISH_TIME };

  return {
    root,
    folder,
    dataDir,
    write,
    edit: async (name: string, change: (text: string) => string | Buffer) =>
      write(name, change(await readFile(join(folder, name), "utf8"))),
    check: (name = "") => checkShow(join(folder, name), options),
    publish: (name = "") => publishShow(join(folder, name), options),
    published: async (name = "catalogue.json") =>
      JSON.parse(await readFile(join(dataDir, name), "utf8")),
  };
}
