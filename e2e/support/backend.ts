import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";

/** Serves the sample show and the web build from the real backend, unless E2E_URL names one. */
export default async function serve() {
  if (process.env.E2E_URL) {
    return undefined;
  }
  const DATA_DIR = await mkdtemp(join(tmpdir(), "antique-show-e2e-"));
  const main = createRequire(import.meta.url).resolve("@antique-show/backend/main");
  const backend = spawn(process.execPath, [main], {
    env: { ...process.env, PORT: "0", DATA_DIR },
    stdio: ["ignore", "pipe", "inherit"],
  });
  process.env.E2E_URL = await new Promise((resolve, reject) => {
    createInterface(backend.stdout).on("line", (line) => {
      const [, url] = /running at (\S+)/.exec(line) ?? [];
      if (url) {
        resolve(url);
      }
    });
    backend.once("exit", () => reject(new Error("The backend did not start")));
  });
  return async () => {
    backend.kill();
    await once(backend, "exit");
    await rm(DATA_DIR, { recursive: true });
  };
}
