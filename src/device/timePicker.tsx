import type { TimePickerPort } from "@/src/ports/timePicker";

export const timePicker: TimePickerPort = {};
