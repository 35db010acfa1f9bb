import type { FilesPort, PickedFile, TextFile } from "@/src/ports/files";
import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

export type FilesStandIn = FilesPort & {
  /** What has been shared since the cache was last cleared. */
  cached: TextFile[];
  /** What the next picks will choose. With none, a browser asks and a test cancels. */
  toPick: PickedFile[];
};

export function createFilesStandIn(): FilesStandIn {
  const inBrowser = Platform.OS === "web";
  const cached: TextFile[] = [];
  const toPick: PickedFile[] = [];
  return {
    cached,
    toPick,
    async pick(maxBytes) {
      const file = toPick.shift() ?? (inBrowser ? await upload() : undefined);
      if (!file) return "cancelled";
      return file.bytes.length > maxBytes ? "tooLarge" : file;
    },
    async share(file) {
      cached.push(file);
      if (inBrowser) download(file);
    },
    async clearCache() {
      cached.length = 0;
    },
  };
}

async function upload(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file && { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

function download({ name, text }: TextFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
