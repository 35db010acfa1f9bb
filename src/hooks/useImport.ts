import { contentsOf, type Contents } from "@/src/features/files/contents";
import type { Answers, ImportQuestion } from "@/src/features/import/readDiaryCsv";
import { readDiaryFiles, type DiaryFiles } from "@/src/features/import/readDiaryFiles";
import { unpackCsvFiles, type CsvFile } from "@/src/features/import/unpackCsvFiles";
import { t } from "@/src/i18n";
import { countEntries, findNewEntries, importEntries, listsOf } from "@/src/services/importDiary";
import { useFileIntake, type FileIntake } from "./useFileIntake";
import { useFormats } from "./useFormats";
import { useRuntime } from "./useRuntime";

/** `asked` keeps the questions once they are answered, so that an answer can be changed. */
type Source = { name: string; files: CsvFile[]; answers: Answers; asked?: ImportQuestion[] };

type ImportPreview = Required<Source> & {
  diary: DiaryFiles;
  contents: Contents;
  counts: { add: number; importedBefore: number };
};

export type Import = FileIntake<ImportPreview> & { answer: (answers: Answers) => void };

export function useImport(): Import {
  const { database } = useRuntime();
  const formats = useFormats();

  async function previewOf(source: Source): Promise<ImportPreview> {
    const diary = readDiaryFiles(source.files, source.answers);
    const add = countEntries(await database.read((sql) => findNewEntries(sql, diary)));
    return {
      ...source,
      asked: source.asked ?? diary.questions,
      diary,
      contents: contentsOf(listsOf(diary)),
      counts: { add, importedBefore: countEntries(diary) - add },
    };
  }

  const intake = useFileIntake<ImportPreview>({
    read: async (file) => previewOf({ name: file.name, files: unpackCsvFiles(file), answers: {} }),
    async save({ diary }, onProgress) {
      const count = await database.write((tx) => importEntries(tx, diary, onProgress));
      return t("import.done", { count, figure: formats.figure(count) });
    },
  });

  function answer(answers: Answers): void {
    const { preview, revise } = intake;
    if (preview)
      revise(() => previewOf({ ...preview, answers: { ...preview.answers, ...answers } }));
  }

  return { ...intake, answer };
}
