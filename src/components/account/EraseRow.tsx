import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import LinkRow from "@/src/components/ui/LinkRow";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useConfirmErase } from "@/src/hooks/useAccount";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";

type Props = {
  title: string;
  /** Shown when erasing would lose nothing. */
  hint: string;
  pendingCount: number;
  erase: () => Promise<void>;
};

/** Erases the phone's diary, after saying how many changes exist nowhere else. */
export default function EraseRow({ title, hint, pendingCount, erase }: Props): ReactNode {
  const confirm = useConfirmErase();
  const amount = useFormats().figure(pendingCount);
  const consequence = pendingCount > 0 ? t("erase.loses", { count: pendingCount, amount }) : hint;

  async function askAndErase(): Promise<void> {
    if (await confirm(consequence)) await erase();
  }

  return (
    <LinkRow
      danger
      icon={TrashIcon}
      title={title}
      subtitle={consequence}
      onPress={() => reportFailure(askAndErase())}
    />
  );
}
