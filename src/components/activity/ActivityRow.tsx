import type { ReactNode } from "react";

export default function ActivityRow(): ReactNode {
  return null;
}
