import { addAlternative, createEntry, type Entry, type Line } from '../entries';
import { DISCOUNT_WORDS, VOID_WORDS } from '../keywords/receiptKeywords';
import { classifyLabel } from '../readSummaryRow';
import { extractLetters } from '../text/compareText';
import type { Columns } from './readColumns';

export interface RowContext {
  /** True when most names are printed above their numbers. */
  hasNameRows: boolean;
  /** True when most items print more than one number. */
  isTable: boolean;
  /** True when most amounts have a thousands separator. */
  hasGroupedAmounts: boolean;
}

function convertToDiscount(entry: Entry, columns: Columns): Entry {
  const { isNegative, isMalformed } = columns.amountToken;
  const discount = addAlternative(
    {
      ...entry,
      kind: 'discount',
      confidence: isMalformed ? 'doubtful' : 'unchecked',
    },
    'includedDiscount',
    { kind: 'noise' },
  );
  return isNegative && DISCOUNT_WORDS.test(extractLetters(entry.name))
    ? discount
    : addAlternative(discount, 'misread', { kind: 'item' });
}

/** A row with one number may be noise, or a discount that lost its minus sign. */
function addSingleNumberReadings(
  entry: Entry,
  { amountToken, amount }: Columns,
  { isTable, hasGroupedAmounts }: RowContext,
): Entry {
  const isUnusualFormat =
    amountToken.format === 'plain' &&
    (hasGroupedAmounts || isTable) &&
    (amount % 10 !== 0 || amount >= 100_000);
  if (isUnusualFormat && (isTable || amount < 1000)) {
    return addAlternative({ ...entry, kind: 'noise' }, 'misread', {
      kind: 'item',
    });
  }
  const removableEntry = addAlternative(entry, 'strayRow', { kind: 'noise' });
  if (isUnusualFormat) {
    return { ...removableEntry, confidence: 'doubtful' };
  }
  return isTable
    ? addAlternative(removableEntry, 'misread', { kind: 'discount' })
    : entry;
}

/** Decides whether a priced row is an item, a discount or a void. */
export function createRowEntry(
  line: Line,
  name: string,
  columns: Columns,
  context: RowContext,
): Entry {
  const { isNegative } = columns.amountToken;
  const entry = createEntry({
    line,
    name,
    amount: columns.amount,
    quantity: columns.quantity,
    confidence: columns.confidence,
    alternatives: columns.alternative
      ? [{ cause: 'misread', reading: columns.alternative }]
      : [],
  });
  if (VOID_WORDS.test(name)) {
    const voidEntry = { ...entry, name: name.replace(VOID_WORDS, '') };
    return isNegative
      ? { ...voidEntry, kind: 'void' }
      : addAlternative({ ...voidEntry, kind: 'cancelled' }, 'cancellation', {
          kind: 'void',
        });
  }
  const hasDiscountWord = DISCOUNT_WORDS.test(extractLetters(name));
  if (isNegative && columns.hasNegativeQuantity && !hasDiscountWord) {
    return { ...entry, kind: 'void' };
  }
  const mayBeDiscount = hasDiscountWord || columns.columnCount === 1;
  if (isNegative || (mayBeDiscount && classifyLabel(name) === 'discount')) {
    return convertToDiscount(entry, columns);
  }
  if (columns.columnCount === 1) {
    return addSingleNumberReadings(entry, columns, context);
  }
  return hasDiscountWord
    ? addAlternative(entry, 'misread', { kind: 'discount' })
    : entry;
}
