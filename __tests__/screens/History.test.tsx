import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildHistory, buildHistoryEntry } from '../../dev/storageSeed';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../support/screenActions';
import { setUpApp } from '../support/setUpApp';

const renderApp = setUpApp();

const HISTORY = [
  buildHistoryEntry(1, { name: 'Café molido' }),
  buildHistoryEntry(2, {
    name: 'Ham',
    light: 'red',
    additives: ['E250', 'E330'],
  }),
];

async function deleteWithScreenReader(name: RegExp) {
  const row = await screen.findByRole('button', { name });
  await fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('an empty history leads to Scan', async () => {
  await renderApp();
  await openTab('History');
  await pressButton('Scan a product');
  expect(await screen.findByText('Point at a barcode')).toBeOnTheScreen();
});

test('a row shows its conflict before its light', async () => {
  const app = await renderApp({ allergens: ['milk'] });
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await screen.findByText('Nutella');
  await pressButton('Back');
  await openTab('History');
  expect(
    await screen.findByLabelText(/^Nutella, Milk, Ultra-processed/),
  ).toBeOnTheScreen();
});

test('a row whose product is not on the phone is marked as not checked', async () => {
  await renderApp({ allergens: ['milk'], history: HISTORY });
  await openTab('History');
  expect(
    await screen.findByLabelText(/^Café molido, Not checked, Natural/),
  ).toBeOnTheScreen();
});

test('search keeps the matching rows', async () => {
  await renderApp({ history: HISTORY });
  await openTab('History');
  await fillField('Search by name or brand', 'CAFE');
  expect(screen.getByText('Café molido')).toBeOnTheScreen();
  expect(screen.queryByText('Ham')).toBeNull();
});

test('a chip keeps the rows of its light', async () => {
  await renderApp({ history: HISTORY });
  await openTab('History');
  await pressControl('radio', 'Ultra-processed');
  expect(screen.getByText('Ham')).toBeOnTheScreen();
  expect(screen.queryByText('Café molido')).toBeNull();
});

test.each([
  [false, 'No matching scans'],
  [true, 'Food 99'],
])(
  'with isPremium %s, a search for an old entry shows %j',
  async (isPremium, expectedText) => {
    await renderApp({ isPremium, history: buildHistory(99) });
    await openTab('History');
    await fillField('Search by name or brand', '99');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('the locked row opens the paywall', async () => {
  await renderApp({ history: buildHistory(21) });
  await openTab('History');
  await pressButton(/^Older scans are locked/);
  expect(
    await screen.findByText(/Seeing them needs Premium/),
  ).toBeOnTheScreen();
});

test("the screen reader's delete action can be undone", async () => {
  await renderApp({ history: HISTORY });
  await openTab('History');
  await deleteWithScreenReader(/^Ham/);
  await waitFor(() => expect(screen.queryByText('Ham')).toBeNull());

  await pressButton('Undo');
  expect(await screen.findByText('Ham')).toBeOnTheScreen();
});

test('a failed deletion keeps the row and says so', async () => {
  const { storage } = await renderApp({ history: HISTORY });
  await openTab('History');
  storage.isWriteFailing = true;
  await deleteWithScreenReader(/^Ham/);

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByText('Ham')).toBeOnTheScreen();
});

test('a pending row resolves with a notice that names its conflict', async () => {
  const app = await renderApp({ members: { Leo: { allergens: ['nuts'] } } });
  await act(() => app.isOnline.setValue(false));
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await screen.findByText('No connection – try again');
  await pressButton('Back');
  await openTab('History');
  await screen.findByText('Pending – tap to look up');

  await act(() => app.isOnline.setValue(true));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Nutella\s*Tree nuts \(affects Leo\)/,
  );
});

test('the notice counts the pending scans that the daily limit leaves unchecked', async () => {
  const app = await renderApp({ todayScanCount: 4 });
  await act(() => app.isOnline.setValue(false));
  for (const code of [SAMPLE_BARCODES.cola, SAMPLE_BARCODES.nutella]) {
    await app.scanBarcode(code);
    await screen.findByText('No connection – try again');
    await pressButton('Back');
  }

  await act(() => app.isOnline.setValue(true));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /1 scan is still unchecked/,
  );
});

test("a flagged cosmetic's row says so", async () => {
  const app = await renderApp();
  await app.scanBarcode(SAMPLE_BARCODES.shampoo);
  await screen.findByText('Sulfates');
  await pressButton('Back');
  await openTab('History');
  expect(
    await screen.findByRole('button', { name: /Cosmetic, Flagged/ }),
  ).toBeOnTheScreen();
});

describe('Summary', () => {
  async function openSummary() {
    await openTab('History');
    await pressButton('Weekly summary');
  }

  test('a week without scans has an empty state', async () => {
    await renderApp({
      history: [buildHistoryEntry(1, {}, new Date('2020-01-01'))],
    });
    await openSummary();
    expect(await screen.findByText('No scans this week')).toBeOnTheScreen();
  });

  test("a free user's hidden entries are counted", async () => {
    await renderApp({ history: buildHistory(70) });
    await openSummary();
    expect(
      await screen.findByText('70 products scanned in the last 7 days'),
    ).toBeOnTheScreen();
  });

  test('the green percentage shows', async () => {
    await renderApp({ history: HISTORY });
    await openSummary();
    expect(await screen.findByText('50%')).toBeOnTheScreen();
  });

  test('a flagged additive opens its sheet', async () => {
    await renderApp({ history: HISTORY });
    await openSummary();
    await pressButton(/^E250/);
    expect(await screen.findByText('Why this level')).toBeOnTheScreen();
  });
});
