import { colors, space } from "@/constants/theme";
import Button from "@/src/components/ui/Button";
import type { CameraPort, CameraPreviewProps } from "@/src/ports/camera";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createSwitch, type StandIn } from "../devSwitch";
import { sampleCodes } from "../sample/products";

export type CameraStandIn = StandIn<CameraPort, "cameraDenied" | "cameraBroken"> & {
  /** Holds a barcode in front of the camera, which sees it only while it runs. */
  scan: CameraPreviewProps["onScan"];
  isRunning: () => boolean;
  isTorchOn: () => boolean;
};

export function createCameraStandIn(): CameraStandIn {
  const cameraDenied = createSwitch("Camera permission denied");
  const cameraBroken = createSwitch("Camera won't start");
  const running = new Set<CameraPreviewProps>();
  const isAllowed = (): Promise<boolean> => Promise.resolve(!cameraDenied.isOn());

  /** In place of a picture, it offers sample barcodes. */
  function Preview(props: CameraPreviewProps): ReactNode {
    useEffect(() => {
      if (cameraBroken.isOn()) return props.onFailure();
      running.add(props);
      return () => void running.delete(props);
    }, [props]);

    return (
      <View style={[StyleSheet.absoluteFill, styles.picture, props.torch && styles.lit]}>
        <Button kind="quiet" label="Known" onPress={() => props.onScan(sampleCodes.known)} />
        <Button kind="quiet" label="Unknown" onPress={() => props.onScan(sampleCodes.unknown)} />
        <Button kind="quiet" label="Doubtful" onPress={() => props.onScan(sampleCodes.doubtful)} />
      </View>
    );
  }

  return {
    switches: { cameraDenied, cameraBroken },
    isAllowed,
    askPermission: isAllowed,
    Preview,
    scan: (code, format) => running.forEach((preview) => preview.onScan(code, format)),
    isRunning: () => running.size > 0,
    isTorchOn: () => [...running].some((preview) => preview.torch),
  };
}

const styles = StyleSheet.create({
  picture: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-evenly",
    padding: space.sm,
    backgroundColor: colors.inset,
  },
  lit: { backgroundColor: colors.track },
});
