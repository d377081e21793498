import { screen } from '@testing-library/react-native';
import { UNKNOWN_BARCODE } from '../../dev/samples/sampleBarcodes';
import { buildLabelResult } from '../../dev/storageSeed';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../support/screenActions';
import { setUpApp } from '../support/setUpApp';

const renderApp = setUpApp();

async function openLabelText() {
  const app = await renderApp({
    allergens: ['milk'],
    labelResults: [buildLabelResult(UNKNOWN_BARCODE, 'Sugar, salt')],
  });
  await app.scanBarcode(UNKNOWN_BARCODE);
  await pressButton('Check and correct the text');
  return app;
}

test('corrected text changes the alerts', async () => {
  await openLabelText();
  await fillField('Ingredient list', 'Sugar, butter, salt');
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Milk: butter/);
});

test('an undetected allergen comes with a warning that words can be missed', async () => {
  await openLabelText();
  await pressButton('Back');
  expect(
    await screen.findByText(/photo: milk. Words can be missed/),
  ).toBeOnTheScreen();
});

test('a second correction gives no second pulse for the same product', async () => {
  const { haptics } = await openLabelText();
  await fillField('Ingredient list', 'Sugar, butter, salt');
  await pressButton('Save');
  await pressButton('Check and correct the text');
  await fillField('Ingredient list', 'Sugar, cream, salt');
  await pressButton('Save');
  await screen.findByText(/Milk: cream/);
  expect(haptics.pulseCount).toBe(1);
});

test('a food can be switched to a cosmetic', async () => {
  await openLabelText();
  await pressControl('radio', 'Cosmetic');
  await pressButton('Save');
  expect(
    await screen.findByText(/^Labelight looks for sulfates/),
  ).toBeOnTheScreen();
});

test('empty text cannot be saved', async () => {
  await openLabelText();
  await fillField('Ingredient list', ' ');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('leaving with unsaved text asks first', async () => {
  await openLabelText();
  await fillField('Ingredient list', 'Sugar');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('deleting the result returns the product to not found', async () => {
  await openLabelText();
  await pressButton('Delete label result');
  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
});

test('a name that the user gives shows in History', async () => {
  await openLabelText();
  await fillField('Product name (optional)', 'Market fudge');
  await pressButton('Save');
  await screen.findByText('Market fudge');
  await pressButton('Back');
  await openTab('History');
  expect(
    await screen.findByRole('button', { name: /^Market fudge/ }),
  ).toBeOnTheScreen();
});
