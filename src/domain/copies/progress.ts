/** Hears how far long work has got, from 0 to 1. It may wait, and throws to stop the work. */
export type Progress = (share: number) => Promise<void>;

export const RECORD_LISTS = ['tasks', 'sessions', 'switches'] as const;
export type RecordList = (typeof RECORD_LISTS)[number];

const BATCH = 2000;

/** Goes through every record a batch at a time, so that the screen stays alive. */
export async function inBatches<
  Lists extends Partial<Record<RecordList, unknown[]>>,
>(
  lists: Lists,
  report: Progress | undefined,
  work: (name: RecordList, batch: unknown[], start: number) => unknown,
): Promise<void> {
  const total = RECORD_LISTS.reduce(
    (sum, name) => sum + (lists[name]?.length ?? 0),
    0,
  );
  let done = 0;
  for (const name of RECORD_LISTS) {
    const list = lists[name] ?? [];
    for (let start = 0; start < list.length; start += BATCH) {
      await report?.(done / total);
      const batch = list.slice(start, start + BATCH);
      await work(name, batch, start);
      done += batch.length;
    }
  }
}
