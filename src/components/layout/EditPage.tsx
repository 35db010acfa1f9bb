import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ComponentProps, ReactNode } from "react";
import IconButton from "@/src/components/ui/IconButton";
import FormPage from "./FormPage";

type Props = ComponentProps<typeof FormPage> & {
  deleteLabel: string;
  /** Left out while the thing is new. */
  onDelete: (() => void) | undefined;
};

/** A form for something that can also be deleted. That is in the header, clear of the keyboard. */
export default function EditPage({ deleteLabel, onDelete, actions, ...page }: Props): ReactNode {
  return (
    <FormPage
      {...page}
      actions={
        <>
          {actions}
          {onDelete && (
            <IconButton kind="danger" icon={TrashIcon} label={deleteLabel} onPress={onDelete} />
          )}
        </>
      }
    />
  );
}
