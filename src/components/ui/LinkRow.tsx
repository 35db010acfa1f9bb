import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { colors, sizes } from "@/constants/theme";
import RowContent, { type RowProps } from "./RowContent";
import Tappable from "./Tappable";

type Props = RowProps & { onPress: () => void };

export default function LinkRow({ onPress, ...row }: Props): ReactNode {
  return (
    <Tappable onPress={onPress}>
      <RowContent {...row}>
        <CaretRightIcon size={sizes.iconSmall} weight="bold" color={colors.muted} />
      </RowContent>
    </Tappable>
  );
}
