import { v4 as createUuid } from 'uuid';
import { deriveObservable } from '../helpers/derivedObservable.helper';
import {
  assertValid,
  assertValidRename,
  getAvoidTermKey,
  normalizeInput,
  validateAvoidTerm,
  validateMemberName,
} from '../helpers/validation.helper';
import {
  buildHousehold,
  filterPreferences,
  listAvoidTerms,
  type PreferenceRecord,
} from '../storage/userData/household';
import { createRecordMirror } from '../storage/userData/recordMirror';
import { getNextCreatedAt } from '../storage/userData/recordOrder';
import type { UserDatabase } from '../storage/userData/userDatabase';
import {
  filterByType,
  toTombstone,
  type RecordOf,
} from '../storage/userData/userRecord';
import { OWNER_ID } from '../types/profile.type';
import type { ProfileService } from '../types/userData.type';

export async function createProfileService(
  database: UserDatabase,
): Promise<ProfileService> {
  const { editRecords } = database;
  const mirror = createRecordMirror(database, 'profile', [
    'member',
    'allergen',
    'diet',
    'avoidTerm',
  ]);
  database.addIndex(mirror);
  await database.runExclusive(mirror.loadRecords);

  const getRecords = mirror.records.getValue;
  const getMembers = () => filterByType(getRecords(), 'member');

  function getMember(memberId: string): RecordOf<'member'> {
    const member = getMembers().find(({ id }) => id === memberId);
    if (!member) throw new Error(`No member has memberId ${memberId}`);
    return member;
  }

  function getOtherNames(memberId: string): string[] {
    const others = getMembers().filter(({ id }) => id !== memberId);
    return others.map(({ name }) => name);
  }

  /** Throws for a removed member, whose new preference would never raise an alert. */
  function getPreferences<Type extends PreferenceRecord['type']>(
    memberId: string,
    type: Type,
  ): RecordOf<Type>[] {
    const id = memberId === OWNER_ID ? OWNER_ID : getMember(memberId).id;
    return filterByType(filterPreferences(getRecords(), id), type);
  }

  return {
    household: deriveObservable([mirror.records], () =>
      buildHousehold(getRecords()),
    ),

    setAllergen: (memberId, allergen, isSelected) =>
      editRecords(() => {
        const additions = getPreferences(memberId, 'allergen').filter(
          record => record.allergen === allergen,
        );
        if (!isSelected) return additions.map(toTombstone);
        if (additions.length > 0) return [];
        const id = createUuid();
        return [{ type: 'allergen', id, memberId, allergen, deleted: false }];
      }),

    setDiet: (memberId, diet, isSelected) =>
      editRecords(() => {
        const wasSelected = getPreferences(memberId, 'diet').some(
          record => record.diet === diet,
        );
        if (isSelected === wasSelected) return [];
        return [{ type: 'diet', memberId, diet, deleted: !isSelected }];
      }),

    addAvoidTerm: (memberId, text) =>
      editRecords(() => {
        const term = normalizeInput(text);
        const terms = listAvoidTerms(getPreferences(memberId, 'avoidTerm'));
        const error = validateAvoidTerm(term, terms);
        if (error === 'duplicate') return [];
        assertValid('term', error);
        return [{ type: 'avoidTerm', memberId, term, deleted: false }];
      }),

    removeAvoidTerm: (memberId, term) =>
      editRecords(() =>
        getPreferences(memberId, 'avoidTerm')
          .filter(
            record => getAvoidTermKey(record.term) === getAvoidTermKey(term),
          )
          .map(toTombstone),
      ),

    async addMember(text) {
      const id = createUuid();
      const name = normalizeInput(text);
      await editRecords(() => {
        assertValid('name', validateMemberName(name, getOtherNames(id)));
        const createdAt = getNextCreatedAt(getMembers(), database.getTime());
        return [{ type: 'member', id, name, createdAt, deleted: false }];
      });
      return id;
    },

    renameMember: (memberId, text) =>
      editRecords(() => {
        const name = normalizeInput(text);
        assertValidRename(validateMemberName(name, getOtherNames(memberId)));
        return [{ ...getMember(memberId), name }];
      }),

    // The member comes last, because the server keeps one that has a live allergen.
    removeMember: memberId =>
      editRecords(() =>
        [
          ...filterPreferences(getRecords(), memberId),
          ...getMembers().filter(({ id }) => id === memberId),
        ].map(toTombstone),
      ),
  };
}
