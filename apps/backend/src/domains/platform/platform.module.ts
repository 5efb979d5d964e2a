import { Module } from "@nestjs/common";
import { LoggerModule } from "nestjs-pino";

import { HealthController } from "./health.controller.ts";
import { logging } from "./logging.ts";
import { ShutdownService } from "./shutdown.service.ts";

@Module({
  imports: [LoggerModule.forRoot(logging())],
  controllers: [HealthController],
  providers: [ShutdownService],
})
export class PlatformModule {}
