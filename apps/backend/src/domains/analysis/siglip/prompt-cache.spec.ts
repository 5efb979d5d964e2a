import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, it, onTestFinished } from "vitest";

import { embedPrompts } from "./prompt-cache.ts";

async function setUp() {
  const folder = await mkdtemp(join(tmpdir(), "prompts-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const encoded: string[] = [];
  const encoder = {
    async encode(texts: readonly string[]) {
      encoded.push(...texts);
      return texts.map((text) => Float32Array.of(text.length));
    },
    release: async () => {},
  };
  const embed = (...prompts: string[]) => embedPrompts(folder, prompts, async () => encoder);
  return { folder, encoded, embed };
}

it("embeds each prompt once, across starts", async () => {
  const { encoded, embed } = await setUp();
  await embed("a hat", "a ring", "a hat");
  const vectors = await embed("a ring", "a brooch");
  expect(encoded).toEqual(["a hat", "a ring", "a brooch"]);
  expect(vectors.get("a ring")).toEqual(Float32Array.of(6));
});

it("makes a damaged cache again", async () => {
  const { folder, embed } = await setUp();
  await embed("a hat");
  const [cache] = await readdir(folder);
  await writeFile(join(folder, cache), "rubbish");
  expect((await embed("a hat")).get("a hat")).toEqual(Float32Array.of(5));
});
