import type { ReactNode } from "react";
import type { ResultsProps } from "@/src/components/addFood/resultsProps";
import type { OnlineSearch } from "@/src/hooks/useOnlineSearch";

type Props = ResultsProps & { search: OnlineSearch };

export default function OnlineResults(props: Props): ReactNode {
  return null;
}
