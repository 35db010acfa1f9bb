import type { ReactNode } from "react";

export default function SessionNotice(): ReactNode {
  return null;
}
