// Testing Library knows only iOS's switch, so Android's takes that name and its `value` prop.
jest.mock("react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent", () => ({
  __esModule: true,
  default: ({ on, ...props }) =>
    jest.requireActual("react").createElement("RCTSwitch", { ...props, value: on }),
}));
