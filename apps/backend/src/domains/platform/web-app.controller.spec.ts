import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { aCatalogue } from "@antique-show/testing";
import { afterAll, beforeAll, test } from "vitest";

import { startApp, type TestApp } from "../../../test/support/start-app.ts";
import { WEB_BUILD_DIR } from "./web-app.service.ts";

const HASH = "0123456789abcdef".repeat(2);
const PAGE = "<title>Guide</title>";
const SCRIPT = `/_expo/static/js/web/index-${HASH}.js`;
const WASM = `/assets/__node_modules/.pnpm/sqlite@57+1/sqlite.${HASH}.wasm`;

let folder: string;
let backend: TestApp;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), "antique-show-web-"));
  for (const path of ["/index.html", "/maplibre/worker.mjs", SCRIPT, WASM]) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), path === "/index.html" ? PAGE : "code");
  }
  backend = await startApp({
    catalogue: aCatalogue(),
    override: (builder) => builder.overrideProvider(WEB_BUILD_DIR).useValue(folder),
  });
});
afterAll(async () => {
  await backend.close();
  await rm(folder, { recursive: true });
});

test.each(["/", "/map", "/near-me/", "/saved?tab=1", "/info", "/venues", "/vendors/v1.2"])(
  "%s opens the app",
  async (path) => {
    await backend.http.get(path).expect("Cache-Control", "no-cache").expect(200, PAGE);
  }
);

test("a browser may reload any other screen, but not in place of an API call", async () => {
  const open = (path: string) => backend.http.get(path).set("Accept", "text/html,*/*");
  await open("/assistant").expect(200, PAGE);
  await open("/catalogue").expect("Content-Type", /json/);
  await open("/docs").expect(200, /swagger-ui/);
  await open("/assets/missing.js").expect(404);
});

test.each(["/catalog", "/health/other", "/mapping", "/assets/missing.ttf"])(
  "%s is a JSON 404",
  async (path) => {
    await backend.http.get(path).expect(404, { statusCode: 404, message: `Cannot GET ${path}` });
  }
);

test.each([
  [SCRIPT, /javascript/, /immutable/],
  [WASM, /^application\/wasm$/, /immutable/],
  [WASM.replace("@", "%40"), /^application\/wasm$/, /immutable/],
  ["/maplibre/worker.mjs", /javascript/, /no-cache/],
])("serves %s compressed, and for good only if its name is hashed", async (path, type, cache) => {
  await backend.http
    .get(path)
    .expect("Content-Type", type)
    .expect("Content-Encoding", "gzip")
    .expect("Cache-Control", cache);
});
