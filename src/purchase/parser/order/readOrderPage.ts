import { MAX_AMOUNT } from '../../../limits';
import {
  addAlternative,
  createEntry,
  type Entry,
  type Line,
  type Page,
} from '../entries';
import { CONDITIONAL_PRICE, STORAGE_BADGE } from '../keywords/orderKeywords';
import { removeSpaces } from '../text/compareText';
import { readNumberTokens } from '../text/readNumberTokens';
import { classifyOrderLines, hasInlineName } from './classifyOrderLines';
import { groupOrderLines, type ItemBlock } from './groupOrderLines';
import { selectItemName } from './selectItemName';

/** Whether an app prints the price of one unit or of the whole line. */
export type PriceBasis = 'unit' | 'line' | 'unknown';

/** `2개 (2,400원)` at the end of an option row. */
const OPTION_PRICE = /(?:(\d)개)?\((\d{1,3}(?:,\d{3})?)원\)$/;

/** A thumbnail's pack count or a countdown. */
const BADGE_ONLY = /^(?:\d+[가-힣]{1,2}|D-\d+)$/;

const PRICE_TIMES_QUANTITY = /원 ?[x×*] ?\d/i;
const QUANTITY_BETWEEN_PRICES = /원[ ·|/]*\d+개? \d[\d,.]{2}/;

const MAX_LIST_PRICE_RATIO = 3;

function getBlockName(block: ItemBlock): string {
  return selectItemName(
    block.textLines.map(line => line.text),
    block.textLines.some(hasInlineName),
  );
}

/** Reads `name 2개` as two units when an option row prints the unit price. */
function splitNameQuantity(entry: Entry, { textLines }: ItemBlock): Entry {
  const match = /^(.*[^,]) ([1-9]\d?)개$/.exec(entry.name);
  const quantity = Number(match?.[2]);
  const hasUnitPrice = textLines
    .flatMap(line => readNumberTokens(line.text))
    .some(token => token.value * quantity === entry.amount);
  return match && hasUnitPrice ? { ...entry, name: match[1], quantity } : entry;
}

/** Returns a higher price of `block` that may be charged instead of `lowestPrice`. */
function findCompetingPrice(
  { priceLines }: ItemBlock,
  lowestPrice: number,
  quantity: number,
): number | undefined {
  const [regularPrice, ...higherPrices] = priceLines
    .filter(({ line }) => !CONDITIONAL_PRICE.test(line.text))
    .flatMap(line => line.prices)
    .sort((first, second) => first - second);
  // A discount this deep is more likely a misread or an unrelated amount.
  const maxListPrice = MAX_LIST_PRICE_RATIO * lowestPrice * quantity;
  return regularPrice > lowestPrice
    ? regularPrice
    : higherPrices.find(price => price > maxListPrice);
}

/** Chooses the charged line total among a block's prices. */
function readPrice(block: ItemBlock, priceBasis: PriceBasis): Entry | null {
  const { textLines, priceLines } = block;
  const option = OPTION_PRICE.exec(
    removeSpaces(
      textLines
        .slice(-3)
        .map(line => line.text)
        .join(''),
    ),
  );
  const optionPrice = Number(option?.[2].replace(',', ''));
  const prices = priceLines.flatMap(line => line.prices);
  if (prices.length === 0 && !option) {
    return null;
  }
  // The higher of two prices is the struck-through one.
  const price =
    prices.length > 0
      ? prices.reduce((min, next) => Math.min(min, next))
      : optionPrice;
  const quantity = block.quantity ?? (Number(option?.[1]) || 1);
  const entry = createEntry({
    line: (priceLines[0] ?? textLines[textLines.length - 1]).line,
    name: getBlockName(block),
    amount: price,
    quantity,
    confidence: priceLines.some(line => line.hasUnreadPrice)
      ? 'doubtful'
      : 'unchecked',
  });
  const otherPrice = findCompetingPrice(block, price, quantity);
  if (otherPrice !== undefined) {
    return addAlternative({ ...entry, confidence: 'doubtful' }, 'misread', {
      amount: otherPrice,
    });
  }
  if (block.quantity === null && !option) {
    return splitNameQuantity(entry, block);
  }
  const product = price * quantity;
  if (quantity === 1 || product > MAX_AMOUNT) {
    return entry;
  }
  // On one row, a price of twice the other is a 50% discount.
  const lastPrices = priceLines[priceLines.length - 1]?.prices ?? [];
  const printsPattern = (pattern: RegExp): boolean =>
    priceLines.some(({ line }) => pattern.test(line.text));
  const hasProductForm = printsPattern(PRICE_TIMES_QUANTITY);
  if (
    lastPrices.includes(product) &&
    (hasProductForm ||
      printsPattern(QUANTITY_BETWEEN_PRICES) ||
      (priceLines.length > 1 && priceBasis !== 'line'))
  ) {
    return { ...entry, amount: product, confidence: 'confirmed' };
  }
  if (priceBasis === 'unit' || hasProductForm) {
    return addAlternative(
      {
        ...entry,
        amount: product,
        confidence: hasProductForm ? 'unchecked' : 'doubtful',
      },
      'priceBasis',
      { amount: price },
    );
  }
  const isLinePrice = priceBasis === 'line' || optionPrice === price;
  return addAlternative(
    { ...entry, confidence: isLinePrice ? entry.confidence : 'doubtful' },
    'priceBasis',
    { amount: product },
  );
}

