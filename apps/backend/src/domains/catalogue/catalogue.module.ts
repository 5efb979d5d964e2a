import { type DynamicModule, Module } from "@nestjs/common";

import { CatalogueController } from "./catalogue.controller.ts";
import { CatalogueService } from "./catalogue.service.ts";
import { PhotosController } from "./photos.controller.ts";
import { PhotosService } from "./photos.service.ts";
import { SAMPLE_SHOW, type SampleShow } from "./sample-show.ts";

@Module({
  controllers: [CatalogueController, PhotosController],
  providers: [CatalogueService, PhotosService],
  exports: [CatalogueService],
})
export class CatalogueModule {
  static forRoot(sample: SampleShow): DynamicModule {
    return {
      module: CatalogueModule,
      global: true,
      providers: [{ provide: SAMPLE_SHOW, useValue: sample }],
    };
  }
}
