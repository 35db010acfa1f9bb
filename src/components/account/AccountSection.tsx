import type { ReactNode } from "react";

export default function AccountSection(): ReactNode {
  return null;
}
