import { SHARE_ENV, Worker } from "node:worker_threads";

export type Reply<Output> = { output: Output } | { error: unknown };

interface Waiter<Output> {
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

// Threads run built code, also when this file runs from its source in a test.
const BUILT_CODE = new URL("../../../dist/", import.meta.url);

/** A thread that loads a model, then answers calls in order. Its script calls `serveCalls`. */
export class ModelWorker<Input, Output> {
  /** Gives the cause once the thread has ended, however it ended. */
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

  /**
   * Resolves once the model has loaded.
   * @param script A path under `dist`, such as "domains/analysis/analysis.worker.js".
   * @param signal Stops the thread, loaded or not.
   */
  static async start<Input, Output>(
    script: string | URL,
    workerData: unknown,
    signal: AbortSignal
  ): Promise<ModelWorker<Input, Output>> {
    signal.throwIfAborted();
    const thread = new Worker(new URL(script, BUILT_CODE), {
      workerData,
      // Without a shared environment, the native library would not see its telemetry switch.
      env: SHARE_ENV,
      // Inherited flags, such as a test runner's conditions, would lead imports to source files.
      execArgv: [],
    });
    // The thread ends itself: terminating it inside native code can abort the whole process.
    const stop = () => thread.postMessage("stop");
    signal.addEventListener("abort", stop);
    thread.once("exit", () => signal.removeEventListener("abort", stop));

    const worker = new ModelWorker<Input, Output>(thread);
    await worker.nextReply();
    return worker;
  }

  call(input: Input): Promise<Output> {
    this.thread.postMessage({ input });
    return this.nextReply();
  }

  private nextReply(): Promise<Output> {
    return this.endedBy
      ? Promise.reject(this.endedBy)
      : new Promise((resolve, reject) => this.waiters.push({ resolve, reject }));
  }
}
