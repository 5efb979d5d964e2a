#!/usr/bin/env node
import { Command } from "commander";

import { createCatalogueCommand } from "./tools/catalogue/command.ts";

const SETTINGS_HELP = `
Settings, from the environment:
  PORT, HOST          where to listen (3001, 127.0.0.1)
  DATA_DIR            where the published show is kept
  MODELS_DIR          where the models are downloaded to
  AI_RATE_PER_MINUTE  photos, and questions, a minute for one address
  PROXY_HOPS          how many proxies stand in front of the server (0)`;

await new Command("antique-show-guide")
  .description("With no command, serves the API and the web app.")
  .showHelpAfterError()
  .addHelpText("after", SETTINGS_HELP)
  .addCommand(createCatalogueCommand())
  .action(async () => {
    await import("./main.ts");
  })
  .parseAsync();
