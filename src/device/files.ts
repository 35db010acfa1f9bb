import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FilesPort } from "@/src/ports/files";

const EXPORTS_FOLDER = "exports";
/** Where expo-document-picker puts its copies, on both systems. */
const PICKED_FOLDER = "DocumentPicker";

const contentTypes = {
  json: { mimeType: "application/json", UTI: "public.json" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
};

export const files: FilesPort = {
  async pick(maxBytes) {
    // Any type may be picked, because mail and cloud apps label the same CSV in many ways.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const picked = assets?.[0];
    if (!picked) return "cancelled";
    const copy = new File(picked.uri);
    try {
      return copy.size > maxBytes ? "tooLarge" : { name: picked.name, bytes: await copy.bytes() };
    } finally {
      copy.delete();
    }
  },

  async share({ name, type, text }) {
    // The file stays afterwards: on Android the receiving app may read it much later.
    const file = new File(Paths.cache, EXPORTS_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, contentTypes[type]);
  },

  async clearCache() {
    for (const name of [EXPORTS_FOLDER, PICKED_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
