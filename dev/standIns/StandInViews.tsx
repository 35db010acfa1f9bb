import type { ReactNode } from "react";
import type { StandIns } from ".";
import DialogView from "./DialogView";
import ReminderView from "./ReminderView";

type Props = { standIns: StandIns };

/** Draws what a phone's system would draw over the app. */
export default function StandInViews({ standIns }: Props): ReactNode {
  return (
    <>
      <DialogView dialogs={standIns.dialogs} />
      <ReminderView notifications={standIns.notifications} />
    </>
  );
}
