/** Each unit of a typed meal, with the other ways that people write it. */
const spellings: Record<string, string[]> = {
  g: ["gr", "gm", "gram", "gramme"],
  kg: ["kilo", "kilogram"],
  oz: ["ounce"],
  lb: ["pound"],
  ml: ["millilitre", "milliliter"],
  cl: [],
  l: ["litre", "liter"],
  "fl oz": ["floz", "fl. oz", "fluid ounce"],
  pint: [],
  cup: [],
  tbsp: ["tbs", "tablespoon"],
  tsp: ["teaspoon"],
  slice: ["rasher"],
  piece: ["pc"],
  serving: ["portion"],
  can: ["tin"],
  pot: ["tub", "container"],
  bag: ["packet", "pack"],
  bar: [],
  bottle: [],
  bowl: [],
  clove: [],
  fillet: [],
  glass: ["glasses"],
  handful: [],
  mug: [],
  pat: ["knob"],
  pinch: ["pinches"],
  plate: [],
  scoop: [],
  shot: [],
  splash: ["splashes"],
  spoon: ["spoonful"],
  square: [],
  stick: ["stalk"],
  wedge: [],
  small: [],
  medium: [],
  large: ["big"],
  "extra large": ["xl"],
};

const unitsBySpelling = new Map(
  Object.entries(spellings).flatMap(([unit, others]) =>
    [unit, ...others].flatMap((one) => [one, `${one}s`]).map((written) => [written, unit]),
  ),
);

export const sizeWords = ["small", "medium", "large", "extra large"];

/** Matches any unit, the longest spelling first. */
export const UNIT_PATTERN = [...unitsBySpelling.keys()]
  .sort((a, b) => b.length - a.length)
  .join("|")
  .replaceAll(".", "\\.");

/** "Tablespoons" gives `tbsp`. Any other word comes back in lower case. */
export function unitWritten(text: string): string {
  const written = text.toLowerCase();
  return unitsBySpelling.get(written) ?? written;
}
