import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const pageColor = "#0A0A0A";

const config: ExpoConfig = {
  name: "Brimful",
  slug: "brimful",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: pageColor,
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: "app.brimful.diary" },
  android: {
    package: "app.brimful.diary",
    // Without an account, the phone's own backup is the only other copy of the diary.
    allowBackup: true,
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
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: pageColor },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
