import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { FoodDestination } from "@/src/features/foods/foodOffer";

type Props = StaticScreenProps<{ slot: FoodDestination }>;

export default function ScannerScreen({ route }: Props): ReactNode {
  return null;
}
