import type { Line } from './entries';
import {
  LINE_PRICE_APPS,
  ORDER_SCREEN,
  UNIT_PRICE_APPS,
} from './keywords/orderKeywords';
import type { PriceBasis } from './order/readOrderPage';
import { classifyLabel } from './readSummaryRow';

const WON_PRICE = /\d\d ?원|₩/;
/** `2,400원`, alone or with a second price, a percentage or a quantity. */
const BARE_PRICE = /^[^가-힣a-z]*\d ?원(?:[^가-힣]|[원개])*$/i;
const TABLE_ROW =
  / \d{1,2} -?\d{1,3}[,.]?\d{3}[ *#T]*$|\d{3}원? \d{1,2} [\d,.]{3,} ?원$|[,.]\d{3} [\d,.]{5,}[ *#T]*$/;
const TILL_ROW = /[가-힣a-z].* \d{1,3}[,.]\d{3}$/i;

/**
 * True when prices carry `원` and are either alone on their line or surrounded
 * by an order screen's wording. `compactText` is all text without spaces.
 */
export function isOrderLayout(
  lines: readonly Line[],
  compactText: string,
): boolean {
  const countItemLines = (pattern: RegExp): number =>
    lines.filter(
      ({ text }) =>
        pattern.test(text) &&
        classifyLabel(text.replace(/원/g, '')) === 'unknown',
    ).length;
  const hasOrderWording = ORDER_SCREEN.test(compactText);
  const priceCount = countItemLines(hasOrderWording ? WON_PRICE : BARE_PRICE);
  if (priceCount === 0 && !(hasOrderWording && WON_PRICE.test(compactText))) {
    return false;
  }
  const tillRowCount = Math.max(
    countItemLines(TABLE_ROW),
    countItemLines(TILL_ROW),
  );
  return tillRowCount === 0 || priceCount > tillRowCount;
}

export function detectPriceBasis(
  lines: readonly Line[],
  compactText: string,
): PriceBasis {
  if (UNIT_PRICE_APPS.test(compactText)) {
    return 'unit';
  }
  if (LINE_PRICE_APPS.test(compactText)) {
    return 'line';
  }
  // Coupang's price row, on a capture without its badges and buttons.
  return lines.some(({ text }) => /\d 원 ?· ?\d+ ?개/.test(text))
    ? 'unit'
    : 'unknown';
}
