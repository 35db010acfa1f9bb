import type { ReactNode } from "react";

export default function HaveAccountButton(): ReactNode {
  return null;
}
