import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { barcodeKeys } from "@/src/features/foods/barcode";
import type { Product } from "@/src/features/foods/readProduct";
import { failureOf, type LookupFailure } from "@/src/services/openFoodFacts/requests";
import { lookUpBarcode } from "@/src/services/packagedFoods";
import { useRuntime } from "./useRuntime";

/** A lookup that ended without a product. */
export type Miss = { code: string; format?: string; reason: "unknown" | LookupFailure };

export type BarcodeLookup = {
  busy: boolean;
  miss: Miss | undefined;
  /** Returns whether it started a lookup. It does not while one is under way. */
  start: (code: string, format?: string) => boolean;
  dismissMiss: () => void;
};

/** `onFound` is not called if the person has left the screen in the meantime. */
export function useBarcodeLookup(onFound: (product: Product) => void): BarcodeLookup {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);
  const [miss, setMiss] = useState<Miss>();
  // A camera reports a code again before `busy` has been drawn.
  const underWay = useRef(false);

  function start(code: string, format?: string): boolean {
    if (underWay.current || !navigation.isFocused()) return false;
    underWay.current = true;
    setBusy(true);
    void lookUpBarcode(runtime, barcodeKeys(code, format))
      .then(
        (product) => {
          setMiss(product ? undefined : { code, format, reason: "unknown" });
          if (product && navigation.isFocused()) onFound(product);
        },
        (error) => setMiss({ code, format, reason: failureOf(error) }),
      )
      .finally(() => {
        underWay.current = false;
        setBusy(false);
      });
    return true;
  }

  return { busy, miss, start, dismissMiss: () => setMiss(undefined) };
}
