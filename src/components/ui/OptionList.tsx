import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { colors, sizes } from "@/constants/theme";
import type { ChoiceProps } from "./choice";
import RowContent from "./RowContent";
import RowGroup from "./RowGroup";
import Tappable from "./Tappable";

type Props<Value> = ChoiceProps<Value> & { hintOf?: (option: Value) => string };

export default function OptionList<Value extends string>({
  label,
  options,
  nameOf,
  hintOf,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <Tappable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
          >
            <RowContent title={nameOf(option)} subtitle={hintOf?.(option)}>
              {option === value && (
                <CheckIcon size={sizes.icon} weight="bold" color={colors.accent} />
              )}
            </RowContent>
          </Tappable>
        ))}
      </RowGroup>
    </View>
  );
}
