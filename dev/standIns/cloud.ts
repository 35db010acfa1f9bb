import { CloudError, type CloudPort } from "@/src/ports/cloud";
import type { Account } from "@/src/records/login";
import { createSwitch, type StandIn } from "../devSwitch";
import type { CloudServer, HeldAccount } from "./cloudServer";

export type CloudStandIn = StandIn<CloudPort, "sessionLost">;

/** One phone's side of a server in memory, for where there are no emulators. */
export function createCloudStandIn(
  server: CloudServer,
  onCode?: (code: string) => void,
): CloudStandIn {
  const { accounts, codes } = server;
  const sessionLost = createSwitch("The session is lost");
  let current: HeldAccount | undefined;

  function enter(account: HeldAccount): Account {
    current = account;
    sessionLost.set(false);
    return { uid: account.uid, email: account.email, confirmed: account.confirmed };
  }

  const exists = (uid: string): boolean => [...accounts.values()].some((held) => held.uid === uid);

  function signedIn(uid: string): HeldAccount {
    if (current?.uid === uid && exists(uid) && !sessionLost.isOn()) return current;
    throw new CloudError("sessionLost");
  }

  return {
    switches: { sessionLost },
    async signUp(email, password) {
      if (accounts.has(email)) throw new CloudError("addressTaken");
      return enter(server.register(email, password));
    },
    async signIn(email, password) {
      const account = accounts.get(email);
      if (account?.password !== password) throw new CloudError("wrongPassword");
      return enter(account);
    },
    async requestCode(email) {
      const code = Math.random().toFixed(6).slice(2);
      codes.set(email, code);
      onCode?.(code);
    },
    async signInWithCode(email, code) {
      if (codes.get(email) !== code) throw new CloudError("wrongCode");
      codes.delete(email);
      const held = accounts.get(email);
      const passwordRemoved = held !== undefined && !held.confirmed && held !== current;
      const account = held ?? server.register(email);
      if (passwordRemoved) account.password = undefined;
      account.confirmed = true;
      return { ...enter(account), passwordRemoved };
    },
    async setPassword(uid, password) {
      signedIn(uid).password = password;
    },
    async signOut() {
      current = undefined;
    },
    push: async (uid, rows) => server.push(signedIn(uid), rows),
    pull: async (uid, cursor) => server.pull(signedIn(uid), cursor),
    async deleteAccount(uid) {
      if (exists(uid)) accounts.delete(signedIn(uid).email);
    },
  };
}
