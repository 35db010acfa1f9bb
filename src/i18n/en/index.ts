import { addFood } from "./addFood";
import { common } from "./common";
import { diary } from "./diary";
import { foodEditor } from "./foodEditor";
import { goals } from "./goals";
import { progress } from "./progress";
import { settings } from "./settings";
import { water } from "./water";

export const en = {
  ...addFood,
  ...common,
  ...diary,
  ...foodEditor,
  ...goals,
  ...progress,
  ...settings,
  ...water,
};
