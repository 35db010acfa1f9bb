import type { Account } from "@/src/records/login";
import type { PullReply, PushReply, Refusal, SyncRow } from "@/src/records/syncProtocol";

export type CloudProblem =
  | Refusal
  | "unreachable"
  | "wrongPassword"
  | "weakPassword"
  | "addressTaken"
  | "accountDisabled"
  | "tooManyTries";

export class CloudError extends Error {
  readonly problem: CloudProblem;

  constructor(problem: CloudProblem, options?: ErrorOptions) {
    super(problem, options);
    this.problem = problem;
  }
}

/**
 * Accounts and their rows. Every failure is a `CloudError`. A call that names a `uid` fails with
 * `sessionLost` unless that account is the one signed in.
 */
export type CloudPort = {
  signUp(email: string, password: string): Promise<Account>;
  signIn(email: string, password: string): Promise<Account>;
  requestCode(email: string): Promise<void>;
  /** Also confirms the address. Only a phone signed in to an unconfirmed one keeps its password. */
  signInWithCode(email: string, code: string): Promise<Account & { passwordRemoved: boolean }>;
  setPassword(uid: string, password: string): Promise<void>;
  /** Forgets the stored session, without any request. */
  signOut(): Promise<void>;
  push(uid: string, rows: SyncRow[]): Promise<PushReply>;
  pull(uid: string, cursor: number): Promise<PullReply>;
  /** Needs no session for an account whose deletion has already begun or ended. */
  deleteAccount(uid: string): Promise<void>;
};
