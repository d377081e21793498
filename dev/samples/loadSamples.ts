import { join } from 'node:path';
import type { DatabaseSource } from '../../src/services/provider/parseProviderProduct';
import { readJsonLines, type JsonObject } from '../readJsonLines';
import { SAMPLE_BARCODES, type SampleName } from './sampleBarcodes';
import { SAMPLE_DESCRIPTIONS } from './sampleDescriptions';
import { SAMPLE_OVERRIDES } from './sampleOverrides';

export interface Sample {
  name: SampleName;
  description: string;
  source: DatabaseSource;
  /** The provider's `product` object. */
  record: JsonObject;
}

export function loadSamples(): Sample[] {
  const foodRecords = readJsonLines(join(__dirname, 'foodRecords.jsonl'));
  const cosmeticsRecords = readJsonLines(
    join(__dirname, 'cosmeticsRecords.jsonl'),
  );
  const records = [...foodRecords, ...cosmeticsRecords];

  return (Object.keys(SAMPLE_BARCODES) as SampleName[]).map(name => {
    const record = records.find(({ code }) => code === SAMPLE_BARCODES[name]);
    if (!record) {
      throw new Error(`No record has code ${SAMPLE_BARCODES[name]} (${name})`);
    }
    return {
      name,
      description: SAMPLE_DESCRIPTIONS[name],
      source: foodRecords.includes(record) ? 'off' : 'obf',
      record: { ...record, ...SAMPLE_OVERRIDES[name] },
    };
  });
}
