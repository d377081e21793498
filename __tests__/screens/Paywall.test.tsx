import { act, screen } from '@testing-library/react-native';
import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { createServerBilling } from '../../src/services/serverBilling.service';
import { openTab, pressButton, pressControl } from '../support/screenActions';
import { setUpApp } from '../support/setUpApp';

const renderApp = setUpApp();

test('the scan that reached the limit continues after a purchase', async () => {
  const app = await renderApp({ todayScanCount: 5 });
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await pressButton('Start free month');
  expect(await screen.findByText('Nutella')).toBeOnTheScreen();
});

test('the diet that opened the paywall is on after a purchase', async () => {
  await renderApp();
  await openTab('Profile');
  await pressControl('switch', 'Vegan');
  await screen.findByText('Diet alerts need Premium.');
  await pressButton('Start free month');
  expect(
    await screen.findByRole('switch', { name: 'Vegan', checked: true }),
  ).toBeOnTheScreen();
});

test('the selected plan is the one purchased', async () => {
  await renderApp();
  await openTab('Profile');
  await pressButton('See Premium plans');
  await pressControl('radio', 'Monthly, First month free, then €2.99 a month');
  await pressButton('Start free month');
  expect(await screen.findByText('Premium, monthly')).toBeOnTheScreen();
});

test.each([
  ['refused', /declined the payment/],
  ['cancelled', /Purchase cancelled/],
] as const)('a %s purchase is explained', async (outcome, expectedMessage) => {
  const { billing } = await renderApp();
  await billing.setPurchaseOutcome(outcome);
  await pressButton('5 scans left today');
  await pressButton('Start free month');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a former subscriber sees no trial wording', async () => {
  const { billing } = await renderApp({ isPremium: true });
  await act(() => billing.expireSubscription());
  await pressButton('5 scans left today');

  await screen.findByText('Subscribe');
  expect(screen.queryByText(/First month free/)).toBeNull();
});

test('a restore without a subscription says so', async () => {
  await renderApp();
  await pressButton('5 scans left today');
  await pressButton('Restore purchases');
  expect(
    await screen.findByText('No active subscription was found.'),
  ).toBeOnTheScreen();
});

test("the release build's paywall says that there is nothing to buy", async () => {
  await renderApp({ overrides: { createBilling: createServerBilling } });
  await pressButton('5 scans left today');
  expect(
    await screen.findByText(/can't be bought in this version/),
  ).toBeOnTheScreen();
});
