import { readFile } from "node:fs/promises";
import { join } from "node:path";

import type { Tags } from "@antique-show/types";

import { checkPhoto, decodePhoto } from "../../domains/analysis/photo-file.ts";
import { createAsk } from "../../domains/analysis/questions/question.ts";
import { createPhotoReader, PROMPTS } from "../../domains/analysis/reading/photo-reader.ts";
import {
  type ImageEncoder,
  type ImageVectors,
  openImageEncoder,
  openTextEncoder,
  toPlanes,
} from "../../domains/analysis/siglip/encoders.ts";
import { embedPrompts } from "../../domains/analysis/siglip/prompt-cache.ts";
import { centreCropTags, stockPrompts, stockTags } from "./baselines.ts";
import { type LabelledFolder, type LabelledPhoto, LabelsError } from "./labelled-folder.ts";

export interface Answers {
  photo: LabelledPhoto;
  centreCrop: Partial<Tags>;
  /** One for each wording. */
  stock: Partial<Tags>[];
  ours: Tags;
}

/** The baseline and the product mostly ask about the same pixels, one after the other. */
function rememberingLast(encoder: ImageEncoder): ImageEncoder {
  let last: { planes: Float32Array; vectors: Promise<ImageVectors> } | undefined;
  return {
    encode(planes) {
      if (!last?.planes.every((value, at) => value === planes[at])) {
        last = { planes, vectors: encoder.encode(planes) };
      }
      return last.vectors;
    },
  };
}

async function readPixels(path: string): Promise<Uint8Array> {
  try {
    const file = await readFile(path);
    await checkPhoto(file);
    return await decodePhoto(file);
  } catch (error) {
    throw new LabelsError(`${path}: ${error instanceof Error ? error.message : String(error)}`);
  }
}

/** Loads the model once, to answer for each photo of a folder as the product and its baselines. */
export async function openAnalyser(modelFolder: string, folders: readonly LabelledFolder[]) {
  const texts = [...PROMPTS, ...folders.flatMap(({ mode }) => stockPrompts(mode))];
  const prompts = await embedPrompts(modelFolder, texts, openTextEncoder);
  const encoder = rememberingLast(await openImageEncoder(modelFolder));
  const read = createPhotoReader(encoder, prompts);
  const ask = createAsk(prompts);

  return async ({ path, mode, photos }: LabelledFolder): Promise<Answers[]> => {
    const answers: Answers[] = [];
    for (const photo of photos) {
      const pixels = await readPixels(join(path, photo.file));
      const { embedding } = await encoder.encode(toPlanes(pixels));
      answers.push({
        photo,
        centreCrop: mode === "style" ? centreCropTags(pixels) : {},
        stock: stockTags(ask, mode, embedding),
        ours: (await read({ mode, pixels })).seen,
      });
    }
    return answers;
  };
}
