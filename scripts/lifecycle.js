// The scripts that npm and pnpm call by themselves.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from "node:fs";
import { basename, join, sep } from "node:path";

import { assemblePackage, removePackage } from "./package.js";
import { manifestOf, root, run } from "./workspace.js";

/** npm installs a git URL by preparing a temporary clone, for a command typed somewhere else. */
const isDependency = !(realpathSync(process.env.INIT_CWD ?? root) + sep).startsWith(root + sep);

/**
 * With `--global`, npm first links that clone in place of the package by mistake. It would then
 * unpack the package through the link, over the files that it is still packing.
 */
function undoGlobalLink() {
  const { npm_config_global: isGlobal, npm_config_global_prefix: prefix = "" } = process.env;
  const modules = process.platform === "win32" ? "node_modules" : "lib/node_modules";
  const installed = join(prefix, modules, manifestOf(".").name);
  const isTemporary = basename(root).startsWith("git-clone");
  if (isGlobal && isTemporary && existsSync(installed) && realpathSync(installed) === root) {
    unlinkSync(installed);
    mkdirSync(installed);
  }
}

switch (process.env.npm_lifecycle_event) {
  case "prepack":
    assemblePackage("any machine");
    break;
  case "postpack":
    removePackage();
    break;
  case "prepare":
    if (isDependency) {
      undoGlobalLink();
      assemblePackage("this machine");
    } else if (existsSync(join(root, "node_modules/husky"))) {
      run("husky", "progress");
    }
    break;
}
