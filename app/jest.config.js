// Published as ES modules only, so Jest has to transform them.
const ES_MODULES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "arktype",

  "burnt",
  "uuid",
];

const SOURCE = "\\.[jt]sx?$";

function project(platform) {
  const [babel, options] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    // Jest cannot run `import()` as it stands.
    transform: { [SOURCE]: [babel, { ...options, plugins: ["@babel/plugin-transform-dynamic-import"] }] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join("|")})`],
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$": "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    setupFilesAfterEnv: ["<rootDir>/src/testing/native-modules.ts"],
  };
}

// By default one core is kept free, which on a machine of two is half of it.
module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000, maxWorkers: "100%" };
