import { MAX_AMOUNT } from '../../../limits';
import type { Confidence } from '../entries';
import { differsByOneDigit, extractAlphanumerics } from '../text/compareText';
import {
  isAmountToken,
  readNumberTokens,
  type NumberToken,
} from '../text/readNumberTokens';

const MAX_QUANTITY = 999;
/** The limit for a quantity that arithmetic does not confirm, or that is not printed. */
const MAX_UNCONFIRMED_QUANTITY = 50;
const MIN_PRICE = 10;
/** Letters and digits that are tolerated between columns and after the last. */
const MAX_STRAY_LENGTH = 2;
const MAX_COLUMN_COUNT = 5;

export interface Columns {
  /** The text before the first column. */
  label: string;
  amount: number;
  quantity: number;
  columnCount: number;
  confidence: Confidence;
  /** Other amounts that the row's own numbers support. */
  alternativeAmounts: number[];
  amountToken: NumberToken;
  hasNegativeQuantity: boolean;
}

/** A row's numbers from right to left. The first is the amount. */
type Tokens = readonly [NumberToken, ...(NumberToken | undefined)[]];

type Match = Pick<Columns, 'quantity' | 'columnCount' | 'confidence'> &
  Partial<Pick<Columns, 'amount' | 'alternativeAmounts' | 'amountToken'>> & {
    startIndex: number;
  };

function getPrice(token: NumberToken | undefined): number {
  return token && isAmountToken(token) && token.value >= MIN_PRICE
    ? token.value
    : NaN;
}

function getQuantity(token: NumberToken | undefined): number {
  const isCount = token?.format === 'plain' || token?.format === 'count';
  return isCount && token.value >= 1 && token.value <= MAX_QUANTITY
    ? token.value
    : NaN;
}

function createMatch(
  tokens: Tokens,
  columnCount: number,
  quantity: number,
  confidence: Confidence = 'confirmed',
): Match {
  const { startIndex } = tokens[columnCount - 1] ?? tokens[0];
  return { startIndex, columnCount, quantity, confidence };
}

/** True when `amount` is the price per kg or per 100 g times `weight`. */
function isWeighedAmount(
  unitPrice: number,
  weight: NumberToken | undefined,
  amount: number,
): boolean {
  const grams = weight && weight.value >= 50 ? weight.value : NaN;
  return [100, 1000].some(
    unitGrams => Math.abs((unitPrice * grams) / unitGrams - amount) < 10,
  );
}

/** Matches the column orders in which unit price × quantity = amount. */
function matchProduct(tokens: Tokens): Match | null {
  const [last, second, third, fourth] = tokens;
  const amount = getPrice(last);
  if (getPrice(third) * getQuantity(second) === amount) {
    return createMatch(tokens, 3, getQuantity(second));
  }
  if (getQuantity(third) * getPrice(second) === amount) {
    return createMatch(tokens, 3, getQuantity(third));
  }
  if (getPrice(third) * getQuantity(last) === getPrice(second)) {
    return {
      ...createMatch(tokens, 3, getQuantity(last)),
      amountToken: second,
    };
  }
  // A discount column precedes the amount.
  if (getPrice(fourth) * getQuantity(third) - (second?.value ?? 0) === amount) {
    return createMatch(tokens, 4, getQuantity(third));
  }
  return isWeighedAmount(getPrice(third), second, amount) ||
    (third?.format === 'weight' &&
      getPrice(second) !== amount &&
      isWeighedAmount(getPrice(second), third, amount))
    ? createMatch(tokens, 3, 1)
    : null;
}

/** Matches a unit price and an amount whose quantity is lost, joined or misread. */
function matchImpliedQuantity(tokens: Tokens): Match | null {
  const [last, second, third] = tokens;
  const amount = getPrice(last);
  const unitPrice = getPrice(second);
  const leadingDigit = Number(String(amount)[0]);
  if (`${leadingDigit}${unitPrice * leadingDigit}` === String(amount)) {
    return {
      ...createMatch(tokens, 2, leadingDigit, 'doubtful'),
      amount: unitPrice * leadingDigit,
      alternativeAmounts: [amount],
    };
  }
  const isMultipleOf = (price: number): boolean =>
    amount === price ||
    (price >= 100 &&
      amount % price === 0 &&
      amount / price <= MAX_UNCONFIRMED_QUANTITY);
  if (isMultipleOf(unitPrice)) {
    return createMatch(tokens, 2, amount / unitPrice);
  }
  if (Math.floor(unitPrice / 10) * (unitPrice % 10) === amount) {
    return createMatch(tokens, 2, unitPrice % 10);
  }
  return isMultipleOf(getPrice(third)) && !(getQuantity(second) < 10)
    ? createMatch(tokens, 3, amount / getPrice(third))
    : null;
}

