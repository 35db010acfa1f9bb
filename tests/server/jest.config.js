/** These tests need the emulators. `npm run test:server` starts and stops them. */
module.exports = {
  rootDir: "../..",
  roots: ["<rootDir>/tests/server"],
  testTimeout: 120_000,
  setupFilesAfterEnv: ["<rootDir>/tests/server/support/setUpServer.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // The build that Metro picks. Only it can keep a session in the keychain.
    "^firebase/auth$": "<rootDir>/node_modules/@firebase/auth/dist/rn",
  },
};
