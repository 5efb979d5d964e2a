import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { deserialize, serialize } from "node:v8";

import writeFileAtomic from "write-file-atomic";
import { z } from "zod";

import { SIGLIP, WEIGHTS_FILE } from "./checkpoint.ts";
import type { TextEncoder } from "./encoders.ts";
import type { Vector } from "./vectors.ts";

export type PromptVectors = ReadonlyMap<string, Vector>;

const CACHE_FILE = `prompts-${SIGLIP.files[WEIGHTS_FILE].slice(0, 16)}.bin`;
/** A start that is cut short keeps all but its last few seconds of work. */
const PROMPTS_PER_SAVE = 96;

const cacheSchema = z.map(z.string(), z.instanceof(Float32Array));

async function readCache(path: string): Promise<Map<string, Vector>> {
  try {
    return cacheSchema.parse(deserialize(await readFile(path)));
  } catch {
    // Missing or damaged: either way, it is made again.
    return new Map();
  }
}

/** The vector of each prompt. The text encoder is opened only for those not yet on disk. */
export async function embedPrompts(
  folder: string,
  prompts: readonly string[],
  openEncoder: (folder: string) => Promise<TextEncoder>
): Promise<PromptVectors> {
  const path = join(folder, CACHE_FILE);
  const cache = await readCache(path);
  const missing = [...new Set(prompts)].filter((prompt) => !cache.has(prompt));
  if (missing.length === 0) {
    return cache;
  }
  const encoder = await openEncoder(folder);
  while (missing.length > 0) {
    const batch = missing.splice(0, PROMPTS_PER_SAVE);
    const vectors = await encoder.encode(batch);
    vectors.forEach((vector, row) => cache.set(batch[row] ?? "", vector));
    // Another process may have saved other prompts meanwhile.
    await writeFileAtomic(path, serialize(new Map([...(await readCache(path)), ...cache])));
  }
  await encoder.release();
  return cache;
}
