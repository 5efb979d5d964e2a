import { Module } from "@nestjs/common";

import { AnalysisController } from "./analysis.controller.ts";
import { AnalysisService } from "./analysis.service.ts";
import { PhotoModel } from "./photo-model.service.ts";

@Module({ controllers: [AnalysisController], providers: [AnalysisService, PhotoModel] })
export class AnalysisModule {}
