import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import AppText from "./AppText";
import Card from "./Card";
import Note from "./Note";

type Props = { title: string; message: string; children?: ReactNode };

/** Says why something on the screen is not working. Its children are the ways to mend it. */
export default function ProblemCard({ title, message, children }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Card>
      <View>
        <AppText role="alert" variant="strong">
          {title}
        </AppText>
        <Note>{message}</Note>
      </View>
      {children}
    </Card>
  );
}
