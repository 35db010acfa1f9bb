import { launchApp } from "@/tests/support/app";
import { fill, tap } from "@/tests/support/user";

// A module loads once a file, so this test has a file to itself.
const mockTableRead = jest.fn();
jest.mock("@/src/features/everydayFoods/generated/foodTable.json", () => {
  mockTableRead();
  return jest.requireActual("@/src/features/everydayFoods/generated/foodTable.json");
});

it("reads the food table at the first search, not at launch", async () => {
  await launchApp();
  await tap("Add to Lunch");
  expect(mockTableRead).not.toHaveBeenCalled();
  await fill("Search foods", "banana");
  expect(mockTableRead).toHaveBeenCalledTimes(1);
});
