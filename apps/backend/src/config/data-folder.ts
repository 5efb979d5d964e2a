import { join } from "node:path";

/** Where the editor's tool writes, and the backend reads. */
export const cataloguePath = (dataDir: string): string => join(dataDir, "catalogue.json");
export const photosPath = (dataDir: string): string => join(dataDir, "photos");
