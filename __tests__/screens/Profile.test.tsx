import { screen, waitFor } from '@testing-library/react-native';
import { buildHistory } from '../../dev/storageSeed';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../support/screenActions';
import { setUpApp } from '../support/setUpApp';

const renderApp = setUpApp();

async function openProfile(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Profile');
  return app;
}

async function addTerm(term: string) {
  await fillField('Ingredient or E-number', term);
  await pressButton('Add');
}

test('all 14 allergens are offered', async () => {
  await openProfile();
  expect(await screen.findAllByRole('checkbox')).toHaveLength(14);
});

test('an allergen that could not be saved stays unchecked, with a message', async () => {
  const { storage } = await openProfile();
  storage.isWriteFailing = true;
  await pressControl('checkbox', 'Milk');

  await screen.findByText(/^Couldn't save/);
  expect(screen.getByRole('checkbox', { name: 'Milk' })).not.toBeChecked();
});

test("a free user's avoid term opens the paywall", async () => {
  await openProfile();
  await addTerm('palma');
  expect(
    await screen.findByText('Alerts for ingredients to avoid need Premium.'),
  ).toBeOnTheScreen();
});

test.each([
  ['a', ['azúcar'], 'Enter at least 2 characters.'],
  ['x'.repeat(41), ['azúcar'], 'Use 40 characters or fewer.'],
  ['AZUCAR', ['azúcar'], 'That is already on the list.'],
  [
    'palma',
    Array.from({ length: 50 }, (_, index) => `term ${index}`),
    'The list holds 50 ingredients. Remove one first.',
  ],
])(
  'the avoid term %j is refused with its reason',
  async (term, avoidTerms, expectedMessage) => {
    await openProfile({ isPremium: true, avoidTerms });
    await addTerm(term);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('an avoid term can be removed without Premium', async () => {
  await openProfile({ avoidTerms: ['palma'] });
  await pressButton('Remove palma');
  await waitFor(() => expect(screen.queryByText('palma')).toBeNull());
});

test("a free user's export holds the 20 visible entries", async () => {
  const { share } = await openProfile({ history: buildHistory(25) });
  await pressButton(/^Export as CSV/);

  await waitFor(() => expect(share.shareCsvFile).toHaveBeenCalled());
  expect(share.shareCsvFile.mock.lastCall[1].match(/Food \d+/g)).toHaveLength(
    20,
  );
});

test('About has the disclaimer, privacy summary, credits and licences', async () => {
  await openProfile();
  await pressButton(/^About/);
  expect(
    await screen.findAllByRole('heading', {
      name: /^(Disclaimer|Privacy|Data sources|Licences)$/,
    }),
  ).toHaveLength(4);
});

describe('household', () => {
  test("a member's allergen is not the owner's", async () => {
    await openProfile({ members: { Leo: {} } });
    await pressButton(/^Leo/);
    await pressControl('checkbox', 'Eggs');
    await pressButton('Back');

    await screen.findByLabelText('Leo, Eggs');
    expect(screen.getByRole('checkbox', { name: 'Eggs' })).not.toBeChecked();
  });

  test('a sixth member is not offered', async () => {
    await openProfile({ members: { A: {}, B: {}, C: {}, D: {}, E: {} } });
    await screen.findByText('Household');
    expect(screen.queryByText('Add a person')).toBeNull();
  });

  test('removing a member returns to Profile without them', async () => {
    await openProfile({ members: { Leo: { allergens: ['nuts'] } } });
    await pressButton(/^Leo/);
    await pressButton('Remove from household');
    await pressButton('Remove');

    await screen.findByText('Household');
    expect(screen.queryByText('Leo')).toBeNull();
  });
});
