import { amountSchema } from "@/src/records/fields";
import { baseUnits, foodSchema, type BaseUnit, type FoodDraft } from "@/src/records/food";
import { maxLength } from "@/src/records/limits";
import type { Per100 } from "@/src/records/nutrients";
import { barcodeKey } from "./barcode";
import { fieldsOf, numberOf, textOf, type Fields } from "./productFields";
import { readLabel } from "./productLabel";
import { problemsOf, type Problem } from "./productProblems";

/** A food as far as it is known. */
export type PartialFood = Partial<Omit<FoodDraft, "per100">> & { per100?: Partial<Per100> };

export type Product = { food: PartialFood; problems: Problem[] };

/** A product that a search found. Of an `unread` one, the search gave only the name and brand. */
export type ProductHit = Product & { code: string; unread: boolean };

export function isLoggable(product: Product): product is Product & { food: FoodDraft } {
  return product.problems.length === 0 && product.food.id !== undefined;
}

/** Reads an Open Food Facts record. It takes any JSON, and fills no gap with a guess. */
export function readProduct(raw: unknown, language: string): Product {
  const record = fieldsOf(raw);
  const externalCode = keyOf(record.code);
  const brand = brandOf(record.brands);
  const name = nameOf(record, language) ?? brand;
  const serving = servingOf(record);
  const baseUnit = baseUnitOf(record, serving?.unit);
  // A serving in grams says nothing about a food in millilitres.
  const servingSize = serving?.unit === baseUnit ? serving.size : undefined;
  const nutriments = record.no_nutrition_data === "on" ? {} : fieldsOf(record.nutriments);
  const label = readLabel(nutriments, servingSize);
  return {
    food: {
      // Derived, so that every phone gives a product the same id.
      id: externalCode && `off-${externalCode}`,
      source: "database",
      externalCode,
      name,
      brand,
      per100: label.per100,
      baseUnit,
      servingSize,
      portions: [],
    },
    problems: name ? problemsOf(label) : [{ kind: "noName" }, ...problemsOf(label)],
  };
}

function keyOf(code: unknown): string | undefined {
  const digits = typeof code === "number" ? String(code) : textOf(code);
  if (!digits || /\D/.test(digits)) return undefined;
  return foodSchema.shape.externalCode.safeParse(barcodeKey(digits)).data;
}

function nameOf(record: Fields, language: string): string | undefined {
  return [`product_name_${language}`, "product_name", "product_name_en", "generic_name"]
    .map((field) => textOf(record[field]))
    .find((name) => name !== undefined)
    ?.slice(0, maxLength.name);
}

/** The first of `Acme, Acme Foods`, or of tags such as `xx:acme`. */
function brandOf(brands: unknown): string | undefined {
  const first = Array.isArray(brands)
    ? textOf(brands[0])?.replace(/^[a-z]{2}:/, "")
    : textOf(brands)?.split(",")[0];
  return textOf(first)?.slice(0, maxLength.brand);
}

function servingOf(record: Fields): { size: number; unit?: BaseUnit } | undefined {
  const size = amountSchema.safeParse(numberOf(record.serving_quantity)).data;
  const unit = unitNamed(record.serving_quantity_unit) ?? unitIn(record.serving_size);
  return size === undefined ? undefined : { size, unit };
}

/** `nutrition_data_per: "100g"` proves nothing: it long stood for 100 ml as well. */
function baseUnitOf(record: Fields, servingUnit: BaseUnit | undefined): BaseUnit {
  if (record.nutrition_data_per === "100ml") return "ml";
  // These figures were scaled up from a serving, so they have its unit, whatever the pack's is.
  if (record.nutrition_data_per === "serving" && servingUnit) return servingUnit;
  const packIsUnsized = numberOf(record.product_quantity) === 0;
  const packUnit = packIsUnsized ? undefined : unitNamed(record.product_quantity_unit);
  return packUnit ?? servingUnit ?? unitIn(record.quantity) ?? "g";
}

function unitNamed(name: unknown): BaseUnit | undefined {
  return baseUnits.find((unit) => unit === name);
}

/** The unit of a text such as `6 x 33 cl` or `1 bar (40 g)`. */
function unitIn(quantity: unknown): BaseUnit | undefined {
  const text = textOf(quantity) ?? "";
  if (/\d ?([mcd]?l|lit(re|er|ro)s?|fl\.? ?oz)(?!\p{L})/iu.test(text)) return "ml";
  if (/\d ?(k?g|gr|gram(me)?s?|oz)(?!\p{L})/iu.test(text)) return "g";
  return undefined;
}
