import type { ReactNode } from "react";
import { macroColors } from "@/constants/theme";
import Ring from "@/src/components/ui/Ring";
import { macroPercents } from "@/src/features/goals/macros";
import { macroKeys, type Nutrients } from "@/src/records/nutrients";

type Props = { nutrients: Nutrients; size: number; thickness: number; children?: ReactNode };

export default function MacroDoughnut({ nutrients, ...ring }: Props): ReactNode {
  const percents = macroPercents(nutrients);
  return (
    <Ring
      {...ring}
      arcs={macroKeys.map((key) => ({ share: percents[key] / 100, color: macroColors[key] }))}
    />
  );
}
