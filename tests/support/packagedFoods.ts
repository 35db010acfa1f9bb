import { createHttpStandIn } from "@/dev/standIns/http";
import { createNetworkStandIn } from "@/dev/standIns/network";
import { clock } from "@/src/device/clock";
import { englishRegion } from "./diary";

/** The parts of a device that a food lookup uses, for tests without screens. */
export function aLookupDevice(region = englishRegion) {
  const network = createNetworkStandIn();
  return { clock, network, http: createHttpStandIn(network), region };
}

/** An Open Food Facts record. A field given as undefined is left out. */
export function aProduct({ nutriments = {}, ...fields } = {}) {
  return {
    code: "4006381333931",
    product_name: "Spelt flakes",
    nutriments: {
      "energy-kcal_100g": 370,
      proteins_100g: 13,
      carbohydrates_100g: 60,
      fat_100g: 7,
      ...nutriments,
    },
    ...fields,
  };
}
