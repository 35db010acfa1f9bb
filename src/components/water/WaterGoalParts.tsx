import type { ReactNode } from "react";
import type { Day } from "@/src/records/fields";

type Props = { day: Day };

export default function WaterGoalParts({ day }: Props): ReactNode {
  return null;
}
