import { addAlternative, createEntry, type Entry, type Line } from '../entries';
import {
  DISCOUNT_WORDS,
  OPTION_MARK,
  VOID_WORDS,
} from '../keywords/receiptKeywords';
import { ROUNDING_UNIT } from '../numbers';
import { classifyLabel } from '../readSummaryRow';
import { extractLetters } from '../text/compareText';
import type { Columns } from './readColumns';

export interface RowContext {
  /** True when most names are printed above their numbers. */
  hasNameRows: boolean;
  /** True when most items print more than one number, or several a unit price. */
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

/** Adds the reading in which `27,000` is the quantity 2 and the amount 7,000. */
function addJoinedQuantityReading(entry: Entry): Entry {
  const match = /^(\d)([1-9]\d{2,})$/.exec(String(entry.amount));
  const quantity = Number(match?.[1]);
  const amount = Number(match?.[2]);
  return amount % quantity === 0
    ? addAlternative(entry, 'misread', { amount, quantity })
    : entry;
}

/**
 * A row with one number may be noise, a discount that lost its minus sign, or
 * an item whose quantity is joined to its amount.
 */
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
    ? addAlternative(addJoinedQuantityReading(removableEntry), 'misread', {
        kind: 'discount',
      })
    : addJoinedQuantityReading(entry);
}

/** Reads `식혜2 3,000` as two units, in a table of quantities and amounts. */
function splitQuantityFromName(entry: Entry): Entry {
  const match = /^(.*[가-힣)])([1-9])$/.exec(entry.name);
  const quantity = Number(match?.[2]);
  return match && entry.amount % (ROUNDING_UNIT * quantity) === 0
    ? { ...entry, name: match[1], quantity }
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
  if (entry.amount === 0 && OPTION_MARK.test(name)) {
    return { ...entry, kind: 'noise' };
  }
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
    const lacksQuantity =
      context.isTable &&
      columns.confidence === 'unchecked' &&
      name === columns.label;
    return addSingleNumberReadings(
      lacksQuantity ? splitQuantityFromName(entry) : entry,
      columns,
      context,
    );
  }
  return hasDiscountWord
    ? addAlternative(entry, 'misread', { kind: 'discount' })
    : entry;
}
