import { BusyException } from "../busy.exception.ts";

/** The app gives up after 30 s, of which the upload takes some. */
const DEADLINE_MS = 20_000;
/** A job is taken only if it should end within this share of the deadline. */
const SAFE_SHARE = 0.6;
/** How far the latest job moves the estimate of a job's length. */
const LEARNING_RATE = 0.2;
const BUSY = "The server is busy. Try again shortly.";

/** Runs one job at a time, for callers that are still waiting. */
export class CallQueue {
  /** The first is running. A set keeps its order, and lets a job leave from the middle. */
  private readonly jobs = new Set<() => void>();

  private typicalMs = 0;

  constructor(private readonly capacity: number) {}

  /**
   * Rejects with a 503 at once when the queue is full or too slow, and else at the deadline.
   * @param clientGone A job that has not started is then dropped.
   */
  run<Output>(work: (signal: AbortSignal) => Promise<Output>, clientGone: AbortSignal) {
    return new Promise<Output>((resolve, reject) => {
      const { size } = this.jobs;
      if (
        size >= this.capacity ||
        size * this.typicalMs > DEADLINE_MS * SAFE_SHARE ||
        clientGone.aborted
      ) {
        throw new BusyException(BUSY);
      }
      const unwanted = new AbortController();
      let started = false;
      const giveUp = () => {
        clearTimeout(deadline);
        unwanted.abort();
        reject(new BusyException(BUSY));
        if (!started) {
          this.jobs.delete(start);
        }
      };
      const start = () => {
        started = true;
        const startedAt = performance.now();
        void work(unwanted.signal)
          .then(resolve, reject)
          .finally(() => {
            this.typicalMs += (performance.now() - startedAt - this.typicalMs) * LEARNING_RATE;
            clearTimeout(deadline);
            this.jobs.delete(start);
            this.jobs.values().next().value?.();
          });
      };
      const deadline = setTimeout(giveUp, DEADLINE_MS);
      clientGone.addEventListener("abort", giveUp);
      if (this.jobs.add(start).size === 1) {
        start();
      }
    });
  }
}
