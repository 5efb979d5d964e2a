import { brotliDecompressSync, gunzipSync } from "node:zlib";

import { aCatalogue } from "@antique-show/testing";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

import { rawRequest } from "../../../test/support/raw-request.ts";
import { startApp, type TestApp } from "../../../test/support/start-app.ts";
import { Readiness } from "../../common/readiness.service.ts";

const catalogue = aCatalogue({ catalogueVersion: 7 });
const asItIs = (bytes: Buffer) => bytes;

let backend: TestApp;
beforeAll(async () => {
  backend = await startApp({ catalogue });
});
afterAll(() => backend.close());

test.each([
  ["gzip, deflate, br", "br", brotliDecompressSync],
  ["gzip", "gzip", gunzipSync],
  ["br;q=0, gzip", "gzip", gunzipSync],
  ["identity", undefined, asItIs],
  ["", undefined, asItIs],
])("answers Accept-Encoding %j with %s", async (accepted, encoding, decode) => {
  const { headers, body } = await rawRequest(backend.url, {
    path: "/catalogue",
    headers: { "Accept-Encoding": accepted },
  });
  expect(headers["content-encoding"]).toBe(encoding);
  expect(headers["content-type"]).toMatch(/^application\/json/);
  expect(headers.vary).toContain("Accept-Encoding");
  expect(JSON.parse(decode(body).toString())).toEqual(catalogue);
});

test("answers 204 only when `since` is the current version", async () => {
  await backend.http.get("/catalogue?since=7").expect(204, "");
  for (const since of ["0", "6", "8", ""]) {
    await backend.http.get(`/catalogue?since=${since}`).expect(200, catalogue);
  }
});

test("answers 304 to a browser that holds this version", async () => {
  const { headers } = await backend.http.get("/catalogue");
  await backend.http.get("/catalogue").set("If-None-Match", String(headers.etag)).expect(304);
});

test.each(["abc", "-1", "7.0", "7e0", "7&since=7"])("refuses since=%s", async (since) => {
  await backend.http.get(`/catalogue?since=${since}`).expect(400, {
    statusCode: 400,
    message: "since: Expected one catalogue version, as a whole number",
  });
});

test("is served while a model still loads", async () => {
  backend.app.get(Readiness).loading("photo model");
  await backend.http.get("/catalogue").expect(200);
});

test("gives the show or a clear 400 for any query and headers", async () => {
  const piece = fc.oneof(
    fc.constantFrom(
      "since=",
      "since[]=",
      "__proto__=",
      "&",
      "7",
      "%",
      "%ff",
      "%00",
      "9".repeat(400)
    ),
    fc.string({ unit: "grapheme" }).map(encodeURIComponent)
  );
  const header = fc.oneof(fc.string(), fc.constantFrom("*;q=0", "br;q=x", "bytes=9-1"));
  await fc.assert(
    fc.asyncProperty(fc.array(piece), header, async (pieces, value) => {
      const { status, body } = await rawRequest(backend.url, {
        path: `/catalogue?${pieces.join("")}`,
        headers: { "Accept-Encoding": value, Range: value, Accept: value },
      });
      expect([200, 204, 400]).toContain(status);
      if (status === 400) {
        expect(JSON.parse(body.toString()).message).toMatch(/^since: /);
      }
    }),
    { seed: 1, numRuns: 300 }
  );
});
