import { buildLabelResult } from '../../dev/storageSeed';
import { MAX_INGREDIENTS_LENGTH } from '../../src/analysis/limits';
import {
  getBarcode,
  launchApp,
  launchTwoPhones,
  syncInOrder,
} from '../support/userData/phone';

const barcode = getBarcode(1);
const result = buildLabelResult(barcode, 'Oats, milk');

test('a result survives a restart', async () => {
  const phone = await launchApp();
  await phone.labelResults.saveResult(result);
  const { labelResults } = await launchApp(phone);
  expect(await labelResults.getResult(barcode)).toEqual(result);
});

test('keeps line breaks and replaces other control characters', async () => {
  const { labelResults } = await launchApp();
  await labelResults.saveResult({
    ...result,
    ingredientsText: ' Oats,\0milk\r\nMay contain nuts\n',
  });
  expect(await labelResults.getResult(barcode)).toMatchObject({
    ingredientsText: 'Oats, milk\nMay contain nuts',
  });
});

test('rejects a text past the limit and keeps the previous one', async () => {
  const { labelResults } = await launchApp();
  await labelResults.saveResult(result);
  const ingredientsText = 'a'.repeat(MAX_INGREDIENTS_LENGTH + 1);
  await expect(
    labelResults.saveResult({ ...result, ingredientsText }),
  ).rejects.toThrow(RangeError);
  expect(await labelResults.getResult(barcode)).toEqual(result);
});

test('a deletion on another phone removes the result and increases changeCount', async () => {
  const [first, second] = await launchTwoPhones();
  await first.labelResults.saveResult(result);
  await syncInOrder(first, second);
  const countBefore = second.labelResults.changeCount.getValue();

  await first.labelResults.deleteResult(barcode);
  await syncInOrder(first, second);

  expect(await second.labelResults.getResult(barcode)).toBeNull();
  expect(second.labelResults.changeCount.getValue()).toBe(countBefore + 1);
});
