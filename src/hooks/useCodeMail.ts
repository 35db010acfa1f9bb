import { useEffect, useEffectEvent, useState } from "react";
import { loginLimits } from "@/src/records/login";
import { cloudOf } from "@/src/services/account/phone";
import { useAccountRequest } from "./useAccountRequest";
import { useRuntime } from "./useRuntime";

export type CodeMail = {
  resend: () => void;
  sending: boolean;
  /** Until the server will send another. */
  secondsLeft: number;
  message: string | undefined;
};

/** Has a code mailed when the screen opens. */
export function useCodeMail(email: string): CodeMail {
  const runtime = useRuntime();
  const { clock } = runtime.device;
  const { send, busy, message } = useAccountRequest();
  const [sentAt, setSentAt] = useState(0);
  const [now, setNow] = useState(() => clock.now().getTime());

  function mailCode(): void {
    send(async () => {
      await cloudOf(runtime).requestCode(email);
      setSentAt(clock.now().getTime());
    });
  }

  const mailFirstCode = useEffectEvent(mailCode);
  useEffect(() => mailFirstCode(), []);

  // By the clock, not by counting ticks, which stop while the person is in their mail app.
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now().getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  const secondsGone = Math.max(0, Math.floor((now - sentAt) / 1000));
  const secondsLeft = Math.max(0, loginLimits.resendSeconds - secondsGone);
  return { resend: mailCode, sending: busy, secondsLeft, message };
}
