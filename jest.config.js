const { transform } = require("jest-expo/jest-preset");

// Study days are local, so the tests run in the users' time zone whatever the machine's is.
process.env.TZ = "Asia/Shanghai";

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "@react-navigation",
  "expo.*",
  "@expo.*",
  "@gorhom",
  "@shopify/flash-list",
  "lucide-react-native",
  "p-queue",
  "p-timeout",
  "pretty-bytes",
  "react-error-boundary",
  "standard-navigation",
  "uuid",
];

module.exports = {
  preset: "jest-expo",
  watchman: false,
  maxWorkers: "100%",
  roots: ["<rootDir>/src", "<rootDir>/dev"],
  testMatch: ["**/__tests__/**/*.test.{ts,tsx}"],
  resolver: "react-native-reanimated/jest/resolver",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`],
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "@shopify/flash-list/jestSetup",
    "<rootDir>/src/testFixtures/setupJest.ts",
  ],
  setupFilesAfterEnv: ["<rootDir>/src/testFixtures/setupTests.ts"],
  // Services live as long as the app and have no teardown, so a real timer would outlive its test.
  fakeTimers: { enableGlobally: true, doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] },
  testTimeout: 30_000,
};
