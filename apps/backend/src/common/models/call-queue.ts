import { BusyException } from "../busy.exception.ts";

/** The app gives up after 30 s, of which the upload takes some. */
const DEADLINE_MS = 20_000;
const BUSY = "The server is busy. Try again shortly.";

/** Runs one job at a time, for callers that are still waiting. */
export class CallQueue {
  /** The first is running. A set keeps its order, and lets a job leave from the middle. */
  private readonly jobs = new Set<() => void>();

  constructor(
    private readonly capacity: number,
    private readonly deadlineMs = DEADLINE_MS
  ) {}

  /**
   * Rejects with a 503 at once when the queue is full, and at the deadline.
   * @param clientGone A job that has not started is then dropped.
   */
  run<Output>(work: (signal: AbortSignal) => Promise<Output>, clientGone: AbortSignal) {
    return new Promise<Output>((resolve, reject) => {
      if (this.jobs.size >= this.capacity || clientGone.aborted) {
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
        void work(unwanted.signal)
          .then(resolve, reject)
          .finally(() => {
            clearTimeout(deadline);
            this.jobs.delete(start);
            this.jobs.values().next().value?.();
          });
      };
      const deadline = setTimeout(giveUp, this.deadlineMs);
      clientGone.addEventListener("abort", giveUp);
      if (this.jobs.add(start).size === 1) {
        start();
      }
    });
  }
}
