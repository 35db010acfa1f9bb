import { intercept } from "@/dev/cloud/intercept";
import { createCloudStandIn } from "@/dev/standIns/cloud";
import { createCloudServer, latestVersions } from "@/dev/standIns/cloudServer";
import { CloudError } from "@/src/ports/cloud";
import { recordIn } from "@/src/records/syncProtocol";
import { readPendingRows } from "@/src/storage/pendingRows";
import { launchApp } from "./app";
import { openTestDiary } from "./diary";
import { fill, openSetting, settle, tap } from "./user";

export const ADA = "ada@brimful.example";
export const BOB = "bob@brimful.example";
export const PASSWORD = "a test password";

/**
 * Launches the app beside a server on which Ada has an account.
 * - `elsewhere` writes what another phone of hers has synced.
 * - `line.down` fails every request, and `line.delayMs` holds every reply back.
 */
export async function launchWithCloud({ elsewhere, pageRows, ...options } = {}) {
  const server = createCloudServer(pageRows);
  const ada = Object.assign(server.register(ADA, PASSWORD), { confirmed: true });
  const line = { down: false, delayMs: 0, requests: [] };
  const standIn = createCloudStandIn(server);
  const cloud = intercept(standIn, async (name, send) => {
    line.requests.push(name);
    if (line.down) throw new CloudError("unreachable");
    const reply = await send();
    if (line.delayMs) await new Promise((resolve) => setTimeout(resolve, line.delayMs));
    return reply;
  });

  async function writeElsewhere(write) {
    const database = await openTestDiary();
    await database.write(write);
    server.push(ada, await database.read((sql) => readPendingRows(sql, {}, 1000)));
  }

  function uploaded(kind, email = ADA) {
    const rows = [...latestVersions(server.accounts.get(email).log).values()];
    return rows.filter((row) => row.kind === kind).map(recordIn);
  }

  if (elsewhere) await writeElsewhere(elsewhere);
  const app = await launchApp({ ...options, parts: { cloud } });
  const switches = { ...app.switches, ...standIn.switches };
  return { ...app, switches, server, line, writeElsewhere, uploaded };
}

export async function submitCredentials(email = ADA, password = PASSWORD, action = "Sign in") {
  await fill("E-mail", email);
  await fill("Password", password);
  await tap(action);
  await settle();
}

export const openSignIn = () => openSetting(/^Sign in/);

export async function launchSignedIn(options) {
  const app = await launchWithCloud(options);
  await openSignIn();
  await submitCredentials();
  return app;
}

export async function deleteAllData(typed = "DELETE") {
  await openSetting("Delete all data");
  await fill("Type DELETE to confirm", typed);
  await tap("Delete everything");
}
