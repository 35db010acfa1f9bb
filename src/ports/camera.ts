import type { ComponentType } from "react";

export type CameraPreviewProps = {
  torch: boolean;
  /** Repeats for as long as a barcode is in view. `format` is a name such as `ean8`. */
  onScan: (code: string, format?: string) => void;
  /** The camera could not start. */
  onFailure: () => void;
};

export type CameraPort = {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, unless that is already settled. */
  askPermission(): Promise<boolean>;
  /** Fills its parent. The camera runs while this is mounted and the app is in front. */
  Preview: ComponentType<CameraPreviewProps>;
};
