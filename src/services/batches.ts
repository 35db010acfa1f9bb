/** Hears how much of some long work is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

export const BATCH_SIZE = 1000;

export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Works through lists of records a batch at a time, and lets the screen draw in between. */
export async function inBatches<Kind, Item>(
  lists: { kind: Kind; records: Item[] }[],
  work: (kind: Kind, batch: Item[]) => Promise<void> | void,
  onProgress?: OnProgress,
): Promise<void> {
  const total = lists.reduce((count, { records }) => count + records.length, 0);
  let done = 0;
  for (const { kind, records } of lists) {
    for (let start = 0; start < records.length; start += BATCH_SIZE) {
      const batch = records.slice(start, start + BATCH_SIZE);
      await work(kind, batch);
      done += batch.length;
      onProgress?.(done / total);
      await letScreenDraw();
    }
  }
}
