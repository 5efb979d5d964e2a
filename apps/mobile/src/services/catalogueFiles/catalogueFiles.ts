/** The folder that holds the downloaded catalogue. A write is not atomic. */
export interface CatalogueFiles {
  list: () => Promise<string[]>;
  read: (name: string) => Promise<string>;
  write: (name: string, text: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}
