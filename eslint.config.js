import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import reactHooks from "eslint-plugin-react-hooks";
import importSort from "eslint-plugin-simple-import-sort";
import globals from "globals";
import ts from "typescript-eslint";

const tests = ["**/*.{test,spec}.{ts,tsx}", "**/test/**", "e2e/**"];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "apps/mobile/{android,ios,public/maplibre}"]),
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { "import-sort": importSort },
    rules: {
      curly: "error",
      eqeqeq: ["error", "always", { null: "ignore" }],
      "import-sort/imports": "error",
      "max-lines": ["error", { max: 300, skipBlankLines: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    extends: [ts.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-extraneous-class": ["error", { allowWithDecorator: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  {
    files: ["apps/mobile/*.js", "apps/mobile/{plugins,test}/**", "**/*.cjs"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  { files: ["apps/mobile/test/**"], languageOptions: { globals: globals.jest } },
  { files: ["apps/mobile/src/**"], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ["apps/mobile/src/**"],
    ignores: ["apps/mobile/src/design-system/**", ...tests],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Take colours from the theme.",
        },
        {
          selector: "Property[key.name=/^font(Size|Family|Weight)$/]",
          message: "Use a text variant.",
        },
      ],
    },
  }
);
