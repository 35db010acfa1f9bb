/** The prefix 952 is set aside for examples. */
export const sampleCodes = {
  known: "9520000000011",
  drink: "9520000000028",
  longName: "9520000000035",
  doubtful: "9520000000042",
  lacksCarbs: "9520000000059",
  preparedOnly: "9520000000066",
  unknown: "9520000000073",
};

export type SampleProduct = {
  code: string;
  product_name?: string;
  brands?: string;
  [field: string]: unknown;
};

/** Invented products, in the shape that Open Food Facts gives them. */
export const sampleProducts: SampleProduct[] = [
  {
    code: sampleCodes.known,
    product_name: "Jumbo oat flakes",
    brands: "Acme, Acme Foods",
    serving_quantity: "40",
    serving_quantity_unit: "g",
    nutriments: {
      "energy-kcal_100g": 370,
      proteins_100g: 13,
      carbohydrates_100g: 60,
      fat_100g: 7,
      fiber_100g: 10,
      sugars_100g: 1,
      "saturated-fat_100g": 1.2,
      sodium_100g: 0.04,
    },
  },
  {
    code: sampleCodes.drink,
    product_name: "Barista oat drink",
    brands: "Meadow",
    nutrition_data_per: "100ml",
    nutriments: { energy_100g: 247, proteins_100g: 1, carbohydrates_100g: 6.6, fat_100g: 3 },
  },
  {
    code: sampleCodes.longName,
    product_name:
      "Slow-baked &quot;Highland&quot; oat clusters with raspberries, almonds and dark chocolate",
    brands: "The Old Mill Wholefood Company of Inverness",
    nutriments: { energy_100g: 1880, proteins_100g: 9, carbohydrates_100g: 62, fat_100g: 17 },
  },
  {
    code: sampleCodes.doubtful,
    product_name: "Ginger oat biscuits",
    brands: "Acme",
    nutriments: { "energy-kcal_100g": 48, proteins_100g: 6, carbohydrates_100g: 68, fat_100g: 20 },
  },
  {
    code: sampleCodes.lacksCarbs,
    product_name: "Herb cream cheese",
    brands: "Meadow",
    nutriments: { "energy-kcal_100g": 240, proteins_100g: 6, fat_100g: 22 },
  },
  {
    code: sampleCodes.preparedOnly,
    product_name: "Instant cocoa",
    brands: "Acme",
    nutriments: { "energy-kcal_prepared_100g": 68, proteins_prepared_100g: 3.5 },
  },
];
