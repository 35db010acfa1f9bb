import { useEffect, useState } from "react";
import { useOnReturn } from "./useOnReturn";
import { useRuntime } from "./useRuntime";

export type CameraAccess = "asking" | "allowed" | "denied" | "broken";

function accessFrom(answer: Promise<boolean>): Promise<CameraAccess> {
  return answer.then(
    (allowed) => (allowed ? "allowed" : "denied"),
    () => "broken",
  );
}

/** Asks for the camera once, and looks again on each return to the app, such as from Settings. */
export function useCameraAccess(): { access: CameraAccess; reportBroken: () => void } {
  const { camera } = useRuntime().device;
  const [access, setAccess] = useState<CameraAccess>("asking");

  useEffect(() => {
    void accessFrom(camera.askPermission()).then(setAccess);
  }, [camera]);

  // Asking here would never end on Android, where closing the question counts as a return.
  useOnReturn(() => void accessFrom(camera.isAllowed()).then(setAccess));

  return { access, reportBroken: () => setAccess("broken") };
}
