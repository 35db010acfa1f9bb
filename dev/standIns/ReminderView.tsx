import { colors, space } from "@/constants/theme";
import Spread from "@/src/components/layout/Spread";
import AppText from "@/src/components/ui/AppText";
import Button from "@/src/components/ui/Button";
import Card from "@/src/components/ui/Card";
import Note from "@/src/components/ui/Note";
import Tappable from "@/src/components/ui/Tappable";
import { t } from "@/src/i18n";
import { containerKinds } from "@/src/records/waterEntry";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import type { NotificationsStandIn } from "./notifications";

type Props = { notifications: NotificationsStandIn };

export default function ReminderView({ notifications }: Props): ReactNode {
  const reminder = useStore(notifications.showing);
  if (!reminder) return null;
  return (
    <Card style={styles.banner}>
      <Tappable onPress={() => notifications.respond()}>
        <AppText variant="strong">{reminder.title}</AppText>
        <Note>{reminder.body}</Note>
      </Tappable>
      <Spread>
        {containerKinds.map((kind) => (
          <Button
            key={kind}
            kind="quiet"
            label={t(`water.quickAdd.${kind}`)}
            onPress={() => notifications.respond(kind)}
          />
        ))}
        <Button kind="quiet" label="Clear" onPress={() => void notifications.dismissDelivered()} />
      </Spread>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: space.sm,
    left: space.sm,
    right: space.sm,
    gap: 0,
    paddingBottom: space.xs,
    backgroundColor: colors.border,
  },
});
