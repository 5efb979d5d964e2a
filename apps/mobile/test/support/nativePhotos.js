// Stand-ins for Expo's picker, manipulator and file system, following their native sources.
// A "picture" is its format's first bytes followed by a JSON description of it.
const { phoneFiles } = require("./phoneNetworking");

const CACHE = "file:///cache";
const JPEG_START = Buffer.from([0xff, 0xd8]);

/** What the picker does next, and how many native images are held in memory. */
const device = { cameraAllowed: true, asset: undefined, pending: null, liveImages: 0, saved: 0 };

const describePicture = (bytes) => JSON.parse(/\{"width".*?\}/.exec(bytes.toString("latin1"))[0]);

/** Leaves a copy in the cache, as a pick does, and returns its address. */
function putPicture(path, picture) {
  const uri = `${CACHE}/${path}`;
  phoneFiles.set(uri, Buffer.from(JSON.stringify(picture)));
  return uri;
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
}

class File extends Entry {
  get exists() {
    return phoneFiles.has(this.uri);
  }
  get size() {
    return phoneFiles.get(this.uri).length;
  }
  write(text) {
    phoneFiles.set(this.uri, Buffer.from(text));
  }
  textSync() {
    return phoneFiles.get(this.uri).toString();
  }
  delete() {
    if (!phoneFiles.delete(this.uri)) {
      throw new Error("No such file");
    }
  }
}

class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  list() {
    const files = [...phoneFiles.keys()].map((uri) => new File(uri));
    return files.filter(({ uri, name }) => uri === `${this.uri}/${name}`);
  }
}

function held(object) {
  device.liveImages++;
  return { ...object, release: () => device.liveImages-- };
}

function manipulate(uri) {
  let resized;
  const context = held({
    resize(size) {
      resized = size;
      return context;
    },
    async renderAsync() {
      const stored = describePicture(phoneFiles.get(uri));
      const { orientation = 1, bytesAtFullQuality = 1000 } = stored;
      const upright = orientation > 4 ? { width: stored.height, height: stored.width } : stored;
      const { width, height } = resized ?? upright;
      async function saveAsync({ format, compress = 1 }) {
        const saved = `${CACHE}/ImageManipulator/${++device.saved}.${format}`;
        const start = format === "jpeg" ? JPEG_START : Buffer.from(format);
        const body = Buffer.from(JSON.stringify({ width, height, compress }));
        const padding = Buffer.alloc(Math.round(bytesAtFullQuality * compress));
        phoneFiles.set(saved, Buffer.concat([start, body, padding]));
        return { uri: saved, width, height };
      }
      return held({ width, height, saveAsync });
    },
  });
  return context;
}

const resultOf = (asset) => ({ canceled: !asset, assets: asset ? [asset] : null });
const launch = async () => resultOf(device.asset);

module.exports = {
  device,
  describePicture,
  putPicture,
  JPEG_START,
  fileSystem: {
    File,
    Directory,
    Paths: { cache: new Directory(CACHE), basename: (uri) => new File(uri).name },
  },
  manipulator: { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } },
  picker: {
    launchCameraAsync: launch,
    launchImageLibraryAsync: launch,
    requestCameraPermissionsAsync: async () => ({ granted: device.cameraAllowed }),
    async getPendingResultAsync() {
      const { pending } = device;
      device.pending = null;
      return pending?.uri ? resultOf(pending) : pending;
    },
  },
};
