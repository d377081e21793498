import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { analyzeRecord } from '../../dev/analyzeRecord';
import { readJsonLines } from '../../dev/readJsonLines';
import { setUpJsonLinesFile } from '../support/setUpJsonLinesFile';

const NODE_ARGUMENTS = ['--import', 'tsx', 'dev/analyze.ts'];
const writeRecords = setUpJsonLinesFile();

function runAnalyze(...commandArguments: string[]) {
  return spawnSync(process.execPath, [...NODE_ARGUMENTS, ...commandArguments], {
    encoding: 'utf8',
  });
}

it("reports a record's evaluation under its own code", () => {
  const record = {
    code: '012345678905',
    nova_group: 4,
    nutriscore_grade: 'e',
    additives_tags: ['en:e322'],
    allergens_tags: ['en:milk'],
    traces_tags: ['en:nuts'],
    ingredients_analysis_tags: ['en:non-vegan'],
  };
  expect(analyzeRecord(record, 'off')).toEqual({
    code: '012345678905',
    light: 'red',
    score: 25,
    nova: 4,
    additives: ['E322'],
    containedAllergens: ['milk'],
    traceAllergens: ['nuts'],
    dietConflicts: ['vegan'],
    cosmeticClasses: [],
  });
});

describe('readJsonLines', () => {
  it('accepts a byte order mark, CRLF and blank lines', () => {
    expect(
      readJsonLines(writeRecords('\ufeff{"code":"1"}\r\n\r\n{}\r\n')),
    ).toEqual([{ code: '1' }, {}]);
  });

  it.each(['{"code":', '[]', 'null', '42'])(
    'rejects the line %s with its number',
    line => {
      expect(() => readJsonLines(writeRecords(`{}\n\n${line}`))).toThrow(
        'line 3: expected one JSON object',
      );
    },
  );
});

describe('the command', () => {
  it('marks the whole file with --cosmetics', () => {
    const filePath = writeRecords([{ nova_group: 4, nutriscore_grade: 'e' }]);
    expect(
      JSON.parse(runAnalyze(filePath, '--cosmetics').stdout),
    ).toMatchObject({ code: null, light: 'grey', score: null });
  });

  it('exits with status 1 and no output for an invalid line', () => {
    expect(runAnalyze(writeRecords('{}\n[]'))).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('line 2'),
    });
  });

  it('exits silently when the pipe is closed', async () => {
    const child = spawn(process.execPath, [
      ...NODE_ARGUMENTS,
      writeRecords('{}\n'.repeat(5000)),
    ]);
    child.stdout.destroy();
    const [stderr, [status]] = await Promise.all([
      text(child.stderr),
      once(child, 'exit'),
    ]);
    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  });
});
