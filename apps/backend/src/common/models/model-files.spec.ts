import { createHash, randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdir, mkdtemp, readdir, readFile, rm, utimes, writeFile } from "node:fs/promises";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { describe, expect, it, onTestFinished } from "vitest";

import { ensureModelFiles } from "./model-files.ts";

const WEIGHTS = randomBytes(200_000);
const whole = (response: ServerResponse) => response.end(WEIGHTS);

async function setUp(serve: (response: ServerResponse) => unknown) {
  const server = createServer((_, response) => serve(response)).listen(0, "127.0.0.1");
  await once(server, "listening");
  const modelsDir = await mkdtemp(join(tmpdir(), "models-"));
  const goOffline = () => server.close().closeAllConnections();
  onTestFinished(async () => {
    goOffline();
    await rm(modelsDir, { recursive: true });
  });
  const model = {
    folder: "tiny",
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    files: { "weights.bin": createHash("sha256").update(WEIGHTS).digest("hex") },
  };
  const folder = join(modelsDir, "tiny");
  await mkdir(folder);
  return {
    folder,
    goOffline,
    ensure: (signal?: AbortSignal) => ensureModelFiles(modelsDir, model, signal),
    isWhole: async () => WEIGHTS.equals(await readFile(join(folder, "weights.bin"))),
  };
}

describe("ensureModelFiles", () => {
  it("downloads once, then works offline", async () => {
    const { ensure, folder, goOffline, isWhole } = await setUp(whole);
    await ensure();
    goOffline();
    expect(await ensure()).toBe(folder);
    expect(await isWhole()).toBe(true);
  });

  it("is safe when two start at once", async () => {
    const { ensure, folder, isWhole } = await setUp(whole);
    await Promise.all([ensure(), ensure()]);
    expect(await readdir(folder)).toEqual(["weights.bin"]);
    expect(await isWhole()).toBe(true);
  });

  it("replaces a damaged file, and clears what a killed download left", async () => {
    const { ensure, folder, isWhole } = await setUp(whole);
    await writeFile(join(folder, "weights.bin"), Buffer.alloc(WEIGHTS.length));
    await writeFile(join(folder, "live.partial"), "");
    await writeFile(join(folder, "killed.partial"), "");
    await utimes(join(folder, "killed.partial"), 0, 0);
    await ensure();
    expect(await readdir(folder)).toEqual(["live.partial", "weights.bin"]);
    expect(await isWhole()).toBe(true);
  });

  it.each<[string, (response: ServerResponse) => unknown, RegExp]>([
    ["cut off", (reply) => reply.write(WEIGHTS.subarray(0, 999), () => reply.destroy()), /./],
    ["a sign-in page", (reply) => reply.end("<html>Sign in</html>"), /SHA-256/],
    ["refused", (reply) => reply.writeHead(403).end(), /403/],
  ])("keeps nothing of a download that is %s", async (_, serve, cause) => {
    const { ensure, folder } = await setUp(serve);
    await expect(ensure()).rejects.toMatchObject({
      message: expect.stringContaining("weights.bin"),
      cause: { message: expect.stringMatching(cause) },
    });
    expect(await readdir(folder)).toEqual([]);
  });

  it("stops a download when told to", async () => {
    const shutdown = new AbortController();
    const { ensure, folder } = await setUp((reply) => reply.write("a", () => shutdown.abort()));
    await expect(ensure(shutdown.signal)).rejects.toThrow();
    expect(await readdir(folder)).toEqual([]);
  });
});
