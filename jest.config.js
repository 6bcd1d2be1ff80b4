const expoPreset = require("jest-expo/jest-preset");

/** Name prefixes of the packages that ship ES modules or JSX. */
const UNTRANSPILED_PACKAGES = [
  "@date-fns",
  "@expo",
  "@react-native",
  "@react-navigation",
  "@rn-primitives",
  "@shopify/flash-list",
  "d3-",
  "expo",
  "fast-check",
  "internmap",
  "nativewind",
  "pure-rand",
  "react-native",
  "sonner-native",
  "standard-navigation",
];

const sharedConfig = {
  roots: ["<rootDir>/tests"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  sandboxInjectedGlobals: ["Math"],
  restoreMocks: true,
};

const pathAliases = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@dev/(.*)$": "<rootDir>/dev/$1",
  "^@tests/(.*)$": "<rootDir>/tests/$1",
};

const babelTransform = expoPreset.transform["\\.[jt]sx?$"];

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 300_000,
  // Each rendered test file leaves React Native's modules on the worker's heap, and a worker with
  // a large heap takes longer to exit than the default 500 ms.
  workerIdleMemoryLimit: "1GB",
  workerGracefulExitTimeout: 5000,
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testMatch: ["**/*.test.ts", "!**/*.native.test.ts"],
      transform: { "\\.m?[jt]sx?$": babelTransform },
      moduleNameMapper: pathAliases,
    },
    {
      ...sharedConfig,
      displayName: "native",
      preset: "jest-expo",
      testMatch: ["**/*.test.tsx", "**/*.native.test.ts"],
      transform: { "\\.mjs$": babelTransform },
      resolver: "react-native-reanimated/jest/resolver.js",
      moduleNameMapper: pathAliases,
      setupFiles: ["react-native-gesture-handler/jestSetup.js", "@shopify/flash-list/jestSetup.js"],
      setupFilesAfterEnv: ["<rootDir>/tests/support/setupNative.ts"],
    },
  ],
};
