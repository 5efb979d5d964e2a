import { Controller, Get, Header } from "@nestjs/common";
import {
  ApiOkResponse,
  ApiOperation,
  ApiServiceUnavailableResponse,
  ApiTags,
} from "@nestjs/swagger";

import { BusyException } from "../../common/busy.exception.ts";
import { Readiness } from "../../common/readiness.service.ts";

@ApiTags("health")
@Controller("health")
export class HealthController {
  constructor(private readonly readiness: Readiness) {}

  @Get("live")
  @Header("Cache-Control", "no-store")
  @ApiOperation({ summary: "Whether the process answers" })
  live(): { status: "live" } {
    return { status: "live" };
  }

  @Get("ready")
  @Header("Cache-Control", "no-store")
  @ApiOperation({ summary: "Whether the catalogue and the models are loaded" })
  @ApiOkResponse({ description: "Everything is loaded" })
  @ApiServiceUnavailableResponse({ description: "`message` says what is missing" })
  ready(): { status: "ready" } {
    const missing = [...this.readiness.parts]
      .filter(([, { state }]) => state !== "ready")
      .map(([name, part]) => `${name}: ${part.state === "failed" ? part.cause : "still loading"}`);
    if (missing.length > 0) {
      throw new BusyException(missing.join("; "));
    }
    return { status: "ready" };
  }
}
