import type { ReactNode } from "react";

export default function DataSection(): ReactNode {
  return null;
}
