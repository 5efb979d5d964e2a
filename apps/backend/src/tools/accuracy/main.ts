import { join, resolve } from "node:path";

import { createGuide } from "@antique-show/shared/guide";
import { program } from "commander";

import { ensureModelFiles } from "../../common/models/model-files.ts";
import { loadSettings, SettingsError } from "../../config/settings.ts";
import { SIGLIP } from "../../domains/analysis/siglip/checkpoint.ts";
import { createSampleShow } from "../sample/create-sample-show.ts";
import { openAnalyser } from "./analyse-folder.ts";
import { findLabelledFolders, LabelsError, readLabelledFolder } from "./labelled-folder.ts";
import { guideOfPieces } from "./relevance.ts";
import { measureLines, relevanceLine } from "./report.ts";

async function reportOn(path: string): Promise<void> {
  const folders = findLabelledFolders(resolve(path));
  const modelFolder = await ensureModelFiles(loadSettings().modelsDir, SIGLIP);
  const analyse = await openAnalyser(modelFolder, folders);
  for (const folder of folders) {
    console.log(`\n${folder.name}: ${folder.photos.length} photos in ${folder.mode} mode`);
    const answers = await analyse(folder);
    console.log(measureLines(folder.mode, answers).join("\n"));
    if (folder.mode === "style") {
      const sample = createSampleShow({ now: Date.now() });
      console.log(relevanceLine("sample show", createGuide(sample), answers));
      const pieces = readLabelledFolder(join(folder.path, "..", "pieces"));
      if (pieces) {
        console.log(relevanceLine("pieces folder", guideOfPieces(sample, pieces.photos), answers));
      }
    }
  }
}

try {
  await program
    .name("accuracy")
    .description("Scores photo analysis on labelled photos, beside two baselines.")
    .argument("<folder>", "photos with a labels.csv or pieces.csv, or a folder of such folders")
    .showHelpAfterError()
    .action(reportOn)
    .parseAsync();
} catch (error) {
  const explained = error instanceof LabelsError || error instanceof SettingsError;
  console.error(explained ? error.message : error);
  process.exitCode = 1;
}
