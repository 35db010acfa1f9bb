import type { ReactNode } from "react";

export default function RemindersRow(): ReactNode {
  return null;
}
