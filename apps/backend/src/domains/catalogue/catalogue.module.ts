import { Global, Module } from "@nestjs/common";

import { CatalogueService } from "./catalogue.service.ts";

@Global()
@Module({ providers: [CatalogueService], exports: [CatalogueService] })
export class CatalogueModule {}
