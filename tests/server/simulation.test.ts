import { array, constantFrom, integer, nat, record, sample } from "fast-check";
import { activityKey } from "@/src/records/activityDay";
import { weightKey } from "@/src/records/weightEntry";
import { recordSteps } from "@/src/services/steps";
import { readRecordsById, saveRecords, selectRecords } from "@/src/storage/records";
import { DAY_MS, NOW, TODAY, YESTERDAY } from "@/tests/support/dates";
import { aDrink } from "@/tests/support/diary";
import { accountWithPhones, beforeReplyTo, offline, online, syncInTurn } from "./support/phone";
import { serverRecords } from "./support/server";

const seeds = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 3) }, (_, index) => index + 1);

/** Most edits fall on a few records, so that the phones collide often. */
const edits = {
  logDrink: (n) => ["waterEntry", aDrink({ id: `own-${n}` })],
  changeDrink: (n) => ["waterEntry", aDrink({ id: `shared-${n % 3}`, ml: n })],
  deleteDrink: (n) => ["waterEntry", aDrink({ id: `shared-${n % 3}`, deleted: true })],
  weigh: (n) => ["weightEntry", { ...weightKey(n % 2 ? TODAY : YESTERDAY), kg: n }],
  walk: (n) => ["activityDay", { ...activityKey(TODAY), steps: n }],
};
const kinds = ["waterEntry", "weightEntry", "activityDay"];

/** What happens to the sync that follows an edit. */
const mishaps = {
  none: () => online,
  offline: () => offline,
  lostPage: () => beforeReplyTo("pull", offline),
  lostPushReply: () => beforeReplyTo("push", offline),
  editDuringPull: ({ editAgain }) => beforeReplyTo("pull", editAgain),
  editDuringPush: ({ editAgain }) => beforeReplyTo("push", editAgain),
  overtakenBeforePush: ({ overtake }) => beforeReplyTo("pull", overtake),
  overtakenAfterPush: ({ overtake }) => beforeReplyTo("push", overtake),
};

const anyStep = record({
  who: nat(2),
  edit: constantFrom(...Object.values(edits)),
  amount: integer({ min: 30, max: 300 }),
  mishap: constantFrom(...Object.values(mishaps), mishaps.offline, mishaps.offline),
  passedMs: constantFrom(0, 0, 1, 60_000, DAY_MS / 2),
});

const rank = ({ steps = 0, updatedAt }) => `${String(steps).padStart(6, "0")} ${updatedAt}`;
const inOrder = (records) => records.flat().sort((a, b) => a.id.localeCompare(b.id));

async function diaryOn({ database }) {
  const read = (kind) => database.read((sql) => selectRecords(sql, kind, ""));
  return inOrder(await Promise.all(kinds.map(read)));
}

/** Plays a seed's steps. Returns every version of a record that a phone said it had saved. */
async function play(seed, phones, passTime) {
  const saved = [];
  const save = (phone, [kind, draft]) =>
    phone.database.write(async (tx) => {
      if (kind === "activityDay") await recordSteps(tx, [{ day: draft.date, steps: draft.steps }]);
      else await saveRecords(tx, kind, [draft]);
      saved.push(...(await readRecordsById(tx, kind, [draft.id])).values());
    });

  const [steps] = sample(array(anyStep, { minLength: 30, maxLength: 30 }), {
    seed,
    unbiased: true,
  });
  for (const { who, edit, amount, mishap, passedMs } of steps) {
    const [phone, other] = [phones[who], phones[(who + 1) % 3]];
    passTime(passedMs);
    await save(phone, edit(amount));
    // Six more falls on the same record.
    phone.network = mishap({
      editAgain: () => save(phone, edit(amount + 6)),
      overtake: () => save(other, edit(amount + 6)).then(other.sync),
    });
    await phone.sync();
    phone.network = online;
  }
  return saved;
}

it.each(seeds)("three phones converge on each record's winning edit (seed %i)", async (seed) => {
  let time = NOW.getTime();
  const offBy = (ms) => ({ clock: { now: () => new Date(time + ms) } });
  const [{ uid }, ...phones] = await accountWithPhones(offBy(-DAY_MS), offBy(0), offBy(DAY_MS));

  const saved = await play(seed, phones, (ms) => (time += ms));
  await syncInTurn(...phones, ...phones);

  const held = inOrder(await Promise.all(kinds.map((kind) => serverRecords(uid, kind))));
  for (const phone of phones) {
    expect(await diaryOn(phone)).toEqual(held);
    expect(await phone.pendingCount()).toBe(0);
  }
  expect(saved).toEqual(expect.arrayContaining(held));
  const lost = saved.filter(
    (version) => !held.some((kept) => kept.id === version.id && rank(kept) >= rank(version)),
  );
  expect(lost).toEqual([]);
});
