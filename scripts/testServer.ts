import { concurrently } from "concurrently";
import { emulatorEnvironment, withEmulators } from "@/dev/cloud/emulators";

/** Arguments go on to Jest: `npm run test:server -- login`. */
function runJest(): Promise<unknown> {
  const command = "jest --config tests/server/jest.config.js --runInBand {@}";
  return concurrently([{ command, env: emulatorEnvironment }], {
    raw: true,
    additionalArguments: process.argv.slice(2),
  }).result;
}

withEmulators(runJest).catch((error: unknown) => {
  if (error instanceof Error) console.error(error.message);
  process.exitCode = 1;
});
