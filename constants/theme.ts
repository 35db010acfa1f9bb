export const colors = {
  page: "#0A0A0A",
  card: "#141414",
  inset: "#1E1E1E",
  border: "#2A2A2A",
  track: "#3A3A3A",
  scrim: "#000000B3",
  accent: "#A8E10C",
  onAccent: "#0A0A0A",
  text: "#F5F5F5",
  muted: "#A3A3A3",
  /** Only for deleting and for field errors. Going over a target is never this colour. */
  danger: "#FF3D00",
  protein: "#22C55E",
  carb: "#9D8BFF",
  fat: "#FFB020",
  water: "#60A5FA",
  waterDeep: "#2563EB",
} as const;

export type ColorName = keyof typeof colors;

export const macroColors = { proteinG: "protein", carbG: "carb", fatG: "fat" } as const;

export const fonts = {
  display: "BebasNeue_400Regular",
  body: "Inter_400Regular",
  strong: "Inter_600SemiBold",
  mono: "JetBrainsMono_500Medium",
} as const;

export const textStyles = {
  hero: { fontFamily: fonts.display, fontSize: 48, lineHeight: 54 },
  title: { fontFamily: fonts.display, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: fonts.display, fontSize: 24, lineHeight: 29, letterSpacing: 0.3 },
  lead: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.body, fontSize: 14, lineHeight: 20 },
  tiny: { fontFamily: fonts.body, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: fonts.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  amount: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20 },
  amountSmall: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textStyles;

/** Text that stays on screen grows only this much, which leaves room for what scrolls. */
export const PINNED_TEXT_SCALE = 1.3;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corners = { small: 8, control: 12, card: 16, round: 999 } as const;

/** The look of fields, chips and secondary buttons. */
export const insetSurface = {
  backgroundColor: colors.inset,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: corners.control,
} as const;

export const sizes = { touch: 44, control: 52, icon: 22, iconSmall: 16 } as const;
