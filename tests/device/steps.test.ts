import { Pedometer } from "expo-sensors";
import { Platform } from "react-native";
import { SdkAvailabilityStatus } from "react-native-health-connect";
import { createSteps } from "@/src/device/steps";

jest.mock("expo-sensors", () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(async () => true),
    getPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
    watchStepCount: jest.fn(),
  },
}));

const start = new Date("2027-01-06T23:00:00.000Z");
const end = new Date("2027-01-07T23:00:00.000Z");

/** As the library does, it refuses every request until it has been initialised. */
function aHealthConnect(status = SdkAvailabilityStatus.SDK_AVAILABLE) {
  let initialised = false;
  let granted = [];
  const request = (answer) =>
    jest.fn(async (argument) => {
      if (!initialised) throw new Error("Health Connect client is not initialized");
      return answer(argument);
    });
  return {
    SdkAvailabilityStatus,
    getSdkStatus: jest.fn(async () => status),
    initialize: async () => (initialised = true),
    requestPermission: request((permissions) => (granted = permissions)),
    getGrantedPermissions: request(() => granted),
    aggregateRecord: request(() => ({ COUNT_TOTAL: 7200, dataOrigins: [] })),
  };
}

it("finds no source on a phone without a sensor", async () => {
  Pedometer.isAvailableAsync.mockResolvedValueOnce(false);
  expect(await createSteps().findSource()).toBeNull();
});

it.each([true, false])("passes on that the pedometer's permission is %s", async (granted) => {
  Pedometer.getPermissionsAsync.mockResolvedValueOnce({ granted });
  const source = await createSteps().findSource();
  expect(await source.isPermitted()).toBe(granted);
});

if (Platform.OS === "ios") {
  it("reads a whole day from the pedometer", async () => {
    Pedometer.getStepCountAsync.mockResolvedValueOnce({ steps: 10_400 });
    const source = await createSteps().findSource();
    expect(await source.countBetween(start, end)).toBe(10_400);
    expect(Pedometer.getStepCountAsync).toHaveBeenCalledWith(start, end);
  });

  it("never calls Health Connect, which throws on iOS", async () => {
    const healthConnect = aHealthConnect();
    await createSteps(healthConnect).findSource();
    expect(healthConnect.getSdkStatus).not.toHaveBeenCalled();
  });
}

if (Platform.OS === "android") {
  Pedometer.getStepCountAsync.mockRejectedValue(new Error("Not supported on Android yet"));

  it("reads a whole day from Health Connect", async () => {
    const healthConnect = aHealthConnect();
    const source = await createSteps(healthConnect).findSource();
    expect(await source.countBetween(start, end)).toBe(7200);
    expect(healthConnect.aggregateRecord).toHaveBeenCalledWith({
      recordType: "Steps",
      timeRangeFilter: {
        operator: "between",
        startTime: start.toISOString(),
        endTime: end.toISOString(),
      },
    });
  });

  it("may read from Health Connect only after asking", async () => {
    const source = await createSteps(aHealthConnect()).findSource();
    expect(await source.isPermitted()).toBe(false);
    await source.askPermission();
    expect(await source.isPermitted()).toBe(true);
  });

  it.each(["SDK_UNAVAILABLE", "SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED"])(
    "counts live when Health Connect answers %s",
    async (status) => {
      const source = await createSteps(aHealthConnect(SdkAvailabilityStatus[status])).findSource();
      expect(source.kind).toBe("live");
    },
  );

  it("watches the pedometer, and never asks it for a past count", async () => {
    const listener = jest.fn();
    (await createSteps().findSource()).watch(listener);
    const [emit] = Pedometer.watchStepCount.mock.lastCall;
    emit({ steps: 12 });
    expect(listener).toHaveBeenCalledWith(12);
    expect(Pedometer.getStepCountAsync).not.toHaveBeenCalled();
  });
}
