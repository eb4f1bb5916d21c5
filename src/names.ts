import { MAX_NAME_LENGTH } from './limits';

/** Composes Hangul, drops invisible characters and collapses white space. */
export function cleanName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\u2060\uFEFF]/g, '')
    .replace(/[\s\p{Cc}\u3164]+/gu, ' ')
    .trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function shortenName(text: string): string {
  return Array.from(cleanName(text)).slice(0, MAX_NAME_LENGTH).join('').trim();
}
