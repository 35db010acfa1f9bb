import { useRef, useState } from "react";
import { t } from "@/src/i18n";
import { problemOf, type AccountProblem } from "@/src/services/account/phone";

export type AccountRequest = {
  /** Does nothing while an earlier request is under way. */
  send: (request: () => Promise<void>) => void;
  forgetProblem: () => void;
  busy: boolean;
  problem: AccountProblem | undefined;
  message: string | undefined;
};

/** A request that the person waits for, and why the last one failed. */
export function useAccountRequest(): AccountRequest {
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<AccountProblem>();

  function send(request: () => Promise<void>): void {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    setProblem(undefined);
    void request()
      .catch((error) => setProblem(problemOf(error)))
      .then(() => {
        underWay.current = false;
        setBusy(false);
      });
  }

  return {
    send,
    forgetProblem: () => setProblem(undefined),
    busy,
    problem,
    message: problem && t(`account.problems.${problem}`),
  };
}
