import { subDays } from "date-fns/subDays";
import { isLoggable, type Product, type ProductHit } from "@/src/features/foods/readProduct";
import type { FoodDraft } from "@/src/records/food";
import type { Database, Transaction } from "@/src/storage/database";
import { cacheFoods, pruneCachedFoods, readFoodsByCode } from "@/src/storage/foods";
import { readRecord, saveRecords, setDeleted } from "@/src/storage/records";
import { fetchHits, fetchProduct } from "./openFoodFacts/client";
import type { LookupDevice } from "./openFoodFacts/requests";

type Sources = { device: LookupDevice; database: Database };

const CACHE_DAYS = 30;

async function cacheProducts(database: Database, products: Product[]): Promise<void> {
  const foods = products.filter(isLoggable).map(({ food }) => food);
  const write = database.write(async (tx) => {
    await cacheFoods(tx, foods);
    await pruneCachedFoods(tx, subDays(tx.now, CACHE_DAYS));
  });
  // A full disk is no reason to withhold what was found.
  await write.catch(() => undefined);
}

export async function searchProducts(
  { device, database }: Sources,
  query: string,
): Promise<ProductHit[]> {
  const hits = await fetchHits(device, query);
  await cacheProducts(database, hits);
  return hits;
}

/** Looks on this phone, then online. Null means that neither knows the barcode; a failure throws. */
export async function lookUpBarcode(
  { device, database }: Sources,
  keys: string[],
): Promise<Product | null> {
  const [food] = await database.read((sql) => readFoodsByCode(sql, keys));
  if (food) return { food, problems: [] };
  const product = await fetchProduct(device, keys);
  if (product) await cacheProducts(database, [product]);
  return product;
}

/**
 * An own food takes over from a kept database food with its barcode, which Recent would otherwise
 * go on offering. It inherits that food's star and whether it counts as water.
 */
export async function saveOwnFood(tx: Transaction, food: FoodDraft): Promise<void> {
  await saveRecords(tx, "food", [food]);
  const sameCode = food.externalCode ? await readFoodsByCode(tx, [food.externalCode]) : [];
  const replaced = sameCode.find((other) => other.source === "database" && !other.cachedAt);
  if (!replaced) return;
  await setDeleted(tx, "food", [replaced.id], true);
  const choice = await readRecord(tx, "foodChoice", replaced.id);
  if (choice) await saveRecords(tx, "foodChoice", [{ ...choice, id: food.id }]);
}
