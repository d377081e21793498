import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../support/screenActions';
import { setUpApp } from '../support/setUpApp';

const renderApp = setUpApp();

async function pressButtons(...names: string[]) {
  for (const name of names) await pressButton(name);
}

function skipToAccountPage() {
  return pressButtons(
    'Next',
    'Next',
    'Next',
    'I understand',
    'Skip',
    'Continue',
  );
}

test('after three slides, the only way forward is to acknowledge the disclaimer', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButtons('Next', 'Next', 'Next');

  expect(screen.getByText(/gives no medical advice/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Back' }),
    screen.getByRole('button', { name: 'I understand' }),
  ]);
});

test('a double tap on Next does not acknowledge the disclaimer', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButtons('Next', 'Next');
  jest.useFakeTimers();
  await pressButton('Next');
  jest.useRealTimers();

  expect(screen.getByRole('button', { name: 'I understand' })).toBeDisabled();
});

test('the camera step requests the permission', async () => {
  const { camera } = await renderApp({
    isFirstLaunch: true,
    cameraPermission: 'requestable',
  });
  await skipToAccountPage();

  await screen.findByText('Keep it on all your phones');
  expect(camera.permission).toBe('granted');
});

test('an allergen chosen in Onboarding is in the profile', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButtons('Next', 'Next', 'Next', 'I understand');
  await pressControl('checkbox', 'Sesame');
  await pressButtons('Next', 'Continue', 'Continue without account');

  await openTab('Profile');
  expect(await screen.findByRole('checkbox', { name: 'Sesame' })).toBeChecked();
});

test('the last step leads to Sign-in', async () => {
  await renderApp({ isFirstLaunch: true });
  await skipToAccountPage();
  await pressButton('Sign in');
  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});
