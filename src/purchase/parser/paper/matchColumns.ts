import type { Confidence, Reading } from '../entries';
import { isValidAmount } from '../numbers';
import { differsByOneDigit } from '../text/compareText';
import { isAmountToken, type NumberToken } from '../text/readNumberTokens';

const MAX_QUANTITY = 999;
/** The limit for a quantity that is not printed or that arithmetic does not confirm. */
const MAX_UNCONFIRMED_QUANTITY = 50;
const MIN_PRICE = 10;

/** A row's numbers from right to left. The first is the amount. */
type Tokens = readonly [NumberToken, ...(NumberToken | undefined)[]];

/** How a row's last numbers map to columns. */
export interface Match {
  /** The offset of the first column in the row's text. */
  startIndex: number;
  columnCount: number;
  amountToken: NumberToken;
  amount: number;
  quantity: number;
  confidence: Confidence;
  /** Another reading that the row's own numbers support. */
  alternative?: Pick<Reading, 'amount' | 'quantity'>;
}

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

/** Returns 0 unless `amount` is a plausible whole number of units. */
function divideIntoUnits(amount: number, unitPrice: number): number {
  const quantity = amount / unitPrice;
  const maxQuantity = unitPrice >= 100 ? MAX_UNCONFIRMED_QUANTITY : 1;
  return Number.isInteger(quantity) && quantity <= maxQuantity ? quantity : 0;
}

