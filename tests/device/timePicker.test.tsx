import DateTimePicker from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { timePicker } from "@/src/device/timePicker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

function open(value) {
  const calls = { onChange: jest.fn(), onClose: jest.fn() };
  render(<timePicker.Picker value={value} uses24HourClock {...calls} />);
  const [native] = DateTimePicker.mock.lastCall;
  return { ...calls, native };
}

it("opens at the time that it is given", () => {
  const { value, timeZoneName } = open("21:05").native;
  expect(value.toLocaleTimeString("en-GB", { timeZone: timeZoneName })).toBe("21:05:00");
});

it("gives back the picked time, whatever the phone's zone", () => {
  global.setTimeZone("Asia/Kathmandu");
  const { native, onChange } = open("21:00");
  native.onValueChange({}, new Date("2027-03-28T02:30:00Z"));
  expect(onChange).toHaveBeenCalledWith("02:30");
});

it("closes after a pick only where it is a dialog", () => {
  const { native, onClose } = open("21:00");
  native.onValueChange({}, native.value);
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
