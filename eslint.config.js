const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");
const typescript = require("typescript-eslint");

/** Any app code may import these. */
const groundFloor = ["src/records", "src/ports", "src/i18n", "src/config", "constants"];

/** What else each folder may import. docs/architecture.md says what the folders hold. */
const alsoImports = {
  "index.ts": ["app", "src/device"],
  app: ["src/components", "src/hooks", "src/services", "src/storage", "src/stores", "src/features"],
  "src/components": ["src/hooks", "src/features"],
  "src/hooks": ["src/services", "src/storage", "src/stores", "src/features"],
  "src/services": ["src/storage", "src/stores", "src/features"],
  "src/device": [],
  "src/storage": [],
  "src/stores": [],
  "src/features": [],
  ...Object.fromEntries(groundFloor.map((folder) => [folder, []])),
};

const folders = [...Object.keys(alsoImports), "functions", "dev", "tests", "bench", "scripts"];

const zone = (target, allowed) => ({
  target,
  from: folders.filter((folder) => folder !== target && !allowed.includes(folder)),
});

const zones = [
  ...Object.entries(alsoImports).map(([folder, allowed]) =>
    zone(folder, [...groundFloor, ...allowed]),
  ),
  zone("functions", ["src/records"]),
];

const barrels = [
  "phosphor-react-native",
  "date-fns",
  "@expo-google-fonts/inter",
  "@expo-google-fonts/bebas-neue",
  "@expo-google-fonts/jetbrains-mono",
].map((name) => ({
  name,
  allowTypeImports: true,
  message: "Import the one icon, weight or function: the whole package would be bundled.",
}));

const notInHermes = [
  ...["PluralRules", "RelativeTimeFormat", "ListFormat"].map((property) => ({
    object: "Intl",
    property,
  })),
  { property: "formatToParts" },
].map((api) => ({ ...api, message: "Hermes, the phone's engine, lacks this." }));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/generated", "functions/lib", "android", "ios"]),
  expo,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal"],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "never",
        },
      ],
      "no-restricted-imports": ["error", { paths: barrels }],
      "no-restricted-properties": ["error", ...notInHermes],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**"],
    languageOptions: { parser: typescript.parser, parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  { files: ["app/**", "src/**"], rules: { "no-console": "error" } },
  {
    files: ["src/features/**", "src/records/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: barrels, patterns: [{ regex: "^(react|expo)", message: "Rules are pure." }] },
      ],
    },
  },
  {
    files: ["**/*.js", "tests/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
