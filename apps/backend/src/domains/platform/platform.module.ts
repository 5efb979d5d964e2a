import { Module } from "@nestjs/common";
import { LoggerModule } from "nestjs-pino";

import { HealthController } from "./health.controller.ts";
import { logging } from "./logging.ts";

@Module({ imports: [LoggerModule.forRoot(logging())], controllers: [HealthController] })
export class PlatformModule {}
