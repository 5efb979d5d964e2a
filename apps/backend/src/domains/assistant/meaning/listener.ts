import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { singular, splitWords } from "@antique-show/types";
import { Tokenizer } from "@huggingface/tokenizers";

import { dot } from "../../../common/models/dot.ts";
import { floatsOf, openSession, Tensor } from "../../../common/models/onnx-runtime.ts";
import { gistOf, GISTS, LINES, type Listen } from "./senses.ts";

const MAX_TOKENS = 128;

/** The direction of the mean of a text's token vectors, which is how this model was trained. */
function pool(tokens: Float32Array, width: number): Float32Array {
  const sum = new Float32Array(width);
  tokens.forEach((value, at) => {
    sum[at % width] = (sum[at % width] ?? 0) + value;
  });
  const length = Math.hypot(...sum);
  return sum.map((value) => value / length);
}

/** Loads the sentence model. It blocks its thread, so the server runs it in a worker. */
export async function openListener(folder: string): Promise<Listen> {
  const [vocabulary = {}, config = {}] = await Promise.all(
    ["tokenizer.json", "tokenizer_config.json"].map(
      async (name) => JSON.parse(await readFile(join(folder, name), "utf8")) as object
    )
  );
  const tokenizer = new Tokenizer(vocabulary, config);
  const session = await openSession(join(folder, "onnx/model_quantized.onnx"));

  // One text at a time: a quantised model's scale depends on all that is in the batch.
  async function embed(text: string): Promise<Float32Array> {
    const ids = BigInt64Array.from(tokenizer.encode(text).ids.slice(0, MAX_TOKENS), BigInt);
    const row = (values: BigInt64Array) => new Tensor(values, [1, ids.length]);
    const outputs = await session.run({
      input_ids: row(ids),
      attention_mask: row(ids.map(() => 1n)),
      token_type_ids: row(ids.map(() => 0n)),
    });
    const tokens = floatsOf(outputs, "last_hidden_state");
    return pool(tokens, tokens.length / ids.length);
  }

  async function comparerFor(texts: string[]) {
    const vectors: Float32Array[] = [];
    for (const text of texts) {
      vectors.push(await embed(text));
    }
    return async (text: string) => {
      const vector = await embed(text);
      return vectors.map((other) => dot(other, vector));
    };
  }

  const compareToLines = await comparerFor(LINES);
  const compareToGists = await comparerFor(GISTS);
  // The tokenizer keeps common words whole, which makes it a dictionary of everyday English.
  const isCommon = (word: string) =>
    [
      word,
      singular(word),
      word.replace(/(?<=.{5})(?:ing|ly)$/, ""),
      word.replace(/(?<=.{5})ing$/, "ed"),
    ].some((form) => tokenizer.token_to_id(form) !== undefined);

  return async (text) => {
    const gist = gistOf(text);
    return {
      closeness: await compareToLines(text),
      gistCloseness: gist ? await compareToGists(gist) : [],
      rareWords: splitWords(text).filter((word) => !isCommon(word)),
    };
  };
}
