import { Camera, CameraView, type BarcodeSettings } from "expo-camera";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { CameraPort, CameraPreviewProps } from "@/src/ports/camera";

const foodBarcodes: BarcodeSettings = { barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"] };

function Preview({ torch, onScan, onFailure }: CameraPreviewProps): ReactNode {
  return (
    <CameraView
      enableTorch={torch}
      barcodeScannerSettings={foodBarcodes}
      onBarcodeScanned={({ data, type }) => onScan(data, type)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: CameraPort = {
  isAllowed: async () => (await Camera.getCameraPermissionsAsync()).granted,
  askPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview,
};
