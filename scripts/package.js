// Gathers what the npm package ships into `dist`.
//
// The backend's libraries travel inside it, at the lockfile's versions. npm could not fetch the
// workspace's own packages, and it would run the install scripts of the rest: onnxruntime-node's
// downloads CUDA files and fails offline, and Swagger's reports each install to a third party.
// Only sharp is left for npm to fetch, since its binary depends on the machine.
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, relative, sep } from "node:path";

import { build, install, manifestOf, root, run } from "./workspace.js";

const output = join(root, "dist");

const LEFT_OUT = [
  /^(src|test|pnpm-lock\.yaml|tsconfig\.json|vitest\.config\.js)$/,
  /(^|\/)(\.[^/]+|@types)$/,
  /\.([cm]?ts|map)$/,
  /^node_modules\/(typescript|protobufjs\/cli)$/,
];
const MACHINE_SPECIFIC = /^node_modules\/(sharp|@img)$/;

function checkSharpAgrees() {
  const [shipped, tested] = [".", "apps/backend"].map((at) => manifestOf(at).dependencies.sharp);
  if (shipped !== tested) {
    throw new Error(`package.json asks for sharp ${shipped}, but the backend for ${tested}`);
  }
}

/** @param {RegExp[]} leftOut */
function copyBackend(leftOut) {
  const staging = mkdtempSync(join(tmpdir(), "antique-show-"));
  // A flat tree of real folders, since a tarball keeps no links.
  const layout = "--config.inject-workspace-packages=true --config.node-linker=hoisted";
  run(
    `pnpm --filter=@antique-show/backend deploy --prod --prefer-offline ${layout} "${staging}"`,
    "progress"
  );
  cpSync(staging, join(output, "backend"), {
    recursive: true,
    filter: (path) =>
      !leftOut.some((pattern) => pattern.test(relative(staging, path).replaceAll(sep, "/"))),
  });
  rmSync(staging, { recursive: true });
}

export function removePackage() {
  rmSync(output, { recursive: true, force: true });
}

/**
 * @param {"any machine" | "this machine"} target A git install is built where it will run, and
 * keeps its own sharp, because with `--global` npm loses the one that it fetched.
 */
export function assemblePackage(target) {
  checkSharpAgrees();
  install();
  build("backend", "mobile");
  removePackage();
  copyBackend(target === "this machine" ? LEFT_OUT : [...LEFT_OUT, MACHINE_SPECIFIC]);
  cpSync(join(root, "apps/mobile/dist"), join(output, "mobile/dist"), { recursive: true });
}
