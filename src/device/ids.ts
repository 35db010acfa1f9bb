import { randomUUID } from "expo-crypto";
import type { IdsPort } from "@/src/ports/ids";

export const ids: IdsPort = { next: randomUUID };
