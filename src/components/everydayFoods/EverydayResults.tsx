import type { ReactNode } from "react";
import type { ResultsProps } from "@/src/components/addFood/resultsProps";

/** `children` is the online section. */
type Props = ResultsProps & { children: ReactNode };

export default function EverydayResults({ children }: Props): ReactNode {
  return children;
}
