import type { ParsedReceipt } from '../../types/receipt';
import { applyVoids } from './applyVoids';
import { buildRows } from './buildRows';
import { detectPriceBasis, isOrderLayout } from './detectLayout';
import type { Bill, Line } from './entries';
import { hideOrphanPrices, joinPages } from './joinPages';
import { normalizeLines } from './normalizeLines';
import { readOrderPage, type PriceBasis } from './order/readOrderPage';
import { markOverlaps } from './overlap/markOverlaps';
import { cleanItemNames } from './paper/cleanItemNames';
import { readPaperPage } from './paper/readPaperPage';
import { readDate } from './readDate';
import { readOrderStore, readReceiptStore } from './readStore';
import { reconcileBill } from './reconcile/reconcileBill';
import { removeSpaces } from './text/compareText';

function readPaperBill(pages: readonly Line[][]): Bill {
  const bill = joinPages(pages.map(readPaperPage));
  return { ...bill, entries: cleanItemNames(bill.entries) };
}

function readOrderBill(pages: readonly Line[][], priceBasis: PriceBasis): Bill {
  return joinPages(pages.map(page => readOrderPage(page, priceBasis)));
}

/**
 * Parses the text rows of several images of one purchase. Items that an earlier
 * image contains get the kind `overlap`.
 */
export function parseReceiptPages(
  pages: readonly (readonly string[])[],
): ParsedReceipt {
  const normalizedPages = pages.map(normalizeLines);
  const lines = normalizedPages.flat();
  const compactText = removeSpaces(lines.map(line => line.text).join('\n'));
  const isOrder = isOrderLayout(lines, compactText);
  const { entries, summaryRows } = isOrder
    ? readOrderBill(normalizedPages, detectPriceBasis(lines, compactText))
    : readPaperBill(normalizedPages);
  const bill = reconcileBill({
    entries: hideOrphanPrices(markOverlaps(entries)),
    summaryRows,
  });
  return {
    source: isOrder ? 'screenshot' : 'receipt',
    store: isOrder
      ? readOrderStore(compactText)
      : readReceiptStore(lines, bill),
    date: readDate(lines),
    paidTotal: bill.paidTotal,
    rows: buildRows({ ...bill, entries: applyVoids(bill.entries) }),
  };
}
