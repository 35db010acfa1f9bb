import { GlobeIcon } from "phosphor-react-native/src/icons/Globe";
import type { ReactNode } from "react";
import Button from "@/src/components/ui/Button";
import Note from "@/src/components/ui/Note";
import ProblemCard from "@/src/components/ui/ProblemCard";
import type { OnlineSearch } from "@/src/hooks/useOnlineSearch";
import { t } from "@/src/i18n";
import BusyLine from "./BusyLine";

type Props = { status: OnlineSearch["status"]; onSearch: () => void };

/** Says why the online search has no rows to show. */
export default function SearchStatus({ status, onSearch }: Props): ReactNode {
  switch (status) {
    case "searching":
      return <BusyLine>{t("packagedFoods.searching")}</BusyLine>;
    case "done":
      return <Note>{t("packagedFoods.nothingFound")}</Note>;
    case "offline":
      return <Note>{t("lookup.offline.title")}</Note>;
    case "held":
      return (
        <Button
          kind="secondary"
          icon={GlobeIcon}
          label={t("packagedFoods.searchOnline")}
          onPress={onSearch}
        />
      );
    case "overBudget":
    case "unreachable":
      return (
        <ProblemCard title={t(`lookup.${status}.title`)} message={t(`lookup.${status}.message`)}>
          <Button kind="secondary" label={t("actions.retry")} onPress={onSearch} />
        </ProblemCard>
      );
  }
}
