// Backs the root npm scripts: each installs and builds what it needs, with only Node and npm.
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { build, install, root, run } from "./workspace.js";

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

/** npm passes a signal only to the shell that it started us in, which dies without passing it on. */
function endWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid !== parent) {
      clearInterval(watch);
      process.kill(process.pid, "SIGTERM");
    }
  }, 100).unref();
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
    run("turbo run test --concurrency=1");
  },
  "test:package"() {
    build("backend");
    run(
      "pnpm --filter=@antique-show/backend exec vitest run --config test/package/vitest.config.js"
    );
  },
  typecheck() {
    run("tsc");
    run("turbo run typecheck");
  },
  lint() {
    run("prettier --check .");
    run("eslint --max-warnings=0 .");
    run("depcruise apps packages");
  },
};

const task = tasks[process.argv[2] ?? ""];
if (!task) {
  throw new Error(`Name one task: ${Object.keys(tasks).join(", ")}`);
}
if (process.env.npm_lifecycle_event) {
  endWithParent();
}
install();
await task();
