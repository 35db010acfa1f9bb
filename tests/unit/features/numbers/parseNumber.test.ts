import * as fc from "fast-check";
import { formatNumber } from "@/src/features/numbers/formatNumber";
import { parseNumber } from "@/src/features/numbers/parseNumber";

const english = { decimal: ".", group: "," };
const german = { decimal: ",", group: "." };
const french = { decimal: ",", group: "\u202f" };
const swiss = { decimal: ".", group: "’" };
const arabic = { decimal: "٫", group: "٬" };

it.each([
  ["72,4", 72.4],
  ["72.4", 72.4],
  [" 5 ", 5],
  [",5", 0.5],
  ["5.", 5],
  ["0,125", 0.125],
  ["1 500", 1500],
  ["1,234.5", 1234.5],
  ["1.234,5", 1234.5],
  ["٧٢٫٤", 72.4],
  ["１５０", 150],
])("reads %s as %d in any region", (typed, value) => {
  for (const separators of [english, german, french]) {
    expect(parseNumber(typed, separators)).toEqual({ kind: "number", value });
  }
});

it.each([
  ["1,500", english],
  ["1.500", german],
])("reads %s as thousands where the phone groups digits so", (typed, separators) => {
  expect(parseNumber(typed, separators)).toEqual({ kind: "number", value: 1500 });
});

it.each([
  ["1.500", english],
  ["1,500", german],
  ["1.500", french],
])("asks about %s where the phone does not", (typed, separators) => {
  expect(parseNumber(typed, separators)).toEqual({
    kind: "ambiguous",
    asThousands: 1500,
    asDecimal: 1.5,
  });
});

it.each([".", "-3", "1e3", "0x10", "1,2,3", "1 5", "Infinity", "12 g"])("refuses %s", (typed) => {
  expect(parseNumber(typed, english)).toEqual({ kind: "invalid" });
});

it("reads back whatever Brimful shows", () => {
  fc.assert(
    fc.property(
      fc.nat(200_000_000),
      fc.constantFrom(english, german, french, swiss, arabic),
      (hundredths, separators) => {
        const value = hundredths / 100;
        expect(parseNumber(formatNumber(value, separators, 2), separators)).toEqual({
          kind: "number",
          value,
        });
      },
    ),
  );
});
