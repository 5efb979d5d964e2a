import { fileURLToPath } from "node:url";

import { Module } from "@nestjs/common";

import { WebAppController } from "./web-app.controller.ts";
import { WEB_BUILD_DIR, WebAppService } from "./web-app.service.ts";

/** The checkout and the npm package have the same layout. */
const webBuildDir = fileURLToPath(new URL("../../../../mobile/dist", import.meta.url));

/** Takes every GET that no earlier module has claimed, so it is imported last. */
@Module({
  controllers: [WebAppController],
  providers: [{ provide: WEB_BUILD_DIR, useValue: webBuildDir }, WebAppService],
})
export class WebAppModule {}
