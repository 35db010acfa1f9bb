import type { PhoneSetting } from "@/src/records/phoneSetting";
import type { Reader, Transaction } from "./database";

export async function readSetting<Value>(
  sql: Reader,
  setting: PhoneSetting<Value>,
): Promise<Value> {
  const [row] = await sql.all<{ body: string }>("SELECT body FROM phone_settings WHERE key = ?", [
    setting.key,
  ]);
  return row ? setting.schema.parse(JSON.parse(row.body)) : setting.initial;
}

export async function saveSetting<Value>(
  tx: Transaction,
  setting: PhoneSetting<Value>,
  value: Value,
): Promise<void> {
  await tx.run("INSERT OR REPLACE INTO phone_settings (key, body) VALUES (?, ?)", [
    setting.key,
    JSON.stringify(setting.schema.parse(value)),
  ]);
  tx.touch(setting.key);
}
