const mobile = "^apps/mobile/src";
const backend = "^apps/backend/src";
const tests = "\\.(test|spec)\\.tsx?$|/test/";

/** Code in `from` may reach nothing in `within` but itself and the `allowed` folders. */
const layer = (within, from, allowed) => ({
  name: `${from}-imports-down-only`,
  severity: "error",
  from: { path: `${within}/${from}/`, pathNot: tests },
  to: { path: `${within}/`, pathNot: `${within}/(${[from, ...allowed].join("|")})` },
});

/** @type {import("dependency-cruiser").IConfiguration} */
module.exports = {
  forbidden: [
    { name: "no-cycles", severity: "error", from: {}, to: { circular: true } },
    layer("^packages", "types", []),
    layer("^packages", "shared", ["types"]),
    layer(mobile, "design-system", []),
    layer(mobile, "services", []),
    layer(mobile, "shared", ["services", "design-system", "navigation/routes"]),
    layer(mobile, "features", ["shared", "services", "design-system", "navigation/routes"]),
    layer(backend, "config", []),
    layer(backend, "common", ["config"]),
    {
      name: "features-stay-apart",
      severity: "error",
      from: { path: `${mobile}/features/([^/]+)/` },
      to: { path: `${mobile}/features/`, pathNot: `${mobile}/features/$1/` },
    },
    {
      name: "domains-share-only-the-catalogue",
      severity: "error",
      from: { path: `${backend}/domains/([^/]+)/`, pathNot: tests },
      to: { path: `${backend}/domains/`, pathNot: `${backend}/domains/($1|catalogue)/` },
    },
    {
      name: "workspaces-never-import-an-app",
      severity: "error",
      from: { path: "^((?:apps|packages)/[^/]+)/" },
      to: { path: "^apps/", pathNot: "^$1/" },
    },
    {
      name: "devices-only-through-services",
      severity: "error",
      from: { path: mobile, pathNot: `${mobile}/services/|${tests}` },
      to: {
        path: "node_modules/(axios|expo-(file-system|image-manipulator|image-picker|linking|location|network|notifications|sqlite|task-manager))/",
      },
    },
    {
      name: "no-test-code-in-the-product",
      severity: "error",
      from: { path: "^(apps|packages/(types|shared))/", pathNot: `${tests}|\\.fake\\.tsx?$` },
      to: { path: `^packages/testing/|\\.fake\\.tsx?$|${tests}` },
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(apps|packages)/[^/]+/(dist|public|android|ios)/" },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: "scripts/import-aliases.cjs" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["source", "import", "require", "default"],
    },
  },
};
