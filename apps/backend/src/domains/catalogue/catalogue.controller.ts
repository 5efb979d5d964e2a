import { perGuide } from "@antique-show/shared/guide";
import { type Catalogue, catalogueSchema } from "@antique-show/types";
import { Controller, Get, HttpStatus, Query, Req, Res } from "@nestjs/common";
import {
  ApiBadRequestResponse,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
  ApiTags,
} from "@nestjs/swagger";
import type { Request, Response } from "express";
import { z } from "zod";

import { CHECK_EACH_TIME } from "../../common/cache-control.ts";
import { CompressedBody } from "../../common/compressed-body.ts";
import { CatalogueService } from "./catalogue.service.ts";

const NOT_A_VERSION = "Expected one catalogue version, as a whole number";

const querySchema = z.object({
  since: z
    .string(NOT_A_VERSION)
    .regex(/^\d*$/, NOT_A_VERSION)
    .optional()
    .describe("The version that the caller already has"),
});

const bodyOf = perGuide(
  ({ catalogueVersion, updatedAt, show, venues, vendors, items, essentials }) => {
    const catalogue: Catalogue = {
      catalogueVersion,
      updatedAt,
      show,
      venues,
      vendors,
      items,
      essentials,
    };
    return new CompressedBody(Buffer.from(JSON.stringify(catalogue)), "json");
  }
);

@ApiTags("catalogue")
@Controller("catalogue")
export class CatalogueController {
  constructor(private readonly catalogue: CatalogueService) {
    catalogue.subscribe((guide) => void bodyOf(guide).prepare());
  }

  @Get()
  @ApiOperation({ summary: "The whole show: venues, vendors, items and essentials" })
  @ApiOkResponse({ standardSchema: catalogueSchema })
  @ApiNoContentResponse({ description: "`since` is the current version" })
  @ApiBadRequestResponse({ description: "`since` is not a whole number" })
  async read(
    @Query({ schema: querySchema }) { since }: z.infer<typeof querySchema>,
    @Req() request: Request,
    @Res() response: Response
  ): Promise<void> {
    const { guide } = this.catalogue;
    if (since && Number(since) === guide.catalogueVersion) {
      response.status(HttpStatus.NO_CONTENT).set("Cache-Control", CHECK_EACH_TIME).end();
      return;
    }
    await bodyOf(guide).send(request, response, CHECK_EACH_TIME);
  }
}
