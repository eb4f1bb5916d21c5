import {
  DELIVERY_BADGE,
  OPTION_PREFIX,
  STORAGE_BADGE,
} from '../keywords/orderKeywords';
import {
  extractAlphanumerics,
  extractLetters,
  getDisplayWidth,
} from '../text/compareText';
import { trimName } from '../text/trimName';

/** A name and its option rows take at most this many lines. */
const MAX_BLOCK_LINE_COUNT = 6;
const MAX_NAME_LINE_COUNT = 3;
/** In Latin character widths. A shorter line does not wrap. */
const MIN_WRAPPED_WIDTH = 28;
const MIN_REPEATED_RATIO = 0.5;

const SIZE = /\d(?:k?g|ml|l|[가-힣])/i;
const OPTION_ENDING = /(?: ?\d+ ?개)? ?\(?[\d, ]*원 ?\)$/;

/** True when most letter pairs of `text` occur in `earlierText`. */
function repeatsText(text: string, earlierText: string): boolean {
  const letters = extractLetters(text.replace(/\d+ ?개? ?\([\d,]*원?\)?$/, ''));
  const earlierLetters = extractLetters(earlierText);
  let repeatedCount = 0;
  for (let index = 0; index + 1 < letters.length; index++) {
    repeatedCount += Number(
      earlierLetters.includes(letters.slice(index, index + 2)),
    );
  }
  return (
    letters.length >= 4 &&
    repeatedCount >= MIN_REPEATED_RATIO * (letters.length - 1)
  );
}

function containsWord(text: string): boolean {
  return /[가-힣]{2}|[a-z]{3}/i.test(text) || SIZE.test(text);
}

/** True when `upper` wraps, or `lower` is only a size or a word on the thumbnail. */
function continuesName(upper: string, lower: string): boolean {
  const upperWidth = getDisplayWidth(upper);
  return (
    upperWidth >= MIN_WRAPPED_WIDTH ||
    /^[\d(][^ ]*(?: \d[^ ]*)*$/.test(lower) ||
    (SIZE.test(upper) && upperWidth >= 2 * getDisplayWidth(lower))
  );
}

/**
 * Returns the product name among the text lines above a price: the last line
 * before any option row, with the lines that wrap into it.
 */
export function selectItemName(blockTexts: readonly string[]): string {
  const texts = blockTexts.slice(-MAX_BLOCK_LINE_COUNT);
  const optionIndex = texts.findIndex(
    (text, index) =>
      index > 0 &&
      (OPTION_PREFIX.test(text) ||
        (repeatsText(text, texts.slice(0, index).join('')) &&
          texts.slice(0, index).join('').length * 2 > text.length)),
  );
  const candidates = (optionIndex === -1 ? texts : texts.slice(0, optionIndex))
    .map(trimName)
    .filter(
      text => extractAlphanumerics(text.replace(STORAGE_BADGE, '')) !== '',
    );
  const nameLines = candidates.some(containsWord)
    ? candidates.filter(containsWord)
    : candidates;
  let startIndex = nameLines.length - 1;
  while (
    startIndex > 0 &&
    nameLines.length - startIndex < MAX_NAME_LINE_COUNT &&
    continuesName(nameLines[startIndex - 1], nameLines[startIndex])
  ) {
    startIndex--;
  }
  const name = nameLines
    .slice(startIndex)
    .join(' ')
    .replace(DELIVERY_BADGE, '');
  // The image starts inside the option row, which repeats the name.
  const isOptionRemnant =
    OPTION_ENDING.test(name) && !OPTION_PREFIX.test(texts[0]);
  return isOptionRemnant && texts.length === 1
    ? ''
    : name.replace(OPTION_ENDING, '');
}
