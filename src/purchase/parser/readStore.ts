import type { Bill, Line } from './entries';
import {
  CHAIN_NAMES,
  HEADER_TITLES,
  ORDER_APPS,
  SHOP_SUFFIX,
  STORE_LABEL,
} from './keywords/storeKeywords';
import { isColumnHeader, isMetadata } from './paper/classifyRows';
import { extractLetters, removeSpaces } from './text/compareText';
import { trimName } from './text/trimName';

const MAX_HEADER_LINE_COUNT = 12;
const MAX_STORE_LENGTH = 30;
/** Punctuation, or a short number at an end. `24` and `25` end chains' names. */
const STRAY_WORDS =
  /^\d\d? (?=[가-힣])| [.,:;'|~](?= )|(?: (?!2[45])[^가-힣a-zA-Z ]{1,2})+$/g;

/** Removes the company form, and the phone or business number after a name. */
function cleanStoreName(text: string): string {
  const name = text
    .replace(
      /(?:[(#[]? ?\d{2,4}[-) ]+\d{2}|#\d|\d{7}|\btel\b|전화|대표|성 ?명|사업자|www).*/i,
      '',
    )
    .replace(/^.*\( ?주 ?\)(?=.{3})|\(? ?주 ?\)|주식회사|["[\]]/g, '')
    // A Latin logo beside the chain's Korean name.
    .replace(/^[a-z ]{5,} (?=[가-힣])/i, (logo, _, whole: string) =>
      CHAIN_NAMES.test(whole.slice(logo.length)) ? '' : logo,
    );
  return trimName(name.replace(/_/g, ' ').trim());
}

function scoreStoreName(name: string, index: number): number {
  const compactName = removeSpaces(name);
  const letterCount = extractLetters(name).length;
  if (
    letterCount < 2 ||
    name.length > MAX_STORE_LENGTH ||
    HEADER_TITLES.test(compactName) ||
    isMetadata(name)
  ) {
    return 0;
  }
  const isPlainFirstLine =
    index < 2 && letterCount === compactName.length && /\S{3}/.test(name);
  return (
    4 * Number(CHAIN_NAMES.test(compactName)) +
      2 * Number(SHOP_SUFFIX.test(name)) +
      2 * Number(/점\d?$/.test(name)) || Number(isPlainFirstLine)
  );
}

/** Returns the lines above the item table, or none when the header is cropped. */
function selectHeaderLines(
  pages: readonly Line[][],
  { entries, summaryRows }: Bill,
): Line[] {
  const firstRow =
    entries.find(entry => entry.kind !== 'noise') ?? summaryRows[0];
  const topPage =
    firstRow?.line.pageIndex === 0
      ? pages.find(page => page[0].imageIndex === firstRow.line.imageIndex)
      : pages[0];
  const headerLines = topPage?.slice(0, MAX_HEADER_LINE_COUNT) ?? [];
  const endIndex = headerLines.findIndex(
    line =>
      isColumnHeader(line.text) ||
      (line.imageIndex === firstRow?.line.imageIndex &&
        (line.lineIndex >= firstRow.line.lineIndex ||
          (firstRow.name.length > 1 && line.text.endsWith(firstRow.name)))),
  );
  return endIndex === -1 ? headerLines : headerLines.slice(0, endIndex);
}

export function readLabelledStore(lines: readonly Line[]): string | null {
  for (const { text } of lines) {
    const match = STORE_LABEL.exec(text);
    const name = match ? cleanStoreName(match[1]) : '';
    if (extractLetters(name).length >= 2) {
      return name.replace(STRAY_WORDS, '').slice(0, MAX_STORE_LENGTH);
    }
  }
  return null;
}

/** Returns the header line that is most like a store's name. */
export function readReceiptStore(
  pages: readonly Line[][],
  bill: Bill,
): string | null {
  const names = selectHeaderLines(pages, bill).map(line =>
    cleanStoreName(line.text),
  );
  const scores = names.map(scoreStoreName);
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0
    ? names[scores.indexOf(bestScore)].replace(STRAY_WORDS, '')
    : null;
}

/** `compactText` is the screen's text without spaces. */
export function readOrderStore(compactText: string): string | null {
  return ORDER_APPS.find(app => app[1].test(compactText))?.[0] ?? null;
}
