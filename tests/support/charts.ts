import { act, screen, within } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
// The app is tested against this package's sources, and its test tools must be the same copy.
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/src/jestUtils";
import { BarChart, LineChart } from "react-native-gifted-charts";
import { settle } from "./user";

export const chart = (title) =>
  screen.getByRole("adjustable", { name: new RegExp(`^${title} chart`) });

/** What the chart library was given to draw. */
export const barsOf = (title) => within(chart(title)).UNSAFE_getByType(BarChart).props;
export const linesOf = (title) => within(chart(title)).UNSAFE_getByType(LineChart).props;

export const stacksOf = (title) =>
  barsOf(title).stackData.map(({ stacks }) => stacks.map(({ value }) => value));
export const heightsOf = (title) => stacksOf(title).flat();

export async function touchBar(title, index) {
  const { barWidth, spacing } = barsOf(title);
  const gesture = getByGestureTestId(chart(title).props["aria-label"]);
  const x = (index + 0.5) * (barWidth + spacing);
  act(() => fireGestureHandler(gesture, [{ state: State.ACTIVE, x }]));
  await settle();
}
