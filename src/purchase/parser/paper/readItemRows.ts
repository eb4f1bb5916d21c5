import { createEntry, type Entry, type Page } from '../entries';
import { GIFT_SUFFIX, VOID_WORDS } from '../keywords/receiptKeywords';
import { extractLetters } from '../text/compareText';
import {
  containsName,
  hasConfirmedProduct,
  type PaperRow,
} from './classifyRows';
import { createRowEntry, type RowContext } from './createRowEntry';
import { isDiscountRow } from './findItemSection';
import { joinWrappedNames } from './joinWrappedNames';
import type { Columns } from './readColumns';

const ROW_NUMBER = /(?:^| )0\d{1,2}(?![\d,]|[\d,. ]+$)/;
const MAX_STRAY_LETTER_COUNT = 4;

export function createRowContext(rows: readonly PaperRow[]): RowContext {
  const itemColumns = rows.flatMap(row =>
    row.type === 'priced' && row.columns && !isDiscountRow(row)
      ? [row.columns]
      : [],
  );
  const isTypical = (predicate: (columns: Columns) => boolean): boolean =>
    itemColumns.filter(predicate).length * 2 > itemColumns.length;
  return {
    hasNameRows: isTypical(columns => !containsName(columns.label)),
    isTable:
      isTypical(columns => columns.columnCount > 1) ||
      rows.filter(hasConfirmedProduct).length > 1,
    hasGroupedAmounts: isTypical(
      columns => columns.amountToken.format === 'grouped',
    ),
  };
}

/** True when `row` holds the numbers of a name that is printed above it. */
function isNumbersRow(row: PaperRow | undefined, name: string): boolean {
  if (row?.type !== 'priced' || !row.columns) {
    return false;
  }
  const { label, amountToken } = row.columns;
  if (!containsName(label)) {
    return true;
  }
  return (
    name !== '' &&
    !amountToken.isNegative &&
    !ROW_NUMBER.test(label) &&
    extractLetters(label).length <= MAX_STRAY_LETTER_COUNT &&
    (ROW_NUMBER.test(name) || /\d{8}[^가-힣]*$/.test(label))
  );
}

/** True when the number that ends `row` is part of a name, as in `참치액 500`. */
function endsInNameDigits(
  row: PaperRow,
  next: PaperRow | undefined,
  { hasNameRows }: RowContext,
): boolean {
  const { columns, line } = row;
  if (
    !columns ||
    isDiscountRow(row) ||
    hasConfirmedProduct(row) ||
    !containsName(columns.label)
  ) {
    return false;
  }
  const isPlain = columns.amountToken.format === 'plain';
  const isSingleNumber = columns.columnCount === 1;
  if (!next) {
    return hasNameRows && isSingleNumber && (isPlain || columns.amount < 1000);
  }
  const isVoid = next.columns?.hasNegativeQuantity;
  if (!isNumbersRow(next, line.text) || (isDiscountRow(next) && !isVoid)) {
    return false;
  }
  return next.columns?.columnCount === 1
    ? isPlain && isSingleNumber
    : isPlain || isSingleNumber;
}

/** Reads `name quantity 증정`, a free item. */
function readGift({ line }: PaperRow): Entry | null {
  const match = GIFT_SUFFIX.test(line.text)
    ? /^(.+?)(?: \d{1,3},\d{3})? ([1-9]\d?)$/.exec(
        line.text.replace(GIFT_SUFFIX, ''),
      )
    : null;
  return (
    match &&
    createEntry({ line, name: match[1], amount: 0, quantity: Number(match[2]) })
  );
}

/** Returns the pending name after the text row `text`. */
function appendNameRow(pendingName: string, text: string): string {
  const name = text.replace(GIFT_SUFFIX, '');
  const isContinuation =
    ROW_NUMBER.test(pendingName) &&
    !/^[^가-힣\w]*\d\d/.test(name) &&
    !ROW_NUMBER.test(name);
  return isContinuation ? `${pendingName} ${name}` : name;
}

/** A discount row below a void reverses the voided item's discount. Drops both. */
function removeReversedDiscounts(entries: readonly Entry[]): Entry[] {
  const discountsByAmount = new Map<number, Entry>();
  const reversedEntries = new Set<Entry>();
  entries.forEach((entry, index) => {
    if (entry.kind !== 'discount') {
      return;
    }
    const original = discountsByAmount.get(entry.amount);
    if (original && entries[index - 1].kind === 'void') {
      reversedEntries.add(original).add(entry);
    } else {
      discountsByAmount.set(entry.amount, entry);
    }
  });
  return entries.filter(entry => !reversedEntries.has(entry));
}

/** Pairs the names of the item section with their numbers. */
export function readItemRows(
  sectionRows: readonly PaperRow[],
  context: RowContext,
): Omit<Page, 'summaryRows'> {
  const contentRows = sectionRows.filter(
    row => row.type === 'priced' || row.type === 'text' || isDiscountRow(row),
  );
  const rows = context.hasNameRows
    ? contentRows
    : joinWrappedNames(contentRows);

  const entries: Entry[] = [];
  let pendingName = '';
  let voidHeading = '';
  rows.forEach((row, index) => {
    const { line, columns } = row;
    const next = rows[index + 1];
    if (
      columns &&
      row.type !== 'text' &&
      !endsInNameDigits(row, next, context)
    ) {
      const name = isNumbersRow(row, pendingName) ? pendingName : columns.label;
      const prefix = columns.amountToken.isNegative ? voidHeading : '';
      entries.push(createRowEntry(line, prefix + name, columns, context));
      pendingName = '';
      voidHeading = '';
      return;
    }
    const gift =
      context.hasNameRows && isNumbersRow(next, '') ? null : readGift(row);
    const voidWord = VOID_WORDS.exec(line.text)?.[0];
    if (gift) {
      entries.push(
        containsName(gift.name) ? gift : { ...gift, name: pendingName },
      );
      pendingName = '';
    } else if (voidWord && !containsName(line.text.replace(voidWord, ''))) {
      voidHeading = voidWord;
    } else {
      pendingName = appendNameRow(pendingName, line.text);
    }
  });
  return {
    entries: removeReversedDiscounts(entries),
    trailingName: pendingName,
  };
}
