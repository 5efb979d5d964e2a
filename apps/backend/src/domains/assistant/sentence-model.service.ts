import { Injectable } from "@nestjs/common";

import { ensureModelFiles } from "../../common/models/model-files.ts";
import { ModelWorker } from "../../common/models/model-worker.ts";
import { SupervisedModel } from "../../common/models/supervised-model.ts";
import { Readiness } from "../../common/readiness.service.ts";
import { Settings } from "../../config/settings.ts";
import { MINILM } from "./meaning/minilm.ts";
import type { Impression } from "./meaning/senses.ts";

@Injectable()
export class SentenceModel extends SupervisedModel<string, Impression> {
  constructor(readiness: Readiness, settings: Settings) {
    super("assistant model", readiness, async (signal) =>
      ModelWorker.start(
        "domains/assistant/assistant.worker.js",
        await ensureModelFiles(settings.modelsDir, MINILM, signal),
        signal
      )
    );
  }
}
