import type { ReactNode } from "react";

export default function ProgressScreen(): ReactNode {
  return null;
}
