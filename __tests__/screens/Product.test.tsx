import { act, screen } from '@testing-library/react-native';
import { PROVIDER_OUTAGE } from '../../dev/productServer/protocol';
import {
  SAMPLE_BARCODES,
  UNKNOWN_BARCODE,
} from '../../dev/samples/sampleBarcodes';
import { pressButton } from '../support/screenActions';
import { setUpApp } from '../support/setUpApp';

const renderApp = setUpApp();

test.each([
  [
    'how the score adds up',
    SAMPLE_BARCODES.nutella,
    '5 + 0 + 20 = 25 out of 100',
  ],
  [
    'why it is ultra-processed',
    SAMPLE_BARCODES.nutella,
    /^Ultra-processed because of: .*emulsifier \(E322\)/,
  ],
  [
    'a rescaled score',
    SAMPLE_BARCODES.exemptFromNutriScore,
    /of 70 known points/,
  ],
  ['that nothing is known', SAMPLE_BARCODES.noIngredientList, 'Not rated'],
  [
    'a store-internal code',
    SAMPLE_BARCODES.storeInternalCode,
    /shop's own barcode/,
  ],
  [
    'the food credit',
    SAMPLE_BARCODES.nutella,
    /^Data: Open Food Facts \(ODbL\)/,
  ],
  [
    'the cosmetics credit',
    SAMPLE_BARCODES.shampoo,
    /^Data: Open Beauty Facts \(ODbL\)/,
  ],
  [
    "a flagged class's ingredient",
    SAMPLE_BARCODES.shampoo,
    'Sodium Lauryl Sulfate',
  ],
  ['fragrance allergens', SAMPLE_BARCODES.shampoo, 'Limonene'],
  [
    'an unchecked cosmetic',
    SAMPLE_BARCODES.cosmeticWithoutList,
    "Ingredients couldn't be checked",
  ],
  ['a code that no database has', UNKNOWN_BARCODE, 'Product not found'],
])('shows %s', async (_description, code, expectedText) => {
  const app = await renderApp();
  await app.scanBarcode(code);
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test("an additive's sheet names the authority behind its risk", async () => {
  const app = await renderApp();
  await app.scanBarcode(SAMPLE_BARCODES.highRiskAdditives);
  await pressButton(/^E250 .*High risk/);
  expect(await screen.findByText(/\(IARC\)/)).toBeOnTheScreen();
});

test('a retry after a provider failure opens the product', async () => {
  const app = await renderApp();
  await app.setFaults(PROVIDER_OUTAGE);
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await screen.findByText(/database isn't answering/);

  await app.setFaults({});
  await pressButton('Try again');

  expect(await screen.findByText('Nutella')).toBeOnTheScreen();
});

test('a scan that resolves while its retry message shows is counted once', async () => {
  const app = await renderApp();
  await act(() => app.isOnline.setValue(false));
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await screen.findByText('No connection – try again');

  await act(() => app.isOnline.setValue(true));
  await screen.findByText('Nutella');
  await pressButton('Back');

  expect(await screen.findByText('4 scans left today')).toBeOnTheScreen();
});

test('a failed write is reported beside the verdict', async () => {
  const app = await renderApp();
  app.storage.isWriteFailing = true;
  await app.scanBarcode(SAMPLE_BARCODES.nutella);

  expect(
    await screen.findByText(/^Couldn't save on this phone/),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Ultra-processed')).toBeOnTheScreen();
});

test('an alternative opens at the daily limit', async () => {
  const app = await renderApp({ todayScanCount: 4 });
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await pressButton(/^Ouf!/);
  expect(
    await screen.findByRole('heading', { name: /^Ouf!/ }),
  ).toBeOnTheScreen();
});

test('a screen reader gets the alternatives as rows', async () => {
  const app = await renderApp();
  await act(() => app.isScreenReaderOn.setValue(true));
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  expect(
    await screen.findByRole('button', {
      name: /^Ouf![^,]*, [^,]+, \d+\/100$/,
    }),
  ).toBeOnTheScreen();
});

test('alternatives are hidden offline', async () => {
  const app = await renderApp();
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await screen.findByText('Better alternatives');
  await act(() => app.isOnline.setValue(false));
  expect(screen.queryByText('Better alternatives')).toBeNull();
});

test('shared text has the verdict and nothing from the profile', async () => {
  const app = await renderApp({ members: { Leo: { allergens: ['celery'] } } });
  await app.scanBarcode(SAMPLE_BARCODES.ketchup);
  await pressButton('Share');

  const [text] = app.share.shareText.mock.lastCall;
  expect(text).toMatch(
    /^Sauce Ketchup\nHeinz\nProcessed\nScore \d+ out of 100/,
  );
  expect(text).not.toMatch(/Leo|celery/i);
});

test('a product without a list is not shown as free of additives', async () => {
  const app = await renderApp();
  await app.scanBarcode(SAMPLE_BARCODES.noIngredientList);
  await screen.findByText('Ingredients');

  expect(screen.getAllByText('Unknown')).toHaveLength(3);
  expect(screen.queryByText(/^No additives/)).toBeNull();
});
