import { extname } from "node:path";

import { Controller, Get, NotFoundException, Req, Res } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import type { Request, Response } from "express";

import { CHECK_EACH_TIME, KEEP_FOR_A_YEAR } from "../../common/cache-control.ts";
import { WebAppService } from "./web-app.service.ts";

const LINKED_SCREENS = /^\/($|(map|near-me|saved|info|venues|vendors)(\/|$))/;
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** A published link, or any other screen that a browser reloads. */
function isScreen({ path, headers }: Request): boolean {
  return LINKED_SCREENS.test(path) || (!extname(path) && !!headers.accept?.includes("text/html"));
}

@ApiExcludeController()
@Controller()
export class WebAppController {
  constructor(private readonly webApp: WebAppService) {}

  @Get("{*path}")
  async file(@Req() request: Request, @Res() response: Response): Promise<void> {
    const asked = decodeURIComponent(request.path);
    const path = !this.webApp.fileAt(asked) && isScreen(request) ? "/index.html" : asked;
    const file = this.webApp.fileAt(path);
    if (!file) {
      throw new NotFoundException(`Cannot GET ${request.path}`);
    }
    await file.send(request, response, HASHED_NAME.test(path) ? KEEP_FOR_A_YEAR : CHECK_EACH_TIME);
  }
}
