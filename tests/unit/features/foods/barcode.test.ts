import fc from "fast-check";
import { barcodeField, barcodeKey, barcodeKeys } from "@/src/features/foods/barcode";

const problemWith = (typed) => barcodeField().safeParse(typed).error?.issues[0].message;

it.each(["036000291452", "0036000291452", "00036000291452"])(
  "gives %s the EAN-13's key",
  (code) => {
    expect(barcodeKey(code)).toBe("0036000291452");
  },
);

it.each([
  ["04963406", "0049000006346"],
  ["04252614", "0042100005264"],
  ["01234531", "0012300000451"],
  ["01234543", "0012340000053"],
  ["01234565", "0012345000065"],
])("tries the UPC-E %s as it is, then as %s", (code, expanded) => {
  expect(barcodeKeys(code)).toEqual([code, expanded]);
});

it("does not expand what the camera read as an EAN-8", () => {
  expect(barcodeKeys("01234565", "ean8")).toEqual(["01234565"]);
});

it.each([
  ["4 006381 333931", "4006381333931"],
  ["0-36000-29145-2", "0036000291452"],
  ["٩٦٣٨٥٠٧٤", "96385074"],
  ["９６３８５０７４", "96385074"],
  ["04963406", "04963406"],
])("takes %s as typed", (typed, key) => {
  expect(barcodeField().parse(typed)).toBe(key);
});

it.each(["", "3600029145", "400638133393x"])(
  "says how many digits a barcode has, given %j",
  (typed) => {
    expect(problemWith(typed)).toBe("A barcode has 8, 12, 13 or 14 digits.");
  },
);

it("names the check digit when any one digit is mistyped", () => {
  fc.assert(
    fc.property(fc.nat(12), fc.integer({ min: 1, max: 9 }), (place, slip) => {
      const digits = [..."4006381333931"].map(Number);
      digits[place] = (digits[place] + slip) % 10;
      expect(problemWith(digits.join(""))).toMatch(/check digit/);
    }),
  );
});

it("lets a food keep the irregular code that it came with", () => {
  expect(barcodeField("5000000000000").parse("5000000000000")).toBe("5000000000000");
});
