import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { entryName } from "@/src/features/diary/entries";
import { ingredientOf } from "@/src/features/recipes/recipeFood";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useLogging } from "@/src/hooks/useLogging";
import { useRecordActions } from "@/src/hooks/useRecordActions";
import type { Day } from "@/src/records/fields";
import type { FoodEntry, Meal } from "@/src/records/foodEntry";
import MealCard from "./MealCard";

type Props = { date: Day; meal: Meal; dayEntries: FoodEntry[]; lastMeals: FoodEntry[] };

/** Ties a meal's card to the diary and to the screens that it opens. */
export default function MealSection({ date, meal, dayEntries, lastMeals }: Props): ReactNode {
  const navigation = useNavigation();
  const { remove } = useRecordActions("foodEntry");
  const { repeatMeal } = useLogging();
  const slot = { date, meal };
  const entries = dayEntries.filter((entry) => entry.meal === meal);
  const lastTime = lastMeals.filter((entry) => entry.meal === meal);
  return (
    <MealCard
      meal={meal}
      entries={entries}
      lastTime={lastTime}
      onAdd={() => navigation.navigate("AddFood", { slot })}
      onOpen={(entry) => navigation.navigate("EntryEdit", { entry })}
      onDelete={(entry) => reportFailure(remove(entry.id, entryName(entry)))}
      onRepeat={() => reportFailure(repeatMeal(lastTime, slot))}
      onCopyMeal={() => navigation.navigate("Copy", { what: "meal", from: slot, entries })}
      onCopyDay={() =>
        navigation.navigate("Copy", { what: "day", from: slot, entries: dayEntries })
      }
      onSaveAsRecipe={() =>
        navigation.navigate("RecipeEditor", {
          name: "",
          recipe: { ingredients: entries.map(ingredientOf), servings: 1 },
          slot,
          alreadyLogged: true,
        })
      }
    />
  );
}
