import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { FORMAT_VERSION } from "@/src/records/kinds";
import { syncLimits } from "@/src/records/syncProtocol";
import { NOW } from "@/tests/support/dates";
import { aDrink, aFood } from "@/tests/support/diary";
import { call, documentsIn, newUser, nextSecond, serverRecords } from "./support/server";

const format = FORMAT_VERSION;

function aRow(draft = aDrink(), kind = "waterEntry") {
  const body = JSON.stringify({ updatedAt: NOW.toISOString(), deleted: false, ...draft });
  return { kind, id: draft.id, body };
}

const push = (user, rows, more) => call("syncPush", { format, rows, ...more }, user);
const pull = (user, more) => call("syncPull", { format, cursor: 0, ...more }, user);

describe.each(["syncPush", "syncPull", "deleteAccount"])("%s", (name) => {
  const attempt = ({ uid }, token) =>
    call(name, { uid, format, cursor: 0, rows: [aRow()] }, { token });
  const refused = { error: { status: "UNAUTHENTICATED" } };

  it("refuses a call without a token", async () => {
    expect(await attempt(await newUser())).toMatchObject(refused);
  });

  it("refuses a garbage token", async () => {
    expect(await attempt(await newUser(), "garbage")).toMatchObject(refused);
  });

  it("refuses a made-up token that names a real account", async () => {
    const user = await newUser();
    const claims = Buffer.from(JSON.stringify({ sub: user.uid })).toString("base64url");
    expect(await attempt(user, `e30.${claims}.x`)).toMatchObject(refused);
  });

  it("refuses a revoked token", async () => {
    const user = await newUser();
    await nextSecond();
    await getAuth().revokeRefreshTokens(user.uid);
    expect(await attempt(user, user.token)).toMatchObject(refused);
  });
});

describe("an account that names another's uid", () => {
  const drink = aDrink();
  let ada, bob;

  beforeEach(async () => {
    [ada, bob] = [await newUser(), await newUser()];
    await push(ada, [aRow(drink)]);
  });

  it("reads none of its rows", async () => {
    expect((await pull(bob, { uid: ada.uid })).result.rows).toEqual([]);
  });

  it("writes none of its rows", async () => {
    const later = { ...drink, ml: 999, updatedAt: "2030-01-01T00:00:00.000Z" };
    await push(bob, [aRow(later)], { uid: ada.uid });
    expect(await serverRecords(ada.uid)).toMatchObject([{ ml: 250 }]);
  });

  it("cannot delete it", async () => {
    await call("deleteAccount", { uid: ada.uid }, bob);
    expect((await pull(ada)).result.rows).toHaveLength(1);
  });
});

it("never stores a smuggled uid, role or paid flag", async () => {
  const user = await newUser();
  const smuggled = { uid: "someone", role: "admin", paid: true };
  await push(user, [{ ...aRow(aDrink(smuggled)), ...smuggled }], smuggled);

  const rows = await documentsIn(`users/${user.uid}/records`);
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(/uid|role|paid/);
  expect((await getFirestore().doc(`users/${user.uid}`).get()).data()).toEqual({ seq: 1, format });
});

it.each([
  ["a value out of range", aRow(aDrink({ ml: 1e6 })), "invalid"],
  ["NaN for a number", aRow(aDrink({ ml: NaN })), "invalid"],
  ["a slash in its id", aRow(aDrink({ id: "a/b/c" })), "invalid"],
  ["an id that is not its body's", { ...aRow(), id: "other" }, "invalid"],
  ["an unknown kind", aRow(aDrink(), "constructor"), "invalid"],
  ["a body that is not JSON", { ...aRow(), body: "{" }, "invalid"],
  ["a name of 201 characters", aRow(aFood({ name: "x".repeat(201) }), "food"), "invalid"],
  ["too large a body", aRow(aDrink({ note: "x".repeat(syncLimits.recordSize) })), "tooLarge"],
])("reports a record with %s, and stores the rest", async (_, bad, reason) => {
  const user = await newUser();
  const good = aRow();
  const { result } = await push(user, [bad, good]);
  expect(result.refused).toEqual([{ kind: bad.kind, id: bad.id, reason }]);
  expect(await serverRecords(user.uid)).toMatchObject([{ id: good.id }]);
});

const halfFull = () => ({ ...aRow(), body: "x".repeat(syncLimits.batchSize / 2 + 1) });

it.each([
  ["At most 400 records", Array.from({ length: syncLimits.pushRows + 1 }, () => aRow())],
  ["At most 1000000 characters", [halfFull(), halfFull()]],
  ["Each record only once", Array(2).fill(aRow())],
])("refuses a whole push that breaks the rule: %s", async (rule, rows) => {
  const { error } = await push(await newUser(), rows);
  expect(error).toMatchObject({ details: "badRequest", message: expect.stringContaining(rule) });
});

it("tells an app that is older than the account's data to update", async () => {
  const user = await newUser();
  await getFirestore()
    .doc(`users/${user.uid}`)
    .set({ seq: 1, format: format + 1 });
  const outdated = { error: { details: "appOutdated" } };
  expect([await pull(user), await push(user, [aRow()])]).toMatchObject([outdated, outdated]);
});

it("takes no records in a format newer than its own", async () => {
  const { error } = await push(await newUser(), [aRow()], { format: format + 1 });
  expect(error.details).toBe("serverOutdated");
});

it("gives pushes that arrive together sequence numbers of their own", async () => {
  const user = await newUser();
  await Promise.all([push(user, [aRow(), aRow()]), push(user, [aRow(), aRow()])]);
  const rows = await documentsIn(`users/${user.uid}/records`);
  expect(rows.map(({ seq }) => seq).sort()).toEqual([1, 2, 3, 4]);
});
