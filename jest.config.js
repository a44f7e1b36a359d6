const babel = ["babel-jest", { presets: ["babel-preset-expo"], configFile: false }];
const asMetro = { name: "metro", bundler: "metro", supportsReactCompiler: true };
const alias = { "^@/(.*)$": "<rootDir>/mobile/$1" };
const shippedAsModules = ["@noble", "@exodus", "env-paths", "ofx-js"];

const onNode = (displayName, folder) => ({
  displayName,
  testMatch: [`<rootDir>/${folder}/**/*.test.ts`],
  moduleNameMapper: alias,
  transform: {
    "\\.[jt]s$": [
      "babel-jest",
      {
        presets: ["@babel/preset-typescript"],
        plugins: ["@babel/plugin-transform-export-namespace-from", "@babel/plugin-transform-modules-commonjs"],
        configFile: false,
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${shippedAsModules.join("|")})`],
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/mobile/test/phone/**/*.test.{ts,tsx}"],
  moduleNameMapper: alias,
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/mobile/test/phone/support/setup.ts"],
  transform: { "\\.m?[jt]sx?$": [babel[0], { ...babel[1], caller: { ...asMetro, platform } }] },
  transformIgnorePatterns: [
    `/node_modules/(?!.*(react-native|expo|navigation)|@shopify|@gorhom|${shippedAsModules.join("|")})`,
  ],
});

module.exports = {
  testTimeout: 240_000,
  projects: [
    onNode("core", "core/test"),
    onNode("server", "server/test"),
    onNode("device", "mobile/test/device"),
    onPhone("ios"),
    onPhone("android"),
  ],
};
