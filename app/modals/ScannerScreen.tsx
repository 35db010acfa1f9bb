import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import CameraPage from "@/src/components/scanner/CameraPage";
import MissPage from "@/src/components/scanner/MissPage";
import TypingPage from "@/src/components/scanner/TypingPage";
import { barcodeForm, barcodeKey } from "@/src/features/foods/barcode";
import { offerOf, type FoodDestination } from "@/src/features/foods/foodOffer";
import type { Problem } from "@/src/features/foods/productProblems";
import { isLoggable, type PartialFood, type Product } from "@/src/features/foods/readProduct";
import { useBarcodeLookup } from "@/src/hooks/useBarcodeLookup";
import { useCameraAccess } from "@/src/hooks/useCameraAccess";
import { useModelForm } from "@/src/hooks/useModelForm";

type Props = StaticScreenProps<{ slot: FoodDestination }>;

export default function ScannerScreen({ route }: Props): ReactNode {
  const { slot } = route.params;
  const navigation = useNavigation();
  const { access, reportBroken } = useCameraAccess();
  const [typing, setTyping] = useState(false);
  // Held here, so that the digits are still there after a lookup that found nothing.
  const form = useModelForm(barcodeForm);

  function edit(start: PartialFood, problems?: Problem[]): void {
    navigation.dispatch(StackActions.replace("FoodEditor", { start, problems, slot }));
  }

  function open(product: Product): void {
    if (!isLoggable(product)) return edit(product.food, product.problems);
    navigation.dispatch(StackActions.replace("Portion", { offer: offerOf(product.food), slot }));
  }

  const lookup = useBarcodeLookup(open);
  const { miss } = lookup;
  const obstacle = access === "denied" || access === "broken" ? access : undefined;

  if (miss) {
    const externalCode = barcodeKey(miss.code);
    return <MissPage miss={miss} lookup={lookup} onCreate={() => edit({ externalCode })} />;
  }
  if (typing || obstacle) {
    return (
      <TypingPage
        form={form}
        lookup={lookup}
        obstacle={obstacle}
        onUseCamera={() => setTyping(false)}
      />
    );
  }
  return (
    <CameraPage
      lookup={lookup}
      allowed={access === "allowed"}
      onFailure={reportBroken}
      onType={() => setTyping(true)}
    />
  );
}
