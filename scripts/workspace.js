// Installs and builds the workspace on a machine that has only Node and npm.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { delimiter, join } from "node:path";

export const root = join(import.meta.dirname, "..");

/** @param {string} path */
const read = (path) => readFileSync(join(root, path), "utf8");

/** @param {string} folder */
export const manifestOf = (folder) => JSON.parse(read(join(folder, "package.json")));

const env = {
  ...process.env,
  PATH: `${join(root, "node_modules/.bin")}${delimiter}${process.env.PATH}`,
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  TURBO_NO_UPDATE_NOTIFIER: "1",
  TURBO_TELEMETRY_DISABLED: "1",
  // These describe the npm command that called us, such as `install --global`, and not ours.
  npm_config_dry_run: undefined,
  npm_config_global: undefined,
  npm_config_json: undefined,
  npm_config_location: undefined,
};

const options = { cwd: root, env, shell: true };

/** Where a tool's stdout goes. Progress goes to stderr, which leaves stdout to the task. */
const STDOUT = /** @type {const} */ ({ results: 1, progress: 2, errors: "ignore" });

/**
 * Runs one of the workspace's tools, and ends this process if it fails.
 * @param {string} command
 * @param {keyof typeof STDOUT} prints
 */
export function run(command, prints = "results") {
  const { status } = spawnSync(command, {
    ...options,
    stdio: ["inherit", STDOUT[prints], "inherit"],
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/**
 * npx supplies the pinned pnpm, and puts it on the PATH for turbo.
 * @param {string} command
 * @param {keyof typeof STDOUT} [prints]
 */
export function pnpm(command, prints) {
  run(`npx --yes --prefer-offline ${manifestOf(".").packageManager} ${command}`, prints);
}

export function install() {
  const installed = "node_modules/.pnpm/lock.yaml";
  if (!existsSync(join(root, installed)) || read(installed) !== read("pnpm-lock.yaml")) {
    pnpm("install --frozen-lockfile --prod=false --config.confirmModulesPurge=false", "progress");
  }
}

/** @param {string[]} names */
export function build(...names) {
  const filters = names.map((name) => `--filter=@antique-show/${name}`).join(" ");
  const turbo = `turbo run build ${filters} --output-logs=errors-only`;
  const plan = spawnSync(`${turbo} --dry=json`, { ...options, encoding: "utf8" });
  if (plan.status === 0 && !plan.stdout.includes('"MISS"')) {
    // Restoring from the cache needs no pnpm, which takes seconds to start, and has no news.
    run(turbo, "errors");
  } else {
    pnpm(`exec ${turbo}`, "progress");
  }
}
