const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const typescriptEslint = require("typescript-eslint");

const DEV_IMPORTS = {
  group: ["@dev/*", "@tests/*", "**/dev/*"],
  message: "Production source must not import dev/ or tests/.",
};
const SCREEN_IMPORTS = {
  group: ["@/screens/*"],
  message: "Only src/navigation/ imports screens.",
};
const SQL_IMPORTS = {
  group: ["@/db/schema/*", "drizzle-orm", "drizzle-orm/*"],
  message: "Only repositories build queries.",
};
const REPOSITORY_IMPORTS = {
  group: ["@/db/*", "**/repositories/*"],
  message: "Screens read and write through feature hooks.",
};
const IMPURE_IMPORTS = {
  regex: "^(react|expo|@/(db|services|components|screens)/|@/features/(?!tracking/))",
  message: "features/tracking/ is pure: no React, Expo, database or other feature.",
};

/** A feature imports only the features before it, so features form no import cycle. */
const FEATURE_ORDER = [
  "tracking",
  "settings",
  "chart",
  "map",
  "slope",
  "voice",
  "triggers",
  "climbs",
  "recording",
  "replay",
  "editing",
  "logbook",
  "climbPackage",
  "cloud",
  "sharing",
];

const featureZones = FEATURE_ORDER.map((feature, index) => ({
  target: `./src/features/${feature}`,
  from: "./src/features",
  except: FEATURE_ORDER.slice(0, index + 1).map((name) => `./${name}`),
  message: `${feature} may import only the features before it in FEATURE_ORDER.`,
}));

function restrictImports(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "src/db/migrations/", "**/*.gen.ts", "test-results/"]),
  expoConfig,
  {
    rules: {
      // The TypeScript compiler checks these, without parsing each dependency again.
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "max-lines": ["error", 300],
      "no-nested-ternary": "error",
    },
    settings: { "import/internal-regex": "^@(dev|tests)?/" },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**"],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      ...typescriptEslint.configs.recommendedTypeChecked.at(-1).rules,
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["src/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: featureZones }],
    },
  },
  restrictImports(["index.ts", "src/**"], [DEV_IMPORTS, SCREEN_IMPORTS, SQL_IMPORTS]),
  restrictImports(["src/navigation/**"], [DEV_IMPORTS, SQL_IMPORTS]),
  restrictImports(["src/screens/**"], [DEV_IMPORTS, SQL_IMPORTS, REPOSITORY_IMPORTS]),
  restrictImports(["src/db/**", "src/**/repositories/**"], [DEV_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(["src/features/tracking/**"], [DEV_IMPORTS, SQL_IMPORTS, IMPURE_IMPORTS]),
  {
    files: ["tests/**"],
    ignores: ["tests/e2e/**", "tests/screenshots/**"],
    ...jestPlugin.configs["flat/recommended"],
  },
]);
