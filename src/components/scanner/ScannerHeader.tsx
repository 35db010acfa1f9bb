import { useNavigation } from "@react-navigation/native";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { PINNED_TEXT_SCALE } from "@/constants/theme";
import HeaderRow from "@/src/components/navigation/HeaderRow";
import AppText from "@/src/components/ui/AppText";
import IconButton from "@/src/components/ui/IconButton";
import { t } from "@/src/i18n";

type Props = { actions?: ReactNode };

export default function ScannerHeader({ actions }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderRow
      lead={
        <IconButton icon={XIcon} label={t("actions.close")} onPress={() => navigation.goBack()} />
      }
      actions={actions}
    >
      <AppText role="heading" variant="lead" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        {t("scanner.title")}
      </AppText>
    </HeaderRow>
  );
}
