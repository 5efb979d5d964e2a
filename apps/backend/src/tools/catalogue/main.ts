import { createCatalogueCommand } from "./command.ts";

await createCatalogueCommand().parseAsync();
