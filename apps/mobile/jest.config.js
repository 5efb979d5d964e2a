const PUBLISHED_AS_ESM = [
  "\\.pnpm",
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify",
  "uuid",
  "supercluster",
  "kdbush",
  "geokdbush",
  "tinyqueue",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{src,test}/**/*.test.{ts,tsx}"],
  resolver: "<rootDir>/test/support/resolver.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/support/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/nativeModules.js"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${PUBLISHED_AS_ESM.join("|")}))`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 90_000 };
