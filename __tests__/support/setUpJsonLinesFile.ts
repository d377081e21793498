import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The returned function writes records or raw text to a temporary file and returns its path. */
export function setUpJsonLinesFile() {
  const directory = mkdtempSync(join(tmpdir(), 'labelight-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  return function writeRecords(content: object[] | string) {
    const filePath = join(directory, 'records.jsonl');
    writeFileSync(
      filePath,
      typeof content === 'string'
        ? content
        : content.map(record => JSON.stringify(record)).join('\n'),
    );
    return filePath;
  };
}
