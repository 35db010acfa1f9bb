import { lightFormat } from "date-fns/lightFormat";
import * as fc from "fast-check";
import { createNotificationsStandIn } from "@/dev/standIns/notifications";
import { clock } from "@/src/device/clock";
import { dayOf, daysIn, shiftDay } from "@/src/features/days/calendar";
import { planReminders } from "@/src/features/reminders/planReminders";
import { reminderSettings } from "@/src/records/reminderSettings";
import { DAY_MS } from "@/tests/support/dates";
import { firedOn, wholeDay } from "@/tests/support/reminders";

/** Plans once, then leaves the phone alone for some days. */
async function leaveShut({ now, days, zone = "Europe/Berlin", goalReached = false, ...changes }) {
  global.setTimeZone(zone);
  jest.useFakeTimers({ now });
  const needs = {
    settings: { ...reminderSettings.initial, ...changes },
    silentDay: goalReached ? dayOf(now) : null,
  };
  const notifications = createNotificationsStandIn(clock);
  await notifications.schedule(planReminders(needs, now));
  jest.advanceTimersByTime(days * DAY_MS);
  jest.useRealTimers();
  return notifications;
}

const dawn = new Date("2027-01-07T06:00:00+01:00");

it.each([
  [{ endTime: "14:00" }, ["09:00", "11:00", "13:00"]],
  [{ endTime: "09:00" }, ["09:00"]],
  [{ startTime: "07:10", endTime: "10:10", intervalMin: 90 }, ["07:10", "08:40", "10:10"]],
])("with %j, fires at %j", async (settings, times) => {
  expect(firedOn(await leaveShut({ now: dawn, days: 1, ...settings }), "2027-01-07")).toEqual(
    times,
  );
});

it.each([
  ["2027-03-28", ["01:00", "03:00"]],
  ["2027-03-29", ["01:00", "02:00", "03:00"]],
  ["2027-04-04", ["01:00", "02:00", "03:00"]],
])("leaves out only the 02:00 that the clocks jump over: %s has %j", async (day, times) => {
  const night = { startTime: "01:00", endTime: "03:00", intervalMin: 60 };
  const phone = await leaveShut({ now: new Date("2027-03-01T12:00:00Z"), days: 40, ...night });
  expect(firedOn(phone, day)).toEqual(times);
});

it.each([
  ["14:30", 69],
  ["09:30", 34],
  ["06:00", 27],
])(
  "with the goal reached at %s, misses none of the default ones for %i days",
  async (time, days) => {
    const now = new Date(`2027-01-07T${time}:00+01:00`);
    const phone = await leaveShut({ now, days: days + 1, goalReached: true });
    for (const day of daysIn({ from: "2027-01-08", to: shiftDay("2027-01-07", days) })) {
      expect(firedOn(phone, day)).toEqual(wholeDay);
    }
  },
);

it("still reminds after a year, when the single dates have run out", async () => {
  const phone = await leaveShut({ now: dawn, days: 366, goalReached: true });
  expect(firedOn(phone, "2028-01-07")).toEqual(wholeDay);
});

describe("for any window, interval and zone, around a change of the clocks", () => {
  const clockChanges = [
    ["Europe/Berlin", "2027-03-28"],
    ["Europe/Berlin", "2027-10-31"],
    ["America/Los_Angeles", "2027-03-14"],
    ["America/Los_Angeles", "2027-11-07"],
    ["America/Santiago", "2027-04-04"],
    ["America/Santiago", "2027-09-05"],
    ["Australia/Lord_Howe", "2027-10-03"],
    ["Asia/Kathmandu", "2027-01-01"],
  ];
  const minutesOf = (time) => Date.parse(`1970-01-01T${time}Z`) / 60_000;
  const minutesBetween = (from, to) => (minutesOf(to) - minutesOf(from) + 1440) % 1440;
  const time = fc
    .nat(1439)
    .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));
  const situations = fc
    .record({
      change: fc.constantFrom(...clockChanges),
      minutesBefore: fc.integer({ min: -1440, max: 8 * 1440 }),
      startTime: time,
      endTime: time,
      intervalMin: fc.integer({ min: 4, max: 16 }).map((quarters) => quarters * 15),
      goalReached: fc.boolean(),
    })
    .map(({ change: [zone, day], minutesBefore, ...rest }) => ({
      ...rest,
      zone,
      now: new Date(Date.parse(day) - minutesBefore * 60_000),
    }));

  function always(check) {
    return fc.assert(
      fc.asyncProperty(situations, async (situation) => {
        const { delivered } = await leaveShut({ ...situation, days: 10 });
        await check(
          delivered.map(({ at }) => at),
          situation,
        );
      }),
    );
  }

  it("plans at most 64", () => {
    fc.assert(
      fc.property(situations, ({ now, ...settings }) => {
        expect(planReminders({ settings, silentDay: dayOf(now) }, now).length).toBeLessThanOrEqual(
          64,
        );
      }),
    );
  });

  it("fires only inside the window, at whole intervals from its start", () =>
    always((fired, { startTime, endTime, intervalMin }) => {
      const strays = fired
        .map((at) => minutesBetween(startTime, lightFormat(at, "HH:mm")))
        .filter(
          (minutes) => minutes > minutesBetween(startTime, endTime) || minutes % intervalMin > 0,
        );
      expect(strays).toEqual([]);
    }));

  it("fires none twice", () =>
    always((fired) => {
      expect(new Set(fired.map((at) => lightFormat(at, "MM-dd HH:mm"))).size).toBe(fired.length);
    }));

  it("silences the day on which the goal is reached, and leaves the next two whole", () =>
    always(async (fired, situation) => {
      const today = dayOf(situation.now);
      const isSoon = (at) => dayOf(at) <= shiftDay(today, 2);
      const isSilenced = (at) => situation.goalReached && dayOf(at) === today;
      const { delivered } = await leaveShut({ ...situation, goalReached: false, days: 4 });
      const usual = delivered.map(({ at }) => at);
      expect(fired.filter(isSoon)).toEqual(usual.filter((at) => isSoon(at) && !isSilenced(at)));
    }));
});
