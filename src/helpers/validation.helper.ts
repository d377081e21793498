import { foldText } from './text.helper';

// Lengths count code points, as the server does.
export const MAX_COLLECTION_NAME_LENGTH = 40;
export const MAX_COLLECTIONS = 100;
export const MAX_MEMBER_NAME_LENGTH = 40;
export const MAX_LABEL_NAME_LENGTH = 40;
/** Not counting the owner. */
export const MAX_MEMBERS = 5;
export const MIN_AVOID_TERM_LENGTH = 2;
export const MAX_AVOID_TERM_LENGTH = 40;
/** For each member. */
export const MAX_AVOID_TERMS = 50;

export type ValidationError =
  'too_short' | 'too_long' | 'duplicate' | 'too_many';

interface TextRule {
  minLength: number;
  maxLength: number;
  maxCount: number;
  /** Two texts with the same key are duplicates. */
  getKey(text: string): string;
}

function isLoneSurrogate(character: string): boolean {
  return /^[\ud800-\udfff]$/.test(character);
}

/** Returns one trimmed line with single spaces, in characters that the server can store. */
export function normalizeInput(text: string): string {
  return Array.from(text)
    .filter(character => !isLoneSurrogate(character))
    .join('')
    .replace(/[\u00ad\u200b\u2060]/g, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function getNameKey(name: string): string {
  return normalizeInput(name).toLowerCase();
}

export function getAvoidTermKey(term: string): string {
  return foldText(normalizeInput(term));
}

function validateText(
  text: string,
  otherTexts: readonly string[],
  { minLength, maxLength, maxCount, getKey }: TextRule,
): ValidationError | null {
  const { length } = Array.from(normalizeInput(text));
  if (length < minLength) return 'too_short';
  if (length > maxLength) return 'too_long';
  if (otherTexts.map(getKey).includes(getKey(text))) return 'duplicate';
  return otherTexts.length >= maxCount ? 'too_many' : null;
}

export function validateCollectionName(
  name: string,
  otherNames: readonly string[],
): ValidationError | null {
  return validateText(name, otherNames, {
    minLength: 1,
    maxLength: MAX_COLLECTION_NAME_LENGTH,
    maxCount: MAX_COLLECTIONS,
    getKey: getNameKey,
  });
}

export function validateMemberName(
  name: string,
  otherNames: readonly string[],
): ValidationError | null {
  return validateText(name, otherNames, {
    minLength: 1,
    maxLength: MAX_MEMBER_NAME_LENGTH,
    maxCount: MAX_MEMBERS,
    getKey: getNameKey,
  });
}

export function validateAvoidTerm(
  term: string,
  otherTerms: readonly string[],
): ValidationError | null {
  return validateText(term, otherTerms, {
    minLength: MIN_AVOID_TERM_LENGTH,
    maxLength: MAX_AVOID_TERM_LENGTH,
    maxCount: MAX_AVOID_TERMS,
    getKey: getAvoidTermKey,
  });
}

export function assertValid(
  parameterName: string,
  error: ValidationError | null,
): void {
  if (error) throw new RangeError(`Invalid ${parameterName}: ${error}`);
}

/** Ignores `too_many`, because a merge of two phones can exceed a count limit. */
export function getRenameError(
  error: ValidationError | null,
): ValidationError | null {
  return error === 'too_many' ? null : error;
}

export function assertValidRename(error: ValidationError | null): void {
  assertValid('name', getRenameError(error));
}
