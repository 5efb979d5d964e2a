import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { Logger } from "nestjs-pino";

import { AppModule } from "./app.module.ts";
import { loadSettings, type Settings, SettingsError } from "./config/settings.ts";
import { configureHttp } from "./domains/platform/configure-http.ts";

function explainListenError(error: unknown, { host, port }: Settings): unknown {
  switch (error instanceof Error && "code" in error && error.code) {
    case "EADDRINUSE":
      return new SettingsError(
        `Port ${port} is in use. Stop what uses it, or set PORT to another.`
      );
    case "EACCES":
      return new SettingsError(`This user may not listen on port ${port}. Set PORT above 1023.`);
    case "EADDRNOTAVAIL":
    case "EAI_AGAIN":
    case "ENOTFOUND":
      return new SettingsError(`HOST must be an address of this machine, but it is "${host}".`);
    default:
      return error;
  }
}

async function start(settings: Settings): Promise<void> {
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- Nest declares these options as a class
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(settings), {
    bodyParser: false,
    bufferLogs: true,
  });
  app.useLogger(app.get(Logger));
  configureHttp(app);
  app.enableShutdownHooks(["SIGINT", "SIGTERM"], { useProcessExit: true });
  await app.listen(settings.port, settings.host).catch(async (error: unknown) => {
    await app.close();
    throw explainListenError(error, settings);
  });
  console.log(`Antique Show Guide is running at ${await app.getUrl()}`);
}

try {
  await start(loadSettings());
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
