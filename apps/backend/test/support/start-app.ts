import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { Catalogue } from "@antique-show/types";
import type { Type } from "@nestjs/common";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { Test, type TestingModuleBuilder } from "@nestjs/testing";
import { PARAMS_PROVIDER_TOKEN } from "nestjs-pino";
import request from "supertest";
import { vi } from "vitest";
import writeFileAtomic from "write-file-atomic";

import { AppModule } from "../../src/app.module.ts";
import { cataloguePath } from "../../src/config/data-folder.ts";
import { loadSettings } from "../../src/config/settings.ts";
import { configureHttp } from "../../src/domains/platform/configure-http.ts";

interface Options {
  /** The AI modules to load; none by default. */
  modules?: Type[];
  /** Published before the start. With none, the sample show is served. */
  catalogue?: Catalogue | string;
  env?: NodeJS.ProcessEnv;
  override?: (builder: TestingModuleBuilder) => TestingModuleBuilder;
}

export type TestApp = Awaited<ReturnType<typeof startApp>>;

/** Starts the backend in this process, on a free port and with a data folder of its own. */
export async function startApp({ modules = [], catalogue, env, override }: Options = {}) {
  const folder = await mkdtemp(join(tmpdir(), "antique-show-"));
  const settings = loadSettings({
    MODELS_DIR: process.env.MODELS_DIR,
    DATA_DIR: join(folder, "data"),
    ...env,
  });

  async function publish(next: Catalogue | string) {
    await mkdir(settings.dataDir, { recursive: true });
    const text = typeof next === "string" ? next : JSON.stringify(next);
    await writeFileAtomic(cataloguePath(settings.dataDir), text);
  }
  if (catalogue) {
    await publish(catalogue);
  }

  const builder = Test.createTestingModule({ imports: [AppModule.forRoot(settings, modules)] })
    .overrideProvider(PARAMS_PROVIDER_TOKEN)
    .useValue({ pinoHttp: { level: "silent" } });
  const app = (
    await (override?.(builder) ?? builder).compile()
  ).createNestApplication<NestExpressApplication>({
    bodyParser: false,
    forceCloseConnections: true,
    logger: false,
  });
  configureHttp(app);
  await app.listen(0, "127.0.0.1");
  const url = await app.getUrl();
  const http = request(url);

  return {
    app,
    url,
    http,
    dataDir: settings.dataDir,
    publish,
    untilReady: () =>
      vi.waitFor(() => http.get("/health/ready").expect(200), { timeout: 600_000, interval: 100 }),
    async close() {
      await app.close();
      await rm(folder, { recursive: true });
    },
  };
}
