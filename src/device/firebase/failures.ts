import { FirebaseError } from "firebase/app";
import { CloudError, type CloudProblem } from "@/src/ports/cloud";

const problems: Record<string, CloudProblem> = {
  "auth/invalid-credential": "wrongPassword",
  "auth/invalid-email": "wrongPassword",
  "auth/user-not-found": "wrongPassword",
  "auth/wrong-password": "wrongPassword",
  "auth/weak-password": "weakPassword",
  "auth/password-does-not-meet-requirements": "weakPassword",
  "auth/email-already-in-use": "addressTaken",
  "auth/user-disabled": "accountDisabled",
  "auth/too-many-requests": "tooManyTries",
  "auth/invalid-refresh-token": "sessionLost",
  "auth/invalid-user-token": "sessionLost",
  "auth/requires-recent-login": "sessionLost",
  "auth/user-token-expired": "sessionLost",
};

export function problemOf(error: unknown): CloudProblem {
  if (error instanceof CloudError) return error.problem;
  return (error instanceof FirebaseError && problems[error.code]) || "unreachable";
}

/** Waits a limited time for Firebase, and turns whatever goes wrong into a `CloudError`. */
export async function answerWithin<Answer>(ms: number, request: Promise<Answer>): Promise<Answer> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer in ${ms} ms`)), ms);
  });
  try {
    return await Promise.race([request, deadline]);
  } catch (cause) {
    throw new CloudError(problemOf(cause), { cause });
  } finally {
    clearTimeout(timer);
  }
}
