import { defineConfig } from "vitest/config";

export default defineConfig({
  // Spec files are outside tsconfig.json, so they do not get its decorator options.
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  ssr: { resolve: { conditions: ["source"] } },
  test: { include: ["{src,test}/**/*.spec.ts"], testTimeout: 60_000, hookTimeout: 120_000 },
});
