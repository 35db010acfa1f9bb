import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { colors, insetSurface, fonts, sizes, space } from "@/constants/theme";

export type TextBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
};

export default function TextBox({
  invalid,
  before,
  after,
  onFocus,
  onBlur,
  style,
  ...input
}: TextBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const [selection, setSelection] = useState<TextInputProps["selection"]>();
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setFocused(true);
          // iOS skips `selectTextOnFocus` on `autoFocus`, so typing 50 over 100 would give 10050.
          if (input.selectTextOnFocus && input.value)
            setSelection({ start: 0, end: input.value.length });
          onFocus?.(event);
        }}
        selection={selection}
        onSelectionChange={() => setSelection(undefined)}
        onChange={() => setSelection(undefined)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
        {...input}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    ...insetSurface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: 16,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
