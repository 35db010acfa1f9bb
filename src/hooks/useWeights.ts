import type { WeighIn } from "@/src/features/weight/weightForm";
import { t } from "@/src/i18n";
import { saveWeight } from "@/src/services/weights";
import { showToast } from "@/src/stores/toastStore";
import { useFormats } from "./useFormats";
import { useRuntime } from "./useRuntime";

export function useSaveWeight(): (weighIn: WeighIn) => Promise<void> {
  const { database } = useRuntime();
  const formats = useFormats();
  return async (weighIn) => {
    await database.write((tx) => saveWeight(tx, weighIn));
    showToast({
      message: t("weight.saved", { weight: formats.amount(weighIn.kg, formats.weight) }),
    });
  };
}
