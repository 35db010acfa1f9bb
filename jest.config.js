const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["/dist/_expo/"],
};

/** Packages that ship untranspiled code. */
const transpiled =
  "(@?react-native|@?expo|@react-navigation|standard-navigation|phosphor|gifted-charts-core|@shopify/flash-list)";

/** The whole app on a phone's preset, compiled as Metro compiles it. */
function phone(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true };
  return {
    ...preset,
    ...shared,
    displayName: platform,
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...shared.moduleNameMapper,
      // The sources that Metro picks. Only in them does Babel find the swipe's worklets.
      "^(react-native-gesture-handler)$": "$1/src",
      "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
    },
    testMatch: ["<rootDir>/tests/{screens,acceptance,device}/**/*.test.{ts,tsx}"],
    testEnvironment: "<rootDir>/tests/support/environment.js",
    testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
    transform: {
      "^(?!.*/node_modules/).*\\.tsx?$": ["babel-jest", { caller }],
      ...preset.transform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${transpiled})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setUpPhone.ts"],
  };
}

/** Plain Node, for whatever needs no screen. */
const unit = {
  ...shared,
  displayName: "unit",
  testMatch: ["<rootDir>/tests/{unit,crash}/**/*.test.ts"],
  testEnvironment: "<rootDir>/tests/support/environment.js",
  setupFilesAfterEnv: ["<rootDir>/tests/support/setUpNode.ts"],
};

module.exports = {
  maxWorkers: "100%",
  testTimeout: 120_000,
  projects: [unit, phone("ios"), phone("android")],
};
