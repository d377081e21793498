import {
  MAX_AVOID_TERMS,
  MAX_COLLECTIONS,
  MAX_MEMBERS,
  normalizeInput,
  validateAvoidTerm,
  validateCollectionName,
  validateMemberName,
} from '../../src/helpers/validation.helper';

test.each([
  ['surrounding and repeated spaces', '  palm \u00a0 oil ', 'palm oil'],
  ['control characters', 'palm\0\n\u0085oil', 'palm oil'],
  ['invisible characters from a paste', '\ufeffpal\u00adm\u200b', 'palm'],
  ['a decomposed accent', 'mai\u0301z', 'maíz'],
  ['half of a surrogate pair', 'a\udd5cb\ud83e', 'ab'],
  ['a joined emoji', '👩‍👧', '👩‍👧'],
])('normalizeInput handles %s', (_, text, expected) => {
  expect(normalizeInput(text)).toBe(expected);
});

test.each([
  [' \n', 'too_short'],
  ['a', null],
  ['🥜'.repeat(40), null],
  ['a'.repeat(41), 'too_long'],
  [' CAFÉ ', 'duplicate'],
  ['Cafe', null],
])('collection name %j beside "Café" gives %s', (name, expected) => {
  expect(validateCollectionName(name, ['Café'])).toBe(expected);
});

test.each([
  ['a ', 'too_short'],
  ['🥜', 'too_short'],
  ['a'.repeat(40), null],
  ['a'.repeat(41), 'too_long'],
  ['MAIZ', 'duplicate'],
])('avoid term %j beside "maíz" gives %s', (term, expected) => {
  expect(validateAvoidTerm(term, ['maíz'])).toBe(expected);
});

test.each([
  ['collections', validateCollectionName, MAX_COLLECTIONS],
  ['members', validateMemberName, MAX_MEMBERS],
  ['avoid terms', validateAvoidTerm, MAX_AVOID_TERMS],
])('limits the number of %s', (_, validateText, limit) => {
  const others = Array.from({ length: limit }, (_, index) => `other ${index}`);
  expect(validateText('new', others.slice(1))).toBeNull();
  expect(validateText('new', others)).toBe('too_many');
});
