import type { InferenceSession } from "onnxruntime-node";

import { usableCores } from "./usable-cores.ts";

// The native library reads this as it loads. Import it through this file only.
process.env.ORT_DISABLE_TELEMETRY = "1";
const runtime = await import("onnxruntime-node");

export const { Tensor } = runtime;
export type Session = InferenceSession;

/**
 * A session's `run()` blocks its thread, so a server calls it from a `ModelWorker`.
 * @param model An ONNX file's path, or a graph with the folder that holds the weights it points at.
 */
export function openSession(
  model: string | { graph: Uint8Array; weightsFolder: string }
): Promise<Session> {
  // Spinning threads would take the cores from the web server between passes.
  const session = { intra_op: { allow_spinning: "0" } };
  const options = { intraOpNumThreads: usableCores(), extra: { session } };
  if (typeof model === "string") {
    return runtime.InferenceSession.create(model, options);
  }
  const weights = { model_external_initializers_file_folder_path: model.weightsFolder };
  return runtime.InferenceSession.create(model.graph, {
    ...options,
    extra: { session: { ...session, ...weights } },
  });
}

/** One of a run's outputs, as the numbers of a float tensor. */
export function floatsOf(outputs: InferenceSession.ReturnType, name: string): Float32Array {
  const data = outputs[name]?.data;
  if (!(data instanceof Float32Array)) {
    throw new Error(`The model has no float output called ${name}`);
  }
  return data;
}
