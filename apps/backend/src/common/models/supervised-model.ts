import { setTimeout as sleep } from "node:timers/promises";

import { Logger, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";

import { BusyException } from "../busy.exception.ts";
import type { Readiness } from "../readiness.service.ts";

/** All that the backend needs of a model. `ModelWorker` is the real one. */
export interface LoadedModel<Input, Output> {
  call(input: Input): Promise<Output>;
  readonly ended: Promise<Error>;
}

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 300_000;
const LOADING_RETRY_AFTER_S = 10;
const FAILED_RETRY_AFTER_S = 60;

/** A Nest provider that loads a model in the background, and again if it fails or dies. */
export class SupervisedModel<Input, Output> implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(SupervisedModel.name);
  private readonly shutdown = new AbortController();
  private supervising: Promise<void> | undefined;
  private model: LoadedModel<Input, Output> | undefined;

  /**
   * @param name As people read it, such as "photo model".
   * @param load The model must end when `signal` aborts.
   */
  constructor(
    private readonly name: string,
    private readonly readiness: Readiness,
    private readonly load: (signal: AbortSignal) => Promise<LoadedModel<Input, Output>>
  ) {}

  onModuleInit(): void {
    this.supervising = this.supervise(this.shutdown.signal);
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await this.supervising;
  }

  /** Throws a 503 unless the model is loaded. */
  assertReady(): LoadedModel<Input, Output> {
    if (this.model) {
      return this.model;
    }
    throw this.readiness.parts.get(this.name)?.state === "failed"
      ? new BusyException(`The ${this.name} is not available.`, FAILED_RETRY_AFTER_S)
      : new BusyException(`The ${this.name} is still loading.`, LOADING_RETRY_AFTER_S);
  }

  async call(input: Input): Promise<Output> {
    const model = this.assertReady();
    try {
      return await model.call(input);
    } catch (error) {
      // A call that the model's end cut short is worth trying again; any other failure is a fault.
      const ended = await Promise.race([model.ended, sleep(0)]);
      throw ended ? new BusyException(`The ${this.name} is restarting.`) : error;
    }
  }

  private async supervise(signal: AbortSignal): Promise<void> {
    let retryMs = FIRST_RETRY_MS;
    for (;;) {
      this.readiness.loading(this.name);
      try {
        this.model = await this.load(signal);
        this.readiness.ready(this.name);
        retryMs = FIRST_RETRY_MS;
        throw await this.model.ended;
      } catch (error) {
        this.model = undefined;
        if (signal.aborted) {
          return;
        }
        this.readiness.failed(this.name, "It could not be loaded. The server's log says why.");
        this.logger.error({
          msg: `The ${this.name} failed; next try in ${retryMs} ms`,
          err: error,
        });
      }
      const stopped = await sleep(retryMs, false, { signal }).catch(() => true);
      if (stopped) {
        return;
      }
      retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
    }
  }
}
