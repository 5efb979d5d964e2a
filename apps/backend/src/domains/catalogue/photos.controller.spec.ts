import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import fc from "fast-check";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";

import { rawRequest } from "../../../test/support/raw-request.ts";
import { startApp, type TestApp } from "../../../test/support/start-app.ts";
import { photosPath } from "../../config/data-folder.ts";

let backend: TestApp;
beforeAll(async () => {
  backend = await startApp();
  const photos = photosPath(backend.dataDir);
  await mkdir(join(photos, "folder.webp"), { recursive: true });
  await writeFile(join(photos, "brooch é.webp"), "a brooch");
  for (const name of ["../outside.webp", ".hidden.webp", "page.html"]) {
    await writeFile(join(photos, name), "private");
  }
});
afterAll(() => backend.close());

test("serves a published photo, to be kept for a year", async () => {
  await backend.http
    .get(encodeURI("/photos/brooch é.webp"))
    .expect("Content-Type", "image/webp")
    .expect("Cache-Control", "public, max-age=31536000, immutable")
    .expect(200, Buffer.from("a brooch"));
});

test("draws the picture that a sample item names", async () => {
  const { body: sample } = await backend.http.get("/catalogue");
  const { body } = await backend.http.get(sample.items[0].photoUrl).expect(200);
  expect((await sharp(body).metadata()).format).toBe("webp");
});

test.each([
  "missing.webp",
  "folder.webp",
  ".hidden.webp",
  "page.html",
  "../outside.webp",
  "..%2Foutside.webp",
  "..%5Coutside.webp",
  "%00.webp",
  `${"long".repeat(100)}.webp`,
  "sample/unknown.webp",
  "sample/..%2F..%2Foutside.webp",
])("answers a 404 that is not cached for %s", async (name) => {
  const { status, headers } = await rawRequest(backend.url, { path: `/photos/${name}` });
  expect(status).toBe(404);
  expect(headers["cache-control"]).toBe("no-store");
});

test("no other name gives a file, a 500 or a reply without a message", async () => {
  const piece = fc.oneof(
    fc.constantFrom("..", "/", "%2F", "%5C", "%2e", "%252e", "%00", "%", "sample/", "outside.webp"),
    fc.constant(encodeURIComponent(backend.dataDir)),
    fc.string({ unit: "grapheme", maxLength: 4 }).map(encodeURIComponent)
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece), fc.constantFrom("", "outside.webp"), async (pieces, end) => {
      const path = `/photos/${pieces.join("")}${end}`;
      const { status, body } = await rawRequest(backend.url, { path });
      expect([400, 404]).toContain(status);
      expect(JSON.parse(body.toString()).message).toEqual(expect.any(String));
    }),
    { seed: 1, numRuns: 500 }
  );
});
