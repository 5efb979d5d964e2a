import { Logger } from "@nestjs/common";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { BusyException } from "../busy.exception.ts";
import { Readiness } from "../readiness.service.ts";
import { ModelWorker } from "./model-worker.ts";
import { SupervisedModel } from "./supervised-model.ts";

const SERVE_CALLS = new URL("../../../dist/common/models/serve-calls.js", import.meta.url);
const SCRIPT = `
  import { workerData } from "node:worker_threads";
  import { serveCalls } from "${SERVE_CALLS}";
  if (workerData === "broken") throw new Error("No weights");
  if (workerData === "endless") await new Promise(() => {});
  serveCalls(async (input) => {
    if (input === "die") process.exit(1);
    if (input === "throw") throw new RangeError("Bad input");
    return input.toUpperCase();
  });`;

Logger.overrideLogger(false);

/** Each load of a real thread behaves as the next of `loads` says, and later ones are sound. */
function supervise(...loads: ("broken" | "endless")[]) {
  const readiness = new Readiness();
  const script = `data:text/javascript,${encodeURIComponent(SCRIPT)}`;
  const model = new SupervisedModel<string, string>("test model", readiness, (signal) =>
    ModelWorker.start(script, loads.shift(), signal)
  );
  model.onModuleInit();
  onTestFinished(() => model.onModuleDestroy());
  const until = (state: string) =>
    vi.waitUntil(() => readiness.parts.get("test model")?.state === state, 30_000);
  return { model, until };
}

describe("a supervised model in a thread", () => {
  it("gives each caller its own answer or error", async () => {
    const { model, until } = supervise();
    await until("ready");
    const calls = ["a", "throw", "b"].map((input) => model.call(input).catch((error) => error));
    expect(await Promise.all(calls)).toEqual(["A", new RangeError("Bad input"), "B"]);
  });

  it("is busy while it loads, and can be shut down then", async () => {
    const { model } = supervise("endless");
    await expect(model.call("a")).rejects.toThrow("The test model is still loading.");
    await expect(model.onModuleDestroy()).resolves.toBeUndefined();
  });

  it("says when it cannot load, and tries again", async () => {
    const { model, until } = supervise("broken");
    await until("failed");
    await expect(model.call("a")).rejects.toThrow("The test model is not available.");
    await until("ready");
    expect(await model.call("a")).toBe("A");
  });

  it("restarts when its thread dies", async () => {
    const { model, until } = supervise();
    await until("ready");
    await expect(model.call("die")).rejects.toBeInstanceOf(BusyException);
    await until("ready");
    expect(await model.call("a")).toBe("A");
  });
});
