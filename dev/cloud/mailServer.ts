import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { SMTP_PORT } from "./project";

export type Mail = { to: string; body: string };

/** Takes the mail that the emulated functions send, and delivers none of it. */
export function startMailServer(onMail: (mail: Mail) => void): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(", ");
      text(stream)
        .then((message) => onMail({ to, body: message.slice(message.indexOf("\r\n\r\n")).trim() }))
        .then(() => done(), done);
    },
  });
  return new Promise((resolve, reject) => {
    server.on("error", reject);
    server.listen(SMTP_PORT, "127.0.0.1", () => resolve(server));
  });
}
