export type TimePickerPort = { Picker?: never };
