import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactNode } from "react";
import type { ResultsProps } from "@/src/components/addFood/resultsProps";
import Button from "@/src/components/ui/Button";
import { useEverydayFoods } from "@/src/hooks/useEverydayFoods";
import { t } from "@/src/i18n";
import EverydayRows from "./EverydayRows";

/** `children` is the online section. */
type Props = ResultsProps & { children: ReactNode };

export default function EverydayResults({ children, ...results }: Props): ReactNode {
  const { status, showOffline } = useEverydayFoods();
  return (
    <>
      {status === "shown" && <EverydayRows {...results} />}
      {children}
      {status === "offered" && (
        <Button
          kind="secondary"
          icon={MagnifyingGlassIcon}
          label={t("everydayFoods.searchOffline")}
          onPress={showOffline}
        />
      )}
    </>
  );
}
