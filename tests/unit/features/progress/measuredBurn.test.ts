import { createHash } from "node:crypto";
import { measureBurn } from "@/src/features/progress/measuredBurn";

const dayNumbers = Array.from({ length: 29 }, (_, day) => day);

/** 28 days and today. Unless told otherwise, 2000 kcal a day while losing 0.5 kg a week. */
function diary({ eatenOn = dayNumbers, weighedOn = dayNumbers, kgPerWeek = -0.5 } = {}) {
  return dayNumbers.map((day) => ({
    lacking: [],
    kcal: eatenOn.includes(day) ? 2000 : undefined,
    weightKg: weighedOn.includes(day) ? 80 + (kgPerWeek * day) / 7 : undefined,
  }));
}

const first = (count) => dayNumbers.slice(0, count);

it.each([
  [-0.5, 2550],
  [0, 2000],
  [0.2, 1780],
])("finds that 2000 kcal a day and %s kg a week is a burn of %i", (kgPerWeek, kcal) => {
  expect(measureBurn(diary({ kgPerWeek }))).toMatchObject({ state: "measured", kcal });
});

it("measures with 20 logged days and 12 weigh-ins over 21 days", () => {
  const days = diary({ eatenOn: first(20), weighedOn: [...first(11), 21] });
  expect(measureBurn(days).kcal).toBe(2550);
});

it.each([
  ["19 logged days and today", { eatenOn: [...first(19), 28] }],
  ["11 weigh-ins", { weighedOn: [...first(10), 28] }],
  ["weigh-ins over 20 days", { weighedOn: first(21) }],
])("waits with only %s", (_, logged) => {
  expect(measureBurn(diary(logged)).state).toBe("waiting");
});

it("ignores days before the last 28", () => {
  expect(measureBurn([{ lacking: [], kcal: 9000, weightKg: 95 }, ...diary()]).kcal).toBe(2550);
});

it.each([0, 14, 28])("gives no figure if day %i has 180 kg for 80", (day) => {
  const days = diary();
  days[day].weightKg = 180;
  expect(measureBurn(days).state).toBe("implausible");
});

it("gives no figure if only a coffee is logged each day", () => {
  expect(measureBurn(diary().map((day) => ({ ...day, kcal: 60 }))).state).toBe("implausible");
});

describe("over 200 noisy diaries", () => {
  /** Numbers from 0 to 1 that are the same for the same seed. */
  function randomFrom(seed) {
    let draws = 0;
    return () =>
      createHash("sha256").update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
  }

  function someOf(days, count, random) {
    const shuffled = days.map((day) => [random(), day]).sort(([a], [b]) => a - b);
    return shuffled.slice(0, count).map(([, day]) => day);
  }

  const everyDay = () => ({ eatenOn: dayNumbers, weighedOn: dayNumbers });

  const barelyEnough = (random) => ({
    eatenOn: someOf(first(28), 20, random),
    weighedOn: [4, ...someOf(dayNumbers.slice(5, 25), 10, random), 25],
  });

  /** Intake varies by ±500 kcal, the body follows it, and the scales are off by up to ±0.5 kg. */
  function holdsTrueBurn(random, logging) {
    const around = (middle, spread) => middle + (random() * 2 - 1) * spread;
    const { eatenOn, weighedOn } = logging(random);
    const trueBurn = around(2400, 700);
    const usualKcal = around(trueBurn - 150, 450);
    let kg = 80;
    const days = dayNumbers.map((day) => {
      const weightKg = weighedOn.includes(day) ? around(kg, 0.5) : undefined;
      const kcal = around(usualKcal, 500);
      kg += (kcal - trueBurn) / 7700;
      return { lacking: [], weightKg, kcal: eatenOn.includes(day) ? kcal : undefined };
    });
    const burn = measureBurn(days);
    return Math.abs(burn.kcal - trueBurn) <= burn.marginKcal;
  }

  it.each([
    ["complete", everyDay],
    ["at the threshold", barelyEnough],
  ])("the range holds the true burn 8 times in 10 when they are %s", (_, logging) => {
    const seeds = Array.from({ length: 200 }, (_, seed) => seed);
    const held = seeds.filter((seed) => holdsTrueBurn(randomFrom(seed), logging));
    expect(held.length).toBeGreaterThanOrEqual(160);
  });
});
