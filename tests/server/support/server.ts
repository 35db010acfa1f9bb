import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { getFirestore } from "firebase-admin/firestore";
import { authUrl, functionsUrl } from "@/dev/cloud/emulatorCloud";
import { demoProject } from "@/dev/cloud/project";

export const PASSWORD = "a test password";

export const anAddress = () => `${randomUUID()}@brimful.example`;

/** Revocation goes by whole seconds, so it spares a token from the same second. */
export const nextSecond = () => sleep(1100);

async function post(url, body, headers) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Calls a function without the app's adapter. The answer is `{ result }` or `{ error }`. */
export function call(name, data, { token, caller = randomUUID() } = {}) {
  const headers = { "X-Forwarded-For": caller, ...(token && { Authorization: `Bearer ${token}` }) };
  return post(`${functionsUrl}/${name}`, { data }, headers);
}

export async function newUser() {
  const email = anAddress();
  const url = `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${demoProject.apiKey}`;
  const { localId, idToken } = await post(url, { email, password: PASSWORD });
  return { email, uid: localId, token: idToken };
}

export async function documentsIn(path) {
  const { docs } = await getFirestore().collection(path).get();
  return docs.map((document) => document.data());
}

/** What Firestore holds for an account, tombstones included. */
export async function serverRecords(uid, kind) {
  const rows = await documentsIn(`users/${uid}/records`);
  return rows.filter((row) => !kind || row.kind === kind).map(({ body }) => JSON.parse(body));
}
