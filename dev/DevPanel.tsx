import { colors, corners, space } from "@/constants/theme";
import Button from "@/src/components/ui/Button";
import RowGroup from "@/src/components/ui/RowGroup";
import { useState, type ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import type { DevSwitch } from "./devSwitch";
import DevSwitchRow from "./DevSwitchRow";

type Props = { switches: Record<string, DevSwitch>; onRelaunch: () => void };

/** Opens from a slim handle in the right gutter, where it covers nothing of the app. */
export default function DevPanel({ switches, onRelaunch }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const { sample, ...others } = switches;

  function relaunch(): void {
    setOpen(false);
    onRelaunch();
  }

  function loadSample(): void {
    sample?.set(true);
    relaunch();
  }

  if (!open) {
    return (
      <Pressable
        testID="dev-handle"
        role="button"
        aria-label="Developer tools"
        hitSlop={{ left: 10 }}
        onPress={() => setOpen(true)}
        style={styles.handle}
      />
    );
  }
  return (
    <Modal onRequestClose={() => setOpen(false)}>
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        <Button label="Back to the app" onPress={() => setOpen(false)} />
        <Button kind="secondary" label="Load a sample diary of 90 days" onPress={loadSample} />
        <Button kind="secondary" label="Relaunch the app" onPress={relaunch} />
        <RowGroup caption="Switches">
          {Object.entries(others).map(([name, devSwitch]) => (
            <DevSwitchRow key={name} name={name} devSwitch={devSwitch} />
          ))}
        </RowGroup>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    right: 0,
    top: "45%",
    width: 6,
    height: 56,
    backgroundColor: colors.track,
    borderTopLeftRadius: corners.small,
    borderBottomLeftRadius: corners.small,
  },
  page: { backgroundColor: colors.page },
  content: {
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    gap: space.sm,
    padding: space.lg,
    paddingVertical: 56,
  },
});
