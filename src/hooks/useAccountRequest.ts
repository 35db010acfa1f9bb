import { useState } from "react";
import { t } from "@/src/i18n";
import { problemOf, type AccountProblem } from "@/src/services/account/phone";
import { useOneAtATime } from "./useOneAtATime";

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
  const start = useOneAtATime();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<AccountProblem>();

  function send(request: () => Promise<void>): void {
    start(async () => {
      setBusy(true);
      setProblem(undefined);
      await request().catch((error) => setProblem(problemOf(error)));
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
