import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { Tokenizer } from "@huggingface/tokenizers";

import { floatsOf, openSession, Tensor } from "../../../common/models/onnx-runtime.ts";
import { readTensorIndex, SIDE, TOKENS } from "./checkpoint.ts";
import { imageTower, textTower } from "./towers.ts";
import { rowsOf, type Vector } from "./vectors.ts";

const PAD_TOKEN = 1n;
const TEXTS_PER_PASS = 8;

export interface ImageVectors {
  /** What the whole picture shows, among the vectors of texts. */
  embedding: Vector;
  /** The same for each patch, row by row. */
  patches: Vector[];
}

export interface ImageEncoder {
  /** @param planes From `toPlanes`. */
  encode(planes: Float32Array): Promise<ImageVectors>;
}

export interface TextEncoder {
  encode(texts: readonly string[]): Promise<Vector[]>;
  release(): Promise<void>;
}

/** From interleaved RGB bytes to the model's three planes in -1..1. */
export function toPlanes(pixels: Uint8Array): Float32Array {
  const planes = new Float32Array(pixels.length);
  const area = SIDE * SIDE;
  for (let channel = 0; channel < 3; channel++) {
    for (let at = 0; at < area; at++) {
      planes[channel * area + at] = (pixels[at * 3 + channel] ?? 0) / 127.5 - 1;
    }
  }
  return planes;
}

export async function openImageEncoder(weightsFolder: string): Promise<ImageEncoder> {
  const graph = imageTower(await readTensorIndex(weightsFolder));
  const session = await openSession({ graph, weightsFolder });
  return {
    async encode(planes) {
      const outputs = await session.run({ pixels: new Tensor(planes, [1, 3, SIDE, SIDE]) });
      return {
        embedding: floatsOf(outputs, "embedding"),
        patches: rowsOf(floatsOf(outputs, "patches")),
      };
    },
  };
}

export async function openTextEncoder(weightsFolder: string): Promise<TextEncoder> {
  const readJson = async (name: string) =>
    JSON.parse(await readFile(join(weightsFolder, name), "utf8")) as object;
  const tokenizer = new Tokenizer(
    await readJson("tokenizer.json"),
    await readJson("tokenizer_config.json")
  );
  const graph = textTower(await readTensorIndex(weightsFolder));
  const session = await openSession({ graph, weightsFolder });
  return {
    async encode(texts) {
      const vectors: Vector[] = [];
      for (let from = 0; from < texts.length; from += TEXTS_PER_PASS) {
        const batch = texts.slice(from, from + TEXTS_PER_PASS);
        const ids = new BigInt64Array(batch.length * TOKENS).fill(PAD_TOKEN);
        batch.forEach((text, row) => ids.set(tokenizer.encode(text).ids.map(BigInt), row * TOKENS));
        const outputs = await session.run({ ids: new Tensor(ids, [batch.length, TOKENS]) });
        vectors.push(...rowsOf(floatsOf(outputs, "embedding")));
      }
      return vectors;
    },
    release: () => session.release(),
  };
}
