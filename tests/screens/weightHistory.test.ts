import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { TODAY, YESTERDAY } from "@/tests/support/dates";
import { daysAgo, weighDaily } from "@/tests/support/progress";
import { fill, settle, tap } from "@/tests/support/user";

async function openHistory(kilograms) {
  const app = await launchApp({ seed: (tx) => weighDaily(tx, kilograms) });
  await tap("Progress", "tab");
  await tap("History");
  return app;
}

async function moveTodaysWeight(dayName) {
  await tap(/^Today/);
  await tap("Date, Today");
  await tap(dayName);
}

it("says when there are no weights", async () => {
  await openHistory([]);
  expect(screen.getByText("No weights yet")).toBeVisible();
});

it("lists weights newest first, each with its change", async () => {
  await openHistory([80, 79.6]);
  const [first, second] = screen.getAllByRole("button", { name: /kg$/ });
  expect(first).toHaveAccessibleName(/Today.*−0\.4 kg.*79\.6 kg/);
  expect(second).toHaveAccessibleName(/Yesterday.*80 kg/);
});

it("reads older weights only when the list nears its end", async () => {
  await openHistory(Array(400).fill(80));
  const list = () => screen.UNSAFE_getByType(FlashList.type).props;
  const readAtFirst = list().data.length;

  act(list().onEndReached);
  await settle();

  expect(list().data).toHaveLength(readAtFirst * 2);
});

it("corrects a weight", async () => {
  const app = await openHistory([87, null]);
  await tap(/^Yesterday/);
  await fill("Weight", "78");
  await tap("Save");
  expect(await app.stored("weightEntry")).toMatchObject([{ date: YESTERDAY, kg: 78 }]);
});

it("moves a weight whose date is corrected, leaving no copy", async () => {
  const app = await openHistory([80]);
  await moveTodaysWeight(/^Tuesday 5 January/);
  await tap("Save");
  expect(await app.stored("weightEntry")).toMatchObject([{ date: daysAgo(2), kg: 80 }]);
});

it("warns before a moved weight replaces another", async () => {
  await openHistory([81, 80]);
  await moveTodaysWeight(/^Wednesday 6 January/);
  expect(screen.getByText("This replaces that day's 81 kg.")).toBeVisible();
});

it("brings both weights back when such a move is undone", async () => {
  const app = await openHistory([81, 80]);
  await moveTodaysWeight(/^Wednesday 6 January/);
  await tap("Save");
  await tap("Undo");
  expect(await app.stored("weightEntry")).toMatchObject([
    { date: YESTERDAY, kg: 81 },
    { date: TODAY, kg: 80 },
  ]);
});

it("takes an added weight away again with Undo", async () => {
  const app = await openHistory([]);
  await tap("Add weight");
  await fill("Weight", "80");
  await tap("Save");
  await tap("Undo");
  expect(await app.stored("weightEntry")).toEqual([]);
});

it("deletes a weight from its form", async () => {
  const app = await openHistory([81, 80]);
  await tap(/^Today/);
  await tap("Delete weight");
  expect(await app.stored("weightEntry")).toMatchObject([{ date: YESTERDAY }]);
});

it("deletes a weight from its row", async () => {
  const app = await openHistory([81, 80]);
  fireEvent(screen.getByRole("button", { name: /^Yesterday/ }), "accessibilityAction");
  await settle();
  expect(await app.stored("weightEntry")).toMatchObject([{ date: TODAY }]);
});
