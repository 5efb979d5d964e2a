import { type DynamicModule, Module, type Type } from "@nestjs/common";

import { CommonModule } from "./common/common.module.ts";
import type { Settings } from "./config/settings.ts";
import { AnalysisModule } from "./domains/analysis/analysis.module.ts";
import { AssistantModule } from "./domains/assistant/assistant.module.ts";
import { CatalogueModule } from "./domains/catalogue/catalogue.module.ts";
import { PlatformModule } from "./domains/platform/platform.module.ts";
import { WebAppModule } from "./domains/platform/web-app.module.ts";
import { sampleVersion } from "./tools/sample/calendar.ts";
import { createSampleShow } from "./tools/sample/create-sample-show.ts";
import { drawSamplePicture } from "./tools/sample/draw-sample-picture.ts";

const AI_MODULES: Type[] = [AnalysisModule, AssistantModule];

@Module({})
export class AppModule {
  static forRoot(settings: Settings, aiModules = AI_MODULES): DynamicModule {
    return {
      module: AppModule,
      imports: [
        CommonModule.forRoot(settings),
        PlatformModule,
        CatalogueModule.forRoot({
          versionAt: sampleVersion,
          create: createSampleShow,
          drawPicture: drawSamplePicture,
        }),
        ...aiModules,
        WebAppModule,
      ],
    };
  }
}
