import { screen } from '@testing-library/react-native';
import { FakeCamera } from '../../dev/fakes/FakeCamera';
import { openTab, pressButton } from '../support/screenActions';
import { setUpApp } from '../support/setUpApp';

const renderApp = setUpApp();

test('a rendering error shows the recovery screen, and a restart keeps the profile', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const BarcodeCamera = jest.fn((): null => {
    throw new Error('Render failed');
  });
  await renderApp({
    allergens: ['milk'],
    overrides: { camera: { ...new FakeCamera(), BarcodeCamera } },
  });
  await screen.findByText('Something went wrong');

  BarcodeCamera.mockReturnValue(null);
  await pressButton('Restart Labelight');

  await openTab('Profile');
  expect(await screen.findByRole('checkbox', { name: 'Milk' })).toBeChecked();
});
