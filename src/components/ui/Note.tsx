import type { ReactNode } from "react";
import AppText from "./AppText";

type Props = { children: string };

/** A quiet line of explanation. */
export default function Note({ children }: Props): ReactNode {
  return (
    <AppText variant="small" color="muted">
      {children}
    </AppText>
  );
}
