import { defineSecret, defineString } from "firebase-functions/params";

export const loginSecret = defineSecret("LOGIN_CODE_SECRET");
export const smtpUrl = defineSecret("SMTP_URL");
export const mailFrom = defineString("MAIL_FROM");
