import {
  DELIVERY_BADGE,
  OPTION_ROW,
  STORAGE_BADGE,
} from '../keywords/orderKeywords';
import { SHOP_SUFFIX } from '../keywords/storeKeywords';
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
/** The same limit when the next word would have filled the line. */
const MIN_WORD_WRAPPED_WIDTH = 20;
const MIN_REPEATED_RATIO = 0.5;

const SIZE = /\d(?:k?g|ml|l|[가-힣])/i;
/** Sizes and counts without a word, perhaps cut inside the first size. */
const SIZES_ONLY =
  /^(?:(?:\d[\d.]*(?:k?g|m?l|개입|박스|세트|[개입구팩봉망통병캔])|k?g|ml)(?:[ ,/*x]+|$))+$/i;
const COMPLETE_NAME = /[가-힣]{2}.*\d(?:k?g|ml|l|[가-힣]{1,2})\)?$/i;
const SINGLE_PACKAGE = /^1(?:박스|세트|[팩봉망통병캔])$/;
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

/** True when `lower` is a size or a package that the name `upper` does not wrap into. */
function isSizeOption(upper: string, lower: string): boolean {
  if (!SIZES_ONLY.test(lower) || /[,x*]$/.test(upper) || !containsWord(upper)) {
    return false;
  }
  return (
    SINGLE_PACKAGE.test(lower) ||
    extractAlphanumerics(upper).includes(extractAlphanumerics(lower)) ||
    !continuesName(upper, lower)
  );
}

function containsWord(text: string): boolean {
  return /[가-힣]{2}|[a-z]{3}/i.test(text) || SIZE.test(text);
}

/** True when `lower` is a badge or a word on the thumbnail, below a complete name. */
function isNote(upper: string, lower: string): boolean {
  const upperWidth = getDisplayWidth(upper);
  return (
    COMPLETE_NAME.test(upper) &&
    !OPTION_ROW.test(upper) &&
    (upperWidth < MIN_WRAPPED_WIDTH ||
      /, \d+[가-힣]+$/.test(upper) ||
      !/[가-힣]/.test(lower)) &&
    upperWidth >= getDisplayWidth(lower) &&
    !SIZE.test(lower) &&
    !/^[([]/.test(lower)
  );
}

/** True when `text` starts with a bracketed brand of the name above it. */
function repeatsBrand(text: string, earlierText: string): boolean {
  const brand = /^\[[^\]]+\]/.exec(text)?.[0];
  return brand !== undefined && earlierText.slice(0, -1).includes(brand);
}

/** True when `upper` wraps, or `lower` is only a size or a short ending. */
function continuesName(upper: string, lower: string): boolean {
  const upperWidth = getDisplayWidth(upper);
  return (
    upperWidth >= MIN_WRAPPED_WIDTH ||
    (upperWidth >= MIN_WORD_WRAPPED_WIDTH &&
      upperWidth + getDisplayWidth(lower.split(' ')[0]) >= MIN_WRAPPED_WIDTH &&
      !SHOP_SUFFIX.test(upper)) ||
    upper.endsWith(',') ||
    /^[\d(][^ ]*(?: \d[^ ]*)*$|^\([^)]*\)$/.test(lower) ||
    (SIZE.test(upper) && upperWidth >= 2 * getDisplayWidth(lower))
  );
}

/**
 * Returns the product name among the text lines above a price: the last line
 * before any option row, with the lines that wrap into it. `isBesidePrice` is
 * true when the last line also holds the price.
 */
export function selectItemName(
  blockTexts: readonly string[],
  isBesidePrice: boolean,
): string {
  const texts = blockTexts.slice(-MAX_BLOCK_LINE_COUNT);
  const optionIndex = texts.findIndex(
    (text, index) =>
      index > 0 &&
      (OPTION_ROW.test(text) ||
        repeatsBrand(text, texts.slice(0, index).join('')) ||
        (repeatsText(text, texts.slice(0, index).join('')) &&
          texts.slice(0, index).join('').length * 2 > text.length)),
  );
  const candidates = (optionIndex === -1 ? texts : texts.slice(0, optionIndex))
    .filter(
      (text, index) =>
        index === 0 ||
        !(
          isSizeOption(texts[index - 1], text) ||
          (!isBesidePrice && isNote(texts[index - 1], text))
        ),
    )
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
    OPTION_ENDING.test(name) && !OPTION_ROW.test(texts[0]);
  return (isOptionRemnant && texts.length === 1) || SIZES_ONLY.test(name)
    ? ''
    : name.replace(OPTION_ENDING, '');
}
