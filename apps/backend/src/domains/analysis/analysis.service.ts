import { queryFor } from "@antique-show/shared/pairing";
import type { Analysis, PhotoMode } from "@antique-show/types";
import { Injectable } from "@nestjs/common";

import { CallQueue } from "../../common/models/call-queue.ts";
import { checkPhoto, decodePhoto } from "./photo-file.ts";
import { PhotoModel } from "./photo-model.service.ts";

/** About ten seconds of work on two cores. */
export const QUEUE_PLACES = 32;

@Injectable()
export class AnalysisService {
  private readonly queue = new CallQueue(QUEUE_PLACES);

  constructor(private readonly model: PhotoModel) {}

  async analyse(file: Buffer, mode: PhotoMode, clientGone: AbortSignal): Promise<Analysis> {
    await checkPhoto(file);
    // Decoding takes its turn too, since one large photo can need hundreds of megabytes.
    const { seen, advice } = await this.queue.run(async (unwanted) => {
      const pixels = await decodePhoto(file);
      unwanted.throwIfAborted();
      return this.model.call({ mode, pixels });
    }, clientGone);
    return { ...queryFor(mode, seen), seen, advice };
  }
}
