import { readFileSync } from 'node:fs';

export type JsonObject = Record<string, unknown>;

/** Reads a UTF-8 file with one JSON object per line. Blank lines are skipped. */
export function readJsonLines(filePath: string): JsonObject[] {
  return new TextDecoder('utf-8', { fatal: true })
    .decode(readFileSync(filePath))
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) =>
      line.trim() ? [parseObject(line, `${filePath}, line ${index + 1}`)] : [],
    );
}

function parseObject(line: string, location: string): JsonObject {
  const message = `${location}: expected one JSON object`;
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch (error) {
    throw new Error(`${message} (${String(error)})`, { cause: error });
  }
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw new Error(`${message}, found ${line.slice(0, 40)}`);
  }
  return value as JsonObject;
}
