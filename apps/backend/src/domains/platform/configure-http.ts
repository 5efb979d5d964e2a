import type { NestExpressApplication } from "@nestjs/platform-express";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import helmet from "helmet";

import { Settings } from "../../config/settings.ts";

/** Room for the longest question with all its turns, in any script. */
const MAX_JSON_BODY = "512kb";

export function configureHttp(app: NestExpressApplication): void {
  app.set("trust proxy", app.get(Settings).proxyHops);
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  // The API is public and has no cookies, so a web build on any origin may call it.
  app.enableCors({ methods: ["GET", "POST"], exposedHeaders: ["Retry-After"], maxAge: 86_400 });
  app.useBodyParser("json", { limit: MAX_JSON_BODY });

  const about = new DocumentBuilder().setTitle("Antique Show Guide").build();
  SwaggerModule.setup("docs", app, () => SwaggerModule.createDocument(app, about));
}
