import { execFileSync } from "node:child_process";

let config, ios, manifest;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
  config = JSON.parse(output);
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
});

it("asks Android for only the permissions that the app uses", () => {
  const kept = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
  expect(kept.map(({ $ }) => $["android:name"].replace("android.permission.", "")).sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "ACTIVITY_RECOGNITION",
    "CAMERA",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "health.READ_STEPS",
  ]);
});

it("tells iOS why it needs the camera and motion, and asks for nothing else", () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: expect.stringContaining("barcodes"),
    NSMotionUsageDescription: expect.stringContaining("steps"),
  });
});

it("has no push entitlement", () => {
  expect(ios.entitlements).toEqual({});
});

it("declares what an account collects, and no tracking", () => {
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: ["EmailAddress", "UserID", "Health", "Fitness"].map((type) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeTracking: false,
    })),
  });
});

it("gives Android's reminders their icon", () => {
  const names = manifest.application[0]["meta-data"].map(({ $ }) => $["android:name"]);
  expect(names).toContain("expo.modules.notifications.default_notification_icon");
});

it("has the activity without which Health Connect grants nothing", () => {
  const [alias] = manifest.application[0]["activity-alias"];
  expect(alias.$["android:name"]).toBe("ViewPermissionUsageActivity");
});

it("lets no backup rule leave the diary out of Android's backup", () => {
  const { $ } = manifest.application[0];
  expect($["android:allowBackup"]).toBe("true");
  expect($["android:fullBackupContent"] ?? $["android:dataExtractionRules"]).toBeUndefined();
});
