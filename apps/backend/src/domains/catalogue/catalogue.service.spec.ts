import { rm } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { gzipSync } from "node:zlib";

import { aCatalogue, anItem } from "@antique-show/testing";
import { catalogueSchema } from "@antique-show/types";
import { afterEach, expect, test, vi } from "vitest";

import { startApp, type TestApp } from "../../../test/support/start-app.ts";
import { cataloguePath } from "../../config/data-folder.ts";
import { CatalogueService } from "./catalogue.service.ts";

const SEVERAL_POLLS_MS = 700;
const version = (catalogueVersion: number) => aCatalogue({ catalogueVersion });

let backend: TestApp;
afterEach(async () => {
  vi.useRealTimers();
  await backend.close();
});

const served = async () => (await backend.http.get("/catalogue").expect(200)).body;
const eventually = (check: () => Promise<unknown>) => vi.waitFor(check, 10_000);
const untilServed = (expected: object) =>
  eventually(async () => expect(await served()).toMatchObject(expected));

test("serves the sample show, within 150 kB of gzip, when nothing is published", async () => {
  backend = await startApp();
  const sample = await served();
  expect(catalogueSchema.parse(sample).show.fictional).toBe(true);
  expect(gzipSync(JSON.stringify(sample)).length).toBeLessThanOrEqual(150_000);
  await backend.http.get("/health/ready").expect(200);
});

test("moves the sample's dates on when the server runs for weeks", async () => {
  vi.useFakeTimers({ toFake: ["Date"], now: new Date("2027-03-01T18:00:00Z") });
  backend = await startApp();
  const first = await served();

  vi.setSystemTime(new Date("2027-05-01T18:00:00Z"));
  await eventually(async () => {
    const { show, catalogueVersion } = await served();
    expect(show.startDate <= "2027-05-01" && "2027-05-01" <= show.endDate).toBe(true);
    expect(catalogueVersion).toBeGreaterThan(first.catalogueVersion);
  });
});

test("picks up each publication, also in a folder that was missing at the start", async () => {
  backend = await startApp();
  const told: number[] = [];
  backend.app.get(CatalogueService).subscribe((guide) => told.push(guide.catalogueVersion));

  for (const next of [1, 2]) {
    await backend.publish(version(next));
    await untilServed(version(next));
  }
  await sleep(SEVERAL_POLLS_MS);
  expect(told).toEqual([expect.any(Number), 1, 2]);
  await backend.http.get("/catalogue?since=1").expect(200);
  await backend.http.get("/catalogue?since=2").expect(204);
});

test("reads a file that was saved with a byte-order mark", async () => {
  backend = await startApp({ catalogue: `\uFEFF${JSON.stringify(version(3))}` });
  expect(await served()).toEqual(version(3));
});

test.each([
  ["cut short", JSON.stringify(version(2)).slice(0, 200)],
  ["empty", ""],
  ["of the wrong shape", JSON.stringify({ ...version(2), items: [anItem({ price: -1 })] })],
])("keeps the good show when the next file is %s", async (_, broken) => {
  backend = await startApp({ catalogue: version(1) });
  await backend.publish(broken);
  await sleep(SEVERAL_POLLS_MS);
  expect(await served()).toEqual(version(1));
  await backend.http.get("/health/ready").expect(200);

  await backend.publish(version(3));
  await untilServed(version(3));
});

test("keeps the published show when its file goes missing", async () => {
  backend = await startApp({ catalogue: version(1) });
  await rm(cataloguePath(backend.dataDir));
  await sleep(SEVERAL_POLLS_MS);
  expect(await served()).toEqual(version(1));
});

test("says that a broken show is unavailable, and never passes the sample off as it", async () => {
  backend = await startApp({ catalogue: "{" });
  for (const path of ["/catalogue", "/health/ready"]) {
    const { body } = await backend.http.get(path).expect(503).expect("Retry-After", "5");
    expect(body.message).toContain("The published catalogue cannot be read");
  }

  await backend.publish(version(1));
  await untilServed(version(1));
  await backend.http.get("/health/ready").expect(200);
});

test("withdraws the sample when the first publication is broken", async () => {
  backend = await startApp();
  await backend.publish("{");
  await eventually(() => backend.http.get("/catalogue").expect(503));
});
