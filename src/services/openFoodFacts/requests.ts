import { appVersion, contact } from "@/src/config/app";
import { fieldsOf, type Fields } from "@/src/features/foods/productFields";
import {
  createRequestBudget,
  type Allowance,
  type RequestBudget,
} from "@/src/features/foods/requestBudget";
import type { Device } from "@/src/ports/device";
import type { HttpPort } from "@/src/ports/http";

export type LookupDevice = Pick<Device, "clock" | "http" | "network" | "region">;

/** `json` is empty when the body is something else, as the provider's error pages are. */
type Reply = { status: number; json: Fields };

export type Ask = (
  allowance: Allowance,
  address: string,
  params: Record<string, string>,
) => Promise<Reply>;

export type LookupFailure = "offline" | "overBudget" | "unreachable";

export class LookupError extends Error {
  constructor(readonly failure: LookupFailure) {
    super(`Food lookup failed: ${failure}`);
  }
}

export function failureOf(error: unknown): LookupFailure {
  return error instanceof LookupError ? error.failure : "unreachable";
}

const TIMEOUT_MS = 8000;

const headers = { "User-Agent": `Brimful/${appVersion}${contact ? ` (${contact})` : ""}` };

/** The provider counts by address, so all that goes through one port shares one budget. */
const budgets = new WeakMap<HttpPort, RequestBudget>();

export function spend({ http, clock }: LookupDevice, allowance: Allowance): boolean {
  const budget = budgets.get(http) ?? createRequestBudget();
  budgets.set(http, budget);
  return budget.spend(allowance, clock.now());
}

function jsonOf(body: string): Fields {
  try {
    return fieldsOf(JSON.parse(body));
  } catch {
    return {};
  }
}

/** Runs one lookup. However many requests it makes with `ask`, they share one time limit. */
export async function consultProvider<Result>(
  device: LookupDevice,
  lookup: (ask: Ask) => Promise<Result>,
): Promise<Result> {
  if (!(await device.network.isOnline())) throw new LookupError("offline");
  const controller = new AbortController();

  const ask: Ask = async (allowance, address, params) => {
    if (!spend(device, allowance)) throw new LookupError("overBudget");
    const url = `${address}?${new URLSearchParams(params)}`;
    const { status, body } = await device.http.get({ url, headers, signal: controller.signal });
    return { status, json: jsonOf(body) };
  };

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new LookupError("unreachable"));
      controller.abort();
    }, TIMEOUT_MS);
    lookup(ask)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
