import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
  type UserCredential,
} from "firebase/auth";
import { httpsCallable } from "firebase/functions";
import { CloudError, type CloudPort } from "@/src/ports/cloud";
import { FORMAT_VERSION } from "@/src/records/kinds";
import type { Account, CodeReply } from "@/src/records/login";
import type { Connection, SessionStore } from "./connection";
import { answerWithin } from "./failures";

const SIGN_IN_MS = 20_000;
const SYNC_MS = 60_000;
const DELETE_MS = 180_000;

/** Firebase is started by the first call that needs it, so a signed-out phone sends it nothing. */
export function createFirebaseCloud(connect: () => Connection, session: SessionStore): CloudPort {
  let connection: Connection | undefined;
  let latestAttempt: Promise<UserCredential> | undefined;
  const firebase = (): Connection => (connection ??= connect());

  async function call<Reply>(name: string, input: object, timeout: number): Promise<Reply> {
    const callable = httpsCallable<object, Reply>(firebase().functions, name, { timeout });
    return (await answerWithin(timeout, callable(input))).data;
  }

  async function signedInUser(uid: string): Promise<User> {
    const { auth } = firebase();
    await auth.authStateReady();
    // A callable hides a failed refresh and goes without a token, which would read as a lost session.
    await auth.currentUser?.getIdToken();
    if (auth.currentUser?.uid !== uid) throw new CloudError("sessionLost");
    return auth.currentUser;
  }

  async function callSync<Reply>(name: string, uid: string, input: object): Promise<Reply> {
    await answerWithin(SYNC_MS, signedInUser(uid));
    return call(name, { ...input, format: FORMAT_VERSION }, SYNC_MS);
  }

  async function enter(attempt: Promise<UserCredential>): Promise<Account> {
    latestAttempt = attempt;
    try {
      const { user } = await answerWithin(SIGN_IN_MS, attempt);
      return { uid: user.uid, email: user.email ?? "", confirmed: user.emailVerified };
    } catch (error) {
      // Firebase cannot cancel a sign-in, so one that succeeds after its time is up is undone.
      attempt
        .then(() => (attempt === latestAttempt ? signOut(firebase().auth) : undefined))
        .catch(() => undefined);
      throw error;
    }
  }

  async function changePassword(uid: string, password: string): Promise<void> {
    const user = await signedInUser(uid);
    await updatePassword(user, password);
    // A new password revokes every earlier sign-in, this one included.
    await signInWithEmailAndPassword(firebase().auth, user.email ?? "", password);
  }

  return {
    signUp: (email, password) =>
      enter(createUserWithEmailAndPassword(firebase().auth, email, password)),
    signIn: (email, password) =>
      enter(signInWithEmailAndPassword(firebase().auth, email, password)),
    requestCode: (email) => call("requestLoginCode", { email }, SIGN_IN_MS),
    async signInWithCode(email, code) {
      const reply = await call<CodeReply>("verifyLoginCode", { email, code }, SIGN_IN_MS);
      const account = await enter(signInWithCustomToken(firebase().auth, reply.token));
      return { ...account, passwordRemoved: reply.passwordRemoved };
    },
    setPassword: (uid, password) => answerWithin(SIGN_IN_MS, changePassword(uid, password)),
    signOut: () => (connection ? signOut(connection.auth) : session.clear()),
    push: (uid, rows) => callSync("syncPush", uid, { rows }),
    pull: (uid, cursor) => callSync("syncPull", uid, { cursor }),
    deleteAccount: (uid) => call("deleteAccount", { uid }, DELETE_MS),
  };
}
