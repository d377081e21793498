import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { setUpApp } from '../support/setUpApp';

const renderApp = setUpApp();

test('an allergen that only the text names is alerted with its evidence', async () => {
  const app = await renderApp({ allergens: ['milk'] });
  await app.scanBarcode(SAMPLE_BARCODES.untaggedAllergen);
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Milk: whole milk powder, whey powder/,
  );
});

test('a precautionary allergen shows as may contain', async () => {
  const app = await renderApp({ allergens: ['milk'] });
  await app.scanBarcode(SAMPLE_BARCODES.tracesOnly);
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /May contain\s*Milk/,
  );
});

test('several conflicts pulse once', async () => {
  const app = await renderApp({ allergens: ['milk', 'nuts'] });
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await screen.findByText('Nutrition');
  expect(app.haptics.pulseCount).toBe(1);
});

test('a screen reader announces the conflicts', async () => {
  const app = await renderApp({ allergens: ['soy'] });
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await screen.findByText('Nutrition');
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('Warning: Soy', { priority: 'high' });
});

test('an undetected allergen gives a note and no pulse', async () => {
  const app = await renderApp({ allergens: ['fish'] });
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  expect(
    await screen.findByText(
      'Not detected in the list: fish. Always check the label.',
    ),
  ).toBeOnTheScreen();
  expect(app.haptics.pulseCount).toBe(0);
});

test.each([
  'noIngredientList',
  'unreadableLanguage',
  'storeInternalCode',
] as const)('the %s sample says to check the label', async sampleName => {
  const app = await renderApp({ allergens: ['fish'] });
  await app.scanBarcode(SAMPLE_BARCODES[sampleName]);
  expect(
    await screen.findByText('Allergen info unavailable – check the label'),
  ).toBeOnTheScreen();
});

test('the banner names everyone whom a conflict affects', async () => {
  const app = await renderApp({
    allergens: ['milk'],
    members: { Leo: { allergens: ['milk'] }, Ana: {} },
  });
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Milk \(affects you, Leo\)/,
  );
});

test('when Premium ends, a diet alert gives way to a note that it is paused', async () => {
  const app = await renderApp({ isPremium: true, diets: ['vegan'] });
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await screen.findByText('Not vegan');

  await act(() => app.billing.expireSubscription());

  expect(
    await screen.findByText(/alerts are paused without Premium/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Not vegan')).toBeNull();
});

test('a diet without a conflict gives a note', async () => {
  const app = await renderApp({ isPremium: true, diets: ['vegan'] });
  await app.scanBarcode(SAMPLE_BARCODES.oatFlakes);
  expect(
    await screen.findByText('No conflict detected with your diet: vegan.'),
  ).toBeOnTheScreen();
});
