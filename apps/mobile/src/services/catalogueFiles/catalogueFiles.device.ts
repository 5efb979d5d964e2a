import { Directory, File, Paths } from "expo-file-system";

import type { CatalogueFiles } from "./catalogueFiles";

/** In the documents folder, because the system may empty the cache folder in a field with no signal. */
function inFolder<T>(work: (folder: Directory) => T | Promise<T>): Promise<T> {
  return new Promise((resolve) => {
    const folder = new Directory(Paths.document, "catalogue");
    folder.create({ idempotent: true });
    resolve(work(folder));
  });
}

export const deviceCatalogueFiles: CatalogueFiles = {
  list: () => inFolder((folder) => folder.list().map((entry) => entry.name)),
  read: (name) => inFolder((folder) => new File(folder, name).text()),
  write: (name, text) => inFolder((folder) => new File(folder, name).write(text)),
  remove: (name) => inFolder((folder) => new File(folder, name).delete()),
};
