import type { NestExpressApplication } from "@nestjs/platform-express";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";

import { Settings } from "../../config/settings.ts";
import { securityHeaders } from "./security-headers.ts";

/** Room for the longest question with all its turns, in any script. */
const MAX_JSON_BODY = "512kb";
/** The app gives up on an upload after 30 s. */
const REQUEST_TIMEOUT_MS = 60_000;
/** Longer than a proxy's usual 60 s, so that it never reuses a connection as we close it. */
const KEEP_ALIVE_MS = 65_000;

export function configureHttp(app: NestExpressApplication): void {
  const settings = app.get(Settings);
  const server = app.getHttpServer();
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  app.set("trust proxy", settings.proxyHops);
  app.use(securityHeaders(settings));
  // The API is public and has no cookies, so a web build on any origin may call it.
  app.enableCors({ methods: ["GET", "POST"], exposedHeaders: ["Retry-After"], maxAge: 86_400 });
  app.useBodyParser("json", { limit: MAX_JSON_BODY });

  const about = new DocumentBuilder()
    .setTitle("Antique Show Guide")
    .setDescription("No call needs an account or a key. Errors are JSON with a `message`.")
    .build();
  SwaggerModule.setup("docs", app, () => SwaggerModule.createDocument(app, about), {
    customSiteTitle: "Antique Show Guide API",
    swaggerOptions: { validatorUrl: null },
  });
}
