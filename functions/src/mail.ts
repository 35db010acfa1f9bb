import { loginLimits } from "@/src/records/login";
import { error as logError } from "firebase-functions/logger";
import { createTransport } from "nodemailer";
import { refusal } from "./requests";
import { mailFrom, smtpUrl } from "./settings";

export async function sendCodeMail(email: string, code: string): Promise<void> {
  try {
    await createTransport(smtpUrl.value()).sendMail({
      from: mailFrom.value(),
      to: { name: "", address: email },
      subject: "Your Brimful code",
      text: [
        `Your Brimful code is ${code}`,
        `It works once, within ${loginLimits.codeMinutes} minutes. Keep it to yourself.`,
        "If you didn't ask for it, you can ignore this message.",
      ].join("\n\n"),
    });
  } catch (error) {
    // Only the kind of failure: a mail server's own words name the recipient.
    logError("A login code was not sent", { cause: (error as NodeJS.ErrnoException).code });
    throw refusal("mailFailed");
  }
}
