import type { ComponentType } from "react";
import type { ClockTime } from "@/src/records/reminderSettings";

export type TimePickerProps = {
  value: ClockTime;
  uses24HourClock: boolean;
  onChange: (time: ClockTime) => void;
  onClose: () => void;
};

/** The picker is open while it is mounted: a wheel in its place on iOS, a dialog on Android. */
export type TimePickerPort = { Picker: ComponentType<TimePickerProps> };
