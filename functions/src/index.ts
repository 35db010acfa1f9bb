import { FUNCTIONS_REGION } from "@/src/records/syncProtocol";
import { initializeApp } from "firebase-admin/app";
import { onCall } from "firebase-functions/https";
import { setGlobalOptions } from "firebase-functions/options";
import { eraseAccount } from "./deletion";
import { mailCode, signInWithCode } from "./login";
import { pull } from "./pull";
import { push } from "./push";
import { loginSecret, smtpUrl } from "./settings";

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION, memory: "512MiB", concurrency: 20, maxInstances: 20 });

export const syncPush = onCall(push);
export const syncPull = onCall(pull);
export const deleteAccount = onCall({ secrets: [loginSecret], timeoutSeconds: 540 }, eraseAccount);
export const requestLoginCode = onCall({ secrets: [loginSecret, smtpUrl] }, mailCode);
export const verifyLoginCode = onCall({ secrets: [loginSecret] }, signInWithCode);
