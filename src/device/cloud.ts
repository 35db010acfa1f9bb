import type { CloudPort } from "@/src/ports/cloud";

export function createConfiguredCloud(): CloudPort | null {
  return null;
}
