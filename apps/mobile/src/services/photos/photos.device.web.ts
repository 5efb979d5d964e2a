import type { Photo, PhotoService } from "./photos";
import { openSystemPicker } from "./systemPicker";
import { encodeToFit, uploadSize } from "./uploadLimits";

const discard = ({ uri }: Photo) => URL.revokeObjectURL(uri);

// Expo's manipulator is not used here: in a browser it resizes in JavaScript, on the main thread,
// and keeps a full-size PNG of every photo until the page closes.
async function drawUpright({ uri }: Photo): Promise<OffscreenCanvas> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const { width, height } = uploadSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) {
    throw new Error("This browser cannot draw pictures");
  }
  // JPEG has no transparency, and a cut-out on black would be read as a black outfit.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, width, height);
  return canvas;
}

export const devicePhotos: PhotoService = {
  pick: openSystemPicker,

  async prepare(picked) {
    const canvas = await drawUpright(picked).finally(() => discard(picked));
    const jpeg = await encodeToFit((quality) =>
      canvas.convertToBlob({ type: "image/jpeg", quality })
    );
    return { uri: URL.createObjectURL(jpeg) };
  },

  discard,

  recover: () => Promise.resolve(undefined),
};
