import type { ReactNode } from "react";

export default function RestoreButton(): ReactNode {
  return null;
}
