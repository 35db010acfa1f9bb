export const OPEN_FOOD_FACTS_SITE = "https://world.openfoodfacts.org";
