import type { Line } from '../entries';
import { DISCOUNT_WORDS } from '../keywords/receiptKeywords';
import { TENDER_SUFFIX } from '../keywords/summaryKeywords';
import { classifyLabel } from '../readSummaryRow';
import { extractLetters } from '../text/compareText';
import { classifyOrderLine, type OrderLine } from './classifyOrderLine';

/** A quantity without a unit, after or before the name. */
const QUANTITY_COLUMNS = [/ [1-9]\d?$/, /^[1-9]\d? /];

export function isBarePrice(line: OrderLine | undefined): boolean {
  return line?.type === 'price' && extractLetters(line.text) === '';
}

export function hasInlineName(line: OrderLine | undefined): boolean {
  return line?.type === 'price' && !isBarePrice(line);
}

/** True for the text of a promotion between a list price and the reduced price. */
function isBetweenPrices(lines: readonly OrderLine[], index: number): boolean {
  const [upper, current, lower] = [
    lines[index - 1],
    lines[index],
    lines[index + 1],
  ];
  return (
    (current.type === 'control' || current.type === 'labelled') &&
    isBarePrice(upper) &&
    upper.quantity === null &&
    isBarePrice(lower) &&
    lower.prices[0] < upper.prices[0] &&
    // A small amount below a label is the discount itself.
    (current.prices.length > 0 || lower.prices[0] * 2 > upper.prices[0]) &&
    DISCOUNT_WORDS.test(current.line.text)
  );
}

/** Joins each label with an amount on the line below it. */
function joinSplitLabels(lines: readonly OrderLine[]): OrderLine[] {
  const result: OrderLine[] = [];
  lines.forEach(current => {
    const lastIndex = result.length - 1;
    const label = result[lastIndex];
    const isSplitRow =
      label?.type === 'labelled' &&
      !/\d(?: ?원|$)|무료/.test(label.line.text) &&
      current.prices.length > 0 &&
      /^[-+]?$/.test(current.text);
    if (!isSplitRow) {
      result.push(current);
      return;
    }
    const isPromotionBadge =
      (result[lastIndex - 1]?.type === 'text' || current.quantity !== null) &&
      current.text === '' &&
      classifyLabel(label.text) === 'discount';
    const text = `${label.line.text} ${current.line.text}`;
    result[lastIndex] = isPromotionBadge
      ? current
      : classifyOrderLine({ ...current.line, text });
  });
  return result;
}

function isQuantityLine(line: OrderLine | undefined): boolean {
  return line?.type === 'detail' && line.quantity !== null;
}

/** True for `상품금액 3,000원` below a name and next to its quantity. */
function isLabelledPrice(lines: readonly OrderLine[], index: number): boolean {
  const { type, text, prices } = lines[index];
  const nameIndex = index - (isQuantityLine(lines[index - 1]) ? 2 : 1);
  return (
    type === 'labelled' &&
    prices.length > 0 &&
    lines[nameIndex]?.type === 'text' &&
    (nameIndex === index - 2 || isQuantityLine(lines[index + 1])) &&
    ['subtotal', 'paid'].includes(classifyLabel(text))
  );
}

/** Reads a card or a wallet of any name as a payment, below a row of the totals. */
function classifyTender(
  line: OrderLine,
  index: number,
  lines: readonly OrderLine[],
): OrderLine {
  const isTender =
    hasInlineName(line) &&
    line.quantity === null &&
    lines[index - 1]?.type === 'labelled' &&
    TENDER_SUFFIX.test(extractLetters(line.text));
  return isTender ? { ...line, type: 'labelled' } : line;
}

