import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Lets time pass, and the app finish whatever that sets off. */
export async function wait(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await settle();
}

/** Each round ends one link of a chain such as write, read again, draw, read what was drawn. */
export async function settle() {
  for (let round = 0; round < 6; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function tap(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

export async function toggle(name) {
  const control = await screen.findByRole("switch", { name });
  fireEvent(control, "valueChange", !control.props.value);
  await settle();
}

export async function openSetting(name) {
  await tap("Settings", "tab");
  await tap(name);
}

const appStateListeners = new Set();

AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

async function changeAppState(state) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await settle();
}

export const leaveApp = () => changeAppState("background");
export const returnToApp = () => changeAppState("active");
