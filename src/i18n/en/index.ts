import { account } from "./account";
import { activity } from "./activity";
import { addFood } from "./addFood";
import { common } from "./common";
import { data } from "./data";
import { diary } from "./diary";
import { everydayFoods } from "./everydayFoods";
import { foodEditor } from "./foodEditor";
import { goals } from "./goals";
import { packagedFoods } from "./packagedFoods";
import { progress } from "./progress";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { water } from "./water";

export const en = {
  ...account,
  ...activity,
  ...addFood,
  ...common,
  ...data,
  ...diary,
  ...everydayFoods,
  ...foodEditor,
  ...goals,
  ...packagedFoods,
  ...progress,
  ...reminders,
  ...settings,
  ...water,
};
