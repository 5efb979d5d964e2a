import type { Answer, Question } from "@antique-show/types";
import { Injectable, type OnModuleInit } from "@nestjs/common";

import { CallQueue } from "../../common/models/call-queue.ts";
import { CatalogueService } from "../catalogue/catalogue.service.ts";
import { converse } from "./conversation.ts";
import { SentenceModel } from "./sentence-model.service.ts";
import { loadStock } from "./stock/stock.ts";

/** A few seconds of work on a large show. */
const QUEUE_PLACES = 200;

@Injectable()
export class AssistantService implements OnModuleInit {
  private readonly queue = new CallQueue(QUEUE_PLACES);

  constructor(
    private readonly catalogue: CatalogueService,
    private readonly model: SentenceModel
  ) {}

  /** Reads each new catalogue ahead, so that the first visitor to ask does not wait for it. */
  onModuleInit(): void {
    this.catalogue.subscribe((guide) => void loadStock(guide));
  }

  answer(question: Question, clientGone: AbortSignal): Promise<Answer> {
    return this.queue.run(async (unwanted) => {
      const listen = (text: string) => {
        unwanted.throwIfAborted();
        return this.model.call(text);
      };
      return converse(await loadStock(this.catalogue.guide), listen, question, Date.now());
    }, clientGone);
  }
}