/** Matches a unit price that is joined to a name's last digits or to a code. */
function matchJoinedUnitPrice(tokens: Tokens, text: string): Match | null {
  const [last, second, third] = tokens;
  const quantity = getQuantity(second);
  const unitText = String(last.value / quantity).replace(/\B(?=\d{3}$)/, ',');
  const label = text.slice(0, second?.startIndex).trimEnd();
  return !(getPrice(third) > 0) && last.value >= 100 && label.endsWith(unitText)
    ? {
        ...createMatch(tokens, 3, quantity),
        startIndex: label.length - unitText.length,
      }
    : null;
}

/** Reads a row whose arithmetic fails or that prints no unit price. */
function matchUnconfirmed(tokens: Tokens, hasUnitPrices: boolean): Match {
  const [last, second, third] = tokens;
  const isQuantity = (token: NumberToken | undefined): boolean =>
    getQuantity(token) <= MAX_UNCONFIRMED_QUANTITY;
  const isUnitPrice = (token: NumberToken | undefined): boolean =>
    token?.format === 'grouped' ||
    (hasUnitPrices && getPrice(token) >= 100 && getPrice(token) < 100_000);
  const createConflict = (
    columnCount: number,
    unitPrice: number,
    quantity: number,
  ): Match => ({
    ...createMatch(tokens, columnCount, quantity, 'doubtful'),
    alternativeAmounts: [unitPrice * quantity].filter(
      amount => amount <= MAX_AMOUNT,
    ),
  });

  if (isUnitPrice(third) && second?.format !== 'grouped') {
    const quantity = isQuantity(second) ? getQuantity(second) : 1;
    return last.value === 0
      ? createMatch(tokens, 3, quantity, 'unchecked')
      : createConflict(3, getPrice(third), quantity);
  }
  if (isUnitPrice(second)) {
    const unitPrice = getPrice(second);
    if (third?.format === 'count') {
      return createConflict(3, unitPrice, Math.max(1, third.value));
    }
    const ratio = Math.round(last.value / unitPrice);
    const isRatioPlausible =
      ratio > 1 &&
      ratio <= MAX_UNCONFIRMED_QUANTITY &&
      !differsByOneDigit(unitPrice, last.value) &&
      differsByOneDigit(unitPrice * ratio, last.value);
    return createConflict(2, unitPrice, isRatioPlausible ? ratio : 1);
  }
  const confidence =
    hasUnitPrices || last.isMalformed ? 'doubtful' : 'unchecked';
  return isQuantity(second)
    ? createMatch(tokens, 2, getQuantity(second), confidence)
    : createMatch(tokens, 1, 1, confidence);
}

/** Returns the numbers at the end of `text`, from right to left. */
function readTrailingTokens(text: string): NumberToken[] {
  const tokens = readNumberTokens(text).slice(-MAX_COLUMN_COUNT).reverse();
  const endIndex = tokens.findIndex((token, index) => {
    const gap = text.slice(token.endIndex, tokens[index - 1]?.startIndex);
    const maxLength = token.format === 'grouped' ? MAX_STRAY_LENGTH : 0;
    return (
      gap.length > 1 &&
      extractAlphanumerics(gap.replace(/ (?:[원lIiTx]|won)(?= |$)/g, ''))
        .length > maxLength
    );
  });
  return endIndex === -1 ? tokens : tokens.slice(0, endIndex);
}

/**
 * Reads the unit price, quantity and amount at the end of a row. Returns null
 * when the row does not end in an amount. `hasUnitPrices` describes the table.
 */
export function readColumns(
  text: string,
  hasUnitPrices: boolean,
): Columns | null {
  const [last, ...rest] = readTrailingTokens(text);
  if (!last) {
    return null;
  }
  let tokens: Tokens = [last, ...rest];
  let match = matchProduct(tokens);
  // A small number after the amount is a displaced quantity or a misread mark.
  const hasStrayNumber =
    rest[0]?.format === 'grouped' &&
    last.format !== 'grouped' &&
    !last.isNegative &&
    (last.value < 100 || last.format === 'code');
  if (!match && hasStrayNumber) {
    tokens = [rest[0], ...rest.slice(1)];
    match = matchProduct(tokens);
    if (rest.length === 1 && getQuantity(last) < 10) {
      match = createMatch(tokens, 2, last.value, 'unchecked');
    }
  }
  if (!match && !isAmountToken(tokens[0])) {
    return null;
  }
  match ??=
    matchJoinedUnitPrice(tokens, text) ??
    matchImpliedQuantity(tokens) ??
    matchUnconfirmed(tokens, hasUnitPrices);
  const amountToken = match.amountToken ?? tokens[0];
  return {
    label: text.slice(0, match.startIndex).trimEnd(),
    amount: match.amount ?? amountToken.value,
    quantity: match.quantity,
    columnCount: match.columnCount,
    confidence: match.confidence,
    alternativeAmounts: match.alternativeAmounts ?? [],
    amountToken,
    hasNegativeQuantity: tokens
      .slice(1, match.columnCount)
      .some(token => token?.isNegative && getQuantity(token) < 100),
  };
}
