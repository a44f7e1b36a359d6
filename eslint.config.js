const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescript = require("typescript-eslint");

const tests = ["**/test/**", "e2e/**"];

/** Imports run one way: routes → components → lib → core, and server → core. */
const forbid = (files, group, message) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});

module.exports = defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/.cache/", "test-results/", "mobile/expo-env.d.ts"]),
  expo,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } }, "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // The compiler already checks what these three do, and they are slow.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map(({ rules }) => rules)),
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
    },
  },
  forbid(
    ["core/src/**"],
    ["react*", "expo*", "node:*", "@/*", "**/server/**"],
    "Core is plain TypeScript with no I/O.",
  ),
  forbid(["server/src/**"], ["@/*", "**/mobile/**"], "The server may import core only."),
  forbid(["mobile/lib/**"], ["@/components/*", "@/app/*", "**/server/**"], "lib may import core only."),
  forbid(["mobile/components/**"], ["@/app/*", "@/lib/api/*", "axios", "**/server/**"], "A screen calls no API."),
  { files: ["mobile/{app,components}/**"], rules: { "max-lines": ["error", 300] } },
  {
    files: tests,
    rules: {
      "@typescript-eslint/no-require-imports": "off",
      "@typescript-eslint/no-explicit-any": "off",
      // Playwright reads a fixture's needs from its first parameter, even when there are none.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
);
