import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { FileRefusal, MAX_FILE_BYTES, tooLarge } from "@/src/features/files/refusal";
import { t } from "@/src/i18n";
import type { PickedFile } from "@/src/ports/files";
import { letScreenDraw, type OnProgress } from "@/src/services/batches";
import { hideToast, showToast } from "@/src/stores/toastStore";
import { useOneAtATime } from "./useOneAtATime";
import { useIsSetUp } from "./useProfile";
import { useRuntime } from "./useRuntime";

/** `share` runs from 0 to 1. */
export type FileWork = { step: "reading" | "saving"; share: number };

export type FileIntake<Preview> = {
  preview?: Preview;
  /** Why the file that was chosen last cannot be used. */
  problem?: string;
  work?: FileWork;
  choose: () => void;
  /** Replaces the preview, as an answer to a question does. */
  revise: (read: () => Promise<Preview>) => void;
  confirm: () => void;
};

type Steps<Preview> = {
  read: (file: PickedFile, onProgress: OnProgress) => Promise<Preview>;
  /** Resolves to the text of the closing toast. */
  save: (preview: Preview, onProgress: OnProgress) => Promise<string>;
};

/** A screen that takes in a file: choose it, see what it holds, save it and leave. */
export function useFileIntake<Preview>(steps: Steps<Preview>): FileIntake<Preview> {
  const { files } = useRuntime().device;
  const navigation = useNavigation();
  const isSetUp = useIsSetUp();
  const start = useOneAtATime();
  const [reading, setReading] = useState<{ preview?: Preview; problem?: string }>({});
  const [work, setWork] = useState<FileWork>();
  const [leaving, setLeaving] = useState(false);

  // Saving holds the database, so any other screen would only wait.
  usePreventRemove(work?.step === "saving" && !leaving, () => undefined);

  useEffect(() => {
    if (leaving) navigation.goBack();
  }, [leaving, navigation]);

  async function track<Result>(
    step: FileWork["step"],
    task: (onProgress: OnProgress) => Promise<Result>,
  ): Promise<Result> {
    hideToast();
    setWork({ step, share: 0 });
    await letScreenDraw();
    return task((share) => setWork({ step, share })).finally(() => setWork(undefined));
  }

  async function show(read: (onProgress: OnProgress) => Promise<Preview>): Promise<void> {
    setReading({ preview: await track("reading", read) });
  }

  async function pick(): Promise<void> {
    const file = await files.pick(MAX_FILE_BYTES);
    if (file === "tooLarge") throw tooLarge("tooLarge");
    if (file !== "cancelled") await show((onProgress) => steps.read(file, onProgress));
  }

  async function save(): Promise<void> {
    const { preview } = reading;
    if (!preview) return;
    showToast({ message: await track("saving", (onProgress) => steps.save(preview, onProgress)) });
    // During onboarding there is no need to go back: the new profile opens Today by itself.
    if (isSetUp) setLeaving(true);
  }

  function refuse(error: unknown): void {
    setReading({ problem: error instanceof FileRefusal ? error.message : t("file.unreadable") });
  }

  return {
    ...reading,
    work,
    choose: () => start(() => pick().catch(refuse)),
    revise: (read) => start(() => show(read).catch(refuse)),
    confirm: () =>
      start(() => save().catch(() => showToast({ message: t("file.notSaved"), failed: true }))),
  };
}
