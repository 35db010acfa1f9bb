import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { MIN_QUERY_LENGTH } from "@/src/features/foods/foodSearch";
import type { ProductHit } from "@/src/features/foods/readProduct";
import { failureOf, spend, type LookupFailure } from "@/src/services/openFoodFacts/requests";
import { searchProducts } from "@/src/services/packagedFoods";
import { readFoodsByCode } from "@/src/storage/foods";
import { useOnline } from "./useOnline";
import { useRuntime } from "./useRuntime";
import { useStored } from "./useStored";

export type OnlineSearch = {
  /** A `held` search waits for `searchNow`, because typing has used its share of the budget. */
  status: "searching" | "held" | "done" | LookupFailure;
  hits: ProductHit[];
  searchNow: () => void;
};

const TYPING_PAUSE_MS = 400;
const REPLY_KEPT_MS = 30 * 60_000;

/** `query` is trimmed, and may be too short to search for. */
export function useOnlineSearch(query: string): OnlineSearch {
  const runtime = useRuntime();
  const online = useOnline();
  const terms = query.toLowerCase().replace(/\s+/g, " ");
  const [heldTerms, setHeldTerms] = useState<string>();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["onlineSearch", terms],
    queryFn: () => searchProducts(runtime, terms),
    enabled: false,
    gcTime: REPLY_KEPT_MS,
  });
  const hits = useOwnFoodsInstead(data ?? []);
  const needsAsking = online && terms.length >= MIN_QUERY_LENGTH && !data && !isFetching;

  function searchNow(): void {
    if (needsAsking) void refetch();
  }

  const onPause = useEffectEvent(() => {
    if (!needsAsking) return;
    if (spend(runtime.device, "typingPause")) searchNow();
    else setHeldTerms(terms);
  });

  useEffect(() => {
    const timer = setTimeout(onPause, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [terms, online]);

  function statusNow(): OnlineSearch["status"] {
    if (online === false) return "offline";
    if (data) return "done";
    if (isFetching) return "searching";
    if (error) return failureOf(error);
    return heldTerms === terms ? "held" : "searching";
  }

  return { status: statusNow(), hits, searchNow };
}

/** The person's own food takes the place of a hit with the same barcode. */
function useOwnFoodsInstead(hits: ProductHit[]): ProductHit[] {
  const codes = hits.map((hit) => hit.code);
  const stored = useStored(["foodsByCode", codes], ["food"], (sql) => readFoodsByCode(sql, codes));
  return hits.map((hit) => {
    const own = stored?.find((food) => food.source === "custom" && food.externalCode === hit.code);
    return own ? { code: hit.code, food: own, problems: [], unread: false } : hit;
  });
}
