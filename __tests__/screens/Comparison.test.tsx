import { screen } from '@testing-library/react-native';
import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildHistoryEntry } from '../../dev/storageSeed';
import { pressButton, pressControl } from '../support/screenActions';
import { setUpApp } from '../support/setUpApp';

const renderApp = setUpApp();

async function startComparingNutella(
  options?: Parameters<typeof renderApp>[0],
) {
  const app = await renderApp(options);
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await pressButton('Compare');
  return app;
}

test('the second food can come from History', async () => {
  await startComparingNutella({
    history: [{ ...buildHistoryEntry(1), barcode: SAMPLE_BARCODES.oatFlakes }],
  });
  await pressControl('radio', 'History');
  await pressButton(/^Food 1/);
  expect(
    await screen.findByLabelText('NOVA, Copos de avena: 1, better'),
  ).toBeOnTheScreen();
});

test('the second food can come from Alternatives', async () => {
  await startComparingNutella();
  await pressControl('radio', 'Alternatives');
  await pressButton(/^Ouf!/);
  expect(
    await screen.findByLabelText(/^Score, Ouf!.*, better$/),
  ).toBeOnTheScreen();
});

test('an unchecked product does not win against a conflict', async () => {
  const app = await startComparingNutella({ allergens: ['soy'] });
  await app.scanBarcode(SAMPLE_BARCODES.noIngredientList);
  expect(
    await screen.findByLabelText('Alerts, Ferrero Rocher: Not checked'),
  ).toBeOnTheScreen();
});

test("the second food's conflict gives a pulse", async () => {
  const app = await startComparingNutella({ allergens: ['celery'] });
  await app.scanBarcode(SAMPLE_BARCODES.ketchup);
  await screen.findByLabelText(/^Alerts, .*: Celery$/);
  expect(app.haptics.pulseCount).toBe(1);
});

test('a cosmetic is not compared', async () => {
  const app = await startComparingNutella();
  await app.scanBarcode(SAMPLE_BARCODES.shampoo);
  expect(
    await screen.findByText('Only foods can be compared'),
  ).toBeOnTheScreen();
});

test('the first product, still in view, is not taken as the second', async () => {
  const app = await startComparingNutella();
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  expect(await screen.findByText(/^That's the same product/)).toBeOnTheScreen();
});

test('scanning the second food respects the daily limit', async () => {
  const app = await startComparingNutella({ todayScanCount: 4 });
  await app.scanBarcode(SAMPLE_BARCODES.oatFlakes);
  expect(await screen.findByText(/used today's free scans/)).toBeOnTheScreen();
});
