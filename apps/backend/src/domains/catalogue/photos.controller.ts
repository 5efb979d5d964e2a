import { extname } from "node:path";

import { Controller, Get, NotFoundException, Param, Res } from "@nestjs/common";
import { ApiNotFoundResponse, ApiOperation, ApiTags } from "@nestjs/swagger";
import type { Response } from "express";

import { KEEP_FOR_A_YEAR } from "../../common/cache-control.ts";
import { PhotosService } from "./photos.service.ts";

function send(response: Response, name: string, picture: Buffer | undefined): void {
  if (!picture) {
    throw new NotFoundException("There is no such photo.");
  }
  response.set("Cache-Control", KEEP_FOR_A_YEAR).type(extname(name)).send(picture);
}

@ApiTags("catalogue")
@ApiNotFoundResponse({ description: "There is no such photo" })
@Controller("photos")
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Get("sample/:name")
  @ApiOperation({ summary: "A drawn picture of the sample show" })
  async drawn(@Param("name") name: string, @Res() response: Response): Promise<void> {
    send(response, name, await this.photos.drawn(name));
  }

  @Get(":name")
  @ApiOperation({ summary: "A published photo" })
  async published(@Param("name") name: string, @Res() response: Response): Promise<void> {
    send(response, name, await this.photos.published(name));
  }
}
