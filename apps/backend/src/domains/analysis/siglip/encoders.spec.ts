import { beforeAll, expect, it } from "vitest";

import { ensureModelFiles } from "../../../common/models/model-files.ts";
import { loadSettings } from "../../../config/settings.ts";
import { PATCHES, SIDE, SIGLIP } from "./checkpoint.ts";
import { openImageEncoder, openTextEncoder } from "./encoders.ts";

let folder: string;
beforeAll(async () => {
  folder = await ensureModelFiles(loadSettings().modelsDir, SIGLIP);
}, 900_000);

const near = (...values: number[]) => values.map((value) => expect.closeTo(value, 4));

// The expected numbers are those of the publisher's PyTorch model.
it("embeds pixels as the reference model does", async () => {
  const encoder = await openImageEncoder(folder);
  const planes = new Float32Array(3 * SIDE * SIDE).map((_, i) => Math.sin(i / 100));
  const { embedding, patches } = await encoder.encode(planes);
  expect([...embedding.subarray(0, 4)]).toEqual(near(0.00279, -0.01693, 0.00272, 0.01834));
  expect(patches).toHaveLength(PATCHES);
});

it("embeds text as the reference model does, wherever it stands in a batch", async () => {
  const encoder = await openTextEncoder(folder);
  const vectors = await encoder.encode([...Array(9).fill("a pine table"), "a red dress"]);
  await encoder.release();
  expect([...vectors[9].subarray(0, 4)]).toEqual(near(-0.0046, 0.01254, -0.01611, -0.0287));
});
