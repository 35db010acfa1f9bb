import { useIsFocused } from "@react-navigation/native";
import { FlashlightIcon } from "phosphor-react-native/src/icons/Flashlight";
import { KeyboardIcon } from "phosphor-react-native/src/icons/Keyboard";
import { useState, type ReactNode } from "react";
import Page from "@/src/components/layout/Page";
import Button from "@/src/components/ui/Button";
import IconButton from "@/src/components/ui/IconButton";
import type { BarcodeLookup } from "@/src/hooks/useBarcodeLookup";
import { useRuntime } from "@/src/hooks/useRuntime";
import { t } from "@/src/i18n";
import ScannerHeader from "./ScannerHeader";
import Viewfinder from "./Viewfinder";

type Props = {
  lookup: BarcodeLookup;
  /** False while the system is still asking. */
  allowed: boolean;
  onFailure: () => void;
  onType: () => void;
};

export default function CameraPage({ lookup, allowed, onFailure, onType }: Props): ReactNode {
  const { camera, haptics } = useRuntime().device;
  const focused = useIsFocused();
  const [torch, setTorch] = useState(false);

  function scan(code: string, format?: string): void {
    const started = lookup.start(code, format);
    if (started) haptics.tick();
  }

  const torchButton = (
    <IconButton
      kind={torch ? "primary" : "secondary"}
      icon={FlashlightIcon}
      filled={torch}
      label={t(torch ? "scanner.torchOff" : "scanner.torchOn")}
      onPress={() => setTorch(!torch)}
    />
  );

  return (
    <Page
      scrolls={false}
      header={<ScannerHeader actions={torchButton} />}
      footer={
        <Button
          kind="secondary"
          icon={KeyboardIcon}
          label={t("scanner.enterBarcode")}
          onPress={onType}
        />
      }
    >
      {allowed && focused && <camera.Preview torch={torch} onScan={scan} onFailure={onFailure} />}
      <Viewfinder busy={lookup.busy} />
    </Page>
  );
}
