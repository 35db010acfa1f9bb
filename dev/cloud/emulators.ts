import { randomUUID } from "node:crypto";
import { createWriteStream, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { emulators } from "@/firebase.json";
import { concurrently } from "concurrently";
import { demoProject, EMULATOR_LOG, SMTP_PORT } from "./project";

export type Emulators = { ready: Promise<void>; stop(): Promise<void> };

const configHome = path.resolve(".firebase/config");

/** Left alone, the CLI and the Admin SDK look for updates, news and Google's metadata server. */
const offTheNetwork = {
  METADATA_SERVER_DETECTION: "none",
  GCE_METADATA_HOST: `127.0.0.1:${emulators.hub.port}`,
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
  XDG_CONFIG_HOME: configHome,
};

/** What points the Admin SDK of another process at the emulators. */
export const emulatorEnvironment = {
  ...offTheNetwork,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${emulators.auth.port}`,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${emulators.firestore.port}`,
};

/** The CLI prompts for a missing parameter, and asks Secret Manager for a missing secret. */
function writeSettings(): void {
  const files = {
    [`functions/.env.${demoProject.projectId}`]: 'MAIL_FROM="Brimful <hello@brimful.example>"',
    "functions/.secret.local": `SMTP_URL=smtp://127.0.0.1:${SMTP_PORT}\nLOGIN_CODE_SECRET=${randomUUID()}`,
    [`${configHome}/configstore/firebase-tools.json`]: `{ "motd": { "fetched": ${Date.now()} } }`,
  };
  for (const [file, text] of Object.entries(files)) {
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, `${text}\n`);
  }
}

/** Bundles the functions and starts empty Auth, Firestore and Functions emulators. */
export function startEmulators(): Emulators {
  writeSettings();
  const start = `firebase emulators:start --only auth,firestore,functions --project ${demoProject.projectId}`;
  const { commands, result } = concurrently(
    [
      {
        command: `npm run bundle --workspace functions && ${start}`,
        env: { ...offTheNetwork, FUNCTIONS_DISCOVERY_TIMEOUT: "60" },
      },
    ],
    { outputStream: createWriteStream(EMULATOR_LOG), prefix: "none" },
  );
  const [cli] = commands;
  const ended = Promise.allSettled([result]);

  return {
    ready: new Promise((resolve, reject) => {
      cli?.stdout.subscribe((text) => text.includes("All emulators ready") && resolve());
      const failure = `The emulators did not start. They need the Firebase CLI and Java: see ${EMULATOR_LOG}.`;
      void ended.then(() => reject(new Error(failure)));
    }),
    async stop() {
      if (!cli?.killed) cli?.kill("SIGINT");
      await ended;
    },
  };
}

export async function withEmulators(work: () => Promise<unknown>): Promise<void> {
  const running = startEmulators();
  try {
    await running.ready;
    await work();
  } finally {
    await running.stop();
  }
}
