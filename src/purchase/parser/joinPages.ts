import {
  addAlternative,
  compareLines,
  createEntry,
  type Bill,
  type Entry,
  type Page,
  type SummaryRow,
} from './entries';
import { CHARGE_LABEL, FEE_LABEL } from './keywords/summaryKeywords';
import { normalizeLabel } from './readSummaryRow';
import { calculateSimilarity, extractLetters } from './text/compareText';

const MIN_NAME_SIMILARITY = 0.75;

/** Gives the previous page's last name to an amount at the top of `page`. */
function completeSplitItem(page: Page, previous: Page | undefined): Entry[] {
  const [first, ...rest] = page.entries;
  if (!previous || first?.name !== '') {
    return page.entries;
  }
  const { trailingName } = previous;
  const entry = { ...first, name: trailingName };
  if (
    trailingName === '' ||
    previous.entries.every(({ amount }) => amount !== first.amount)
  ) {
    return [entry, ...rest];
  }
  // In an overlap, the amount repeats an item and the name recurs below it.
  const isRepeat = rest.some(
    ({ name }) =>
      calculateSimilarity(name.slice(0, trailingName.length), trailingName) >=
      MIN_NAME_SIMILARITY,
  );
  return isRepeat
    ? page.entries
    : [
        addAlternative({ ...entry, confidence: 'doubtful' }, 'strayRow', {
          kind: 'noise',
        }),
        ...rest,
      ];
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
  return FEE_LABEL.test(normalizeLabel(name));
}

function createFeeEntry({ line, name, amount, role }: SummaryRow): Entry {
  const kind = role === 'discount' ? 'discount' : 'item';
  const entry = createEntry({ line, name, amount, kind, isFee: true });
  // `0원` can be misread as `01`.
  const isWaived = amount === 1 || /무료|이상|절약/.test(line.text);
  return kind === 'item' && isWaived
    ? addAlternative({ ...entry, kind: 'noise' }, 'misread', { kind })
    : addAlternative(entry, 'strayRow', { kind: 'noise' });
}

/** A bag or deposit in the totals block repeats an item, unless the total adds it. */
function createOptionalCharge({
  line,
  name,
  amount,
  role,
}: SummaryRow): Entry[] {
  if (
    (role !== 'unknown' && role !== 'other') ||
    !CHARGE_LABEL.test(extractLetters(name))
  ) {
    return [];
  }
  const entry = createEntry({ line, name, amount, kind: 'noise', isFee: true });
  return [addAlternative(entry, 'strayRow', { kind: 'item' })];
}

/** Concatenates the pages. Fees of the totals block become entries. */
export function joinPages(pages: readonly Page[]): Bill {
  const rows = removeRepeatedRows(
    pages.flatMap(page => page.summaryRows).filter(row => row.amount > 0),
  );
  const summaryRows = rows.filter(row => !isFeeRow(row));
  return {
    entries: pages
      .flatMap((page, index) => completeSplitItem(page, pages[index - 1]))
      .concat(
        rows.filter(isFeeRow).map(createFeeEntry),
        summaryRows.flatMap(createOptionalCharge),
      )
      .sort((first, second) => compareLines(first.line, second.line)),
    summaryRows,
  };
}

/**
 * Hides a price whose name is cut off or that belongs to no product, unless a total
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
