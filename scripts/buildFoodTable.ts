import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { FoodTable, PackedFoodTable } from "@/src/features/everydayFoods/foodTable";
import { indexFoods } from "@/src/features/foods/foodIndex";
import { readEverydayList } from "./foodTable/everydayList";
import { otherWordsFor } from "./foodTable/otherWords";
import { listedRow, unlistedRow } from "./foodTable/rows";
import { selectFoods } from "./foodTable/selection";
import { readUsdaFoods } from "./foodTable/usda";

const OUTPUT = path.join(__dirname, "../src/features/everydayFoods/generated/foodTable.json");

function buildTable(): FoodTable {
  const foods = readUsdaFoods();
  const list = readEverydayList();
  const listedIds = new Set(list.map(({ id }) => id));
  const listedRows = list.map((listed) => {
    const food = foods.find(({ id }) => id === listed.id);
    if (!food) throw new Error(`USDA has no food ${listed.id} (${listed.name})`);
    return listedRow(food, listed);
  });
  const unlisted = selectFoods(foods).filter(({ id }) => !listedIds.has(id));
  return {
    rows: [...listedRows, ...unlisted.map(unlistedRow)],
    names: list.map(({ name, otherNames }) => [name, ...otherNames]),
  };
}

function pack(table: FoodTable): PackedFoodTable {
  const texts = table.rows.map(([, description], position) =>
    [...(table.names[position] ?? []), description, ...otherWordsFor(description)].join(" "),
  );
  return { table: toAsciiJson(table), index: toAsciiJson(indexFoods(texts)) };
}

/** One accent in a string would make Hermes store all of it at two bytes a letter. */
function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

mkdirSync(path.dirname(OUTPUT), { recursive: true });
writeFileSync(OUTPUT, JSON.stringify(pack(buildTable())));
