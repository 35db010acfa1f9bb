import { colors, space } from "@/constants/theme";
import AppText from "@/src/components/ui/AppText";
import Button from "@/src/components/ui/Button";
import Card from "@/src/components/ui/Card";
import Note from "@/src/components/ui/Note";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { DialogsStandIn } from "./dialogs";

type Props = { dialogs: DialogsStandIn };

export default function DialogView({ dialogs }: Props): ReactNode {
  const dialog = useStore(dialogs.open);
  if (!dialog) return null;
  return (
    <View role="alertdialog" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Card>
        <AppText variant="lead">{dialog.title}</AppText>
        <Note>{dialog.message}</Note>
        <Button kind="secondary" label={dialog.cancelLabel} onPress={() => dialog.answer(false)} />
        <Button kind="danger" label={dialog.confirmLabel} onPress={() => dialog.answer(true)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: "center", padding: space.xl, backgroundColor: colors.scrim },
});
