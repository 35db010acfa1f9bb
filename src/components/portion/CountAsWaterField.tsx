import { DropIcon } from "phosphor-react-native/src/icons/Drop";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import RowGroup from "@/src/components/ui/RowGroup";
import SwitchRow from "@/src/components/ui/SwitchRow";
import type { PortionChoice, TypedPortion } from "@/src/features/diary/portionForm";
import { t } from "@/src/i18n";

type Props = { control: Control<TypedPortion, unknown, PortionChoice> };

export default function CountAsWaterField({ control }: Props): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name: "countsAsWater" });
  return (
    <RowGroup>
      <SwitchRow
        icon={DropIcon}
        title={t("portion.countAsWater")}
        value={Boolean(value)}
        onChange={onChange}
      />
    </RowGroup>
  );
}
