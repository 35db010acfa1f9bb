import type { FilesPort } from "@/src/ports/files";

export const files: FilesPort = { clearCache: () => Promise.resolve() };
