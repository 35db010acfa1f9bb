import type { ReactNode } from "react";
import { View } from "react-native";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import Captioned from "@/src/components/ui/Captioned";
import Card from "@/src/components/ui/Card";
import { useFormats } from "@/src/hooks/useFormats";

type Props = { caption: string; counts: { label: string; count: number }[] };

/** Leaves out the zeros, and itself if there is nothing else. */
export default function CountList({ caption, counts }: Props): ReactNode {
  const formats = useFormats();
  const shown = counts.filter(({ count }) => count > 0);
  if (shown.length === 0) return null;
  return (
    <Captioned caption={caption}>
      <Card>
        {shown.map(({ label, count }) => (
          <View key={label} accessible aria-label={`${label}: ${count}`}>
            <Spread>
              <AppText>{label}</AppText>
              <AppText variant="amount">{formats.figure(count)}</AppText>
            </Spread>
          </View>
        ))}
      </Card>
    </Captioned>
  );
}
