import type { ReactNode } from "react";

export default function AboutRow(): ReactNode {
  return null;
}
