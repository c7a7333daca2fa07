// Far from Brazil, so that a time shown in the phone's zone instead of the venue's fails a test.
process.env.TZ = "Asia/Tokyo";

/** Packages that ship syntax which Node can't run as it is. */
const COMPILED =
  "react-native|@react-native|expo|@expo|@react-navigation|@shopify|polylabel|tinyqueue";

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testMatch: ["<rootDir>/test/**/*.test.ts?(x)"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/mocks.ts"],
  setupFilesAfterEnv: ["<rootDir>/test/support/each-test.ts"],
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 120_000 };
