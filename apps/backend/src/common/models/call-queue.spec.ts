import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { BusyException } from "../busy.exception.ts";
import { CallQueue } from "./call-queue.ts";

function enqueue(queue: CallQueue) {
  const client = new AbortController();
  const job = { started: false, finish: (_: unknown) => _, leave: () => client.abort() };
  const outcome = queue
    .run(() => {
      job.started = true;
      return new Promise((resolve) => (job.finish = resolve));
    }, client.signal)
    .catch((error) => error);
  return Object.assign(job, { outcome });
}

const settle = () => vi.advanceTimersByTimeAsync(0);

describe("CallQueue", () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it("runs one job at a time, and refuses those that do not fit", async () => {
    const queue = new CallQueue(2);
    const [first, second, third] = [enqueue(queue), enqueue(queue), enqueue(queue)];
    expect(await third.outcome).toBeInstanceOf(BusyException);
    expect(second.started).toBe(false);
    first.finish("done");
    await settle();
    expect([await first.outcome, second.started, third.started]).toEqual(["done", true, false]);
  });

  it("drops the job of a client that has gone, and frees its place at once", async () => {
    const queue = new CallQueue(2);
    const [first, gone] = [enqueue(queue), enqueue(queue)];
    gone.leave();
    const late = enqueue(queue);
    first.finish(null);
    await settle();
    expect([gone.started, late.started]).toEqual([false, true]);
  });

  it("never overlaps jobs, even when the running one's client has gone", async () => {
    const queue = new CallQueue(2);
    const [first, second] = [enqueue(queue), enqueue(queue)];
    first.leave();
    await settle();
    expect(second.started).toBe(false);
  });

  it("answers before the app's 30 seconds are up, whether the job is running or waiting", async () => {
    const queue = new CallQueue(2);
    const jobs = [enqueue(queue), enqueue(queue)];
    await vi.advanceTimersByTimeAsync(25_000);
    for (const { outcome } of jobs) {
      expect(await outcome).toBeInstanceOf(BusyException);
    }
  });

  it("refuses at once what a slow machine would not finish in time", async () => {
    const queue = new CallQueue(32);
    for (let done = 0; done < 20; done++) {
      const job = enqueue(queue);
      await vi.advanceTimersByTimeAsync(5000);
      job.finish(null);
      await settle();
    }
    const [first, , , fourth] = Array.from({ length: 4 }, () => enqueue(queue));
    expect(await fourth.outcome).toBeInstanceOf(BusyException);
    expect(first.started).toBe(true);
  });

  it("carries on after a job fails", async () => {
    const queue = new CallQueue(2);
    const failing = queue.run(() => Promise.reject(new Error("bad")), new AbortController().signal);
    const next = enqueue(queue);
    await expect(failing).rejects.toThrow("bad");
    await settle();
    expect(next.started).toBe(true);
  });
});
