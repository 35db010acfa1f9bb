export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that Brimful uses. */
export type SqlConnection = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
};

export type SqlitePort = { open(): Promise<SqlConnection> };
