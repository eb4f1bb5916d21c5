import { formatAmountText } from '../formatting';
import { shortenName } from '../names';
import type { PurchaseLinePayload } from '../services/purchaseService';
import type { ParsedRow } from '../types/receipt';
import {
  isBlank,
  parseAmountText,
  parseBowlText,
  validateAmountText,
  validateBowlText,
  validateNameText,
  type FieldError,
} from '../validation/typedInput';
import { estimateBowlCount, isRiceName } from './riceDetection';

export interface ReviewFields {
  name: string;
  /** The amount before the discount. */
  amountText: string;
  /** Null hides the discount field. */
  discountText: string | null;
  isIncluded: boolean;
  isFood: boolean;
  /** Null follows the name. */
  isRice: boolean | null;
  /** Null follows the name. */
  bowlText: string | null;
}

export interface ReviewRow extends ReviewFields {
  key: string;
  /** Null for a row that the user added. */
  parsedRow: ParsedRow | null;
  /** Stored because the footer reads it for every row on each keystroke. */
  hasRiceName: boolean;
  /** What the user changed; it is applied again when another image is added. */
  edits: Partial<ReviewFields>;
}

export function createManualRow(key: string, name: string = ''): ReviewRow {
  return {
    key,
    parsedRow: null,
    hasRiceName: isRiceName(name),
    edits: {},
    name,
    amountText: '',
    discountText: null,
    isIncluded: true,
    isFood: true,
    isRice: null,
    bowlText: null,
  };
}

export function createScannedRow(parsedRow: ParsedRow): ReviewRow {
  const { key, kind, name, amount, discount } = parsedRow;
  return {
    ...createManualRow(key, name),
    name: shortenName(name),
    parsedRow,
    amountText: formatAmountText(amount),
    discountText: discount > 0 ? formatAmountText(discount) : null,
    isIncluded: kind === 'food' || kind === 'nonFood',
    isFood: kind !== 'nonFood',
  };
}

export function applyRowEdits(
  row: ReviewRow,
  edits: Partial<ReviewFields>,
): ReviewRow {
  const hasRiceName =
    edits.name === undefined ? row.hasRiceName : isRiceName(edits.name);
  return { ...row, ...edits, hasRiceName, edits: { ...row.edits, ...edits } };
}

export function isBlankRow(row: ReviewRow): boolean {
  return isBlank(row.name) && isBlank(row.amountText);
}

export function isSavedRow(row: ReviewRow): boolean {
  return row.isIncluded && !isBlankRow(row);
}

export function isUncertainRow(row: ReviewRow): boolean {
  return (
    row.isIncluded &&
    row.parsedRow?.isUncertain === true &&
    row.edits.amountText === undefined
  );
}

/** Returns the price paid, or 0 while the row's amounts are invalid. */
export function getNetAmount(row: ReviewRow): number {
  const netAmount =
    parseAmountText(row.amountText) - parseAmountText(row.discountText ?? '');
  return Number.isSafeInteger(netAmount) && netAmount > 0 ? netAmount : 0;
}

export interface RiceState {
  bowlText: string;
  /** True when `bowlText` is the default for a name without a weight. */
  isFallback: boolean;
  suggestedBowlCount: number | null;
}

/** Returns null unless the row is saved as rice. */
export function getRiceState(
  row: ReviewRow,
  riceBowlsPerKg: number,
): RiceState | null {
  if (!row.isFood || !(row.isRice ?? row.hasRiceName)) {
    return null;
  }
  // Shortening may have cut the weight from `row.name`.
  const printedName = row.parsedRow?.name ?? row.name;
  const name = row.edits.name ?? printedName;
  const estimates = [name, printedName].map(candidate =>
    estimateBowlCount(candidate, row.parsedRow?.quantity ?? 1, riceBowlsPerKg),
  );
  const estimate =
    estimates.find(({ isFallback }) => !isFallback) ?? estimates[0];
  return {
    bowlText: row.bowlText ?? String(estimate.bowlCount),
    isFallback: row.bowlText === null && estimate.isFallback,
    suggestedBowlCount: estimate.suggestedBowlCount,
  };
}

/** Returns true when the row would be saved with a doubtful amount or a guessed bowl count. */
export function isFlaggedRow(row: ReviewRow, riceBowlsPerKg: number): boolean {
  return (
    isUncertainRow(row) ||
    (row.isIncluded && getRiceState(row, riceBowlsPerKg)?.isFallback === true)
  );
}

export type RowErrors = Record<
  'name' | 'amount' | 'discount' | 'bowls',
  FieldError | undefined
>;

export function validateRow(row: ReviewRow, riceBowlsPerKg: number): RowErrors {
  const discountText = row.discountText ?? '';
  const amountError = validateAmountText(row.amountText);
  const isDiscountTooLarge =
    !amountError &&
    parseAmountText(discountText) > parseAmountText(row.amountText);
  const rice = getRiceState(row, riceBowlsPerKg);
  return {
    name: validateNameText(row.name),
    amount: amountError,
    discount:
      validateAmountText(discountText) ??
      (isDiscountTooLarge ? 'discountTooLarge' : undefined),
    bowls: rice ? validateBowlText(rice.bowlText) : undefined,
  };
}

export function isInvalidRow(row: ReviewRow, riceBowlsPerKg: number): boolean {
  return (
    isSavedRow(row) &&
    Object.values(validateRow(row, riceBowlsPerKg)).some(Boolean)
  );
}

export function toLinePayload(
  row: ReviewRow,
  riceBowlsPerKg: number,
): PurchaseLinePayload {
  const rice = getRiceState(row, riceBowlsPerKg);
  return {
    name: row.name,
    amount: getNetAmount(row),
    isFood: row.isFood,
    bowlsPerUnit: rice && parseBowlText(rice.bowlText),
  };
}
