import {
  addAlternative,
  compareLines,
  createEntry,
  isTotalRow,
  type Bill,
  type Entry,
  type Page,
  type SummaryRow,
} from './entries';
import { FEE_LABEL } from './keywords/summaryKeywords';
import { calculateSimilarity, extractLetters } from './text/compareText';

const MIN_NAME_SIMILARITY = 0.75;

/** Gives the previous page's last name to an amount at the top of `page`. */
function completeSplitItem(page: Page, trailingName: string): Page {
  const [first, ...rest] = page.entries;
  const isSplit =
    first?.name === '' &&
    !rest.some(
      entry =>
        calculateSimilarity(entry.name, trailingName) >= MIN_NAME_SIMILARITY,
    );
  return isSplit
    ? { ...page, entries: [{ ...first, name: trailingName }, ...rest] }
    : page;
}

/** Reads the discounts of a page that starts inside the totals as summary rows. */
function continueTotals(page: Page): Page {
  if (page.entries.some(entry => entry.kind === 'item')) {
    return page;
  }
  const discountRows = page.entries
    .filter(entry => entry.kind === 'discount')
    .map(({ line, name, amount }): SummaryRow => ({
      line,
      name,
      amount,
      role: 'discount',
    }));
  return {
    ...page,
    entries: [],
    summaryRows: [...discountRows, ...page.summaryRows],
  };
}

/** Drops rows that an earlier page has, and fees that are printed twice. */
function removeRepeatedRows(rows: readonly SummaryRow[]): SummaryRow[] {
  const firstPageIndexes = new Map<string, number>();
  return rows.filter(row => {
    const isFee = isFeeRow(row);
    const key = `${row.role}:${isFee}:${row.amount}`;
    const firstPageIndex = firstPageIndexes.get(key);
    if (firstPageIndex === undefined) {
      firstPageIndexes.set(key, row.line.pageIndex);
      return true;
    }
    return !isFee && firstPageIndex === row.line.pageIndex;
  });
}

function isFeeRow({ name }: SummaryRow): boolean {
  return FEE_LABEL.test(extractLetters(name));
}

function createFeeEntry({ line, name, amount, role }: SummaryRow): Entry {
  const kind = role === 'discount' ? 'discount' : 'item';
  const entry = createEntry({ line, name, amount, kind, isFee: true });
  return kind === 'item' && /무료|이상/.test(line.text)
    ? addAlternative({ ...entry, kind: 'noise' }, 'misread', { kind })
    : addAlternative(entry, 'strayRow', { kind: 'noise' });
}

/** Concatenates the pages. Fees of the totals block become entries. */
export function joinPages(pages: readonly Page[]): Bill {
  let hasReachedTotals = false;
  const joinedPages = pages.map((page, index) => {
    const result = completeSplitItem(
      hasReachedTotals ? continueTotals(page) : page,
      pages[index - 1]?.trailingName ?? '',
    );
    hasReachedTotals ||= page.summaryRows.some(isTotalRow);
    return result;
  });
  const rows = removeRepeatedRows(
    joinedPages.flatMap(page => page.summaryRows).filter(row => row.amount > 0),
  );
  return {
    entries: joinedPages
      .flatMap(page => page.entries)
      .concat(rows.filter(isFeeRow).map(createFeeEntry))
      .sort((first, second) => compareLines(first.line, second.line)),
    summaryRows: rows.filter(row => !isFeeRow(row)),
  };
}

/**
 * Hides a price whose name is cut off or that is a decoy, unless a total
 * requires it. A row whose name is only unreadable is kept: it has
 * confirmed arithmetic, or a quantity or code and an item above it.
 */
export function hideOrphanPrices(entries: readonly Entry[]): Entry[] {
  return entries.map((entry, index) => {
    const { kind, name, confidence, line } = entry;
    if (kind !== 'item' || name !== '' || confidence === 'confirmed') {
      return entry;
    }
    const isInsideTable =
      entries[index - 1]?.line.pageIndex === line.pageIndex &&
      /\d{6}|원[ ·|/]*\d+개/.test(line.text);
    return isInsideTable
      ? addAlternative({ ...entry, confidence: 'doubtful' }, 'strayRow', {
          kind: 'noise',
        })
      : addAlternative({ ...entry, kind: 'noise' }, 'misread', { kind });
  });
}
