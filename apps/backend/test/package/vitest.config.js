import { defineConfig } from "vitest/config";

// Apart from `npm test`, since each install takes minutes and needs the registry.
export default defineConfig({
  test: { include: ["test/package/*.check.ts"], testTimeout: 1_800_000, hookTimeout: 120_000 },
});
