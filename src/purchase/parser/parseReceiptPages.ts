import type { ParsedReceipt } from '../../types/receipt';
import { applyVoids } from './applyVoids';
import { buildRows } from './buildRows';
import { detectPriceBasis, isOrderLayout } from './detectLayout';
import { isTotalRow, type Bill, type Line } from './entries';
import { hideOrphanPrices, joinPages } from './joinPages';
import { normalizeLines } from './normalizeLines';
import { readOrderPage, type PriceBasis } from './order/readOrderPage';
import { markOverlaps } from './overlap/markOverlaps';
import { cleanItemNames } from './paper/cleanItemNames';
import { readPaperPages } from './paper/readPaperPages';
import { readDate } from './readDate';
import {
  readLabelledStore,
  readOrderStore,
  readReceiptStore,
} from './readStore';
import { reconcileBill, type ReconciledBill } from './reconcile/reconcileBill';
import { removeSpaces } from './text/compareText';

type BillReader = (pages: readonly Line[][]) => Bill;

function readPaperBill(pages: readonly Line[][]): Bill {
  const bill = joinPages(readPaperPages(pages));
  return { ...bill, entries: cleanItemNames(bill.entries) };
}

function createOrderReader(priceBasis: PriceBasis): BillReader {
  return pages => joinPages(pages.map(page => readOrderPage(page, priceBasis)));
}

function reconcilePages(
  pages: readonly Line[][],
  readBill: BillReader,
): ReconciledBill {
  const { entries, summaryRows } = readBill(pages);
  return reconcileBill({
    entries: hideOrphanPrices(markOverlaps(entries)),
    summaryRows,
  });
}

/** A gallery lists the newest image first, which puts the totals on the first page. */
function reconcileInEitherOrder(
  pages: readonly Line[][],
  readBill: BillReader,
): ReconciledBill {
  const bill = reconcilePages(pages, readBill);
  const lastEntry = bill.entries[bill.entries.length - 1];
  const totalRow = bill.summaryRows.filter(isTotalRow).pop();
  if (
    !lastEntry ||
    !totalRow ||
    totalRow.line.pageIndex >= lastEntry.line.pageIndex
  ) {
    return bill;
  }
  const reversedBill = reconcilePages(
    [...pages]
      .reverse()
      .map((page, pageIndex) => page.map(line => ({ ...line, pageIndex }))),
    readBill,
  );
  return reversedBill.correctionCount < bill.correctionCount
    ? reversedBill
    : bill;
}

/**
 * Parses the text rows of several images of one purchase. Items that two images
 * contain get the kind `overlap` on the lower one.
 */
export function parseReceiptPages(
  pages: readonly (readonly string[])[],
): ParsedReceipt {
  const normalizedPages = pages
    .map(normalizeLines)
    .filter(page => page.length > 0);
  const lines = normalizedPages.flat();
  const compactText = removeSpaces(lines.map(line => line.text).join('\n'));
  const isOrder = isOrderLayout(lines, compactText);
  const bill = reconcileInEitherOrder(
    normalizedPages,
    isOrder
      ? createOrderReader(detectPriceBasis(lines, compactText))
      : readPaperBill,
  );
  return {
    source: isOrder ? 'screenshot' : 'receipt',
    store:
      readLabelledStore(lines) ??
      (isOrder
        ? readOrderStore(compactText)
        : readReceiptStore(normalizedPages, bill)),
    date: readDate(lines),
    paidTotal: bill.paidTotal,
    rows: buildRows({ ...bill, entries: applyVoids(bill.entries) }),
  };
}
