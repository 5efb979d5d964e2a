import { readdir, readFile, symlink, writeFile } from "node:fs/promises";
import { join } from "node:path";

import fc from "fast-check";
import sharp from "sharp";
import { expect, it } from "vitest";

import { aShowFolder } from "../../../../test/support/show-folder.ts";

const aPhoto = (background = "teal") =>
  sharp({ create: { width: 3000, height: 2000, channels: 3, background } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "30/1 43/1 0/1" } })
    .jpeg()
    .toBuffer();

const itemsWith = (...photos: string[]) =>
  ["id,vendorId,title,photo", ...photos.map((photo, index) => `i${index},v1,Ring,${photo}`)].join(
    "\n"
  );

it("publishes a photo upright, small and without its metadata", async () => {
  const show = await aShowFolder({
    "items.csv": itemsWith("ring.jpg"),
    "ring.jpg": await aPhoto(),
  });
  const { catalogue } = await show.publish();
  const metadata = await sharp(
    await readFile(join(show.dataDir, catalogue.items[0].photoUrl))
  ).metadata();
  expect(metadata).toMatchObject({ format: "webp", width: 683, height: 1024 });
  expect([metadata.exif, metadata.icc, metadata.xmp]).toEqual([undefined, undefined, undefined]);
});

it("gives a changed photo a new address, and keeps the old one for phones that have it", async () => {
  const show = await aShowFolder({
    "items.csv": itemsWith("ring.jpg"),
    "ring.jpg": await aPhoto(),
  });
  const first = await show.publish();
  await show.write("ring.jpg", await aPhoto("pink"));
  const second = await show.publish();
  const files = await readdir(join(show.dataDir, "photos"));
  expect(files.map((file) => `/photos/${file}`).sort()).toEqual(
    [first, second].map(({ catalogue }) => catalogue.items[0].photoUrl).sort()
  );
});

it("finds a photo by the name that Windows or macOS would accept", async () => {
  const show = await aShowFolder({
    "items.csv": itemsWith("café.jpg", "photos\\CAFÉ.JPG", "./photos/café.jpg"),
    "photos/Cafe\u0301.jpg": await aPhoto(),
  });
  const { catalogue } = await show.check();
  expect(new Set(catalogue.items.map(({ photoUrl }) => photoUrl)).size).toBe(1);
});

it("names each photo that cannot be used, and adds none to the data folder", async () => {
  const photo = await aPhoto();
  const show = await aShowFolder({
    "items.csv": itemsWith(
      "cut.jpg",
      "empty.jpg",
      "show.csv",
      "drawing.svg",
      "photos",
      "https://example.com/a.jpg",
      "good.jpg"
    ),
    "cut.jpg": photo.subarray(0, photo.length / 2),
    "empty.jpg": "",
    "drawing.svg": '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    "good.jpg": photo,
  });
  const causes = ["damaged", "not a JPEG", "not a JPEG", "not a JPEG", "not a file", "web address"];
  expect((await show.publish()).errors).toEqual(
    causes.map((cause) => expect.stringContaining(cause))
  );
  expect(await readdir(show.dataDir)).toEqual([]);
});

it("never reads a photo from outside the sheets' folder", async () => {
  const show = await aShowFolder();
  await writeFile(join(show.root, "private.jpg"), await aPhoto());
  await symlink(join(show.root, "private.jpg"), join(show.folder, "link.jpg"));
  await symlink(show.root, join(show.folder, "up"));

  const step = fc.constantFrom("..", ".", "", "photos", "up", "sheets", show.root);
  const path = fc
    .tuple(
      fc.array(step, { maxLength: 4 }),
      fc.constantFrom("private.jpg", "link.jpg"),
      fc.constantFrom("/", "\\")
    )
    .map(([steps, file, slash]) => [...steps, file].join(slash));
  const paths = [...new Set(fc.sample(path, { seed: 2027, numRuns: 400 }))];
  await show.write("items.csv", itemsWith(...paths));

  const { errors } = await show.check();
  const refusedRows = errors.filter((error) => /is outside|is missing/.test(error));
  expect(refusedRows).toHaveLength(paths.length);
});
