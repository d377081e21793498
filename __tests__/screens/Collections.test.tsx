import { screen } from '@testing-library/react-native';
import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildHistory } from '../../dev/storageSeed';
import { fillField, openTab, pressButton } from '../support/screenActions';
import { setUpApp } from '../support/setUpApp';

const renderApp = setUpApp();

async function openCollections() {
  const app = await renderApp({ collections: { Desayunos: buildHistory(2) } });
  await openTab('Collections');
  return app;
}

async function submitNewName(name: string) {
  await pressButton('New collection');
  await fillField('Name', name);
  await pressButton('Save');
}

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
  [' DESAYUNOS ', 'You already have a collection with this name.'],
])('the name %j is refused with its reason', async (name, expectedMessage) => {
  await openCollections();
  await submitNewName(name);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a failed save keeps the typed name', async () => {
  const { storage } = await openCollections();
  storage.isWriteFailing = true;
  await submitNewName('Cenas');

  await screen.findByText(/^Couldn't save/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cenas');
});

test('a collection created from Product holds that product', async () => {
  const app = await renderApp();
  await app.scanBarcode(SAMPLE_BARCODES.oatFlakes);
  await pressButton('Add to collection');
  await submitNewName('Desayunos');
  expect(
    await screen.findByRole('checkbox', { name: 'Desayunos', checked: true }),
  ).toBeOnTheScreen();
});

test('a rename may change only the case', async () => {
  await openCollections();
  await pressButton(/^Desayunos/);
  await pressButton('Rename');
  await fillField('Name', 'DESAYUNOS');
  await pressButton('Save');
  expect(
    await screen.findByRole('heading', { name: 'DESAYUNOS' }),
  ).toBeOnTheScreen();
});

test('a product is removed from a collection', async () => {
  await openCollections();
  await pressButton(/^Desayunos/);
  await pressButton('Remove Food 1');
  await pressButton('Back');
  expect(
    await screen.findByLabelText('Desayunos, 1 product'),
  ).toBeOnTheScreen();
});

test('undoing a deletion restores the collection with its products', async () => {
  await openCollections();
  await pressButton(/^Desayunos/);
  await pressButton('Delete');
  await pressButton('Delete collection');
  await screen.findByText('No collections yet – create one');

  await pressButton('Undo');
  expect(
    await screen.findByLabelText('Desayunos, 2 products'),
  ).toBeOnTheScreen();
});
