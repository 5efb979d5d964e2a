import { createRequire } from "node:module";

import { spawnBackend } from "@antique-show/testing";

/** Serves the sample show and the web build from the real backend, unless E2E_URL names one. */
export default async function serve() {
  if (process.env.E2E_URL) {
    return undefined;
  }
  const main = createRequire(import.meta.url).resolve("@antique-show/backend/main");
  const backend = await spawnBackend(main);
  await backend.untilReady();
  process.env.E2E_URL = backend.url;
  return () => backend.stop();
}
