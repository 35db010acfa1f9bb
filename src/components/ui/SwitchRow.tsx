import type { ReactNode } from "react";
import { Switch } from "react-native";
import { colors } from "@/constants/theme";
import RowContent, { type RowProps } from "./RowContent";

type Props = RowProps & { value: boolean; onChange: (on: boolean) => void; disabled?: boolean };

export default function SwitchRow({ value, onChange, disabled, ...row }: Props): ReactNode {
  return (
    <RowContent {...row}>
      <Switch
        aria-label={row.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: colors.accent, false: colors.track }}
        thumbColor={colors.text}
        ios_backgroundColor={colors.track}
      />
    </RowContent>
  );
}