/** Makes a separator of a subtotal whose label repeats for each seller. */
function removeSellerSubtotals(lines: readonly OrderLine[]): OrderLine[] {
  const subtotals = lines.filter(
    ({ type, text, prices }) =>
      type === 'labelled' &&
      prices.length > 0 &&
      classifyLabel(text) === 'subtotal',
  );
  const sumsByLabel = new Map<string, number>();
  subtotals.forEach(({ text, prices }) =>
    sumsByLabel.set(text, (sumsByLabel.get(text) ?? 0) + prices[0]),
  );
  // The order's subtotal is the only one, or equals the sum of the others.
  const sellerSubtotals = new Set(
    subtotals.filter(
      ({ text, prices }) =>
        ![prices[0], 2 * prices[0]].includes(sumsByLabel.get(text) ?? 0),
    ),
  );
  return lines.map(line =>
    sellerSubtotals.has(line) ? { ...line, type: 'control' } : line,
  );
}

/** True when a status, and no name, is above `lines[index]`. */
function followsStatus(lines: readonly OrderLine[], index: number): boolean {
  let statusIndex = index - 1;
  while (lines[statusIndex]?.type === 'control') {
    statusIndex--;
  }
  return (
    lines[statusIndex]?.type === 'status' &&
    lines[statusIndex - 1]?.type !== 'text'
  );
}

/** Moves each price below its name, when every price is printed above one. */
function movePricesBelowNames(lines: readonly OrderLine[]): OrderLine[] {
  const result = [...lines];
  const isPriceFirst =
    lines.some(
      (line, index) => isBarePrice(line) && followsStatus(lines, index),
    ) &&
    lines.every(
      (line, index) =>
        line.type !== 'price' ||
        (isBarePrice(line) && lines[index + 1]?.type === 'text'),
    );
  for (let index = 1; isPriceFirst && index < result.length; index++) {
    if (result[index - 1].type === 'price' && result[index].type === 'text') {
      [result[index - 1], result[index]] = [result[index], result[index - 1]];
    }
  }
  return result;
}

/** Reads a number that every name beside a price has at one end as its quantity. */
function readQuantityColumn(lines: readonly OrderLine[]): OrderLine[] {
  const itemLines = lines.filter(hasInlineName);
  const pattern = QUANTITY_COLUMNS.find(candidate => {
    const numbers = itemLines.map(({ text, quantity }) =>
      quantity === null ? Number(candidate.exec(text)?.[0]) : NaN,
    );
    const areRowNumbers = numbers.every(
      (number, index) => number === numbers[0] + index,
    );
    return !areRowNumbers && numbers.every(number => number > 0);
  });
  return lines.map(line =>
    pattern && hasInlineName(line)
      ? {
          ...line,
          text: line.text.replace(pattern, ''),
          quantity: Number(pattern.exec(line.text)?.[0]),
        }
      : line,
  );
}

/** Corrects the type of a line that is a name or a price only in its context. */
function classifyByNeighbors(
  line: OrderLine,
  index: number,
  lines: readonly OrderLine[],
): OrderLine {
  if (isLabelledPrice(lines, index)) {
    return { ...line, type: 'price', text: '' };
  }
  const isAbovePrice = isBarePrice(lines[index + 1]);
  const endsWrappedName =
    isQuantityLine(line) &&
    lines[index - 1]?.type === 'text' &&
    lines[index - 1].text.endsWith(',');
  if (endsWrappedName || (line.mayBeName && isAbovePrice)) {
    return {
      ...line,
      type: 'text',
      text: line.line.text,
      prices: [],
      quantity: null,
    };
  }
  if (line.type !== 'notice') {
    return line;
  }
  const previous = lines[index - (lines[index - 1]?.type === 'detail' ? 2 : 1)];
  const isName = isAbovePrice && previous?.type !== 'text';
  return { ...line, type: isName ? 'text' : 'control' };
}

/** Classifies each line alone, then corrects the types that depend on neighbours. */
export function classifyOrderLines(lines: readonly Line[]): OrderLine[] {
  const joinedLines = joinSplitLabels(
    lines
      .map(classifyOrderLine)
      .filter((_, index, allLines) => !isBetweenPrices(allLines, index)),
  ).map(classifyTender);
  return removeSellerSubtotals(
    movePricesBelowNames(readQuantityColumn(joinedLines)).map(
      classifyByNeighbors,
    ),
  );
}
