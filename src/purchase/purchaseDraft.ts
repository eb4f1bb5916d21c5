import { sumBy } from '../collections';
import type { PurchasePayload } from '../services/purchaseService';
import { shortenName } from '../names';
import type { PlainDate } from '../types/entities';
import type { ParsedReceipt } from '../types/receipt';
import { matchesTotal } from './parser/numbers';
import {
  applyRowEdits,
  createScannedRow,
  getNetAmount,
  isBlankRow,
  isSavedRow,
  toLinePayload,
  type ReviewRow,
} from './reviewRow';

export interface PurchaseDraft {
  /** The text rows of each image that was read. */
  pages: string[][];
  receipt: ParsedReceipt | null;
  /** Null follows the receipt. */
  store: string | null;
  /** Null follows the receipt. */
  purchasedAt: PlainDate | null;
  rows: ReviewRow[];
  deletedKeys: string[];
}

export function createDraft(rows: ReviewRow[]): PurchaseDraft {
  return {
    pages: [],
    receipt: null,
    store: null,
    purchasedAt: null,
    rows,
    deletedKeys: [],
  };
}

/** Replaces the scanned rows with those of `receipt`, keeping the user's edits, deletions and own rows. */
export function applyReceipt(
  draft: PurchaseDraft,
  pages: string[][],
  receipt: ParsedReceipt,
): PurchaseDraft {
  const editsByKey = new Map(draft.rows.map(row => [row.key, row.edits]));
  const scannedRows = receipt.rows
    .filter(({ key }) => !draft.deletedKeys.includes(key))
    .map(row =>
      applyRowEdits(createScannedRow(row), editsByKey.get(row.key) ?? {}),
    );
  const scannedKeys = new Set(scannedRows.map(row => row.key));
  const typedRows = draft.rows.filter(
    row =>
      !scannedKeys.has(row.key) &&
      !isBlankRow(row) &&
      (row.parsedRow === null || Object.keys(row.edits).length > 0),
  );
  return { ...draft, pages, receipt, rows: [...scannedRows, ...typedRows] };
}

export function getDraftStore(draft: PurchaseDraft): string {
  return draft.store ?? shortenName(draft.receipt?.store ?? '');
}

/** A printed date after `today` is a misreading and is ignored. */
export function getDraftDate(
  draft: PurchaseDraft,
  today: PlainDate,
): PlainDate {
  const printedDate = draft.receipt?.date ?? today;
  return draft.purchasedAt ?? (printedDate > today ? today : printedDate);
}

export function calculateDraftTotal(draft: PurchaseDraft): number {
  return sumBy(draft.rows.filter(isSavedRow), getNetAmount);
}

/** Returns `total - printedTotal`, or 0 when the till only rounded down to 10 won. */
export function calculateTotalDifference(
  total: number,
  printedTotal: number,
): number {
  return matchesTotal(total, printedTotal) ? 0 : total - printedTotal;
}

export function toPurchasePayload(
  draft: PurchaseDraft,
  today: PlainDate,
  riceBowlsPerKg: number,
): PurchasePayload {
  return {
    store: getDraftStore(draft),
    purchasedAt: getDraftDate(draft, today),
    source: draft.receipt?.source ?? 'manual',
    lines: draft.rows
      .filter(isSavedRow)
      .map(row => toLinePayload(row, riceBowlsPerKg)),
  };
}
