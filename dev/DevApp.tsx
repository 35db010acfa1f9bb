import App from "@/app/App";
import { colors } from "@/constants/theme";
import type { Device } from "@/src/ports/device";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import DevPanel from "./DevPanel";
import type { DevSwitch } from "./devSwitch";
import type { StandIns } from "./standIns";
import StandInViews from "./standIns/StandInViews";

type Props = { device: Device; switches: Record<string, DevSwitch>; standIns?: StandIns };

export default function DevApp({ device, switches, standIns }: Props): ReactNode {
  const [launches, setLaunches] = useState(0);
  return (
    <View style={styles.desk}>
      <View style={styles.phone}>
        <App key={launches} device={device} />
        {standIns && <StandInViews standIns={standIns} />}
        <DevPanel switches={switches} onRelaunch={() => setLaunches(launches + 1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: "center", backgroundColor: colors.inset },
  phone: {
    flex: 1,
    width: "100%",
    maxWidth: 480,
    overflow: "hidden",
    backgroundColor: colors.page,
  },
});
