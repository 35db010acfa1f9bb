import type { ReactNode } from "react";

export default function ProviderCredit(): ReactNode {
  return null;
}
