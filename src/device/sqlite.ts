import { openDatabaseAsync } from "expo-sqlite";
import type { SqlitePort } from "@/src/ports/sqlite";

export const sqlite: SqlitePort = { open: () => openDatabaseAsync("brimful.db") };
