import { readFile, stat } from "node:fs/promises";

import { createGuide, type Guide } from "@antique-show/shared/guide";
import { type Catalogue, catalogueSchema } from "@antique-show/types";
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";

import { BusyException } from "../../common/busy.exception.ts";
import { Readiness } from "../../common/readiness.service.ts";
import { cataloguePath } from "../../config/data-folder.ts";
import { Settings } from "../../config/settings.ts";

const PART = "catalogue";

@Injectable()
export class CatalogueService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(CatalogueService.name);
  private readonly listeners = new Set<(guide: Guide) => void>();
  private current?: Guide;
  private stamp?: number;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly settings: Settings,
    private readonly readiness: Readiness
  ) {}

  /** The show being served. Throws a 503 while there is none. */
  get guide(): Guide {
    if (!this.current) {
      throw new BusyException("The catalogue is not available yet.");
    }
    return this.current;
  }

  /** Calls `listener` with the current guide, if there is one, and then with each new one. */
  subscribe(listener: (guide: Guide) => void): void {
    this.listeners.add(listener);
    if (this.current) {
      listener(this.current);
    }
  }

  async onModuleInit(): Promise<void> {
    this.readiness.loading(PART);
    await this.refresh();
    this.timer = setInterval(() => void this.refresh(), 250);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private async refresh(): Promise<void> {
    const path = cataloguePath(this.settings.dataDir);
    const stamp = (await stat(path).catch(() => undefined))?.ctimeMs;
    if (stamp === undefined || stamp === this.stamp) {
      return;
    }
    this.stamp = stamp;
    try {
      this.serve(catalogueSchema.parse(JSON.parse(await readFile(path, "utf8"))));
    } catch (error) {
      this.logger.error(error);
    }
  }

  private serve(catalogue: Catalogue): void {
    const guide = createGuide(catalogue);
    this.current = guide;
    this.readiness.ready(PART);
    this.listeners.forEach((listener) => listener(guide));
  }
}
