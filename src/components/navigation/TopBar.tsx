import { useNavigation } from "@react-navigation/native";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import type { ReactNode } from "react";
import { PINNED_TEXT_SCALE } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import IconButton from "@/src/components/ui/IconButton";
import { t } from "@/src/i18n";
import HeaderRow from "./HeaderRow";

type Props = {
  /** A text, or a control that takes its place. */
  title?: ReactNode;
  actions?: ReactNode;
};

/** The header of a screen that was opened from another. */
export default function TopBar({ title, actions }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderRow
      lead={
        <IconButton
          kind="primary"
          icon={CaretLeftIcon}
          label={t("actions.back")}
          onPress={() => navigation.goBack()}
        />
      }
      actions={actions}
    >
      {typeof title === "string" ? (
        <AppText
          role="heading"
          variant="lead"
          numberOfLines={2}
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        >
          {title}
        </AppText>
      ) : (
        title
      )}
    </HeaderRow>
  );
}
