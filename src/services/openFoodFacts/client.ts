import { OPEN_FOOD_FACTS_SITE } from "@/src/config/sources";
import { fieldsOf, numberOf } from "@/src/features/foods/productFields";
import { readProduct, type Product, type ProductHit } from "@/src/features/foods/readProduct";
import { consultProvider, LookupError, type Ask, type LookupDevice } from "./requests";

const NEWER_SEARCH = "https://search.openfoodfacts.org/search";
const PAGE_SIZE = "20";
const TOO_MANY_REQUESTS = 429;

function wantedFields(language: string): string {
  return [
    `code,product_name,product_name_${language},product_name_en,generic_name,brands`,
    "quantity,product_quantity,product_quantity_unit",
    "serving_size,serving_quantity,serving_quantity_unit",
    "nutrition_data_per,no_nutrition_data,nutriments",
  ].join(",");
}

/** The product filed under the first key that has one, or null if the provider says that none has. */
export function fetchProduct(device: LookupDevice, keys: string[]): Promise<Product | null> {
  const { language } = device.region;
  return consultProvider(device, async (ask) => {
    for (const code of keys) {
      const { json } = await ask("product", `${OPEN_FOOD_FACTS_SITE}/api/v2/product/${code}.json`, {
        fields: wantedFields(language),
      });
      // Only the body tells an unknown product from a missing page: both can be a 404.
      if (json.status === 1) return readProduct({ ...fieldsOf(json.product), code }, language);
      if (json.status !== 0) throw new LookupError("unreachable");
    }
    return null;
  });
}

export function fetchHits(device: LookupDevice, query: string): Promise<ProductHit[]> {
  const { language } = device.region;
  return consultProvider(device, async (ask) => {
    const { status, json } = await ask("search", `${OPEN_FOOD_FACTS_SITE}/cgi/search.pl`, {
      search_terms: query,
      search_simple: "1",
      json: "1",
      page_size: PAGE_SIZE,
      fields: wantedFields(language),
    });
    // A search that broke down can still answer 200 with an empty list, but then has no count.
    if (status === 200 && numberOf(json.count) !== undefined && Array.isArray(json.products))
      return readHits(json.products, language, { unread: false });
    if (status === TOO_MANY_REQUESTS) throw new LookupError("unreachable");
    return askNewerSearch(ask, query, language);
  });
}

/** The main search turns many anonymous requests away. This one's records are not complete. */
async function askNewerSearch(ask: Ask, query: string, language: string): Promise<ProductHit[]> {
  const { status, json } = await ask("search", NEWER_SEARCH, {
    // It reads punctuation, AND, OR and NOT as Lucene's operators.
    q: query
      .toLowerCase()
      .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
      .trim(),
    langs: [...new Set([language, "en"])].join(","),
    page_size: PAGE_SIZE,
    fields: "code,product_name,brands",
  });
  if (status !== 200 || json.timed_out || !Array.isArray(json.hits))
    throw new LookupError("unreachable");
  return readHits(json.hits, language, { unread: true });
}

/** One hit a barcode. A record with no barcode or no name cannot be listed. */
function readHits(
  records: unknown[],
  language: string,
  { unread }: Pick<ProductHit, "unread">,
): ProductHit[] {
  const hits = new Map<string, ProductHit>();
  for (const record of records) {
    const product = readProduct(record, language);
    const { externalCode: code, name } = product.food;
    if (code && name && !hits.has(code)) hits.set(code, { ...product, code, unread });
  }
  return [...hits.values()];
}
