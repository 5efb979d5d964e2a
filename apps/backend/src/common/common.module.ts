import { type DynamicModule, Module } from "@nestjs/common";
import { APP_FILTER, APP_PIPE } from "@nestjs/core";
import { minutes, ThrottlerModule } from "@nestjs/throttler";

import { Settings } from "../config/settings.ts";
import { ErrorFilter } from "./error.filter.ts";
import { Readiness } from "./readiness.service.ts";
import { validationPipe } from "./validation.pipe.ts";

@Module({})
export class CommonModule {
  static forRoot(settings: Settings): DynamicModule {
    return {
      module: CommonModule,
      global: true,
      imports: [
        ThrottlerModule.forRoot({
          // No lock-out: a whole venue may share the address, so each free slot is used at once.
          throttlers: [{ ttl: minutes(1), limit: settings.aiRatePerMinute, blockDuration: 0 }],
          errorMessage: "Too many requests from this address. Try again shortly.",
        }),
      ],
      providers: [
        { provide: Settings, useValue: settings },
        { provide: APP_FILTER, useClass: ErrorFilter },
        { provide: APP_PIPE, useValue: validationPipe },
        Readiness,
      ],
      exports: [Settings, Readiness],
    };
  }
}
