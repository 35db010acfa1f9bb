const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const UPLOADER_REGISTRY =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

/**
 * On Android, expo-camera reads barcodes with ML Kit, which sends usage figures to Google and has
 * no setting against it. Without this service in the merged manifest it finds no uploader.
 */
module.exports = function withoutScannerTelemetry(config) {
  return withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const others = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== UPLOADER_REGISTRY,
    );
    application.service = [
      ...others,
      { $: { "android:name": UPLOADER_REGISTRY, "tools:node": "remove" } },
    ];
    return mod;
  });
};
