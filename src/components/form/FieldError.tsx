import type { ReactNode } from "react";
import AppText from "@/src/components/ui/AppText";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";

type Props = { message: string | undefined };

export default function FieldError({ message }: Props): ReactNode {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="small" color="danger">
      {message}
    </AppText>
  ) : null;
}
