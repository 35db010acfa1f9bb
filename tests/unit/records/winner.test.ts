import { assert, integer, property, record } from "fast-check";
import { pickWinner } from "@/src/records/winner";

const at = (ms) => new Date(ms).toISOString();

it("picks the later version", () => {
  const [earlier, later] = [{ updatedAt: at(1) }, { updatedAt: at(2) }];
  expect([pickWinner(earlier, later), pickWinner(later, earlier)]).toEqual([later, later]);
});

it("keeps the held version on a tie", () => {
  const held = { updatedAt: at(1), kg: 70 };
  expect(pickWinner(held, { ...held, kg: 71 })).toBe(held);
});

it("picks the higher step count over the later one", () => {
  const walk = { updatedAt: at(1), steps: 9000 };
  expect(pickWinner({ updatedAt: at(2), steps: 300 }, walk)).toBe(walk);
});

it("picks the same version in whatever order three arrive", () => {
  const few = integer({ min: 0, max: 3 });
  const version = record({ updatedAt: few.map(at), steps: few });
  assert(
    property(version, version, version, (a, b, c) => {
      expect([c, a, b].reduce(pickWinner)).toEqual([b, a, c].reduce(pickWinner));
    }),
  );
});
