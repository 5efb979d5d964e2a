import { parentPort } from "node:worker_threads";

import type { Reply } from "./model-worker.ts";

let answerCall: ((input: never) => Promise<unknown>) | undefined;
let turn = Promise.resolve();

const reply = (message: Reply<unknown>) => parentPort?.postMessage(message);

// Listens from the start, so that a long load can be stopped too.
parentPort?.on("message", (message: { input: never } | "stop") => {
  if (message === "stop") {
    process.exit();
  }
  turn = turn
    .then(async () => reply({ output: await answerCall?.(message.input) }))
    .catch((error: unknown) => reply({ error }));
});

/** The thread's side of a `ModelWorker`. Call it once the model has loaded. */
export function serveCalls(answer: (input: never) => Promise<unknown>): void {
  answerCall = answer;
  reply({ output: undefined });
}
