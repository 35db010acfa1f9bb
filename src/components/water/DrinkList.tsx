import { DropIcon } from "phosphor-react-native/src/icons/Drop";
import type { ReactNode } from "react";
import DeletableRow from "@/src/components/ui/DeletableRow";
import EmptyState from "@/src/components/ui/EmptyState";
import RowGroup from "@/src/components/ui/RowGroup";
import type { Drink } from "@/src/features/water/drinks";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";

type Props = { drinks: Drink[]; onOpen: (drink: Drink) => void; onDelete: (drink: Drink) => void };

export default function DrinkList({ drinks, onOpen, onDelete }: Props): ReactNode {
  const formats = useFormats();
  return (
    <RowGroup caption={t("water.drinks")}>
      {drinks.length === 0 && (
        <EmptyState icon={DropIcon} title={t("water.noDrinks")} message={t("water.noDrinksHint")} />
      )}
      {drinks.map((drink) => (
        <DeletableRow
          key={drink.record.id}
          title={drink.name}
          detail={formats.time(new Date(drink.time))}
          figure={formats.amount(drink.ml, formats.volume)}
          onPress={() => onOpen(drink)}
          onDelete={() => onDelete(drink)}
        />
      ))}
    </RowGroup>
  );
}
