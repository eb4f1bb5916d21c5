import type { ParsedReceipt } from '../../types/receipt';
import { parseReceiptPages } from './parseReceiptPages';

/** Parses the text rows of one receipt photo or order screenshot. */
export function parseReceiptLines(lines: readonly string[]): ParsedReceipt {
  return parseReceiptPages([lines]);
}
