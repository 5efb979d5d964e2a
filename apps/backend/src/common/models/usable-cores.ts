import { existsSync, readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";

/** Where cgroups v2 and v1 keep a container's CPU quota and its period. */
const QUOTA_FILES = ["cpu.max", "cpu/cpu.cfs_quota_us", "cpu/cpu.cfs_period_us"];

/** Node 20 counts the cores that `taskset` allows, but overlooks a container's CPU quota. */
export function usableCores(cgroupDir = "/sys/fs/cgroup"): number {
  const [quota = NaN, period = NaN] = QUOTA_FILES.map((name) => join(cgroupDir, name))
    .filter((path) => existsSync(path))
    .flatMap((path) => readFileSync(path, "utf8").trim().split(" "))
    .map(Number);
  return Math.min(availableParallelism(), quota > 0 ? Math.ceil(quota / period) : Infinity);
}
