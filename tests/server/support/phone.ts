import { randomUUID } from "node:crypto";
import { createEmulatorCloud } from "@/dev/cloud/emulatorCloud";
import { intercept } from "@/dev/cloud/intercept";
import { keychainSession } from "@/src/device/firebase/keychainSession";
import { CloudError } from "@/src/ports/cloud";
import { beginSession } from "@/src/services/account/session";
import { createSync } from "@/src/services/account/sync";
import { setUpDiary } from "@/src/services/onboarding";
import { openDatabase } from "@/src/storage/openDatabase";
import { countPending } from "@/src/storage/pendingRows";
import { saveRecords } from "@/src/storage/records";
import { englishRegion, ids, stored } from "@/tests/support/diary";
import { memorySqlite } from "@/tests/support/nodeSqlite";
import { anAddress, PASSWORD } from "./server";

/** What a phone's `network` can be set to. */
export const online = (_, send) => send();
export const offline = () => Promise.reject(new CloudError("unreachable"));

/** Does something once, while the answer to a call is on its way back. If that throws, it is lost. */
export function beforeReplyTo(call, event) {
  let happened = false;
  return async (name, send) => {
    const reply = await send();
    if (name === call && !happened) {
      happened = true;
      await event();
    }
    return reply;
  };
}

/** expo-secure-store, with its rule for keys. */
function secureStoreOver(keychain) {
  function checked(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
    return key;
  }
  return {
    getItemAsync: async (key) => keychain.get(checked(key)) ?? null,
    setItemAsync: async (key, value) => void keychain.set(checked(key), value),
    deleteItemAsync: async (key) => void keychain.delete(checked(key)),
  };
}

/** The app's sync and Firebase adapter over real SQLite, without screens. */
export async function newPhone({
  sqlite = memorySqlite(),
  keychain = new Map(),
  clock = { now: () => new Date() },
  fresh = false,
  answers,
} = {}) {
  const database = await openDatabase({ sqlite, clock });
  if (!fresh) await database.write((tx) => setUpDiary(tx, "metric", answers));

  const session = keychainSession(secureStoreOver(keychain));
  const cloud = intercept(createEmulatorCloud(session, randomUUID()), (name, send) => {
    phone.calls.push(name);
    return phone.network(name, send);
  });
  const device = { cloud, ids, region: englishRegion, files: { clearCache: async () => {} } };
  const sync = createSync({ database, device });

  const phone = {
    database,
    device,
    cloud,
    keychain,
    calls: [],
    network: online,
    sync: () => sync.run().then(sync.activity.getState),
    save: (kind, ...drafts) => database.write((tx) => saveRecords(tx, kind, drafts)),
    stored: (kind) => stored(database, kind),
    pendingCount: () => database.read(countPending),
    signIn: async ({ email }) => beginSession(phone, await cloud.signIn(email, PASSWORD)),
    relaunch: () => newPhone({ sqlite, keychain, clock, fresh: true }),
  };
  return phone;
}

/** A new account, then a phone for each set of options, signed in to it and synced. */
export async function accountWithPhones(...optionsByPhone) {
  const phones = await Promise.all(optionsByPhone.map(newPhone));
  const account = await phones[0].cloud.signUp(anAddress(), PASSWORD);
  for (const phone of phones) {
    await phone.signIn(account);
    await phone.sync();
    phone.calls = [];
  }
  return [account, ...phones];
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}
