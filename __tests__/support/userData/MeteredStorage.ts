import { MemoryStorage } from '../../../dev/MemoryStorage';

function createUsage() {
  return { readBytes: 0, writtenBytes: 0, setManyCount: 0, keyListingCount: 0 };
}

/** Counts storage traffic, and can stop writing as a terminated process does. */
export class MeteredStorage extends MemoryStorage {
  remainingWriteCount = Infinity;
  private usage = createUsage();

  async measureUsage(action: () => Promise<unknown>) {
    this.usage = createUsage();
    await action();
    return { ...this.usage };
  }

  async getMany(keys: string[]) {
    const values = await super.getMany(keys);
    this.usage.readBytes += JSON.stringify(values).length;
    return values;
  }

  async setMany(entries: Record<string, string>) {
    this.countWrite();
    this.usage.setManyCount++;
    this.usage.writtenBytes += JSON.stringify(entries).length;
    await super.setMany(entries);
  }

  async removeMany(keys: string[]) {
    this.countWrite();
    await super.removeMany(keys);
  }

  async getAllKeys() {
    this.usage.keyListingCount++;
    return super.getAllKeys();
  }

  findKeys(substring: string): string[] {
    return [...this.entries.keys()].filter(key => key.includes(substring));
  }

  /** Truncates the value of the first key that contains `substring`. */
  corruptValue(substring: string): void {
    const [key] = this.findKeys(substring);
    if (!key) throw new Error(`No key contains ${substring}`);
    this.entries.set(key, '{"version":1,"val');
  }

  private countWrite(): void {
    if (--this.remainingWriteCount < 0) throw new Error('Process terminated');
  }
}
