import { MAX_NAME_LENGTH } from './limits';

/** Captures a pair. A lone surrogate has no UTF-8 encoding, so SQLite cannot store it. */
const SURROGATE_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;
/** The soft hyphen, zero-width spaces and direction controls. Emoji need the joiner, U+200D. */
const INVISIBLE_PATTERN =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Removes the characters that pasted text carries and the user cannot see to delete. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

/**
 * Drops invisible characters, composes Hangul and collapses white space.
 * Composing after the removal makes the function idempotent.
 */
export function cleanName(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(SURROGATE_PATTERN, '$1')
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u3164]+/gu, ' ')
    .trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function shortenName(text: string): string {
  return Array.from(cleanName(text)).slice(0, MAX_NAME_LENGTH).join('').trim();
}
