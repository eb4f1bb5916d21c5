import type { PlainDate, PurchaseSource } from './entities';

export interface Point {
  x: number;
  y: number;
}

/** A word or line box from an OCR engine. */
export interface TextFragment {
  text: string;
  /** Four corners, or an empty array when the engine returned no geometry. */
  cornerPoints: readonly Point[];
}

/**
 * - `food`, `nonFood`: a purchased line, ticked in review.
 * - `summary`: a total, subtotal or VAT row.
 * - `cancelled`: a voided, cancelled or sold-out item.
 * - `overlap`: an item that the previous image already contains.
 * - `discount`: a discount row; the items' `discount` already includes it.
 */
export type ParsedRowKind =
  'food' | 'nonFood' | 'summary' | 'cancelled' | 'overlap' | 'discount';

export interface ParsedRow {
  /** `pageIndex:lineIndex`. Unique, and unchanged when pages are appended. */
  key: string;
  kind: ParsedRowKind;
  /** Not shortened to the name limit. Empty when the name is unreadable. */
  name: string;
  /** The line total before `discount`; the absolute value for a discount row. */
  amount: number;
  /** From 0 to `amount`. */
  discount: number;
  /** The number of units bought, at least 1. */
  quantity: number;
  /** True when the amount was repaired or could not be confirmed. */
  isUncertain: boolean;
}

export interface ParsedReceipt {
  source: Exclude<PurchaseSource, 'manual'>;
  store: string | null;
  date: PlainDate | null;
  paidTotal: number | null;
  /** In printed order. */
  rows: ParsedRow[];
}
