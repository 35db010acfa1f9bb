import { Pedometer } from "expo-sensors";
import { Platform } from "react-native";
import type { LiveStepSensor, StepHistory, StepsPort } from "@/src/ports/steps";
import { openHealthConnect, type HealthConnect } from "./healthConnect";

async function isPermitted(): Promise<boolean> {
  return (await Pedometer.getPermissionsAsync()).granted;
}

async function askPermission(): Promise<void> {
  await Pedometer.requestPermissionsAsync();
}

const iosPedometer: StepHistory = {
  kind: "phone",
  isPermitted,
  askPermission,
  countBetween: async (start, end) => (await Pedometer.getStepCountAsync(start, end)).steps,
};

/** On Android `getStepCountAsync` always throws. */
const androidPedometer: LiveStepSensor = {
  kind: "live",
  isPermitted,
  askPermission,
  watch(listener) {
    const subscription = Pedometer.watchStepCount(({ steps }) => listener(steps));
    return () => subscription.remove();
  },
};

export function createSteps(healthConnect?: HealthConnect): StepsPort {
  return {
    async findSource() {
      if (Platform.OS === "android" && healthConnect) {
        const history = await openHealthConnect(healthConnect);
        if (history) return history;
      }
      if (!(await Pedometer.isAvailableAsync())) return null;
      return Platform.OS === "ios" ? iosPedometer : androidPedometer;
    },
  };
}
