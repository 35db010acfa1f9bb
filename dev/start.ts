import { concurrently } from "concurrently";
import { createEmulatorCloud } from "./cloud/emulatorCloud";
import { startEmulators, type Emulators } from "./cloud/emulators";
import { startMailServer } from "./cloud/mailServer";
import { memorySession } from "./cloud/memorySession";
import { testLogin } from "./cloud/project";

/** `--offline`, so that Expo needs no account and no internet. */
const expo = { command: "expo start dev --offline --port 8081", env: { EXPO_NO_TELEMETRY: "1" } };

async function offerAccounts({ ready }: Emulators): Promise<void> {
  await ready;
  await startMailServer(({ to, body }) => console.log(`\nMail to ${to}:\n${body}\n`));
  await createEmulatorCloud(memorySession).signUp(testLogin.email, testLogin.password);
  console.log(`Accounts are ready. Test login: ${testLogin.email} / ${testLogin.password}`);
}

async function serve(): Promise<void> {
  const emulators = startEmulators();
  offerAccounts(emulators).catch((error: Error) =>
    console.log(`The app runs without accounts. ${error.message}`),
  );
  // Expo gets the terminal itself, for its QR code and its keys. Ctrl-C ends it, and so the rest.
  const [{ status }] = await Promise.allSettled([concurrently([expo], { raw: true }).result]);
  await emulators.stop();
  process.exit(status === "fulfilled" ? 0 : 1);
}

void serve();
