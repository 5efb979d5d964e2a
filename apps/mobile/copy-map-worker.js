// Metro does not bundle MapLibre's worker, so the web build serves it as a plain file.
const { cpSync } = require("node:fs");

const WORKER = "maplibre-gl-worker.mjs";

cpSync(require.resolve(`maplibre-gl/dist/${WORKER}`), `${__dirname}/public/maplibre/${WORKER}`);
