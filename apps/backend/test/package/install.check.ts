import { execFile } from "node:child_process";
import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { spawnBackend } from "@antique-show/testing";
import request from "supertest";
import { expect, onTestFinished, test, vi } from "vitest";

import { aPhoto } from "../support/built-backend.ts";

const checkout = new URL("../../../../", import.meta.url);

/** Runs a command as a user's shell would, without the variables that npm and pnpm gave us. */
async function run(cwd: string, command: string, ...words: string[]) {
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(p?npm_|INIT_CWD|NODE_(ENV|PATH))/.test(name))
  );
  await promisify(execFile)(command, words, { cwd, env, maxBuffer: Infinity });
}

async function packedFile(folder: string): Promise<string> {
  await run(fileURLToPath(checkout), "npm", "pack", "--pack-destination", folder);
  const [name = ""] = await readdir(folder);
  return join(folder, name);
}

test.each([
  ["the packed file", packedFile, [], "node_modules/.bin"],
  ["git's last commit, globally", async () => `git+${checkout.href}`, ["--global"], "bin"],
])(
  "installs from %s, serves Style match and publishes a show",
  async (_, makeSource, flags, bin) => {
    const folder = await mkdtemp(join(tmpdir(), "antique-show-install-"));
    onTestFinished(() => rm(folder, { recursive: true }));
    const source = await makeSource(folder);
    await writeFile(join(folder, "package.json"), "{}");
    await run(folder, "npm", "install", "--prefix", folder, ...flags, source);

    const program = join(folder, bin, "antique-show-guide");
    const backend = await spawnBackend(program);
    onTestFinished(async () => void (await backend.stop()));
    await backend.untilReady();
    const http = request(backend.url);

    const { text: page } = await http.get("/near-me").expect(200);
    const [, script = ""] = /<script src="([^"]+)"/.exec(page) ?? [];
    const { text: code } = await http.get(script).expect(200);
    const assets = code.match(/(?<=")\/assets\/[^"]+\.(ttf|wasm)(?=")/g) ?? [];
    expect(assets).not.toEqual([]);
    const { body: sample } = await http.get("/catalogue").expect(200);
    for (const path of [...assets, sample.items[0].photoUrl, "/docs/swagger-ui-bundle.js"]) {
      await http.get(path).expect(200);
    }

    const { body: analysis } = await http
      .post("/analyse")
      .field("mode", "style")
      .attach("photo", await aPhoto(), "outfit.jpg")
      .expect(200);
    expect(analysis.categories).toEqual(["jewellery", "scarves", "accessories"]);
    const { body: answer } = await http
      .post("/assistant")
      .send({ message: "A brooch" })
      .expect(200);
    expect(answer.citedIds).not.toEqual([]);

    vi.stubEnv("DATA_DIR", backend.dataDir);
    onTestFinished(() => void vi.unstubAllEnvs());
    for (const step of ["template", "check", "publish"]) {
      await run(folder, program, "catalogue", step, "sheets");
    }
    await vi.waitFor(async () => {
      const { body: published } = await http.get("/catalogue");
      expect(published.show.fictional).toBe(false);
      await http.get(published.items[0].photoUrl).expect(200);
    }, 10_000);
  }
);
