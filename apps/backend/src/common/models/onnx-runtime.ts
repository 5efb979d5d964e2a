import type { InferenceSession } from "onnxruntime-node";

import { usableCores } from "./usable-cores.ts";

// The native library reads this as it loads. Import it through this file only.
process.env.ORT_DISABLE_TELEMETRY = "1";
const runtime = await import("onnxruntime-node");

export const { Tensor } = runtime;
export type Session = InferenceSession;

/** A session's `run()` blocks its thread, so a server calls it from a `ModelWorker`. */
export function openSession(
  path: string,
  options: InferenceSession.SessionOptions = {}
): Promise<Session> {
  return runtime.InferenceSession.create(path, {
    intraOpNumThreads: usableCores(),
    // Spinning threads would take the cores from the web server between passes.
    extra: { session: { intra_op: { allow_spinning: "0" } } },
    ...options,
  });
}
