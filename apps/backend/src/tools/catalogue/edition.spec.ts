import { existsSync } from "node:fs";
import { mkdir, readdir, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { describe, expect, it, onTestFinished, vi } from "vitest";

import { aShowFolder, PUBLISH_TIME } from "../../../test/support/show-folder.ts";
import { startApp } from "../../../test/support/start-app.ts";
import { sampleVersion } from "../sample/calendar.ts";
import { createCatalogueCommand } from "./command.ts";
import { publishShow } from "./edition.ts";

describe("publishing", () => {
  it("turns the template into a catalogue, filling blanks from venues and items", async () => {
    const show = await aShowFolder();
    expect(await show.publish()).toMatchObject({ errors: [], warnings: [] });

    const stamp = { catalogueVersion: PUBLISH_TIME / 1000, updatedAt: "2027-03-25T21:00:00.000Z" };
    const catalogue = await show.published();
    expect(catalogue).toMatchObject({ ...stamp, show: { ...stamp, fictional: false } });
    expect(catalogue.venues[1]).toEqual({
      id: "field",
      name: "Tin Lantern Field",
      lat: 30.7243,
      lon: -97.1575,
      category: "shopping",
      hours: [{ date: "2027-03-27", open: "07:30", close: "17:00" }],
      admission: "Free",
      vendorIds: ["v2"],
    });
    expect(catalogue.vendors).toMatchObject([
      { lat: 30.7202, priceMin: 42.5, priceMax: 185 },
      { lat: 30.7243, lon: -97.1575, priceMin: 100, priceMax: 4500 },
    ]);
    expect(catalogue.items[3]).toMatchObject({ price: null, photoUrl: "" });
  });

  it("says what changed, raises the version and keeps the previous file", async () => {
    const show = await aShowFolder();
    const first = await show.publish();
    await show.edit("items.csv", (text) => text.replace("1850", "1700").replace("i4,", "i5,"));
    const { catalogue, changes, warnings } = await show.publish();

    expect(changes).toEqual([
      "show: Spring Show, 2027-03-26 to 2027-03-28",
      "venues: 3, no change",
      "vendors: 2, no change",
      "items: 4",
      '  1 added: "Windsor chair"',
      '  1 changed: "Pine harvest table"',
      '  1 removed: "Windsor chair"',
      "essentials: 3, no change",
    ]);
    expect(warnings).toEqual([expect.stringContaining("removes 1 of the 4 published items")]);
    expect(catalogue.catalogueVersion).toBe(first.catalogue.catalogueVersion + 1);
    expect(await show.published("catalogue.previous.json")).toEqual(first.catalogue);
  });

  it("goes back to the previous file, photos included, under a higher version", async () => {
    const show = await aShowFolder();
    const first = await show.publish();
    await show.write("items.csv", "id,vendorId,title");
    const second = await show.publish();
    const { catalogue } = await show.publish("../data/catalogue.previous.json");
    expect(catalogue.items).toEqual(first.catalogue.items);
    expect(catalogue.catalogueVersion).toBeGreaterThan(second.catalogue.catalogueVersion);
  });

  it("is above the sample's version even at the stroke of midnight", async () => {
    const { folder, dataDir } = await aShowFolder();
    const midnight = sampleVersion(PUBLISH_TIME);
    const { catalogue } = await publishShow(folder, { dataDir, clock: () => midnight * 1000 });
    expect(catalogue.catalogueVersion).toBe(midnight + 1);
  });

  it("takes turns when several run at once", async () => {
    const show = await aShowFolder();
    const editions = await Promise.all([show.publish(), show.publish(), show.publish()]);
    const versions = editions.map(({ catalogue }) => catalogue.catalogueVersion).sort();
    expect(new Set(versions).size).toBe(3);
    expect((await show.published()).catalogueVersion).toBe(versions[2]);
    expect((await show.published("catalogue.previous.json")).catalogueVersion).toBe(versions[1]);
  });

  it("clears up after a publish that was killed", async () => {
    const show = await aShowFolder();
    const inData = (name: string) => join(show.dataDir, name);
    await mkdir(inData(".incoming"), { recursive: true });
    await writeFile(inData(".incoming/next"), '{"catalogueVer');
    await mkdir(inData(".publishing"));
    await utimes(inData(".publishing"), 0, 0);

    await show.publish();
    expect(await readdir(show.dataDir)).toEqual(["catalogue.json", "photos"]);
    expect(await readdir(inData("photos"))).toHaveLength(1);
  });

  it("replaces a damaged published file", async () => {
    const show = await aShowFolder();
    await mkdir(show.dataDir);
    await writeFile(join(show.dataDir, "catalogue.json"), "{");
    expect((await show.publish()).warnings).toEqual([expect.stringContaining("damaged")]);
    expect((await show.published()).items).toHaveLength(4);
  });

  it("reaches a running backend, photos too", async () => {
    const backend = await startApp({ modules: [] });
    onTestFinished(() => backend.close());
    const { folder } = await aShowFolder();
    const { catalogue } = await publishShow(folder, { dataDir: backend.dataDir });

    const served = async () => (await backend.http.get("/catalogue")).body.catalogueVersion;
    await expect.poll(served, { timeout: 20_000 }).toBe(catalogue.catalogueVersion);
    await backend.http
      .get(catalogue.items[0].photoUrl)
      .expect(200)
      .expect("Content-Type", "image/webp");
  });
});

describe("the command", () => {
  async function run(dataDir: string, ...args: string[]) {
    const lines: string[] = [];
    for (const stream of ["log", "error"] as const) {
      vi.spyOn(console, stream).mockImplementation((line) => lines.push(line));
    }
    vi.spyOn(process.stderr, "write").mockReturnValue(true);
    vi.stubEnv("DATA_DIR", dataDir);
    await createCatalogueCommand().parseAsync(args, { from: "user" });
    const status = process.exitCode ?? 0;
    process.exitCode = undefined;
    vi.restoreAllMocks();
    vi.unstubAllEnvs();
    return { status, output: lines.join("\n") };
  }
  const ending = (status: number, text: string) => ({
    status,
    output: expect.stringContaining(text),
  });

  it("makes a template, checks it without writing, and publishes it", async () => {
    const { root, dataDir } = await aShowFolder();
    const folder = join(root, "mine");
    await run(dataDir, "template", folder);
    expect(await run(dataDir, "template", folder)).toEqual(ending(1, "already exists"));
    expect(await run(dataDir, "check", folder)).toEqual(ending(0, "ready to publish"));
    expect(existsSync(dataDir)).toBe(false);
    expect(await run(dataDir, "publish", folder)).toEqual(ending(0, "Published version"));
  });

  it("fails with the cause", async () => {
    const { root, folder, dataDir } = await aShowFolder();
    expect(await run(dataDir, "publish", join(root, "none"))).toEqual(ending(1, "no such file"));
    expect(await run(join(folder, "show.csv"), "publish", folder)).toEqual(
      ending(1, "Could not finish")
    );
  });
});
