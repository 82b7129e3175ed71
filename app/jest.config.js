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

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join("|")})`],
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$": "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    setupFilesAfterEnv: ["<rootDir>/src/testing/native-modules.ts"],
  };
}

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000 };
