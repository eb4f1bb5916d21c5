import type { Entry } from '../entries';
import { trimName } from '../text/trimName';

/** Barcodes, trace numbers, and bracketed codes or list prices. */
const CODES =
  /(?:\b[A-Z]{1,3})?\d{8,}|(?:^| )\*?\d{6,7}(?= |$)|\[ ?[lIL]?[\d,. ]{3,}원?\]/g;
const POINT_MARK = /^P(?: |(?=[가-힣([]|\d\S*[가-힣]))/;
/** OCR reads a mark or a speck beside a name as a zero. */
const STRAY_ZEROS = /^0 | 0$/g;

const PADDED_NUMBER = /^(0\d\d?)(?!\d)/;
/** Three digits, perhaps after stray marks; two digits; and unpadded numbers. */
const ROW_NUMBER_PATTERNS = [
  /^(?:.{0,8}[ [(](?=0\d\d ))?([\dOD]{2}\d)[.)]?/,
  /^([\dOD]\d|\d{3}(?= ))(?!\d )[.)]?/,
  /^(\d{1,3})(?:[.)](?!\d)| |(?=\*))/,
];

function isProduct({ kind }: Entry): boolean {
  return kind !== 'discount' && kind !== 'noise';
}

/** Returns NaN when `name` has no row number. */
function readRowNumber(name: string, pattern: RegExp): number {
  return Number(pattern.exec(name)?.[1].replace(/[OD]/g, '0'));
}

/** Counts the names whose number is zero-padded or continues a neighbour's. */
function countNumberedNames(names: readonly string[], pattern: RegExp): number {
  const numbers = names.map(name => readRowNumber(name, pattern));
  return numbers.filter(
    (number, index) =>
      number === numbers[index - 1] + 1 ||
      number === numbers[index + 1] - 1 ||
      (number > 0 && number === readRowNumber(names[index], PADDED_NUMBER)),
  ).length;
}

/** Returns the pattern of the receipt's row numbers, or null when it has none. */
function detectRowNumberPattern(names: readonly string[]): RegExp | null {
  const counts = ROW_NUMBER_PATTERNS.map(pattern =>
    countNumberedNames(names, pattern),
  );
  const bestCount = Math.max(...counts);
  const minRatio = names.some(name => PADDED_NUMBER.test(name)) ? 0.25 : 0.5;
  return bestCount > minRatio * names.length
    ? ROW_NUMBER_PATTERNS[counts.indexOf(bestCount)]
    : null;
}

/** Strips row numbers, codes, tax marks and point marks from every name. */
export function cleanItemNames(entries: readonly Entry[]): Entry[] {
  const names = entries.map(entry => trimName(entry.name.replace(CODES, ' ')));
  const pattern = detectRowNumberPattern(
    names.filter((name, index) => name !== '' && isProduct(entries[index])),
  );
  return entries.map((entry, index) => {
    let name = names[index];
    let rowNumber: number | undefined;
    if (pattern && isProduct(entry) && pattern.test(name)) {
      rowNumber = readRowNumber(name, pattern);
      name = trimName(name.replace(pattern, ''));
    }
    return {
      ...entry,
      rowNumber,
      name: name.replace(POINT_MARK, '').replace(STRAY_ZEROS, ''),
    };
  });
}