function createMatch(
  tokens: Tokens,
  columnCount: number,
  quantity: number,
  confidence: Confidence = 'confirmed',
): Match {
  const { startIndex } = tokens[columnCount - 1] ?? tokens[0];
  return {
    startIndex,
    columnCount,
    amountToken: tokens[0],
    amount: tokens[0].value,
    quantity,
    confidence,
  };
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
  if (second && getPrice(third) * getQuantity(last) === getPrice(second)) {
    return {
      ...createMatch(tokens, 3, getQuantity(last)),
      amountToken: second,
      amount: second.value,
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
  if (
    !second?.isMalformed &&
    `${leadingDigit}${unitPrice * leadingDigit}` === String(amount)
  ) {
    return {
      ...createMatch(tokens, 2, leadingDigit, 'doubtful'),
      amount: unitPrice * leadingDigit,
      alternative: { amount, quantity: 1 },
    };
  }
  if (divideIntoUnits(amount, unitPrice) > 0) {
    return createMatch(tokens, 2, amount / unitPrice);
  }
  if (Math.floor(unitPrice / 10) * (unitPrice % 10) === amount) {
    return createMatch(tokens, 2, unitPrice % 10);
  }
  return divideIntoUnits(amount, getPrice(third)) > 0 &&
    !(getQuantity(second) < 10)
    ? createMatch(tokens, 3, amount / getPrice(third))
    : null;
}

/** Matches a unit price that is joined to a name's last digits or to a code. */
function matchJoinedUnitPrice(tokens: Tokens, text: string): Match | null {
  const [last, second, third] = tokens;
  const quantity = getQuantity(second);
  const label = text.slice(0, second?.startIndex).trimEnd();
  const separator = /[,.](?=\d{3}$)/.exec(label)?.[0] ?? '';
  const unitText = String(last.value / quantity).replace(
    /\B(?=\d{3}$)/,
    separator,
  );
  // One extra digit is as likely to be lost from the amount.
  const isConflict = getPrice(third) < (20 * last.value) / quantity;
  return !isConflict && last.value >= 100 && label.endsWith(unitText)
    ? {
        ...createMatch(tokens, 3, quantity),
        startIndex: label.length - unitText.length,
      }
    : null;
}

/** Counts the signs that `token` is misread. */
function countDefects({ format, value, isMalformed }: NumberToken): number {
  return (
    Number(isMalformed) +
    2 * Number(value % 10 !== 0) +
    Number(format === 'plain' && value >= 1000)
  );
}

/** Keeps both the amount and the product, and prefers the better-formed one. */
function createConflict(
  tokens: Tokens,
  columnCount: number,
  unitToken: NumberToken,
  quantity: number,
): Match {
  const [last] = tokens;
  const product = { amount: unitToken.value * quantity, quantity };
  const printed = {
    amount: last.value,
    quantity: divideIntoUnits(last.value, unitToken.value) || quantity,
  };
  const [reading, alternative] = (
    countDefects(last) > countDefects(unitToken)
      ? [product, printed]
      : [printed, product]
  ).filter(({ amount }) => isValidAmount(amount));
  return {
    ...createMatch(tokens, columnCount, quantity, 'doubtful'),
    ...reading,
    alternative,
  };
}

/** Reads a row whose arithmetic fails or that prints no unit price. */
function matchUnconfirmed(tokens: Tokens, hasUnitPrices: boolean): Match {
  const [last, second, third] = tokens;
  const isQuantity = (token: NumberToken | undefined): boolean =>
    getQuantity(token) <= MAX_UNCONFIRMED_QUANTITY;
  const isUnitPrice = (token: NumberToken | undefined): boolean =>
    token?.format === 'grouped' ||
    (hasUnitPrices && getPrice(token) >= 100 && getPrice(token) < 100_000);
  const isFree = last.value === 0 && third?.value === 0;

  if (third && (isFree || isUnitPrice(third)) && second?.format !== 'grouped') {
    const quantity = isQuantity(second) ? getQuantity(second) : 1;
    return last.value === 0
      ? createMatch(tokens, 3, quantity, 'unchecked')
      : createConflict(tokens, 3, third, quantity);
  }
  if (second && isUnitPrice(second)) {
    const unitPrice = getPrice(second);
    if (third?.format === 'count') {
      return createConflict(tokens, 3, second, Math.max(1, third.value));
    }
    const ratio = Math.round(last.value / unitPrice);
    const isRatioPlausible =
      ratio > 1 &&
      ratio <= MAX_UNCONFIRMED_QUANTITY &&
      !differsByOneDigit(unitPrice, last.value) &&
      differsByOneDigit(unitPrice * ratio, last.value);
    return createConflict(tokens, 2, second, isRatioPlausible ? ratio : 1);
  }
  const confidence =
    hasUnitPrices || last.isMalformed ? 'doubtful' : 'unchecked';
  return isQuantity(second)
    ? createMatch(tokens, 2, getQuantity(second), confidence)
    : createMatch(tokens, 1, 1, confidence);
}

/** Reads `price quantity`: a row without its amount, or with a displaced quantity. */
function matchPriceAndQuantity(
  price: NumberToken,
  quantity: number,
  hasUnitPrices: boolean,
): Match {
  const amounts = [price.value, price.value * quantity].filter(isValidAmount);
  const [amount, otherAmount = amount] = hasUnitPrices
    ? amounts.reverse()
    : amounts;
  return {
    ...createMatch(
      [price],
      2,
      quantity,
      quantity > 1 ? 'doubtful' : 'unchecked',
    ),
    amount,
    alternative: { amount: otherAmount, quantity },
  };
}

function matchWithoutProduct(
  tokens: Tokens,
  text: string,
  hasUnitPrices: boolean,
): Match | null {
  if (!isAmountToken(tokens[0])) {
    return null;
  }
  return (
    matchJoinedUnitPrice(tokens, text) ??
    matchImpliedQuantity(tokens) ??
    matchUnconfirmed(tokens, hasUnitPrices)
  );
}

/** Returns null when `tokens` contains no amount. */
export function matchColumns(
  tokens: Tokens,
  text: string,
  hasUnitPrices: boolean,
): Match | null {
  const [last, second] = tokens;
  const productMatch = matchProduct(tokens);
  // A small number after the amount is a displaced quantity or a misread mark.
  const hasStrayNumber =
    second !== undefined &&
    (second.format === 'grouped' ||
      second.isNegative ||
      (hasUnitPrices &&
        last.value < 10 &&
        last.value > 0 &&
        getPrice(second) % 10 === 0)) &&
    (last.format === 'code' ||
      (last.format !== 'grouped' && !last.isNegative && last.value < 100));
  if (productMatch || !hasStrayNumber) {
    return productMatch ?? matchWithoutProduct(tokens, text, hasUnitPrices);
  }
  const remainingTokens: Tokens = [second, ...tokens.slice(2)];
  if (
    !(getPrice(tokens[2]) < 100_000 || getQuantity(tokens[2]) > 0) &&
    getQuantity(last) < 10
  ) {
    return matchPriceAndQuantity(second, last.value, hasUnitPrices);
  }
  return (
    matchProduct(remainingTokens) ??
    matchWithoutProduct(remainingTokens, text, hasUnitPrices)
  );
}
