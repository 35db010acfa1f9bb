import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { HapticsPort } from "@/src/ports/haptics";

export const haptics: HapticsPort = {
  tick() {
    // A phone that cannot vibrate loses nothing.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
