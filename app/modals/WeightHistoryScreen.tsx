import type { ReactNode } from "react";

export default function WeightHistoryScreen(): ReactNode {
  return null;
}
