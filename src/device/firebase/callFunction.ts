import { CloudError } from "@/src/ports/cloud";
import { refusals } from "@/src/records/syncProtocol";

type Answer<Reply> = { result?: Reply; error?: { status?: string; details?: unknown } };

/**
 * Speaks the HTTP protocol of callable functions. `httpsCallable` would keep every reply in memory
 * until the app ends, which after a restore is the whole diary.
 */
export async function callFunction<Reply>(
  url: string,
  input: object,
  token?: string,
): Promise<Reply> {
  const response = await fetch(url, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify({ data: input }),
  });
  const { result, error } = (await response.json()) as Answer<Reply>;
  if (result !== undefined) return result;
  if (error?.status === "UNAUTHENTICATED") throw new CloudError("sessionLost");
  throw new CloudError(refusals.find((reason) => reason === error?.details) ?? "unreachable");
}
