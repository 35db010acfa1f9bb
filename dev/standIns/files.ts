import type { FilesPort } from "@/src/ports/files";

export type FilesStandIn = FilesPort;

export function createFilesStandIn(): FilesStandIn {
  return { clearCache: () => Promise.resolve() };
}
