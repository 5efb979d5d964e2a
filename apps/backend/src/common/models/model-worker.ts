import { parentPort, SHARE_ENV, Worker } from "node:worker_threads";

type Reply<Output> = { output: Output } | { error: unknown };

interface Waiter<Output> {
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

// Threads run built code, also when this file runs from its source in a test.
const BUILT_CODE = new URL("../../../dist/", import.meta.url);

/** A thread that loads a model, then answers calls in order. Its script calls `serveCalls`. */
export class ModelWorker<Input, Output> {
  /** Settles with the cause once the thread has ended, however it ended. */
  readonly ended: Promise<Error>;
  private readonly waiters: Waiter<Output>[] = [];
  private endedBy: Error | undefined;

  private constructor(private readonly thread: Worker) {
    let cause = new Error("The model's thread ended");
    thread.on("error", (error) => (cause = error));
    thread.on("message", (reply: Reply<Output>) => {
      const waiter = this.waiters.shift();
      return "error" in reply ? waiter?.reject(reply.error) : waiter?.resolve(reply.output);
    });
    this.ended = new Promise((resolve) => {
      thread.once("exit", () => {
        this.endedBy = cause;
        this.waiters.splice(0).forEach((waiter) => waiter.reject(cause));
        resolve(cause);
      });
    });
  }

  /** @param script A path under `dist`, such as "domains/analysis/siglip/siglip.worker.js". */
  static start<Input, Output>(
    script: string | URL,
    workerData: unknown
  ): ModelWorker<Input, Output> {
    // Without a shared environment, the native library would not see its telemetry switch.
    return new ModelWorker(new Worker(new URL(script, BUILT_CODE), { workerData, env: SHARE_ENV }));
  }

  /** Waits for the model to load, and rejects if it cannot. */
  call(input: Input): Promise<Output> {
    return new Promise((resolve, reject) => {
      if (this.endedBy) {
        throw this.endedBy;
      }
      this.thread.postMessage({ input });
      this.waiters.push({ resolve, reject });
    });
  }

  /** Lets the calls in hand finish, since ending a thread inside native code aborts the process. */
  async stop(): Promise<void> {
    this.thread.postMessage(null);
    await this.ended;
  }
}

/** The thread's side of a `ModelWorker`. */
export function serveCalls(answer: (input: never) => Promise<unknown>): void {
  const port = parentPort;
  let turn = Promise.resolve();
  port?.on("message", (message: { input: never } | null) => {
    turn = turn.then(async () => {
      if (!message) {
        port.close();
        return;
      }
      try {
        port.postMessage({ output: await answer(message.input) });
      } catch (error) {
        port.postMessage({ error });
      }
    });
  });
}
