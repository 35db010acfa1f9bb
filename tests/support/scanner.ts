import { act } from "@testing-library/react-native";
import { settle, tap } from "./user";

/** Opens the scanner and holds a barcode in front of it. */
export async function scan(app, code, format) {
  await tap("Scan");
  act(() => app.device.camera.scan(code, format));
  await settle();
}
