import { Injectable } from "@nestjs/common";

import { ensureModelFiles } from "../../common/models/model-files.ts";
import { ModelWorker } from "../../common/models/model-worker.ts";
import { SupervisedModel } from "../../common/models/supervised-model.ts";
import { Readiness } from "../../common/readiness.service.ts";
import { Settings } from "../../config/settings.ts";
import type { Photo, Reading } from "./reading/photo-reader.ts";
import { SIGLIP } from "./siglip/checkpoint.ts";

@Injectable()
export class PhotoModel extends SupervisedModel<Photo, Reading> {
  constructor(readiness: Readiness, { modelsDir }: Settings) {
    super("photo model", readiness, async (signal) => {
      const folder = await ensureModelFiles(modelsDir, SIGLIP, signal);
      return ModelWorker.start("domains/analysis/analysis.worker.js", folder, signal);
    });
  }
}
