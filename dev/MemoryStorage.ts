import type { KeyValueStorage } from '../src/types/device.type';

/** In-memory storage whose writes can be made to fail. */
export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  isWriteFailing = false;

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.assertWritable();
    for (const [key, value] of Object.entries(entries)) {
      this.entries.set(key, value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    this.assertWritable();
    keys.forEach(key => this.entries.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  private assertWritable(): void {
    if (this.isWriteFailing)
      throw new Error('Storage write failed: isWriteFailing is true');
  }
}
