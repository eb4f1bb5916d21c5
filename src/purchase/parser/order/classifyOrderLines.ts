import type { Line } from '../entries';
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
      result[lastIndex - 1]?.type === 'text' &&
      current.text === '' &&
      classifyLabel(label.text) === 'discount';
    const text = `${label.line.text} ${current.line.text}`;
    result[lastIndex] = isPromotionBadge
      ? current
      : classifyOrderLine({ ...current.line, text });
  });
  return result;
}

/** True for `상품금액 3,000원` directly below a name and its quantity. */
function isLabelledPrice(lines: readonly OrderLine[], index: number): boolean {
  const { type, text, prices } = lines[index];
  const previous = lines[index - 1];
  return (
    type === 'labelled' &&
    prices.length > 0 &&
    previous?.type === 'detail' &&
    previous.quantity !== null &&
    lines[index - 2]?.type === 'text' &&
    ['subtotal', 'paid'].includes(classifyLabel(text))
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

/** Classifies each line alone, then corrects the types that depend on neighbours. */
export function classifyOrderLines(lines: readonly Line[]): OrderLine[] {
  const joinedLines = joinSplitLabels(lines.map(classifyOrderLine));
  return movePricesBelowNames(readQuantityColumn(joinedLines)).map(
    (line, index, allLines) => {
      if (isLabelledPrice(allLines, index)) {
        return { ...line, type: 'price', text: '' };
      }
      if (line.mayBeName && isBarePrice(allLines[index + 1])) {
        return { ...line, type: 'text', text: line.line.text, prices: [] };
      }
      if (line.type !== 'notice') {
        return line;
      }
      const isName =
        isBarePrice(allLines[index + 1]) &&
        allLines[index - 1]?.type !== 'text';
      return { ...line, type: isName ? 'text' : 'control' };
    },
  );
}
