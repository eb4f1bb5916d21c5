import { MAX_AMOUNT } from '../../../limits';
import { PRICE_LABELS } from '../keywords/orderKeywords';

/**
 * A price that is not closed by a bracket, which marks an option row's price.
 * Its `원` may be lost, read as `1`, or joined to a badge.
 */
const PRICE =
  /(?:^|[^\d,.(])(?:(\d{1,3}(?:[,.]\d{3})+)(?:원(?!\))| 원(?![가-힣)])|1(?=$|[ 가-힣·/|])|(?=$| (?!원|k?g|m[lLg])))|(\d+) ?원(?![가-힣)])|(\d\d0)원(?!\))|₩ ?(\d[\d,]*))/g;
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

export interface PriceParts {
  /** `prefix` without its quantity and price labels. */
  text: string;
  prices: number[];
  quantity: number | null;
  /** The text before the first price. */
  prefix: string;
  /** The text after the first price, without other prices. */
  suffix: string;
}

/** Separates a line's prices and quantity from its text. */
export function splitPrices(text: string): PriceParts {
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
