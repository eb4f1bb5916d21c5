import type { Entry } from '../entries';
import { trimName } from '../text/trimName';

/** Barcodes, trace numbers, and bracketed codes or list prices. */
const CODES =
  /(?:\b[A-Z]{1,3})?\d{8,}|(?:^| )\*?\d{6,7}(?= |$)|\[ ?[\d,. ]{3,}원?\]/g;
const POINT_MARK = /^P(?: |(?=[가-힣([]))/;

function isProduct({ kind }: Entry): boolean {
  return kind !== 'discount' && kind !== 'noise';
}

/** Returns the pattern of the receipt's row numbers, or null when it has none. */
function detectRowNumberPattern(names: readonly string[]): RegExp | null {
  const patterns = [
    /^(?:.{0,8} (?=0\d\d ))?([0OD][\dOD]\d)[.)]?/,
    /^([\dOD]\d)[.)]?/,
    /^(\d{1,3})(?:[.)](?!\d)| |(?=\*))/,
  ];
  const scores = patterns.map(pattern => {
    const numbers = names.map(name => readRowNumber(name, pattern));
    const sequenceCount = numbers.filter(
      (number, index) =>
        number === numbers[index - 1] + 1 ||
        number === numbers[index + 1] - 1 ||
        (number > 0 &&
          /^0\d\d?(?!\d)/.exec(names[index])?.[0] ===
            pattern.exec(names[index])?.[1]),
    ).length;
    return sequenceCount * 3 > names.length ? sequenceCount : 0;
  });
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? patterns[scores.indexOf(bestScore)] : null;
}

/** Returns NaN when `name` has no row number. */
function readRowNumber(name: string, pattern: RegExp): number {
  return Number(pattern.exec(name)?.[1].replace(/[OD]/g, '0'));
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
    return { ...entry, rowNumber, name: name.replace(POINT_MARK, '') };
  });
}
