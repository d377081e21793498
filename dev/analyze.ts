import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import { analyzeRecord } from './analyzeRecord';
import { readJsonLines } from './readJsonLines';

const USAGE = 'Usage: npm run --silent analyze -- [--cosmetics] FILE.jsonl';

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { cosmetics: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);

  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    throw new Error(`expected 1 file, got ${positionals.length}\n${USAGE}`);
  }
  // npm runs a script in the package root; INIT_CWD is the caller's directory.
  const records = readJsonLines(resolve(process.env.INIT_CWD ?? '', filePath));
  const source = values.cosmetics ? 'obf' : 'off';

  function* generateLines(): Generator<string> {
    for (const record of records) {
      yield `${JSON.stringify(analyzeRecord(record, source))}\n`;
    }
  }
  await pipeline(generateLines(), process.stdout);
}

runCommand().catch((error: NodeJS.ErrnoException) => {
  // A reader such as `head` has closed the pipe.
  if (error.code === 'EPIPE') return;
  console.error(`analyze: ${error.message}`);
  process.exitCode = 1;
});
