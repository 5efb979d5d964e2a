import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import type { Catalogue } from "@antique-show/types";

export interface BackendOptions {
  /** Published before the start. With none, the sample show is served. */
  catalogue?: Catalogue;
  env?: NodeJS.ProcessEnv;
}

export interface BackendProcess {
  url: string;
  pid: number;
  /** The process's working folder, which holds `dataDir`. */
  folder: string;
  dataDir: string;
  /** All that it has printed so far. */
  log: () => string;
  /** Waits for the models, and rejects if one cannot be had. */
  untilReady: () => Promise<void>;
  /** Resolves with the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs the backend's script on a free port, with a data folder of its own. */
export async function spawnBackend(
  script: string,
  { catalogue, env }: BackendOptions = {}
): Promise<BackendProcess> {
  const folder = await mkdtemp(join(tmpdir(), "antique-show-"));
  const dataDir = env?.DATA_DIR ?? join(folder, "data");
  if (catalogue) {
    await mkdir(dataDir, { recursive: true });
    await writeFile(join(dataDir, "catalogue.json"), JSON.stringify(catalogue));
  }
  const child = spawn(process.execPath, [script], {
    cwd: folder,
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", DATA_DIR: dataDir, ...env },
  });
  const killOrphan = () => child.kill("SIGKILL");
  process.once("exit", killOrphan);
  const ended = once(child, "close").then(async () => {
    process.off("exit", killOrphan);
    await rm(folder, { recursive: true });
    return child.exitCode;
  });

  let log = "";
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (text: string) => (log += text));
    }
    child.stdout.once("data", (text: string) => resolve(/http:\S+/.exec(text)?.[0] ?? ""));
    void ended.then((code) =>
      reject(new Error(`The backend ended with code ${String(code)}:\n${log}`))
    );
  });

  return {
    url,
    pid: child.pid ?? NaN,
    folder,
    dataDir,
    log: () => log,
    async untilReady() {
      for (;;) {
        const reply = await fetch(`${url}/health/ready`);
        const text = await reply.text();
        if (reply.ok) {
          return;
        }
        if (!text.includes("still loading")) {
          throw new Error(`The backend is not ready: ${text}\n${log}`);
        }
        await sleep(100);
      }
    },
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}
