import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import TextField from "@/src/components/form/TextField";
import Page from "@/src/components/layout/Page";
import Button from "@/src/components/ui/Button";
import Note from "@/src/components/ui/Note";
import ProblemCard from "@/src/components/ui/ProblemCard";
import type { TypedBarcode } from "@/src/features/foods/barcode";
import type { BarcodeLookup } from "@/src/hooks/useBarcodeLookup";
import { useRuntime } from "@/src/hooks/useRuntime";
import { t } from "@/src/i18n";
import ScannerHeader from "./ScannerHeader";

type Props = {
  form: UseFormReturn<TypedBarcode, unknown, TypedBarcode>;
  lookup: BarcodeLookup;
  /** Why the camera cannot be used, if it cannot. */
  obstacle: "denied" | "broken" | undefined;
  onUseCamera: () => void;
};

export default function TypingPage({ form, lookup, obstacle, onUseCamera }: Props): ReactNode {
  const { links } = useRuntime().device;
  const submit = (): void => void form.handleSubmit(({ code }) => lookup.start(code))();
  return (
    <Page
      header={<ScannerHeader />}
      footer={<Button label={t("scanner.lookUp")} busy={lookup.busy} onPress={submit} />}
    >
      {obstacle && (
        <ProblemCard
          title={t(`scanner.${obstacle}.title`)}
          message={t(`scanner.${obstacle}.message`)}
        >
          {obstacle === "denied" && (
            <Button
              kind="secondary"
              label={t("scanner.openSettings")}
              onPress={links.openSettings}
            />
          )}
        </ProblemCard>
      )}
      <TextField
        control={form.control}
        name="code"
        label={t("barcode.label")}
        inputMode="numeric"
        autoFocus={!obstacle}
        onSubmitEditing={submit}
      />
      <Note>{t("barcode.hint")}</Note>
      {!obstacle && <Button kind="quiet" label={t("scanner.useCamera")} onPress={onUseCamera} />}
    </Page>
  );
}
