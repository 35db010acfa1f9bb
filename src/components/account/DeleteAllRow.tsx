import type { ReactNode } from "react";

export default function DeleteAllRow(): ReactNode {
  return null;
}
