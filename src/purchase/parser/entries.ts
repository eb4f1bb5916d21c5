// The intermediate representation that the parser's stages exchange.

export interface Line {
  /** The index of the image in the order in which the images were added. */
  imageIndex: number;
  /** The index of the image in printed order. */
  pageIndex: number;
  lineIndex: number;
  text: string;
}

/** `void` reverses an earlier item. `noise` is not shown in review. */
type EntryKind =
  'item' | 'discount' | 'void' | 'cancelled' | 'overlap' | 'noise';

/**
 * - `confirmed`: the row's own arithmetic holds.
 * - `unchecked`: the row is well formed and prints nothing to check against.
 * - `doubtful`: uncertain, unless a printed total confirms it.
 * - `repaired`: differs from the recognized text; always uncertain.
 */
export type Confidence = 'confirmed' | 'unchecked' | 'doubtful' | 'repaired';

export interface Reading {
  kind: EntryKind;
  /** Not negative; `kind` gives the sign. */
  amount: number;
  quantity: number;
}

/** Alternatives with one cause, except `misread`, are also tried together. */
export type AlternativeCause =
  | 'misread'
  | 'strayRow'
  | 'includedDiscount'
  | 'priceBasis'
  | 'cancellation'
  | 'falseOverlap'
  | 'missedOverlap';

/** Another reading of an entry, chosen only when a printed total requires it. */
export interface Alternative {
  cause: AlternativeCause;
  reading: Partial<Reading>;
}

export interface Entry extends Reading {
  /** The line that holds the amount. */
  line: Line;
  name: string;
  confidence: Confidence;
  alternatives: Alternative[];
  /** True for a fee that is printed outside the items' subtotal. */
  isFee?: boolean;
  rowNumber?: number;
  /** The line of the same entry on an earlier page. */
  originalLine?: Line;
}

export type SummaryRole =
  | 'subtotal'
  | 'paid'
  | 'tender'
  | 'change'
  | 'points'
  | 'refund'
  | 'discount'
  | 'vat'
  | 'taxBase'
  | 'other'
  | 'unknown';

export interface SummaryRow {
  line: Line;
  role: SummaryRole;
  name: string;
  /** The absolute value. */
  amount: number;
}

export interface Bill {
  entries: Entry[];
  summaryRows: SummaryRow[];
}

export interface Page extends Bill {
  /** A name at the bottom of the page whose amount is cut off, or ''. */
  trailingName: string;
}

export function createEntry(
  fields: Pick<Entry, 'line' | 'name' | 'amount'> & Partial<Entry>,
): Entry {
  return {
    kind: 'item',
    quantity: 1,
    confidence: 'unchecked',
    alternatives: [],
    ...fields,
  };
}

export function addAlternative(
  entry: Entry,
  cause: AlternativeCause,
  reading: Partial<Reading>,
): Entry {
  return {
    ...entry,
    alternatives: [...entry.alternatives, { cause, reading }],
  };
}

/** Returns the reading's contribution to the purchase total. */
export function getSignedAmount({ kind, amount }: Reading): number {
  if (kind === 'discount' || kind === 'void') {
    return -amount;
  }
  return kind === 'item' ? amount : 0;
}

export function isUncertain({ confidence }: Entry): boolean {
  return confidence === 'doubtful' || confidence === 'repaired';
}

export function isTotalRow({ role }: SummaryRow): boolean {
  return role === 'subtotal' || role === 'paid';
}

export function compareLines(first: Line, second: Line): number {
  return (
    first.pageIndex - second.pageIndex || first.lineIndex - second.lineIndex
  );
}
