import { act, screen } from '@testing-library/react-native';
import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  signIn,
} from '../support/screenActions';
import { setUpApp } from '../support/setUpApp';
import { buildError } from '../support/userData/FakeServer';

const renderApp = setUpApp();

async function openProfile() {
  const app = await renderApp({ allergens: ['milk'] });
  await openTab('Profile');
  return app;
}

async function openSignedInProfile() {
  const app = await openProfile();
  await signIn();
  await screen.findByText('Point at a barcode');
  await openTab('Profile');
  await screen.findByText('Up to date');
  return app;
}

test('a pasted code with a space signs in and returns to Scan', async () => {
  await openProfile();
  await signIn('123 456');
  expect(await screen.findByText('Point at a barcode')).toBeOnTheScreen();
});

test('a wrong code shows its error', async () => {
  await openProfile();
  await signIn('000000');
  expect(
    await screen.findByText(/^That code is wrong or has expired/),
  ).toBeOnTheScreen();
});

test('time in the background counts towards the resend delay', async () => {
  await openProfile();
  await signIn('');

  const laterTime = Date.now() + 30_000;
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(laterTime);

  expect(
    await screen.findByRole('button', { name: 'Resend code' }),
  ).toBeEnabled();
  dateNow.mockRestore();
});

test('a malformed address is refused before any request', async () => {
  const { server } = await openProfile();
  await pressButton('Sign in');
  await fillField('Email address', 'ana.example');
  await pressButton('Send code');

  await screen.findByText(/^Enter an email address/);
  expect(server.requests).toEqual([]);
});

test.each([
  [503, 'service_unavailable', /^Couldn't reach our server/],
  [503, 'email_unavailable', /^We couldn't send the email/],
  [429, 'rate_limited', /^Too many attempts/],
])('a %i %s is explained', async (status, code, expectedMessage) => {
  const { server } = await openProfile();
  server.overrides.set('POST /auth/request', () => buildError(status, code));
  await pressButton('Sign in');
  await fillField('Email address', 'ana@example.test');
  await pressButton('Send code');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('signing out warns of unsent edits', async () => {
  const { isOnline } = await openSignedInProfile();
  await act(() => isOnline.setValue(false));
  await pressControl('checkbox', 'Eggs');
  await pressButton('Sign out');
  expect(
    await screen.findByText(
      "1 change hasn't reached your account and will be lost.",
    ),
  ).toBeOnTheScreen();
});

test("signing out erases the account's local copy", async () => {
  await openSignedInProfile();
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  expect(
    await screen.findByRole('checkbox', { name: 'Milk', checked: false }),
  ).toBeOnTheScreen();
});

test('an expired session keeps the profile and asks for sign-in', async () => {
  const { server } = await openSignedInProfile();
  server.accountsByToken.clear();
  await pressButton(/^Up to date/);

  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
});

test('an expired session cannot be replaced by another account', async () => {
  const { server } = await openSignedInProfile();
  server.accountsByToken.clear();
  await pressButton(/^Up to date/);
  await pressButton('Sign in');

  expect(await screen.findByLabelText('Email address')).toHaveProp(
    'readOnly',
    true,
  );
});

test('signing out erases pending scans', async () => {
  const app = await openSignedInProfile();
  await act(() => app.isOnline.setValue(false));
  await openTab('Scan');
  await app.scanBarcode(SAMPLE_BARCODES.nutella);
  await screen.findByText('No connection – try again');
  await pressButton('Back');

  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByText('Signed out');

  await openTab('History');
  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
});
