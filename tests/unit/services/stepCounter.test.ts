import { createStepsStandIn } from "@/dev/standIns/steps";
import { clock } from "@/src/device/clock";
import { createStepCounter } from "@/src/services/stepCounter";
import { recordSteps, setWantsSteps } from "@/src/services/steps";
import { saveWeight } from "@/src/services/weights";
import { wipe } from "@/src/storage/wipe";
import { NOW, TODAY } from "@/tests/support/dates";
import { openTestDiary, stored } from "@/tests/support/diary";

let database, steps, closeApp;

const aMinutePasses = () => jest.advanceTimersByTimeAsync(60_000);
const setClock = (localTime) => jest.setSystemTime(new Date(localTime));

async function openApp() {
  closeApp = createStepCounter(database, { clock, steps }).start();
  await aMinutePasses();
}

async function walk(count) {
  steps.walk(count);
  await aMinutePasses();
}

/** Takes the steps given for each local time with the app shut, then opens it. */
async function walkWhileShut(walks) {
  closeApp();
  await aMinutePasses();
  for (const [time, count] of Object.entries(walks)) {
    setClock(time);
    steps.walk(count);
  }
  await openApp();
}

async function stepsByDay() {
  const days = await stored(database, "activityDay");
  return Object.fromEntries(days.map((day) => [day.date, day.steps]));
}

async function turnOn({ live }) {
  jest.useFakeTimers({ now: NOW });
  database = await openTestDiary({ clock });
  steps = createStepsStandIn(clock);
  steps.switches.liveSteps.set(live);
  await database.write((tx) => setWantsSteps(tx, true));
  await openApp();
}

describe.each([{ live: false }, { live: true }])("with either source (live: $live)", (source) => {
  beforeEach(() => turnOn(source));

  it("assumes 70 kg without a weight", async () => {
    await walk(10_000);
    expect(await stored(database, "activityDay")).toMatchObject([{ kcalBurned: 400 }]);
  });

  it("works the calories out again for a new weight", async () => {
    await walk(10_000);
    await database.write((tx) => saveWeight(tx, { date: TODAY, kg: 84 }));
    await aMinutePasses();
    expect(await stored(database, "activityDay")).toMatchObject([{ kcalBurned: 480 }]);
  });

  it("neither lowers nor adds to another phone's higher count", async () => {
    await database.write((tx) => recordSteps(tx, [{ day: TODAY, steps: 8000 }]));
    await walk(300);
    expect(await stepsByDay()).toEqual({ [TODAY]: 8000 });
  });

  it("writes nothing once all data is deleted", async () => {
    steps.walk(300);
    await wipe(database);
    await walk(300);
    expect(await stepsByDay()).toEqual({});
  });
});

describe("with a phone that counts all day", () => {
  beforeEach(() => turnOn({ live: false }));

  it("fills in the days on which the app was shut", async () => {
    await walkWhileShut({
      "2027-01-07T23:59": 100,
      "2027-01-08T00:00": 200,
      "2027-01-13T08:00": 300,
    });
    expect(await stepsByDay()).toEqual({ [TODAY]: 100, "2027-01-08": 200, "2027-01-13": 300 });
  });

  it("leaves out a day that the phone has begun to forget", async () => {
    await walkWhileShut({ "2027-01-07T23:00": 100, "2027-01-14T08:00": 300 });
    expect(await stepsByDay()).toEqual({ "2027-01-14": 300 });
  });

  it("leaves alone the days before it was turned on", async () => {
    await walkWhileShut({ "2027-01-06T12:00": 100, "2027-01-07T13:00": 300 });
    expect(await stepsByDay()).toEqual({ [TODAY]: 300 });
  });

  it("counts all 25 hours of the day on which the clocks go back", async () => {
    await walkWhileShut({ "2027-10-31T00:10": 100, "2027-10-31T23:50": 200 });
    expect(await stepsByDay()).toEqual({ "2027-10-31": 300 });
  });

  it("makes no edit while the count stands still", async () => {
    await walk(300);
    const before = await stored(database, "activityDay");
    await aMinutePasses();
    expect(await stored(database, "activityDay")).toEqual(before);
  });
});

describe("with a sensor that reports only to an open app", () => {
  beforeEach(() => turnOn({ live: true }));

  it("counts each step once across a restart", async () => {
    await walk(100);
    await walk(200);
    await walkWhileShut({ "2027-01-07T14:00": 5000 });
    await walk(50);
    expect(await stepsByDay()).toEqual({ [TODAY]: 350 });
  });

  it("keeps the steps before midnight out of the new day", async () => {
    setClock("2027-01-07T23:59:59");
    steps.walk(100);
    setClock("2027-01-08T00:00:01");
    steps.walk(1);
    await walk(40);
    expect(await stepsByDay()).toEqual({ [TODAY]: 100, "2027-01-08": 40 });
  });

  it("does not give today a catch-up that spans the night", async () => {
    setClock("2027-01-08T07:00");
    await walk(6000);
    await walk(40);
    expect(await stepsByDay()).toEqual({ "2027-01-08": 40 });
  });
});
