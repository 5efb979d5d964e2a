import type { RequestHandler } from "express";
import helmet from "helmet";

import type { Settings } from "../../config/settings.ts";

/** By default the browser itself keeps the web app from calling any host but this one. */
export function securityHeaders({ webApiUrl, webMapStyleUrl }: Settings): RequestHandler {
  const sources = [
    "'self'",
    "blob:",
    "data:",
    ...(webApiUrl ? [new URL(webApiUrl).origin] : []),
    // A map style may name other hosts for its tiles, fonts and sprites.
    ...(webMapStyleUrl ? [new URL(webMapStyleUrl).origin, "https:"] : []),
  ];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: sources,
        imgSrc: sources,
        fontSrc: ["'self'", "data:"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", "blob:"],
        // This server speaks plain http. Insisting on https is the job of the proxy that adds it.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: false,
    // Over plain http, browsers ignore these two and report an error for each.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });
}