function applyCancellation(
  entry: Entry,
  block: ItemBlock,
  hasStatusPerGroup: boolean,
): Entry {
  const { cancellation, isMarkAmbiguous, isInCancelledGroup } = block;
  if (cancellation || (isInCancelledGroup && hasStatusPerGroup)) {
    const cancelledEntry: Entry = { ...entry, kind: 'cancelled' };
    return cancellation === 'soldOut' || isMarkAmbiguous
      ? addAlternative(cancelledEntry, 'misread', { kind: 'item' })
      : cancelledEntry;
  }
  return isMarkAmbiguous || isInCancelledGroup
    ? addAlternative({ ...entry, confidence: 'doubtful' }, 'cancellation', {
        kind: 'cancelled',
      })
    : entry;
}

/** A storage word is a badge when every name has one, and else part of a name. */
function removeStorageBadges(entries: Entry[]): Entry[] {
  const products = entries.filter(
    entry => entry.kind !== 'discount' && entry.name !== '',
  );
  return products.length > 1 &&
    products.every(({ name }) => STORAGE_BADGE.test(name))
    ? entries.map(entry => ({
        ...entry,
        name: entry.name.replace(STORAGE_BADGE, ''),
      }))
    : entries;
}

/** Reads one screenshot of an order or a cart. */
export function readOrderPage(
  lines: readonly Line[],
  priceBasis: PriceBasis,
): Page {
  const { blocks, summaryRows } = groupOrderLines(classifyOrderLines(lines));
  const entries = blocks.flatMap(block => {
    const entry = readPrice(block, priceBasis);
    if (!entry) {
      return [];
    }
    if (block.isAfterOrder && block.quantity === null) {
      return addAlternative({ ...entry, kind: 'noise' }, 'strayRow', {
        kind: 'item',
      });
    }
    const discounts = block.discountRows.map(({ line, name, amount }) =>
      addAlternative(
        createEntry({
          line,
          name,
          amount,
          kind: 'discount',
          confidence: 'doubtful',
        }),
        'includedDiscount',
        { kind: 'noise' },
      ),
    );
    // Without a quantity, the block may be an advert that the total excludes.
    const item =
      block.quantity === null
        ? addAlternative(entry, 'misread', { kind: 'cancelled' })
        : entry;
    return [
      applyCancellation(item, block, priceBasis === 'unit'),
      ...discounts,
    ];
  });
  const lastBlock = blocks
    .filter(block => block.textLines.length + block.priceLines.length > 0)
    .pop();
  const trailingName =
    lastBlock && !readPrice(lastBlock, priceBasis)
      ? getBlockName(lastBlock)
      : '';
  return {
    entries: removeStorageBadges(entries),
    summaryRows,
    trailingName: BADGE_ONLY.test(trailingName) ? '' : trailingName,
  };
}
