import { photoModeSchema } from "@antique-show/types";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getPendingResultAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import type { Photo, PhotoService } from "./photos";
import { openSystemPicker } from "./systemPicker";
import { encodeToFit, uploadSize } from "./uploadLimits";

const COPY_FOLDERS = ["ImagePicker", "ImageManipulator"];
const PICTURE_NAME = /\.(jpe?g|png|hei[cf]|webp|avif|gif|tiff?|bmp)$/i;

/** Names the tool that opened the picker, in case Android ends the app while it is open. */
const modeNote = () => new File(Paths.cache, "photo-mode.txt");

function discard({ uri }: Photo): void {
  try {
    new File(uri).delete();
  } catch {
    // Either it is gone already, or the next start-up sweeps it.
  }
}

function leftovers(): Photo[] {
  const folders = COPY_FOLDERS.map((name) => new Directory(Paths.cache, name));
  return [
    ...folders.flatMap((folder) => (folder.exists ? folder.list() : [])),
    // The iOS picker can also put its copy at the top of the cache.
    ...Paths.cache.list().filter(({ name }) => PICTURE_NAME.test(name)),
  ];
}

export const devicePhotos: PhotoService = {
  async pick(source, mode) {
    // The system's library picker needs no permission, and asking would only invite a refusal.
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
      return "denied";
    }
    modeNote().write(mode);
    return openSystemPicker(source);
  },

  async prepare(picked) {
    const context = ImageManipulator.manipulate(picked.uri);
    const held: { release: () => void }[] = [context];
    try {
      // Only the decoded picture knows which edge is the long one once it is upright.
      const upright = await context.renderAsync();
      held.push(upright);
      const image = await context.resize(uploadSize(upright)).renderAsync();
      held.push(image);
      const { uri } = await encodeToFit<File>(async (compress) => {
        const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
        return new File(saved.uri);
      }, discard);
      return { uri };
    } finally {
      held.forEach((object) => object.release());
      discard(picked);
    }
  },

  discard,

  async recover() {
    const pending = await getPendingResultAsync();
    const uri = pending && "assets" in pending ? pending.assets?.[0]?.uri : undefined;
    const note = modeNote();
    const mode = photoModeSchema.safeParse(note.exists && note.textSync()).data;
    const recovered = uri && mode ? { picked: { uri }, mode } : undefined;
    const spared = recovered && Paths.basename(recovered.picked.uri);
    [note, ...leftovers()].filter((file) => Paths.basename(file.uri) !== spared).forEach(discard);
    return recovered;
  },
};
