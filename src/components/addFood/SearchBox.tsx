import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, space } from "@/constants/theme";
import IconButton from "@/src/components/ui/IconButton";
import TextBox from "@/src/components/ui/TextBox";
import { t } from "@/src/i18n";

type Props = { query: string; onChange: (query: string) => void; onSubmit?: () => void };

export default function SearchBox({ query, onChange, onSubmit }: Props): ReactNode {
  return (
    <TextBox
      role="searchbox"
      aria-label={t("addFood.search")}
      placeholder={t("addFood.searchHint")}
      value={query}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      autoFocus
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      before={<MagnifyingGlassIcon size={20} color={colors.muted} />}
      after={
        query !== "" && (
          <IconButton
            kind="quiet"
            icon={XIcon}
            label={t("addFood.clearSearch")}
            onPress={() => onChange("")}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -space.md },
});
