import { topSources } from "@/src/features/progress/topSources";

const helping = (name, fatG) => ({ foodId: `id-${name}`, foodSnapshot: { name }, fatG });
const fatSources = (...entries) =>
  topSources(entries, "fatG").map(({ name, amount }) => `${name} ${amount}`);

it("names the three largest sources, largest first", () => {
  const entries = [helping("Egg", 5), helping("Oil", 14), helping("Rice", 1), helping("Feta", 9)];
  expect(fatSources(...entries)).toEqual(["Oil 14", "Feta 9", "Egg 5"]);
});

it("adds up helpings of one food", () => {
  const entries = [helping("Egg", 5), helping("Feta", 9), helping("Egg", 5)];
  expect(fatSources(...entries)).toEqual(["Egg 10", "Feta 9"]);
});

it("leaves out foods with none of the nutrient, or no figure for it", () => {
  expect(fatSources(helping("Cola", 0), helping("Stew", undefined))).toEqual([]);
});

it("names an entry that has no food behind it", () => {
  expect(fatSources({ name: "Canteen", fatG: 20 })).toEqual(["Canteen 20"]);
});
