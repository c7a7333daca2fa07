import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import imports from "eslint-plugin-import";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";
import { layerZones } from "./scripts/layers.js";

const TESTS = ["*/test/**", "e2e/**", "contract/**"];

const PROGRAMS = ["mobile", "office", "server"];

const BOUNDARIES = [
  ...layerZones(),
  ...["domain", ...PROGRAMS].map((target) => ({
    target,
    from: PROGRAMS.filter((other) => other !== target),
    message: "The app, the back office and the server share only domain.",
  })),
  {
    target: ["server/src/*.ts", "server/src/!(sandbox|cli)/**", "server/src/cli/!(demo.ts){,/**}"],
    from: "server/src/sandbox",
    message: "Only the demo command loads the sandbox.",
  },
];

const MEMORY_API = "mobile/src/lib/api/memory";
const NO_MEMORY_API = {
  target: "mobile",
  from: MEMORY_API,
  message: "The in-memory Api is for tests, and must stay out of shipped bundles.",
};

const keepTo = (zones) => ({
  "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones }],
});

export default defineConfig(
  globalIgnores(["**/dist", "**/.build-*", "**/.expo", "mobile/ios", "mobile/android"]),
  js.configs.recommended,
  { files: ["mobile/**"], extends: [expo] },
  { files: ["**/*.{ts,tsx}"], extends: [typescript.configs.recommended] },
  // Expo's rules bring their own copy of this plugin.
  { ignores: ["mobile/**"], plugins: { import: imports } },
  {
    settings: {
      "import/resolver": { typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` } },
    },
    rules: { eqeqeq: ["error", "smart"], ...keepTo(BOUNDARIES) },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|ttf|woff2)$"] }],
    },
  },
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["office/**"],
    settings: {
      "import/resolver": { typescript: { project: `${import.meta.dirname}/office/tsconfig.json` } },
    },
  },
  { files: ["server/browser/**"], languageOptions: { globals: globals.browser } },
  {
    files: ["mobile/**"],
    rules: {
      // These three parse every imported package again, to find what the type checker finds.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["mobile/index.ts", "mobile/src/**"],
    ignores: [`${MEMORY_API}/**`],
    rules: keepTo([...BOUNDARIES, NO_MEMORY_API]),
  },
  {
    files: ["domain/src/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(?!\\.|zod$|@brazilian-utils/|date-fns|polylabel$)",
              message: "domain does no I/O: it imports only libraries that compute.",
            },
          ],
        },
      ],
    },
  },
  {
    // A promise that nobody awaits is a write whose failure nobody sees.
    files: ["server/src/**/*.ts"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { "@typescript-eslint/no-floating-promises": "error" },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    // Jest's mock factories are hoisted above the imports.
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
