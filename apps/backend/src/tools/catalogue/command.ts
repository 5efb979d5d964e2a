import { existsSync } from "node:fs";
import { cp } from "node:fs/promises";
import { resolve } from "node:path";

import { counted } from "@antique-show/shared/words";
import { Presets, SingleBar } from "cli-progress";
import { Command } from "commander";

import { cataloguePath } from "../../config/data-folder.ts";
import { loadSettings, SettingsError } from "../../config/settings.ts";
import { checkShow, publishShow } from "./edition.ts";
import { InputError } from "./findings.ts";

export const TEMPLATE_FOLDER = resolve(import.meta.dirname, "../../../template");

const PATH_HELP = "an .xlsx workbook, a folder of CSV files, or a finished catalogue.json";

function printList(noun: string, lines: string[]): void {
  if (lines.length > 0) {
    console.error(`${noun}:\n${lines.map((line) => `  ${line}\n`).join("")}`);
  }
}

async function run(task: typeof checkShow, path: string): Promise<void> {
  const { dataDir } = loadSettings();
  const bar = new SingleBar(
    { format: "Photos {bar} {value}/{total}", noTTYOutput: true, notTTYSchedule: 5000 },
    Presets.shades_classic
  );
  const { catalogue, changes, errors, warnings } = await task(path, {
    dataDir,
    onPhoto: (done, total) => (done === 1 ? bar.start(total, done) : bar.update(done)),
    onWait: () => console.error("Waiting for another publish to finish…"),
  }).finally(() => bar.stop());

  printList("Warnings", warnings);
  printList("Errors", errors);
  if (!catalogue) {
    throw new InputError(`${counted(errors.length, "error")} to mend. Nothing was published.`);
  }
  console.log(`${changes.join("\n")}\n`);
  console.log(
    task === publishShow
      ? `Published version ${catalogue.catalogueVersion} to ${cataloguePath(dataDir)}`
      : "The show is ready to publish."
  );
}

async function copyTemplate(folder: string): Promise<void> {
  if (existsSync(folder)) {
    throw new InputError(`${folder} already exists. Name a new folder.`);
  }
  await cp(TEMPLATE_FOLDER, folder, { recursive: true });
  console.log(`The sheets to start from are in ${resolve(folder)}`);
}

/** Bad input, a bad setting or a full disk gets its message. Only a bug gets a stack trace. */
function explain(error: unknown): void {
  const isSystemError = error instanceof Error && "syscall" in error;
  if (!(error instanceof InputError || error instanceof SettingsError || isSystemError)) {
    throw error;
  }
  console.error(isSystemError ? `Could not finish: ${error.message}` : error.message);
  process.exitCode = 1;
}

export function createCatalogueCommand(): Command {
  const command = new Command("catalogue")
    .description("check and publish the show's sheets")
    .showHelpAfterError();
  command
    .command("check")
    .description("list every error and what would change, and write nothing")
    .argument("<path>", PATH_HELP)
    .action((path: string) => run(checkShow, path).catch(explain));
  command
    .command("publish")
    .description("check, then write DATA_DIR/catalogue.json and its photos")
    .argument("<path>", PATH_HELP)
    .action((path: string) => run(publishShow, path).catch(explain));
  command
    .command("template")
    .description("make a folder of sheets to start from")
    .argument("<folder>", "a new folder")
    .action((folder: string) => copyTemplate(folder).catch(explain));
  return command;
}
