import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const pageColor = "#0A0A0A";
const accentColor = "#A8E10C";

/** Every reason in the PrivacyInfo.xcprivacy files of React Native and the Expo modules. */
const apiReasons = {
  DiskSpace: ["85F4.1", "E174.1"],
  FileTimestamp: ["0A2A.1", "3B52.1", "C617.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1"],
};

/** What the server holds for someone with an account. */
const collectedData = ["EmailAddress", "UserID", "Health", "Fitness"];

const config: ExpoConfig = {
  name: "Brimful",
  slug: "brimful",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: pageColor,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "app.brimful.diary",
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(apiReasons).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: collectedData.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
      })),
    },
  },
  android: {
    package: "app.brimful.diary",
    // Without an account, the phone's own backup is the only other copy of the diary.
    allowBackup: true,
    permissions: [
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.health.READ_STEPS",
    ],
    // Expo's template and the libraries declare these for features that Brimful does not use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: pageColor,
    },
  },
  plugins: [
    [
      "expo-camera",
      {
        cameraPermission: "Brimful uses the camera to read barcodes. No picture is saved or sent.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    "./plugins/withoutScannerTelemetry",
    "./plugins/withLocalNotificationsOnly",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: accentColor }],
    [
      "expo-sensors",
      {
        motionPermission:
          "Brimful reads your steps to estimate the calories you burn and to adjust your water goal.",
      },
    ],
    "react-native-health-connect",
    // Health Connect's library needs Android 8.
    ["expo-build-properties", { android: { minSdkVersion: 26 } }],
    // Its backup rules take in shared preferences only, which would leave the diary out.
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: pageColor },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
