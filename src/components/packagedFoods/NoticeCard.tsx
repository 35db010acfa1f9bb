import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import Note from "@/src/components/ui/Note";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";

type Props = { title: string; message: string; children?: ReactNode };

/** Says what is in the way, above whatever helps. */
export default function NoticeCard({ title, message, children }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Card>
      <View>
        <AppText variant="strong">{title}</AppText>
        <Note>{message}</Note>
      </View>
      {children}
    </Card>
  );
}
