import type { ReactNode } from "react";
import Segments from "@/src/components/ui/Segments";
import { t } from "@/src/i18n";
import { unitSystems, type UnitSystem } from "@/src/records/profile";

type Props = { value: UnitSystem; onChange: (units: UnitSystem) => void };

export default function UnitsSwitch(choice: Props): ReactNode {
  return (
    <Segments
      {...choice}
      label={t("settings.units")}
      options={unitSystems}
      nameOf={(units) => t(`settings.unitSystems.${units}`)}
    />
  );
}
