import type { ReactNode } from "react";
import { useController, type FieldPath, type FieldValues } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space, type ColorName } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import RangeSlider from "@/src/components/ui/RangeSlider";
import TextBox from "@/src/components/ui/TextBox";
import { figureOr, type FigureRule } from "@/src/features/forms/readFigure";
import { useFormats } from "@/src/hooks/useFormats";
import { t } from "@/src/i18n";
import FieldError from "./FieldError";
import type { FieldProps } from "./fieldProps";
import { figureBox } from "./figureBox";

type Props<Typed extends FieldValues, Result> = FieldProps<Typed, Result> & {
  label: string;
  hint?: string;
  rule: FigureRule;
  step: number;
  color?: ColorName;
  /** Fields whose errors depend on this one. */
  checkedWith?: FieldPath<Typed>;
};

const BOX_WIDTH = 116;

/** A figure that can be typed or slid to. */
export default function SliderField<Typed extends FieldValues, Result>({
  control,
  name,
  label,
  hint,
  rule,
  step,
  color,
  checkedWith,
}: Props<Typed, Result>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: checkedWith } });
  const formats = useFormats();
  const { fontScale } = useWindowDimensions();
  return (
    <View>
      <View style={styles.line}>
        <View style={styles.texts}>
          <AppText variant="strong" aria-hidden>
            {label}
          </AppText>
          {hint ? (
            <AppText variant="amount" color="muted">
              {hint}
            </AppText>
          ) : null}
        </View>
        <View style={{ width: BOX_WIDTH * Math.min(fontScale, 2) }}>
          <TextBox
            {...figureBox(rule.measure.unit)}
            ref={ref}
            aria-label={label}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            invalid={Boolean(error)}
          />
        </View>
      </View>
      <RangeSlider
        label={t("form.slider", { label })}
        range={rule.range}
        step={step}
        color={color}
        value={figureOr(rule.range.min, value, rule, formats)}
        onChange={(slid) => onChange(formats.figure(slid, rule.measure))}
      />
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
});
