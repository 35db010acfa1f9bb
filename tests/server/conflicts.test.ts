import { defaultGoals } from "@/src/features/goals/suggestTargets";
import { activityKey } from "@/src/records/activityDay";
import { weightKey } from "@/src/records/weightEntry";
import { putRecords } from "@/src/storage/records";
import { DAY_MS, NOW, TODAY } from "@/tests/support/dates";
import { accountWithPhones, beforeReplyTo, offline, syncInTurn } from "./support/phone";

const stoppedAt = (offsetMs) => ({ clock: { now: () => new Date(NOW.getTime() + offsetMs) } });
const aDayAhead = { clock: { now: () => new Date(Date.now() + DAY_MS) } };
const onboarded = (kcalTarget) => ({ answers: { targets: { ...defaultGoals, kcalTarget } } });

const weigh = (phone, kg) => phone.save("weightEntry", { ...weightKey(TODAY), kg });
const walk = (phone, steps) =>
  phone.save("activityDay", { ...activityKey(TODAY), steps, kcalBurned: steps * 0.04 });

const valuesOf = (kind, field, phones) =>
  Promise.all(phones.map(async (phone) => (await phone.stored(kind))[0][field]));
const weightsOn = (...phones) => valuesOf("weightEntry", "kg", phones);

/** The other phone's push lands between this phone's pull and its push, so the server must judge. */
async function overtake(phone, other) {
  phone.network = beforeReplyTo("pull", other.sync);
  await phone.sync();
}

it("keeps the later edit, although the earlier one arrives last", async () => {
  const [, early, late] = await accountWithPhones(stoppedAt(0), stoppedAt(1));
  await weigh(early, 70);
  await weigh(late, 71);
  await overtake(early, late);
  expect(await weightsOn(early, late)).toEqual([71, 71]);
});

it("keeps the server's copy on a tie, and hands it to the loser at once", async () => {
  const [, a, b] = await accountWithPhones(stoppedAt(0), stoppedAt(0));
  await weigh(a, 70);
  await weigh(b, 71);
  await overtake(b, a);
  expect(await weightsOn(a, b)).toEqual([70, 70]);
});

it("lets a phone correct what a phone with a fast clock wrote", async () => {
  const [, fast, right] = await accountWithPhones(aDayAhead, {});
  await weigh(fast, 70);
  await syncInTurn(fast, right);
  await weigh(right, 71);
  await syncInTurn(right, fast);
  expect(await weightsOn(fast, right)).toEqual([71, 71]);
});

it("does not let a retry from a fast clock undo a newer edit", async () => {
  const [, fast, right] = await accountWithPhones(aDayAhead, {});
  await weigh(fast, 70);
  fast.network = beforeReplyTo("push", offline);
  await syncInTurn(fast, right);
  await weigh(right, 71);
  await syncInTurn(right, fast, right);
  expect(await weightsOn(fast, right)).toEqual([71, 71]);
});

it("replaces a row that is not pending, whatever its stamp", async () => {
  const [, a, b] = await accountWithPhones({}, {});
  const row = {
    ...weightKey(TODAY),
    kg: 99,
    updatedAt: "2999-01-01T00:00:00.000Z",
    deleted: false,
  };
  await b.database.write((tx) => putRecords(tx, "weightEntry", [row], { pending: false }));
  await weigh(a, 70);
  await syncInTurn(a, b);
  expect(await weightsOn(b)).toEqual([70]);
});

it("still sends an edit that was made during a push", async () => {
  const [, a, b] = await accountWithPhones({}, {});
  await weigh(a, 70);
  a.network = beforeReplyTo("push", () => weigh(a, 71));
  await syncInTurn(a, a, b);
  expect(await weightsOn(a, b)).toEqual([71, 71]);
});

it.each([
  ["a new install's answers do not replace the account's", onboarded(1800), onboarded(2500)],
  ["a new install's defaults do not replace the account's answers", onboarded(1800), {}],
  ["a new install's answers replace the account's defaults", {}, onboarded(1800)],
])("%s", async (_, first, second) => {
  const [, a, b] = await accountWithPhones(first, second);
  await a.sync();
  expect(await valuesOf("goals", "kcalTarget", [a, b])).toEqual([1800, 1800]);
});

it("keeps 9000 steps when an idle phone later counts 300", async () => {
  const [, carried, idle] = await accountWithPhones(stoppedAt(0), stoppedAt(1));
  await walk(carried, 9000);
  await walk(idle, 300);
  await overtake(idle, carried);
  await carried.sync();
  expect(await valuesOf("activityDay", "steps", [carried, idle])).toEqual([9000, 9000]);
});
