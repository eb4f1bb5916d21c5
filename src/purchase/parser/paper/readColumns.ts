import { extractAlphanumerics } from '../text/compareText';
import { readNumberTokens, type NumberToken } from '../text/readNumberTokens';
import { matchColumns, type Match } from './matchColumns';

/** Letters and digits that are tolerated between columns and after the last. */
const MAX_STRAY_LENGTH = 2;
const MAX_COLUMN_COUNT = 5;
/** An amount and a unit price whose thousands separator is read as a space. */
const SPLIT_AMOUNTS = [
  /( -?\d{1,3}) (?=\d{3}\D*$)/,
  /((?:^| )\d{1,3}) (?=\d{3} .*\d{3})/,
];

export interface Columns extends Match {
  /** The text before the first column. */
  label: string;
  hasNegativeQuantity: boolean;
}

/** Returns the numbers at the end of `text`, from right to left. */
function readTrailingTokens(text: string): NumberToken[] {
  const tokens = readNumberTokens(text).slice(-MAX_COLUMN_COUNT).reverse();
  const endIndex = tokens.findIndex((token, index) => {
    const gap = text.slice(token.endIndex, tokens[index - 1]?.startIndex);
    // A plain number before letters is part of a name, unless a price precedes it.
    const isColumn = tokens
      .slice(index)
      .some(({ format }) => format === 'grouped');
    const maxLength = isColumn ? MAX_STRAY_LENGTH : 0;
    return (
      gap.length > 1 &&
      extractAlphanumerics(
        gap.replace(/ (?:[원lIiTx]|won|[과면]세|행사)(?= |$)/g, ''),
      ).length > maxLength
    );
  });
  return endIndex === -1 ? tokens : tokens.slice(0, endIndex);
}

/** True for a price next to the three columns that is up to twice the unit price. */
function isListPrice(token: NumberToken | undefined, match: Match): boolean {
  const unitPrice = match.amount / match.quantity;
  return (
    token?.format === 'grouped' &&
    match.columnCount === 3 &&
    match.confidence === 'confirmed' &&
    token.endIndex + 1 === match.startIndex &&
    token.value > unitPrice &&
    token.value <= 2 * unitPrice
  );
}

function matchRow(text: string, hasUnitPrices: boolean): Columns | null {
  const [last, ...rest] = readTrailingTokens(text);
  const match = last && matchColumns([last, ...rest], text, hasUnitPrices);
  if (!match) {
    return null;
  }
  const { startIndex } = isListPrice(rest[2], match) ? rest[2] : match;
  return {
    ...match,
    label: text.slice(0, startIndex).trimEnd(),
    hasNegativeQuantity: rest.some(
      token => token.isNegative && token.value === match.quantity,
    ),
  };
}

/**
 * Reads the unit price, quantity and amount at the end of a row. Returns null
 * when the row does not end in an amount. `hasUnitPrices` describes the table.
 */
export function readColumns(
  text: string,
  hasUnitPrices: boolean,
): Columns | null {
  const columns = matchRow(text, hasUnitPrices);
  if (columns?.confidence === 'confirmed') {
    return columns;
  }
  const joinedColumns = SPLIT_AMOUNTS.filter(pattern => pattern.test(text))
    .map(pattern => matchRow(text.replace(pattern, '$1,'), hasUnitPrices))
    .find(
      joined =>
        joined?.confidence === 'confirmed' &&
        (joined.quantity === 1 || text.includes(` ${joined.quantity} `)),
    );
  return joinedColumns ?? columns;
}
