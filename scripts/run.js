// Backs the root npm scripts: each installs and builds what it needs, with only Node and npm.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

const root = join(import.meta.dirname, "..");
/** @param {string} path */
const read = (path) => readFileSync(join(root, path), "utf8");

Object.assign(process.env, {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  TURBO_TELEMETRY_DISABLED: "1",
});

/**
 * @param {string} command
 * @param {"results" | "progress"} prints Progress goes to stderr, leaving stdout to the task.
 */
function pnpm(command, prints = "results") {
  const { packageManager } = JSON.parse(read("package.json"));
  const { status } = spawnSync(`npx --yes --prefer-offline ${packageManager} ${command}`, {
    cwd: root,
    shell: true,
    stdio: ["inherit", prints === "results" ? "inherit" : 2, "inherit"],
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

function install() {
  const installed = "node_modules/.pnpm/lock.yaml";
  if (!existsSync(join(root, installed)) || read(installed) !== read("pnpm-lock.yaml")) {
    pnpm("install --frozen-lockfile --config.confirmModulesPurge=false", "progress");
  }
}

/** @param {string[]} names */
function build(...names) {
  const filters = names.map((name) => `--filter=@antique-show/${name}`).join(" ");
  pnpm(`exec turbo run build ${filters} --output-logs=errors-only`, "progress");
}

/**
 * Runs in this process, so that signals reach the program, and in the folder where npm was called.
 * @param {string} entry
 */
async function launch(entry) {
  const path = join(root, entry);
  process.argv.splice(1, 2, path);
  process.chdir(process.env.INIT_CWD ?? root);
  await import(pathToFileURL(path).href);
}

/** @type {Record<string, () => void | Promise<void>>} */
const tasks = {
  start() {
    build("backend", "mobile");
    return launch("apps/backend/dist/main.js");
  },
  catalogue() {
    build("backend");
    return launch("apps/backend/dist/tools/catalogue/main.js");
  },
  accuracy() {
    build("backend");
    return launch("apps/backend/dist/tools/accuracy/main.js");
  },
  bench() {
    build("bench", "mobile");
    return launch("bench/dist/main.js");
  },
  test() {
    pnpm("exec turbo run test --concurrency=1");
  },
  typecheck() {
    pnpm("exec tsc");
    pnpm("exec turbo run typecheck");
  },
  lint() {
    pnpm("exec prettier --check .");
    pnpm("exec eslint --max-warnings=0 .");
    pnpm("exec depcruise apps packages");
  },
};

const task = tasks[process.argv[2] ?? ""];
if (!task) {
  throw new Error(`Name one task: ${Object.keys(tasks).join(", ")}`);
}
install();
await task();
