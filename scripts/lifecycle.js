// The scripts that npm and pnpm call by themselves.
import { existsSync, realpathSync } from "node:fs";
import { join, sep } from "node:path";

import { assemblePackage, removePackage } from "./package.js";
import { root, run } from "./workspace.js";

/** npm installs a git URL by preparing a temporary clone, for a command typed somewhere else. */
const isDependency = !(realpathSync(process.env.INIT_CWD ?? root) + sep).startsWith(root + sep);

switch (process.env.npm_lifecycle_event) {
  case "prepack":
    assemblePackage();
    break;
  case "postpack":
    removePackage();
    break;
  case "prepare":
    if (isDependency) {
      assemblePackage();
    } else if (existsSync(join(root, "node_modules/husky"))) {
      run("husky", "progress");
    }
    break;
}
