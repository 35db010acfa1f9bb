import { stemsOf } from "@/src/features/foods/words";

/** USDA's word, and what people also type for it. These reach the foods that are not listed. */
const otherWords = new Map([
  ["beet", "beetroot"],
  ["boiled", "steamed"],
  ["broiled", "grilled"],
  ["candy", "sweets"],
  ["canned", "tinned"],
  ["chili", "chilli"],
  ["cooky", "biscuits"],
  ["doughnut", "donut"],
  ["dry", "dried powder"],
  ["eggplant", "aubergine"],
  ["ground", "minced"],
  ["lowfat", "low fat"],
  ["nonfat", "fat free skimmed"],
  ["raw", "fresh uncooked"],
  ["shrimp", "prawns"],
  ["soy", "soya"],
  ["soymilk", "soy soya milk"],
  ["uncooked", "dry raw"],
  ["yogurt", "yoghurt"],
  ["zucchini", "courgette"],
]);

export function otherWordsFor(description: string): string[] {
  return stemsOf(description).flatMap((stem) => otherWords.get(stem) ?? []);
}
