import { act, screen, waitFor } from '@testing-library/react-native';
import { PROVIDER_OUTAGE } from '../../dev/productServer/protocol';
import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../support/screenActions';
import { setUpApp } from '../support/setUpApp';
import { SPAIN_LOCALE } from '../support/setUpProductServer';

const renderApp = setUpApp();

test('a code in 100 frames causes one lookup', async () => {
  const app = await renderApp();
  await app.scanBarcode(SAMPLE_BARCODES.nutella, 100);
  await screen.findByText('Nutella');

  expect(
    (await app.listRequests()).filter(request => request.barcode),
  ).toHaveLength(1);
});

test('the camera stops in the background', async () => {
  const { camera, isForeground } = await renderApp();
  await waitFor(() => expect(camera.isScanning).toBe(true));
  await act(() => isForeground.setValue(false));
  expect(camera.isScanning).toBe(false);
});

test('the camera stops on another tab', async () => {
  const { camera } = await renderApp();
  await waitFor(() => expect(camera.isScanning).toBe(true));
  await openTab('History');
  expect(camera.isScanning).toBe(false);
});

test('the camera stops under a sheet', async () => {
  const app = await renderApp({ todayScanCount: 5 });
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await screen.findByRole('button', { name: 'Close' });
  expect(app.camera.isScanning).toBe(false);
});

test('a sheet hides the screen below it from screen readers', async () => {
  const app = await renderApp({ todayScanCount: 5 });
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await screen.findByRole('button', { name: 'Close' });
  expect(screen.queryByText('Point at a barcode')).toBeNull();
});

test('the switch turns the torch on', async () => {
  const { camera } = await renderApp();
  await pressControl('switch', 'Torch');
  expect(camera.isTorchOn).toBe(true);
});

test('a permission granted in Settings starts the camera on return', async () => {
  const { camera, isForeground } = await renderApp({
    cameraPermission: 'blocked',
  });
  await pressButton('Open settings');
  await act(() => isForeground.setValue(false));
  camera.permission = 'granted';
  await act(() => isForeground.setValue(true));

  expect(await screen.findByText('Point at a barcode')).toBeOnTheScreen();
});

test('a phone without a camera offers manual entry', async () => {
  await renderApp({ cameraPermission: 'unavailable' });
  expect(await screen.findByText('Camera not available')).toBeOnTheScreen();
  expect(screen.getByLabelText('Barcode number')).toBeOnTheScreen();
});

test.each([
  ['30176', /8, 12 or 13 of them/],
  ['3017620422004', /check digit doesn't match/],
  ['nutella', /digits only/],
  [' 3 017620-422003 ', /^Nutella$/],
])('typing %j shows %s', async (text, expectedText) => {
  await renderApp();
  await pressControl('radio', 'Type');
  await fillField('Barcode number', text);
  await pressButton('Look up');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the text follows a change of the phone's language", async () => {
  const { locale } = await renderApp({ todayScanCount: 4 });
  await act(() => locale.setValue(SPAIN_LOCALE));
  expect(await screen.findByText('Te queda 1 hoy')).toBeOnTheScreen();
});

describe('search by name', () => {
  async function typeQuery(query: string) {
    await pressControl('radio', 'Search');
    await fillField('Food name or brand', query);
  }

  test('only the submitted query is sent', async () => {
    const app = await renderApp();
    await typeQuery('nut');
    await fillField('Food name or brand', 'nutella');
    await pressButton('Search foods');

    await screen.findByText('Nutella');
    expect(await app.listRequests()).toMatchObject([
      { query: { q: 'nutella' } },
    ]);
  });

  test('an outage is not shown as an empty result', async () => {
    const app = await renderApp();
    await app.setFaults(PROVIDER_OUTAGE);
    await typeQuery('nutella');
    await pressButton('Search foods');
    expect(
      await screen.findByText('Search is unavailable right now'),
    ).toBeOnTheScreen();
  });

  test('a result opens the paywall at the daily limit', async () => {
    await renderApp({ todayScanCount: 5 });
    await typeQuery('nutella');
    await pressButton('Search foods');
    await pressButton(/^Nutella/);
    expect(
      await screen.findByText(/used today's free scans/),
    ).toBeOnTheScreen();
  });
});
