import { addDays } from "date-fns/addDays";
import { sampleCodes } from "@/dev/sample/products";
import { UNEDITED_STAMP } from "@/src/records/stamps";
import { chooseForFood, keepFoods } from "@/src/services/foodChoices";
import { lookUpBarcode, saveOwnFood, searchProducts } from "@/src/services/packagedFoods";
import { readChosenIds } from "@/src/storage/foodChoices";
import { setDeleted } from "@/src/storage/records";
import { NOW } from "@/tests/support/dates";
import { aFood, openTestDiary, stored } from "@/tests/support/diary";
import { aLookupDevice } from "@/tests/support/packagedFoods";

jest.mock("@/src/config/app", () => ({ appVersion: "1.2.3", contact: "help@brimful.example" }));

let device, database;
const mine = aFood({ name: "My oats", externalCode: sampleCodes.known });
const search = (query) => searchProducts({ device, database }, query);
const lookUpOats = async () =>
  (await lookUpBarcode({ device, database }, [sampleCodes.known])).food;
const storedNames = async () => (await stored(database, "food")).map(({ name }) => name);
const pendingIds = () => database.read((sql) => sql.all("SELECT id FROM foods WHERE pending"));

async function keepOats() {
  const oats = await lookUpOats();
  await database.write((tx) => keepFoods(tx, [oats]));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  device = aLookupDevice();
  database = await openTestDiary({ clock: device.clock });
});

it("caches a hit with the time, and with no edit's stamp", async () => {
  await search("jumbo");
  expect(await stored(database, "food")).toMatchObject([
    { cachedAt: NOW.toISOString(), updatedAt: UNEDITED_STAMP },
  ]);
});

it("gives sync nothing to do by caching", async () => {
  const listener = jest.fn();
  database.onChange(listener);
  await search("oat");
  expect(await pendingIds()).toEqual([]);
  expect(listener).not.toHaveBeenCalled();
});

it("does not cache a doubtful product", async () => {
  await search("ginger");
  expect(await storedNames()).toEqual([]);
});

it("never caches over a kept food", async () => {
  await keepOats();
  const kept = await stored(database, "food");
  await search("jumbo");
  expect(await stored(database, "food")).toEqual(kept);
});

it("finds a search's hit by its barcode offline", async () => {
  await search("jumbo");
  device.network.switches.offline.set(true);
  expect(await lookUpOats()).toMatchObject({ name: "Jumbo oat flakes" });
});

it("prunes only the unused hits that are over 30 days old", async () => {
  await search("oat");
  await keepOats();
  jest.setSystemTime(addDays(NOW, 2));
  await search("barista");
  jest.setSystemTime(addDays(NOW, 31));
  await search("something else");
  expect(await storedNames()).toEqual(["Jumbo oat flakes", "Barista oat drink"]);
});

it("gives what it found though the disk is full", async () => {
  database.write = () => Promise.reject(new Error("database or disk is full"));
  expect(await search("jumbo")).toHaveLength(1);
});

it("prefers an own food to a cached one", async () => {
  await database.write((tx) => saveOwnFood(tx, mine));
  await search("jumbo");
  expect(await lookUpOats()).toMatchObject({ name: "My oats" });
});

it("passes a product's star on to its corrected copy", async () => {
  const oats = await lookUpOats();
  await database.write((tx) => chooseForFood(tx, oats, "starred", true));
  await database.write((tx) => saveOwnFood(tx, mine));
  expect(await database.read((sql) => readChosenIds(sql, "starred"))).toContain(mine.id);
});

it("leaves no tombstone for a cached hit that an own food replaces", async () => {
  await search("jumbo");
  await database.write((tx) => saveOwnFood(tx, mine));
  expect(await pendingIds()).toEqual([{ id: mine.id }]);
});

it("goes back to the database's food once the own one is deleted", async () => {
  await keepOats();
  await database.write((tx) => saveOwnFood(tx, mine));
  await database.write((tx) => setDeleted(tx, "food", [mine.id], true));
  expect(await lookUpOats()).toMatchObject({ name: "Jumbo oat flakes" });
});
