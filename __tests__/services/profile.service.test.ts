import { MAX_MEMBERS } from '../../src/helpers/validation.helper';
import { OWNER_ID } from '../../src/types/profile.type';
import {
  launchApp,
  launchTwoPhones,
  syncInOrder,
  type Phone,
} from '../support/userData/phone';

async function addMaxMembers({ profile }: Phone) {
  for (let index = 0; index < MAX_MEMBERS; index++) {
    await profile.addMember(`Member ${index}`);
  }
}

test('a new installation has only the owner, with no alerts', async () => {
  const { profile } = await launchApp();
  expect(profile.household.getValue()).toEqual([
    { id: OWNER_ID, name: null, allergens: [], diets: [], avoidTerms: [] },
  ]);
});

test('allergens, diets and terms survive a restart', async () => {
  const phone = await launchApp();
  await phone.profile.setAllergen(OWNER_ID, 'milk', true);
  await phone.profile.setDiet(OWNER_ID, 'vegan', true);
  await phone.profile.addAvoidTerm(OWNER_ID, ' palm\toil ');

  expect((await launchApp(phone)).getOwner()).toMatchObject({
    allergens: ['milk'],
    diets: ['vegan'],
    avoidTerms: ['palm oil'],
  });
});

test('quick taps apply in order, and none is lost', async () => {
  const phone = await launchApp();
  await Promise.all([
    phone.profile.setAllergen(OWNER_ID, 'milk', true),
    phone.profile.setAllergen(OWNER_ID, 'nuts', true),
    phone.profile.setAllergen(OWNER_ID, 'eggs', true),
    phone.profile.setAllergen(OWNER_ID, 'milk', false),
  ]);
  expect((await launchApp(phone)).getOwner().allergens).toEqual([
    'eggs',
    'nuts',
  ]);
});

test('a failed write rejects, changes nothing and does not block the next edit', async () => {
  const { profile, storage, getOwner } = await launchApp();
  storage.isWriteFailing = true;
  await expect(profile.setAllergen(OWNER_ID, 'milk', true)).rejects.toThrow();

  storage.isWriteFailing = false;
  await profile.setAllergen(OWNER_ID, 'nuts', true);
  expect(getOwner().allergens).toEqual(['nuts']);
});

test('rejects a term that is too short', async () => {
  const { profile } = await launchApp();
  await expect(profile.addAvoidTerm(OWNER_ID, ' a ')).rejects.toThrow(
    'too_short',
  );
});

test('adding a term again in another case changes nothing', async () => {
  const { profile, getOwner } = await launchApp();
  await profile.addAvoidTerm(OWNER_ID, 'maíz');
  await profile.addAvoidTerm(OWNER_ID, 'MAIZ');
  expect(getOwner().avoidTerms).toEqual(['maíz']);
});

describe('members', () => {
  test('have their own allergens', async () => {
    const { profile, getOwner, getMembers } = await launchApp();
    await profile.setAllergen(await profile.addMember('Leo'), 'nuts', true);
    expect(getOwner().allergens).toEqual([]);
    expect(getMembers()).toMatchObject([{ name: 'Leo', allergens: ['nuts'] }]);
  });

  test('stay in the order of their creation after a rename', async () => {
    const { profile, getMembers } = await launchApp();
    const firstId = await profile.addMember('Leo');
    await profile.addMember('Mia');
    await profile.renameMember(firstId, ' Zoe ');
    expect(getMembers().map(({ name }) => name)).toEqual(['Zoe', 'Mia']);
  });

  test('cannot share a name', async () => {
    const { profile } = await launchApp();
    await profile.addMember('Leo');
    await expect(profile.addMember('leo')).rejects.toThrow('duplicate');
  });

  test('are limited in number', async () => {
    const phone = await launchApp();
    await addMaxMembers(phone);
    await expect(phone.profile.addMember('Leo')).rejects.toThrow('too_many');
  });

  test('are removed with all their records', async () => {
    const { profile, storage, getMembers } = await launchApp();
    const memberId = await profile.addMember('Leo');
    await profile.setAllergen(memberId, 'nuts', true);
    await profile.addAvoidTerm(memberId, 'palm');
    await profile.removeMember(memberId);
    expect(getMembers()).toEqual([]);
    expect(storage.findKeys('/record/')).toEqual([]);
  });

  test('take no allergen once removed', async () => {
    const { profile } = await launchApp();
    const memberId = await profile.addMember('Leo');
    await profile.removeMember(memberId);
    await expect(profile.setAllergen(memberId, 'nuts', true)).rejects.toThrow(
      memberId,
    );
  });
});

describe('after a merge of two phones', () => {
  test('an allergen that both added displays once, and one removal clears it', async () => {
    const [first, second] = await launchTwoPhones();
    await first.profile.setAllergen(OWNER_ID, 'milk', true);
    await second.profile.setAllergen(OWNER_ID, 'milk', true);
    await syncInOrder(first, second);
    expect(second.getOwner().allergens).toEqual(['milk']);

    await second.profile.setAllergen(OWNER_ID, 'milk', false);
    await syncInOrder(second, first);
    expect(first.getOwner().allergens).toEqual([]);
  });

  test('a removal does not cancel an addition that it had not seen', async () => {
    const [first, second] = await launchTwoPhones();
    await first.profile.setAllergen(OWNER_ID, 'milk', true);
    await second.profile.setAllergen(OWNER_ID, 'milk', true);
    await second.profile.setAllergen(OWNER_ID, 'milk', false);
    await syncInOrder(first, second);
    expect(second.getOwner().allergens).toEqual(['milk']);
  });

  test('two spellings of a term display once, and one removal clears both', async () => {
    const [first, second] = await launchTwoPhones();
    await first.profile.addAvoidTerm(OWNER_ID, 'Palm');
    await second.profile.addAvoidTerm(OWNER_ID, 'palm');
    await syncInOrder(first, second);
    expect(second.getOwner().avoidTerms).toEqual(['Palm']);

    await second.profile.removeAvoidTerm(OWNER_ID, 'Palm');
    expect(second.getOwner().avoidTerms).toEqual([]);
  });

  test('a member above the limit can still be renamed', async () => {
    const [first, second] = await launchTwoPhones();
    await addMaxMembers(first);
    const memberId = await second.profile.addMember('Leo');
    await syncInOrder(first, second);

    await second.profile.renameMember(memberId, 'Leon');
    expect(second.getMembers()).toHaveLength(MAX_MEMBERS + 1);
    expect(second.getMembers().map(({ name }) => name)).toContain('Leon');
  });
});
