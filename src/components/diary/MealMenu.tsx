import { CalendarPlusIcon } from "phosphor-react-native/src/icons/CalendarPlus";
import { CookingPotIcon } from "phosphor-react-native/src/icons/CookingPot";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { useState, type ReactNode } from "react";
import Sheet from "@/src/components/layout/Sheet";
import IconButton from "@/src/components/ui/IconButton";
import LinkRow from "@/src/components/ui/LinkRow";
import RowGroup from "@/src/components/ui/RowGroup";
import { t } from "@/src/i18n";

export type MealMenuActions = {
  onCopyMeal: () => void;
  onCopyDay: () => void;
  onSaveAsRecipe: () => void;
};

type Props = MealMenuActions & { mealName: string };

export default function MealMenu({
  mealName,
  onCopyMeal,
  onCopyDay,
  onSaveAsRecipe,
}: Props): ReactNode {
  const [open, setOpen] = useState(false);

  const closeAnd = (action: () => void) => () => {
    setOpen(false);
    action();
  };

  return (
    <>
      <IconButton
        kind="quiet"
        icon={DotsThreeIcon}
        label={t("diary.mealMenu", { meal: mealName })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={mealName} onClose={() => setOpen(false)}>
          <RowGroup>
            <LinkRow icon={CopyIcon} title={t("copy.meal")} onPress={closeAnd(onCopyMeal)} />
            <LinkRow icon={CalendarPlusIcon} title={t("copy.day")} onPress={closeAnd(onCopyDay)} />
            <LinkRow
              icon={CookingPotIcon}
              title={t("recipe.fromMeal")}
              onPress={closeAnd(onSaveAsRecipe)}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
