import { render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { camera } from "@/src/device/camera";

jest.mock("expo-camera", () => ({
  CameraView: () => null,
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false }),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
}));

function nativeProps(props) {
  render(<camera.Preview {...props} />);
  return screen.UNSAFE_getByType(CameraView).props;
}

beforeEach(() => jest.clearAllMocks());

it("looks for the four kinds of barcode on food", () => {
  expect(nativeProps().barcodeScannerSettings.barcodeTypes).toEqual([
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
  ]);
});

it("passes on a code with its format", () => {
  const onScan = jest.fn();
  nativeProps({ onScan }).onBarcodeScanned({ type: "ean8", data: "96385074" });
  expect(onScan).toHaveBeenCalledWith("96385074", "ean8");
});

it("checks the permission without asking for it", async () => {
  expect(await camera.isAllowed()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it("gives the answer to the system's question", async () => {
  expect(await camera.askPermission()).toBe(true);
});
