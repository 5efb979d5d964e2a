import { createGuide, type Guide } from "@antique-show/shared/guide";
import type { Catalogue } from "@antique-show/types";
import {
  Inject,
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from "@nestjs/common";

import { BusyException } from "../../common/busy.exception.ts";
import { Readiness } from "../../common/readiness.service.ts";
import { cataloguePath } from "../../config/data-folder.ts";
import { Settings } from "../../config/settings.ts";
import { BrokenCatalogueError, readPublished, stampOf } from "./published-file.ts";
import { SAMPLE_SHOW, type SampleShow } from "./sample-show.ts";

const PART = "catalogue";
const UNREADABLE = "The published catalogue cannot be read. The server's log has the cause.";
/** Polling, unlike watching, works on a shared mount and on a folder that is made later. */
const POLL_MS = 200;

/** Serves the last good published show, or the sample for as long as none has been published. */
@Injectable()
export class CatalogueService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(CatalogueService.name);
  private readonly listeners = new Set<(guide: Guide) => void>();
  private readonly path: string;
  private current?: { guide: Guide; source: "published" | "sample" };
  private seenStamp?: string;
  private loggedFault?: string;
  private timer?: NodeJS.Timeout;

  constructor(
    settings: Settings,
    private readonly readiness: Readiness,
    @Inject(SAMPLE_SHOW) private readonly sample: SampleShow
  ) {
    this.path = cataloguePath(settings.dataDir);
  }

  /** The show being served. Throws a 503 while there is none. */
  get guide(): Guide {
    if (!this.current) {
      throw new BusyException(UNREADABLE);
    }
    return this.current.guide;
  }

  /** Calls `listener` with the current guide, if there is one, and then with each new one. */
  subscribe(listener: (guide: Guide) => void): void {
    this.listeners.add(listener);
    if (this.current) {
      listener(this.current.guide);
    }
  }

  async onModuleInit(): Promise<void> {
    await this.refresh();
    // Armed again only after each look, so that slow reads never overlap.
    this.timer = setTimeout(() => void this.refresh().then(() => this.timer?.refresh()), POLL_MS);
  }

  onModuleDestroy(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private async refresh(): Promise<void> {
    let stamp;
    try {
      stamp = await stampOf(this.path);
      if (stamp === undefined) {
        this.offerSample();
      } else if (stamp !== this.seenStamp) {
        const catalogue = await readPublished(this.path);
        this.seenStamp = stamp;
        this.serve(catalogue, "published");
      }
    } catch (error) {
      // A broken file is read again only once it changes; a failing disk is tried each time.
      if (error instanceof BrokenCatalogueError) {
        this.seenStamp = stamp;
      }
      this.refuse(error instanceof Error ? error.message : String(error));
    }
  }

  private offerSample(): void {
    const now = Date.now();
    const { source, guide } = this.current ?? {};
    if (source !== "published" && guide?.catalogueVersion !== this.sample.versionAt(now)) {
      this.serve(this.sample.create({ now }), "sample");
    }
  }

  private serve(catalogue: Catalogue, source: "published" | "sample"): void {
    const guide = createGuide(catalogue);
    this.current = { guide, source };
    this.loggedFault = undefined;
    this.readiness.ready(PART);
    this.logger.log(
      source === "sample"
        ? `Serving the fictional sample show until ${this.path} is published`
        : `Serving version ${guide.catalogueVersion} from ${this.path}`
    );
    this.listeners.forEach((listener) => listener(guide));
  }

  private refuse(fault: string): void {
    // A made-up show must not pass for the real one that failed to load.
    if (this.current?.source !== "published") {
      this.current = undefined;
      this.readiness.failed(PART, UNREADABLE);
    }
    if (fault !== this.loggedFault) {
      this.loggedFault = fault;
      const outcome = this.current ? "The last good one is still served" : "No show is served";
      this.logger.error(`Cannot use ${this.path}. ${outcome}. ${fault}`);
    }
  }
}
