import { defineConfig } from "vitest/config";

export default defineConfig({
  ssr: { resolve: { conditions: ["source"] } },
  test: { include: ["{src,test}/**/*.spec.ts"], testTimeout: 60_000, hookTimeout: 120_000 },
});
