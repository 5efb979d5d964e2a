import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { Logger } from "nestjs-pino";

import { AppModule } from "./app.module.ts";
import { loadSettings } from "./config/settings.ts";
import { configureHttp } from "./domains/platform/configure-http.ts";

const settings = loadSettings();
const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(settings), {
  bodyParser: false,
  bufferLogs: true,
});
app.useLogger(app.get(Logger));
configureHttp(app);
app.enableShutdownHooks();
await app.listen(settings.port, settings.host);
console.log(`Antique Show Guide is running at ${await app.getUrl()}`);
