import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { NOW } from "./dates";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Nothing has a size in a test, and FlashList draws only the rows that fit.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

// Testing Library knows only iOS's switch, so Android's takes that name and its `value` prop.
jest.mock("react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent", () => ({
  __esModule: true,
  default: ({ on, ...props }) =>
    jest.requireActual("react").createElement("RCTSwitch", { ...props, value: on }),
}));

// React records a stack for every element that it makes, and Jest's 100 frames make that slow.
Error.stackTraceLimit = 12;

configure({ asyncUtilTimeout: 3000 });

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] });
});
