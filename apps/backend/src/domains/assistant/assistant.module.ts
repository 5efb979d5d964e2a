import { Module } from "@nestjs/common";

import { AssistantController } from "./assistant.controller.ts";
import { AssistantService } from "./assistant.service.ts";
import { SentenceModel } from "./sentence-model.service.ts";

@Module({ controllers: [AssistantController], providers: [AssistantService, SentenceModel] })
export class AssistantModule {}
