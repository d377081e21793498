import { buildLabelResult } from '../../../dev/storageSeed';
import { OWNER_ID } from '../../../src/types/profile.type';
import { buildItem, getBarcode, saveEntries, type Phone } from './phone';

/** What `listDisplayedData` returns after `saveSampleData`. */
export const SAMPLE_DATA = [
  'owner milk',
  'owner vegan',
  'owner palm',
  'Leo nuts',
  `history ${getBarcode(1)}`,
  `history ${getBarcode(0)}`,
  `Snacks ${getBarcode(3)}`,
  `Snacks ${getBarcode(2)}`,
  `label ${getBarcode(4)}`,
];

/** Saves at least one record of each type. */
export async function saveSampleData(phone: Phone) {
  const { profile, collections, labelResults } = phone;
  await profile.setAllergen(OWNER_ID, 'milk', true);
  await profile.setDiet(OWNER_ID, 'vegan', true);
  await profile.addAvoidTerm(OWNER_ID, 'palm');
  await profile.setAllergen(await profile.addMember('Leo'), 'nuts', true);
  await saveEntries(phone, 2);
  const collectionId = await collections.createCollection('Snacks');
  await collections.saveItem(collectionId, buildItem(2));
  await collections.saveItem(collectionId, buildItem(3));
  await labelResults.saveResult(buildLabelResult(getBarcode(4), 'Oats'));
  return phone;
}

export async function listDisplayedData(phone: Phone) {
  await Promise.all([phone.history.loadAll(), phone.collections.loadAll()]);
  const label = await phone.labelResults.getResult(getBarcode(4));
  return [
    ...phone.profile.household
      .getValue()
      .flatMap(({ id, name, allergens, diets, avoidTerms }) =>
        [...allergens, ...diets, ...avoidTerms].map(
          value => `${name ?? id} ${value}`,
        ),
      ),
    ...phone.getBarcodes().map(barcode => `history ${barcode}`),
    ...(phone.getCollections() ?? []).flatMap(({ name, items }) =>
      items.map(({ barcode }) => `${name} ${barcode}`),
    ),
    ...(label ? [`label ${label.barcode}`] : []),
  ];
}
