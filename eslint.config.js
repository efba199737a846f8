const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** From the top down. A layer imports only from its own row and the rows below it. */
const LAYERS = [
  ["components", "navigation"],
  ["hooks"],
  ["stores", "services"],
  ["storage", "api", "data"],
  ["domain"],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: "Imports run from components down to domain. See docs/architecture.md.",
}));

const releaseZone = {
  target: ["./src", "./index.ts"],
  from: ["./dev", "./tools", "./server", "./e2e"],
  message: "The release build must work without this directory.",
};

/** Metro bundles every module that a package's index re-exports. See docs/performance.md. */
const OVERSIZED_IMPORTS = [
  { name: "date-fns", message: 'Import one function: "date-fns/addDays".' },
  { name: "es-toolkit", message: 'Import one function: "es-toolkit/array/uniq".' },
  {
    name: "lucide-react-native",
    allowTypeImports: true,
    message: 'Import one icon: "lucide-react-native/icons/star".',
  },
  ...["zod", "zod/mini"].map((name) => ({ name, message: 'The app validates with "valibot".' })),
];

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "android/",
    "ios/",
    "**/artifacts/",
    "**/dist/",
    "**/.expo/",
    "**/.cache/",
    "**/generated/",
    "src/storage/migrations/",
  ]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    rules: {
      "import/no-restricted-paths": ["error", { zones: [releaseZone, ...layerZones] }],
    },
  },
  {
    files: ["**/__tests__/**"],
    rules: { "import/no-restricted-paths": ["error", { zones: [releaseZone] }] },
  },
  {
    files: ["src/navigation/routes.ts"],
    // React Navigation is typed by merging the route list into one of its interfaces.
    rules: {
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
    },
  },
  {
    files: ["src/**"],
    rules: { "no-restricted-imports": ["error", { paths: OVERSIZED_IMPORTS }] },
  },
  {
    files: ["src/domain/*.ts", "src/domain/*/*.ts"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: OVERSIZED_IMPORTS,
          patterns: [{ regex: "^(react|expo)", message: "The domain holds pure functions only." }],
        },
      ],
    },
  },
]);
