import { recordKinds } from "@/src/records/kinds";
import { maxLength } from "@/src/records/limits";
import { syncLimits } from "@/src/records/syncProtocol";
import { weightKey } from "@/src/records/weightEntry";
import { changeProfile } from "@/src/services/profile";
import { putRecords, setDeleted } from "@/src/storage/records";
import { formatOneExport } from "@/tests/support/dataFiles";
import { NOW, TODAY } from "@/tests/support/dates";
import { aDrink, aFood, aTotalsEntry, eat } from "@/tests/support/diary";
import {
  accountWithPhones,
  beforeReplyTo,
  newPhone,
  offline,
  online,
  syncInTurn,
} from "./support/phone";
import { serverRecords } from "./support/server";

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const drunk = async (phone) =>
  (await phone.stored("waterEntry")).reduce((sum, { ml }) => sum + ml, 0);

it("check 11: five entries on one phone appear on another within one sync", async () => {
  const [account, a] = await accountWithPhones({});
  for (let count = 0; count < 5; count++) await a.database.write((tx) => eat(tx, aFood()));
  await a.sync();

  const b = await newPhone({ fresh: true });
  await b.signIn(account);
  await b.sync();

  expect(await b.stored("foodEntry")).toHaveLength(5);
  expect(byId(await b.stored("foodEntry"))).toEqual(byId(await a.stored("foodEntry")));
});

it("has 1000 ml everywhere after 750 ml, a relaunch offline and 250 ml more", async () => {
  const [, before, b] = await accountWithPhones({}, {});
  await before.save("waterEntry", aDrink({ ml: 750 }));
  const a = await before.relaunch();
  a.network = offline;
  await a.sync();
  await a.save("waterEntry", aDrink({ ml: 250 }));
  a.network = online;
  await syncInTurn(a, b);
  expect([await drunk(a), await drunk(b)]).toEqual([1000, 1000]);
});

it("delivers a weight that was logged offline, before the other phone's last sync", async () => {
  const [, a, b] = await accountWithPhones({}, {});
  await a.save("weightEntry", { ...weightKey(TODAY), kg: 70 });
  await b.save("foodEntry", aTotalsEntry({ meal: "breakfast" }));
  await syncInTurn(b, a, b);
  expect(await b.stored("weightEntry")).toMatchObject([{ kg: 70 }]);
  expect(await a.stored("foodEntry")).toMatchObject([{ meal: "breakfast" }]);
});

it("carries every kind of record whole, recipes and stars among them", async () => {
  const [, a, b] = await accountWithPhones({}, {});
  const { records } = JSON.parse(formatOneExport);
  for (const kind of recordKinds) await a.save(kind, ...records[kind]);

  await syncInTurn(a, b);

  for (const kind of recordKinds)
    expect(byId(await b.stored(kind))).toEqual(byId(await a.stored(kind)));
});

it("carries a deletion to the other phone", async () => {
  const [, a, b] = await accountWithPhones({}, {});
  await a.save("waterEntry", aDrink({ id: "spilt" }), aDrink({ id: "drunk" }));
  await syncInTurn(a, b);
  await b.database.write((tx) => setDeleted(tx, "waterEntry", ["spilt"], true));
  await syncInTurn(b, a);
  expect(await a.stored("waterEntry")).toMatchObject([{ id: "drunk" }]);
});

it("syncs three records of three kinds in two calls", async () => {
  const [, phone] = await accountWithPhones({});
  await phone.database.write((tx) => eat(tx, aFood()));
  await phone.save("waterEntry", aDrink());
  await phone.sync();
  expect(phone.calls).toEqual(["pull", "push"]);
  expect(await phone.pendingCount()).toBe(0);
});

it("keeps what is pending when a sync fails", async () => {
  const [, phone] = await accountWithPhones({});
  await phone.save("waterEntry", aDrink());
  phone.network = beforeReplyTo("push", offline);
  expect(await phone.sync()).toMatchObject({ problem: "unreachable" });
  expect(await phone.pendingCount()).toBe(1);
});

it("runs one sync at a time, and one more for all who asked meanwhile", async () => {
  const [, phone] = await accountWithPhones({});
  await phone.save("waterEntry", aDrink());
  let asked;
  phone.network = beforeReplyTo("pull", () => (asked = [phone.sync(), phone.sync()]));
  await phone.sync();
  await Promise.all(asked);
  expect(phone.calls).toEqual(["pull", "push", "pull"]);
});

it("keeps and reports a record that the server refuses, and sends the rest", async () => {
  const [{ uid }, phone] = await accountWithPhones({});
  const bad = aDrink({ id: "bad", ml: NaN, updatedAt: NOW.toISOString(), deleted: false });
  await phone.database.write((tx) => putRecords(tx, "waterEntry", [bad], { pending: true }));
  await phone.save("waterEntry", aDrink({ id: "good" }));

  expect(await phone.sync()).toMatchObject({ problem: undefined, refusedCount: 1 });
  expect(await phone.pendingCount()).toBe(1);
  expect(await serverRecords(uid, "waterEntry")).toMatchObject([{ id: "good" }]);
});

it("carries the largest records that the schemas allow", async () => {
  // A control character takes six characters of JSON.
  const longest = (field) => "\u0001".repeat(maxLength[field]);
  const amount = 1 / 300_000;
  const portions = Array(maxLength.portions).fill({ label: longest("portionLabel"), amount });
  const food = () => aFood({ name: longest("name"), brand: longest("brand"), portions });
  const unit = longest("portionLabel");
  const helping = { foodId: "x".repeat(100), foodSnapshot: food(), amount, grams: amount, unit };
  const recipe = { ingredients: Array(maxLength.ingredients).fill(helping) };

  const [, a, b] = await accountWithPhones({}, {});
  await a.save("food", { ...food(), recipe }, { ...food(), recipe }, { ...food(), recipe });
  await syncInTurn(a, b);
  expect(await b.stored("food")).toHaveLength(3);
  expect(b.calls).toEqual(["pull", "pull", "pull"]);
});

describe("a diary of more than one page", () => {
  const count = syncLimits.pullRows + 100;
  let account, phone;

  beforeAll(async () => {
    const [created, first] = await accountWithPhones({});
    account = created;
    await first.save("waterEntry", ...Array.from({ length: count }, () => aDrink()));
    await first.sync();
    await first.database.write((tx) => changeProfile(tx, { heightCm: 180 }));
    await first.sync();
  });

  beforeEach(async () => {
    phone = await newPhone({ fresh: true });
    await phone.signIn(account);
    phone.network = beforeReplyTo("pull", () => (phone.network = offline));
    await phone.sync();
  });

  it("resumes after a kill with the page that it lacks", async () => {
    const relaunched = await phone.relaunch();
    await relaunched.sync();
    expect(relaunched.calls).toEqual(["pull"]);
    expect(await relaunched.stored("waterEntry")).toHaveLength(count);
  });

  it("opens after its first page, on a profile that gives way to the real one", async () => {
    expect(await phone.stored("profile")).toHaveLength(1);
    phone.network = online;
    await phone.sync();
    expect(await phone.stored("profile")).toMatchObject([{ heightCm: 180 }]);
  });

  it("fetches a page again that it could not save", async () => {
    phone.network = online;
    await phone.database.maintain(
      "CREATE TRIGGER full BEFORE INSERT ON water_entries BEGIN SELECT RAISE(FAIL, 'full'); END",
    );
    expect(await phone.sync()).toMatchObject({ problem: "storage" });
    await phone.database.maintain("DROP TRIGGER full");
    await phone.sync();
    expect(await phone.stored("waterEntry")).toHaveLength(count);
  });
});
