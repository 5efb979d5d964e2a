import { randomBytes } from "node:crypto";

import { outfitPicture } from "@antique-show/testing";
import sharp from "sharp";

import { button, expect, openTab, test } from "./support/test.ts";

const FAILED = "Couldn't analyse — try again";
const WORN = /^(jewellery|scarves|accessories)$/;

const outfit = () => sharp(Buffer.from(outfitPicture()));
const rows = (page) => page.getByTestId(/^result-/);
const rowIds = (page) =>
  rows(page).evaluateAll((all) => all.map((row) => row.dataset.testid.replace("result-", "")));

async function choose(page, buffer, name = "Choose from library") {
  const chooser = page.waitForEvent("filechooser");
  await button(page, name).click();
  await (await chooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

/** Opens Style match, keeping each uploaded photo and each image that the page holds. */
async function openStyleMatch(page) {
  await page.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    const { send } = XMLHttpRequest.prototype;
    Object.assign(window, { held: new Set(), uploads: [] });
    URL.createObjectURL = (blob) => {
      const url = createObjectURL(blob);
      if (blob.type === "image/jpeg") {
        window.held.add(url);
      }
      return url;
    };
    URL.revokeObjectURL = (url) => window.held.delete(url) && revokeObjectURL(url);
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) {
        window.uploads.push(body.get("photo"));
      }
      send.call(this, body);
    };
  });
  await page.goto("/");
  await button(page, "Style match").click();
}

async function uploadAt(page, index) {
  await page.waitForFunction((at) => window.uploads[at], index);
  const bytes = await page.evaluate(
    async (at) => [...new Uint8Array(await window.uploads[at].arrayBuffer())],
    index
  );
  return Buffer.from(bytes);
}

test("goes from an outfit photo to a planned visit, and keeps no image", async ({
  page,
  context,
  catalogue,
}) => {
  await openStyleMatch(page);
  await choose(page, await outfit().jpeg().toBuffer(), "Take photo");
  await expect(button(page, "Red")).toBeVisible();
  await expect(rows(page)).toHaveCount(30);
  await expect(page.getByTestId("complete-look")).toBeInViewport({ ratio: 1 });
  await expect(rows(page).first()).toBeInViewport();
  expect(await page.evaluate(() => window.held.size)).toBe(0);

  const percents = (await rows(page).allInnerTexts()).map((text) => +/(\d+)% match/.exec(text)[1]);
  expect(percents).toEqual(percents.toSorted((a, b) => b - a));
  expect(percents.at(-1)).toBeGreaterThanOrEqual(15);
  const listed = await rowIds(page);
  for (const id of listed) {
    const { tags, categories } = [...catalogue.items, ...catalogue.vendors].find(
      (x) => x.id === id
    );
    expect(tags ?? categories).toContainEqual(expect.stringMatching(WORN));
  }

  await context.setOffline(true);
  await button(page, "Red").click();
  await button(page, "Green").click();
  await expect(page.getByText(/Looking for .* green/)).toBeVisible();
  await button(page, "Add the look to Must-visit").click();
  await expect(page.getByTestId("complete-look").getByText("Added")).toBeVisible();
  const corrected = await rowIds(page);
  expect(corrected).not.toEqual(listed);

  await button(page, "Back").click();
  await button(page, /^\S.* in green$/)
    .first()
    .click();
  await expect(rows(page)).toHaveCount(30);
  expect(await rowIds(page)).toEqual(corrected);
  await context.setOffline(false);
  await page.reload();
  await expect(rows(page)).toHaveCount(30);

  const item = catalogue.items.find(({ id }) => id === corrected.find((one) => one[0] === "i"));
  await page.getByTestId(`result-${item.id}`).click();
  await page
    .getByRole("button", { name: `Show ${item.title}` })
    .first()
    .click();
  await button(page, "Close").click();
  await openTab(page, "Saved");
  await expect(page.getByText(/^0 of \d visited$/)).toBeVisible();
});

test("uploads an upright JPEG of 1024 px and 150 kB at most, with no metadata", async ({
  page,
}) => {
  await page.route("**/analyse", (route) => route.abort());
  await openStyleMatch(page);
  const gps = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "30/1 3/1 36/1" } };
  const noise = { raw: { width: 1024, height: 1024, channels: 3 } };
  const clear = { width: 90, height: 60, channels: 4, background: "#0000" };
  const cases = [
    [outfit().resize(1800, 1200).withMetadata({ orientation: 6 }).jpeg(), 683, 1024],
    [outfit().resize(640, 480).withExif(gps).jpeg(), 640, 480],
    [sharp(randomBytes(3 * 1024 ** 2), noise).jpeg(), 1024, 1024],
    [sharp({ create: clear }).png(), 90, 60],
  ];
  for (const [index, [picture, width, height]] of cases.entries()) {
    await choose(page, await picture.toBuffer());
    const upload = await uploadAt(page, index);
    const metadata = await sharp(upload).metadata();
    expect(metadata).toMatchObject({ format: "jpeg", width, height });
    expect(metadata.exif).toBeUndefined();
    expect(upload.length).toBeLessThanOrEqual(150_000);
    await expect(page.getByText(FAILED)).toBeVisible();
  }
  const { channels } = await sharp(await uploadAt(page, 3)).stats();
  expect(channels[0].min).toBeGreaterThan(250);

  await choose(page, Buffer.from("Not a picture"));
  await expect(page.getByText(/Couldn't open that photo/)).toBeVisible();
  expect(await page.evaluate(() => [window.uploads.length, window.held.size])).toEqual([4, 0]);
});

test("gives up after 30 s, and one tap sends the same photo again", async ({ page }) => {
  await page.clock.install();
  await page.route("**/analyse", () => undefined, { times: 1 });
  await openStyleMatch(page);
  await choose(page, await outfit().jpeg().toBuffer());
  const first = await uploadAt(page, 0);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect(page.getByText(FAILED)).toBeVisible();

  await button(page, "Try again").click();
  await expect(rows(page)).toHaveCount(30);
  expect(first.equals(await uploadAt(page, 1))).toBe(true);
});
