import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { availableParallelism, tmpdir } from "node:os";
import { join } from "node:path";

import { expect, it, onTestFinished } from "vitest";

import { usableCores } from "./usable-cores.ts";

const ALL = availableParallelism();

it.each([
  [{}, ALL],
  [{ "cpu.max": "max 100000\n" }, ALL],
  [{ "cpu.max": "50000 100000\n" }, 1],
  [{ "cpu.max": "100000000 100000\n" }, ALL],
  [{ "cpu/cpu.cfs_quota_us": "-1\n", "cpu/cpu.cfs_period_us": "100000\n" }, ALL],
  [{ "cpu/cpu.cfs_quota_us": "100000\n", "cpu/cpu.cfs_period_us": "100000\n" }, 1],
])("keeps within the quota %j", async (files, cores) => {
  const cgroup = await mkdtemp(join(tmpdir(), "cgroup-"));
  onTestFinished(() => rm(cgroup, { recursive: true }));
  await mkdir(join(cgroup, "cpu"));
  for (const [name, text] of Object.entries(files)) {
    await writeFile(join(cgroup, name), text);
  }
  expect(usableCores(cgroup)).toBe(cores);
});
