import type { ReactNode } from "react";
import Labelled from "@/src/components/form/Labelled";
import Columns from "@/src/components/layout/Columns";
import Segments from "@/src/components/ui/Segments";
import { labelStyles, type LabelStyle } from "@/src/features/foods/labelField";
import { t } from "@/src/i18n";
import type { BaseUnit } from "@/src/records/food";

type Props = { value: LabelStyle; unit: BaseUnit; onChange: (change: Partial<LabelStyle>) => void };

export default function LabelStyleSwitches({ value, unit, onChange }: Props): ReactNode {
  return (
    <>
      <Labelled label={t("foodEditor.basis")}>
        <Segments
          label={t("foodEditor.basis")}
          options={labelStyles.basis}
          nameOf={(basis) => t(`foodEditor.bases.${basis}`, { unit })}
          value={value.basis}
          onChange={(basis) => onChange({ basis })}
        />
      </Labelled>
      <Columns minWidth={132}>
        <Labelled label={t("foodEditor.energyIn")}>
          <Segments
            label={t("foodEditor.energyIn")}
            options={labelStyles.energy}
            nameOf={(energy) => energy}
            value={value.energy}
            onChange={(energy) => onChange({ energy })}
          />
        </Labelled>
        <Labelled label={t("foodEditor.mineral")}>
          <Segments
            label={t("foodEditor.mineral")}
            options={labelStyles.mineral}
            nameOf={(mineral) => t(`foodEditor.minerals.${mineral}`)}
            value={value.mineral}
            onChange={(mineral) => onChange({ mineral })}
          />
        </Labelled>
      </Columns>
    </>
  );
}
