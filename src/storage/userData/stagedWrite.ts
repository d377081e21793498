import type { KeyValueStorage } from '../../types/device.type';

/** One store's part of an atomic write. Staging it changes nothing. */
export interface StagedWrite {
  entries?: [key: string, json: string][];
  /** Updates in-memory state once `entries` are stored. */
  apply?(): void;
  /** Removes keys that the write made obsolete. The data is consistent without it. */
  cleanUp?(): Promise<void>;
}

export async function commitWrites(
  storage: KeyValueStorage,
  writes: StagedWrite[],
): Promise<void> {
  const entries = writes.flatMap(write => write.entries ?? []);
  if (entries.length > 0) await storage.setMany(Object.fromEntries(entries));
  writes.forEach(write => write.apply?.());
  await Promise.allSettled(writes.map(write => write.cleanUp?.()));
}
