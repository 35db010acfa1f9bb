import { useState } from "react";
import type { WeighIn } from "@/src/features/weight/weightForm";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import type { WeightEntry } from "@/src/records/weightEntry";
import { enterWeight } from "@/src/services/weights";
import { readLatestWeights } from "@/src/storage/progress";
import { saveRecords } from "@/src/storage/records";
import { showToast } from "@/src/stores/toastStore";
import { reportFailure } from "./reportFailure";
import { useFormats } from "./useFormats";
import { useRuntime } from "./useRuntime";
import { useStored } from "./useStored";

const FIRST_WEIGHTS_READ = 50;

/** Newest first. It begins with the latest few, so that a long history opens as fast as a short one. */
export function useWeightHistory(): { weights: WeightEntry[] | undefined; readMore: () => void } {
  const [count, setCount] = useState(FIRST_WEIGHTS_READ);
  const weights = useStored(["weightHistory", count], ["weightEntry"], (sql) =>
    readLatestWeights(sql, count),
  );
  function readMore(): void {
    if (weights?.length === count) setCount(count * 2);
  }
  return { weights, readMore };
}

/** `formerDate` is for a correction, which may move the weight to another date. */
export function useSaveWeight(): (weighIn: WeighIn, formerDate?: Day) => Promise<void> {
  const { database } = useRuntime();
  const formats = useFormats();
  return async (weighIn, formerDate) => {
    const before = await database.write((tx) => enterWeight(tx, weighIn, formerDate));
    showToast({
      message: t("weight.saved", { weight: formats.amount(weighIn.kg, formats.weight) }),
      onUndo: () => reportFailure(database.write((tx) => saveRecords(tx, "weightEntry", before))),
    });
  };
}
