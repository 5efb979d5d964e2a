import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";

import { vi } from "vitest";

const SHIPPED_CONFIG = new URL("../../../../deploy/nginx.conf", import.meta.url);
const env = { PATH: `${process.env.PATH}${delimiter}/usr/sbin` };

export const hasNginx = spawnSync("nginx", ["-v"], { env }).status === 0;

async function freePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Runs the shipped config, with only its three addresses changed. */
export async function startNginx(firstUrl: string, secondUrl: string) {
  const folder = await mkdtemp(join(tmpdir(), "antique-show-nginx-"));
  const address = `127.0.0.1:${await freePort()}`;
  const config = (await readFile(SHIPPED_CONFIG, "utf8"))
    .replace("server 127.0.0.1:3001", `server ${new URL(firstUrl).host}`)
    .replace("server 127.0.0.1:3002", `server ${new URL(secondUrl).host}`)
    .replace("listen 8080", `listen ${address}`);
  await writeFile(join(folder, "nginx.conf"), config);
  const nginx = spawn(
    "nginx",
    ["-p", folder, "-c", "nginx.conf", "-e", "stderr", "-g", "daemon off;"],
    {
      env,
      stdio: "inherit",
    }
  );
  const ended = once(nginx, "exit");
  const url = `http://${address}`;
  await vi.waitFor(() => fetch(`${url}/health/live`), 10_000);
  return {
    url,
    folder,
    async stop() {
      nginx.kill();
      await ended;
      await rm(folder, { recursive: true });
    },
  };
}
