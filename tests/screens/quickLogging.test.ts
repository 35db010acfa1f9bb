import { screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { YESTERDAY } from "@/tests/support/dates";
import { aFood, eat } from "@/tests/support/diary";
import { fill, tap } from "@/tests/support/user";

const listedFoods = () =>
  screen
    .getAllByLabelText(/^Log /)
    .map((plus) => plus.props.accessibilityLabel.replace("Log ", ""));

async function openRecent() {
  const app = await launchApp({
    async seed(tx) {
      await eat(tx, aFood({ name: "Soup" }), { amount: 300, date: YESTERDAY });
      await eat(tx, aFood({ name: "Roll" }), { amount: 50, date: "2027-01-04" });
    },
  });
  await tap("Search");
  return app;
}

it("picks the meal by the hour", async () => {
  jest.setSystemTime(new Date("2027-01-07T19:15:00+01:00"));
  await launchApp();
  await tap("Search");
  expect(screen.getByRole("button", { name: "Dinner, change meal" })).toBeVisible();
});

it("keeps a running total as foods are logged with their plus", async () => {
  await openRecent();
  await tap("Log Soup");
  await tap("Log Roll");
  expect(screen.getByText("700 kcal so far")).toBeVisible();
});

it("takes back only the last plus with Undo", async () => {
  await openRecent();
  await tap("Log Soup");
  await tap("Log Roll");
  await tap("Undo");
  expect(screen.getByText("600 kcal so far")).toBeVisible();
});

it("does not move rows under the finger", async () => {
  await openRecent();
  await tap("Log Roll");
  expect(listedFoods()).toEqual(["Soup", "Roll"]);
});

it("ranks anew on the next visit", async () => {
  await openRecent();
  await tap("Log Roll");
  await tap("Back");
  await tap("Search");
  expect(listedFoods()).toEqual(["Roll", "Soup"]);
});

it("lists a starred food first", async () => {
  await openRecent();
  await tap("Roll");
  await tap("Star");
  await tap("Back");
  await tap("Back");
  await tap("Search");
  expect(listedFoods()).toEqual(["Roll", "Soup"]);
});

it("keeps the macros that a quick add leaves out unknown", async () => {
  const app = await launchApp();
  await tap("Quick add");
  await fill("Calories", "600");
  await fill("Name", "Buffet");
  await fill("Protein", "30");
  await tap("Save");
  const [entry] = await app.stored("foodEntry");
  expect(entry).toMatchObject({ name: "Buffet", kcal: 600, proteinG: 30 });
  expect(entry).not.toHaveProperty("fatG");
});
