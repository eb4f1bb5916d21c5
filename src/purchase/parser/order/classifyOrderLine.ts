import type { Line } from '../entries';
import {
  ACTIVE_STATUS,
  ADVERT_HEADING,
  CANCELLED_STATUS,
  COMMON_BUTTON_ROWS,
  INLINE_NOISE,
  NOTICE,
  OFFER_PREFIX,
  OFFER_SUFFIX,
  OPTION_ROW,
  PACKAGE_SIZE,
  PROMOTION_BADGE,
  SCREEN_CONTROLS,
  SOLD_OUT,
  TRAILING_CONTROLS,
} from '../keywords/orderKeywords';
import { ADDRESS } from '../keywords/receiptKeywords';
import { FEE_LABEL } from '../keywords/summaryKeywords';
import { classifyLabel, normalizeLabel } from '../readSummaryRow';
import {
  calculateSimilarity,
  extractLetters,
  removeSpaces,
} from '../text/compareText';
import { replaceLookalikes } from '../text/readNumberTokens';
import { splitPrices, type PriceParts } from './splitPrices';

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
  /** The line without its prices, quantity, noise and cancellation mark. */
  text: string;
  prices: number[];
  quantity: number | null;
  cancellation: Cancellation | null;
  /** True when the price may be part of a name or of an option row. */
  mayBeName: boolean;
  /** True when an unreadable amount precedes `prices`, which may be struck through. */
  hasUnreadPrice: boolean;
}

const PRICE_WITH_LOOKALIKES =
  /\b[\dlILSB][\dlIOoDSB]{0,2}[,.][\dlIOoDSB]{3}(?= ?원)/g;
/** A seller's tag before a name, as in `[내일도착] 사골곰탕`. */
const NAME_TAG = /^\[[^\]]*\](?= ?[가-힣][가-힣 ]{3})/;
/** What remains of a price that OCR damaged. */
const PRICE_REMNANT = /\d ?원(?![가-힣)])/;

const MIN_BUTTON_SIMILARITY = 0.7;

function resemblesButtonRow(letters: string): boolean {
  return COMMON_BUTTON_ROWS.some(
    row =>
      row.length === letters.length &&
      (row[0] === letters[0] || row[1] === letters[1]) &&
      calculateSimilarity(row, letters) >= MIN_BUTTON_SIMILARITY,
  );
}

/** True when the line's amount is a condition, a benefit or a surcharge instead of a price. */
function isOffer({
  text,
  prices,
  quantity,
  prefix,
  suffix,
}: PriceParts): boolean {
  const isItemRow = prices.length > 1 && quantity !== null;
  return (
    prices.length > 0 &&
    !isItemRow &&
    (OFFER_SUFFIX.test(suffix) ||
      OFFER_PREFIX.test(prefix) ||
      /[가-힣] ?\(?\+$/.test(text))
  );
}

function classifyText(fullText: string, parts: PriceParts): OrderLineType {
  const { text, prices, quantity, prefix, suffix } = parts;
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
  if (isOffer(parts)) {
    return 'control';
  }
  // Buttons and a status may share the row of a price.
  if (hasPrice && letters === '') {
    return 'price';
  }
  // `5G` beside the clock is not a weight.
  if (!hasPrice && PACKAGE_SIZE.test(text) && !/\d:\d\d/.test(text)) {
    return 'text';
  }
  const hasControlColumn =
    ACTIVE_STATUS.test(removeSpaces(suffix)) || TRAILING_CONTROLS.test(suffix);
  const compactText = removeSpaces(
    (hasControlColumn ? prefix : fullText).replace(NAME_TAG, ''),
  );
  if (ACTIVE_STATUS.test(compactText)) {
    return 'status';
  }
  if (ADVERT_HEADING.test(compactText)) {
    return 'advert';
  }
  if (
    SCREEN_CONTROLS.test(compactText) ||
    ADDRESS.test(fullText) ||
    (!hasPrice && resemblesButtonRow(letters))
  ) {
    return 'control';
  }
  if (NOTICE.test(compactText)) {
    return hasPrice ? 'control' : 'notice';
  }
  if (hasPrice) {
    return 'price';
  }
  return letters === '' && !/\d\)/.test(text) ? 'detail' : 'text';
}

/** Splits and classifies `fullText`, without any buttons to the right of a name. */
function readParts(fullText: string): [PriceParts, OrderLineType] {
  const parts = splitPrices(fullText);
  if (parts.prices.length === 0 && TRAILING_CONTROLS.test(fullText)) {
    const leftText = fullText.replace(TRAILING_CONTROLS, '');
    const leftParts = splitPrices(leftText);
    const leftType = classifyText(leftText, leftParts);
    if (
      leftParts.quantity !== null ||
      (leftType === 'text' && /[가-힣].*\d[가-힣a-z]/i.test(leftText))
    ) {
      return [leftParts, leftType];
    }
  }
  const type = classifyText(fullText, parts);
  return (type === 'text' || type === 'price') &&
    parts.quantity === null &&
    PROMOTION_BADGE.test(extractLetters(parts.text))
    ? [{ ...parts, text: '' }, type === 'text' ? 'detail' : type]
    : [parts, type];
}

export function classifyOrderLine(line: Line): OrderLine {
  let cancellation: Cancellation | null = null;
  if (CANCELLED_STATUS.test(line.text)) {
    cancellation = 'cancelled';
  } else if (SOLD_OUT.test(line.text)) {
    cancellation = 'soldOut';
  }
  const fullText = line.text
    .replace(PRICE_WITH_LOOKALIKES, price =>
      replaceLookalikes(price).replace('.', ','),
    )
    .replace(CANCELLED_STATUS, '')
    .replace(SOLD_OUT, '')
    .replace(INLINE_NOISE, '')
    .trim();
  const [{ text, prices, quantity, suffix }, textType] = readParts(fullText);
  const isButton =
    prices.length === 0 &&
    line.text.endsWith('담기') &&
    !/골라 ?담기$/.test(text) &&
    !PACKAGE_SIZE.test(text);
  const type = isButton ? 'control' : textType;
  const mayBeName =
    type === 'price' &&
    quantity === null &&
    (extractLetters(suffix).length > 1 ||
      (text !== '-' && OPTION_ROW.test(text))) &&
    !SCREEN_CONTROLS.test(removeSpaces(suffix));
  const hasUnreadPrice = PRICE_REMNANT.test(text);

  return {
    line,
    type,
    text,
    prices,
    quantity,
    cancellation,
    mayBeName,
    hasUnreadPrice,
  };
}
