import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";

type Props = { name: string; figure: string; color?: ColorName };

export default function ActivityFigure({ name, figure, color }: Props): ReactNode {
  return (
    <View accessible aria-label={`${name}, ${figure}`}>
      <AppText variant="hero" color={color} centered>
        {figure}
      </AppText>
      <AppText variant="caption" color="muted" centered>
        {name}
      </AppText>
    </View>
  );
}
