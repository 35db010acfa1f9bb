const MINUTE_MS = 60_000;

/**
 * Open Food Facts bans an address that goes beyond `search` or `product`. Only a few searches may
 * start from a `typingPause`, which leaves the rest for when the person asks.
 */
const perMinute = { search: 10, product: 15, typingPause: 4 };

export type Allowance = keyof typeof perMinute;

export type RequestBudget = {
  /** Spends one and returns true, or returns false if the last minute has used them all. */
  spend(allowance: Allowance, now: Date): boolean;
};

export function createRequestBudget(): RequestBudget {
  const spent: Record<Allowance, number[]> = { search: [], product: [], typingPause: [] };
  return {
    spend(allowance, now) {
      // Either way in time, so that setting the clock back an hour does not block for an hour.
      const recent = spent[allowance].filter((at) => Math.abs(now.getTime() - at) <= MINUTE_MS);
      if (recent.length >= perMinute[allowance]) return false;
      spent[allowance] = [...recent, now.getTime()];
      return true;
    },
  };
}
