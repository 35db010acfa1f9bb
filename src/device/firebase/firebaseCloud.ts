import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
  type UserCredential,
} from "firebase/auth";
import { CloudError, type CloudPort } from "@/src/ports/cloud";
import { FORMAT_VERSION } from "@/src/records/kinds";
import type { Account, CodeReply } from "@/src/records/login";
import { callFunction } from "./callFunction";
import type { Connection, SessionStore } from "./connection";
import { answerWithin, problemOf } from "./failures";

const SIGN_IN_MS = 20_000;
const SYNC_MS = 60_000;
const DELETE_MS = 180_000;

/** Firebase is started by the first call that needs it, so a signed-out phone sends it nothing. */
export function createFirebaseCloud(connect: () => Connection, session: SessionStore): CloudPort {
  let connection: Connection | undefined;
  let latestAttempt: Promise<UserCredential> | undefined;
  const firebase = (): Connection => (connection ??= connect());

  async function currentUser(): Promise<User | null> {
    const { auth } = firebase();
    await auth.authStateReady();
    return auth.currentUser;
  }

  async function signedInUser(uid: string): Promise<User> {
    const user = await currentUser();
    if (user?.uid !== uid) throw new CloudError("sessionLost");
    return user;
  }

  /** Goes without a token only if there is no session, never because renewing one failed. */
  async function callAs<Reply>(user: User | null, name: string, input: object): Promise<Reply> {
    const token = await user?.getIdToken().catch((error: unknown) => {
      if (problemOf(error) === "sessionLost") return undefined;
      throw error;
    });
    return callFunction(`${firebase().functionsUrl}/${name}`, input, token);
  }

  async function call<Reply>(name: string, input: object): Promise<Reply> {
    return callAs(await currentUser(), name, input);
  }

  async function callSync<Reply>(name: string, uid: string, input: object): Promise<Reply> {
    return callAs(await signedInUser(uid), name, { ...input, format: FORMAT_VERSION });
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
    requestCode: (email) => answerWithin(SIGN_IN_MS, call("requestLoginCode", { email })),
    async signInWithCode(email, code) {
      const request = call<CodeReply>("verifyLoginCode", { email, code });
      const reply = await answerWithin(SIGN_IN_MS, request);
      const account = await enter(signInWithCustomToken(firebase().auth, reply.token));
      return { ...account, passwordRemoved: reply.passwordRemoved };
    },
    setPassword: (uid, password) => answerWithin(SIGN_IN_MS, changePassword(uid, password)),
    signOut: () => (connection ? signOut(connection.auth) : session.clear()),
    push: (uid, rows) => answerWithin(SYNC_MS, callSync("syncPush", uid, { rows })),
    pull: (uid, cursor) => answerWithin(SYNC_MS, callSync("syncPull", uid, { cursor })),
    deleteAccount: (uid) => answerWithin(DELETE_MS, call("deleteAccount", { uid })),
  };
}
