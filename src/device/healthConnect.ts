import type * as Library from "react-native-health-connect";
import type { StepHistory } from "@/src/ports/steps";

export type HealthConnect = typeof Library;

/** Null on a phone where Health Connect is missing or too old. */
export async function openHealthConnect(library: HealthConnect): Promise<StepHistory | null> {
  if ((await library.getSdkStatus()) !== library.SdkAvailabilityStatus.SDK_AVAILABLE) return null;
  await library.initialize();
  return {
    kind: "healthConnect",
    async isPermitted() {
      const granted = await library.getGrantedPermissions();
      return granted.some(
        ({ accessType, recordType }) => accessType === "read" && recordType === "Steps",
      );
    },
    async askPermission() {
      await library.requestPermission([{ accessType: "read", recordType: "Steps" }]);
    },
    openSettings: () => library.openHealthConnectSettings(),
    async countBetween(start, end) {
      // Unlike a sum of the records, this counts a walk once when a watch and a phone both saw it.
      const { COUNT_TOTAL } = await library.aggregateRecord({
        recordType: "Steps",
        timeRangeFilter: {
          operator: "between",
          startTime: start.toISOString(),
          endTime: end.toISOString(),
        },
      });
      return COUNT_TOTAL;
    },
  };
}
