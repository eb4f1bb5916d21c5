import { MAX_AMOUNT } from '../../../limits';
import type { Line } from '../entries';
import {
  ACTIVE_STATUS,
  ADVERT_HEADING,
  CANCELLED_STATUS,
  INLINE_DECOYS,
  NOTICE,
  OFFER_SUFFIX,
  OPTION_PREFIX,
  PRICE_LABELS,
  SCREEN_CONTROLS,
  SOLD_OUT,
} from '../keywords/orderKeywords';
import { ADDRESS } from '../keywords/receiptKeywords';
import { FEE_LABEL } from '../keywords/summaryKeywords';
import { classifyLabel, normalizeLabel } from '../readSummaryRow';
import { extractLetters, removeSpaces } from '../text/compareText';
import { replaceLookalikes } from '../text/readNumberTokens';

/**
 * - `price`: has a price, and perhaps a name before it.
 * - `labelled`: a total, fee or discount.
 * - `status`: a delivery status.
 * - `control`: a heading, button or badge.
 * - `notice`: a sentence.
 * - `advert`: the heading of recommended products.
 * - `detail`: has no words, but perhaps a quantity or a cancellation mark.
 */
type OrderLineType =
  | 'price'
  | 'labelled'
  | 'status'
  | 'control'
  | 'notice'
  | 'advert'
  | 'detail'
  | 'text';

export type Cancellation = 'cancelled' | 'soldOut';

export interface OrderLine {
  line: Line;
  type: OrderLineType;
  /** The line without its prices, quantity, decoys and cancellation mark. */
  text: string;
  prices: number[];
  quantity: number | null;
  cancellation: Cancellation | null;
  /** True when the price may be part of a name or of an option row. */
  mayBeName: boolean;
}

/** A price that is not closed by a bracket, which marks an option row's price. */
const PRICE =
  /(?:^|[^\d,.(])(?:(\d{1,3}(?:[,.]\d{3})+|\d+) ?원(?![가-힣)])|₩ ?(\d[\d,]*)|(\d{1,3}(?:,\d{3})+)1?(?=$| (?!원|k?g|m[lLg])))/g;
const PRICE_WITH_LOOKALIKES =
  /\b[\dlILSB][\dlIOoDSB]{0,2}[,.][\dlIOoDSB]{3}(?= ?원)/g;
/** `2개`, or a number whose `개` is lost or misread. */
const QUANTITY_AFTER_PRICE =
  /(?:^|[^\d,.])(\d{1,3}) ?개(?!입)|^[^\d가-힣]*(\d{1,2})(?:$|[ 가-깋])/;
const QUANTITY_BEFORE_PRICE =
  /(?:수량 ?:? ?(\d{1,3}) ?개?|(?:^| )[x×] ?(\d{1,2})개?|(?:^|[ /|·])(\d{1,3}) ?개|(?:^|- ?)(\d{1,2}) ?\+)[ /|·]*$/i;
const QUANTITY_LINE =
  /^(?:(?:주문 ?)?(?:수량|qty) ?:? ?(\d{1,3}) ?개?|[x×] ?(\d{1,2})|(\d{1,3}) ?개|- ?(\d{1,2}) ?\+)$/i;

function getCapturedNumber(match: RegExpExecArray | null): number | null {
  const digits = match?.slice(1).find(group => group !== undefined);
  return digits === undefined ? null : Number(digits.replace(/\D/g, ''));
}

interface PriceParts extends Pick<OrderLine, 'text' | 'prices' | 'quantity'> {
  /** The text before the first price. */
  prefix: string;
  /** The text after the first price, without other prices. */
  suffix: string;
}

function splitPrices(text: string): PriceParts {
  const prices: number[] = [];
  let prefix = text;
  let suffixIndex = text.length;
  PRICE.lastIndex = 0;
  for (let match = PRICE.exec(text); match; match = PRICE.exec(text)) {
    const price = getCapturedNumber(match) ?? 0;
    if (price <= MAX_AMOUNT) {
      if (prices.length === 0) {
        prefix = text.slice(0, match.index + match[0].search(/[\d₩]/));
        suffixIndex = PRICE.lastIndex;
      }
      prices.push(price);
    }
  }
  const suffix = text.slice(suffixIndex).replace(PRICE, '');
  const pattern = prices.length > 0 ? QUANTITY_BEFORE_PRICE : QUANTITY_LINE;
  const trailingQuantity = getCapturedNumber(QUANTITY_AFTER_PRICE.exec(suffix));
  const quantity = trailingQuantity ?? getCapturedNumber(pattern.exec(prefix));
  const name = trailingQuantity === null ? prefix.replace(pattern, '') : prefix;
  return {
    text: name
      .replace(PRICE_LABELS, '')
      .replace(/(?:^| )\d{1,2}% ?$/, '')
      .trim(),
    prices,
    quantity: quantity || null,
    prefix,
    suffix,
  };
}

function classifyText(
  fullText: string,
  { text, prices, quantity, prefix, suffix }: PriceParts,
): OrderLineType {
  const letters = extractLetters(text);
  const hasPrice = prices.length > 0;
  if (
    FEE_LABEL.test(normalizeLabel(letters)) ||
    (letters !== '' &&
      classifyLabel(quantity === null ? prefix : text) !== 'unknown') ||
    (hasPrice && /(?:^| )-\d[\d,.]* ?원?$/.test(fullText))
  ) {
    return 'labelled';
  }
  // Buttons and a status may share the row of a price.
  if (hasPrice && letters === '' && !OFFER_SUFFIX.test(suffix)) {
    return 'price';
  }
  const hasStatusColumn =
    ACTIVE_STATUS.test(removeSpaces(suffix)) && !OFFER_SUFFIX.test(suffix);
  const compactText = removeSpaces(hasStatusColumn ? prefix : fullText);
  if (ACTIVE_STATUS.test(compactText)) {
    return 'status';
  }
  if (ADVERT_HEADING.test(compactText)) {
    return 'advert';
  }
  if (SCREEN_CONTROLS.test(compactText) || ADDRESS.test(fullText)) {
    return 'control';
  }
  if (NOTICE.test(compactText)) {
    return hasPrice ? 'control' : 'notice';
  }
  if (hasPrice) {
    return letters === '' ? 'control' : 'price';
  }
  return letters === '' && !/\d\)/.test(text) ? 'detail' : 'text';
}

export function classifyOrderLine(line: Line): OrderLine {
  let cancellation: Cancellation | null = null;
  if (CANCELLED_STATUS.test(line.text)) {
    cancellation = 'cancelled';
  } else if (SOLD_OUT.test(line.text)) {
    cancellation = 'soldOut';
  }
  const fullText = line.text
    .replace(PRICE_WITH_LOOKALIKES, replaceLookalikes)
    .replace(CANCELLED_STATUS, '')
    .replace(SOLD_OUT, '')
    .replace(INLINE_DECOYS, '')
    .trim();
  const parts = splitPrices(fullText);
  const isButton = parts.prices.length === 0 && line.text.endsWith('담기');
  const type = isButton ? 'control' : classifyText(fullText, parts);
  const { text, prices, quantity, suffix } = parts;
  const mayBeName =
    type === 'price' &&
    quantity === null &&
    (extractLetters(suffix).length > 1 ||
      (text !== '-' && OPTION_PREFIX.test(text))) &&
    !SCREEN_CONTROLS.test(removeSpaces(suffix));

  return { line, type, text, prices, quantity, cancellation, mayBeName };
}
