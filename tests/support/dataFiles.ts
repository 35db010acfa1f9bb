import { readFileSync } from "node:fs";
import path from "node:path";
import { zipSync } from "fflate";

export const bytesOf = (text) => new TextEncoder().encode(text);

export const csv = (...lines) => `${lines.join("\n")}\n`;

export function zipOf(texts) {
  const files = Object.entries(texts).map(([name, text]) => [name, bytesOf(text)]);
  return zipSync(Object.fromEntries(files));
}

/** An export in format 1. It is never regenerated: every later release must restore it whole. */
export const formatOneExport = readFileSync(
  path.join(__dirname, "../fixtures/export-format-1.json"),
  "utf8",
);

export const myFitnessPalMeals = csv(
  "Date,Meal,Calories,Fat (g),Saturated Fat,Trans Fat,Sodium (mg),Carbohydrates (g),Fiber,Sugar,Protein (g),Note",
  "2027-01-06,Breakfast,380.5,9.4,2.0,0.0,210.0,61.0,7.0,12.0,14.2,",
  "2027-01-06,Dinner,1800.0,66.0,21.0,0.5,1950.0,210.5,11.0,30.0,84.0,",
);

export const cronometerServings = csv(
  "Day,Group,Food Name,Amount,Energy (kcal),Water (g),Net Carbs (g),Carbs (g),Added Sugars (g),Sugars (g),Fat (g),Protein (g)",
  '2027-01-05,"Lunch","Pear, Raw","1.00 medium - 3"" long",101.46,149.40,21.60,27.11,0.00,17.35,0.25,0.64',
);

export const cronometerSummary = csv(
  "Date,Energy (kcal),Carbs (g),Fat (g),Protein (g),Completed",
  "2027-01-04,1980.40,240.00,70.00,95.00,true",
  "2027-01-05,101.46,27.11,0.25,0.64,false",
);

export const loseItFoods = csv(
  "Date,Name,Icon,Type,Quantity,Units,Calories,Deleted,Fat (g),Protein (g),Carbohydrates (g),Sodium (mg)",
  "01/06/2027,Muesli,Cereal,Breakfast,1.5,Servings,310,0,6.50,10,52,n/a",
  '01/06/2027,"Lasagne, large",Pasta,Dinner,1.0,Each,"1,240",0,58,61,115,"2,100"',
  "01/07/2027,Toffee,Candy,Snacks,1.0,Each,45,1,2,0,7,20",
);

export const loseItWeights = csv(
  "Date,Weight,Last Updated,Deleted",
  "12/24/2026,165.0,2026-12-24T07:10:00+0000,false",
);
