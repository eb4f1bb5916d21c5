import { isTotalRow, type SummaryRow } from '../entries';
import { readSummaryRow } from '../readSummaryRow';
import type { Cancellation, OrderLine } from './classifyOrderLine';
import { hasInlineName, isBarePrice } from './classifyOrderLines';

const PRICE_WITH_QUANTITY = /원[^가-힣\d]*\d+개/;
/** Either a button or the item's status. */
const CANCEL_WORDING = /주문 ?취소$/;
/** The most lines between a name and its price. */
const MAX_BADGE_LINE_COUNT = 3;

/** The lines of one product, top to bottom. */
export interface ItemBlock {
  textLines: OrderLine[];
  priceLines: OrderLine[];
  /** Discount rows directly below the price. */
  discountRows: SummaryRow[];
  quantity: number | null;
  /** A mark on the product itself. */
  cancellation: Cancellation | null;
  /** True when a nearby mark may or may not cancel this product. */
  isMarkAmbiguous: boolean;
  /** True below a cancellation heading, until the next status. */
  isInCancelledGroup: boolean;
  /** True below the totals or an advert heading, until the next status. */
  isAfterOrder: boolean;
}

interface OrderGroups {
  blocks: ItemBlock[];
  summaryRows: SummaryRow[];
}

interface GroupingState extends OrderGroups {
  /** The last element of `blocks`. */
  block: ItemBlock;
  /** The labels of the discounts that were found between products. */
  itemDiscountNames: Set<string>;
}

function createBlock(previous?: ItemBlock): ItemBlock {
  const isPreviousEmpty =
    previous && previous.priceLines.length + previous.textLines.length === 0;
  return {
    textLines: [],
    priceLines: [],
    discountRows: [],
    quantity: null,
    cancellation: isPreviousEmpty ? previous.cancellation : null,
    isMarkAmbiguous: false,
    isInCancelledGroup: previous?.isInCancelledGroup ?? false,
    isAfterOrder: previous?.isAfterOrder ?? false,
  };
}

function startBlock(state: GroupingState): void {
  state.block = createBlock(state.block);
  state.blocks.push(state.block);
}

function hasPrice({ block }: GroupingState): boolean {
  return block.priceLines.length > 0;
}

/** True when names share the row of their price, instead of being above it. */
function detectInlineLayout(lines: readonly OrderLine[]): boolean {
  const contentLines = lines.filter(line => line.type !== 'detail');
  const isBelowText = (index: number): boolean =>
    contentLines[index - 1]?.type === 'text';
  const stackedLines = contentLines.filter(
    (line, index) => line.type === 'price' && isBelowText(index),
  );
  const inlineLines = contentLines.filter(
    (line, index) => hasInlineName(line) && !isBelowText(index),
  );
  return (
    inlineLines.length >= stackedLines.length ||
    !stackedLines.some(
      line => isBarePrice(line) || PRICE_WITH_QUANTITY.test(line.line.text),
    )
  );
}

/** True when each product's status is printed below its price. */
function detectTrailingStatus(lines: readonly OrderLine[]): boolean {
  const types = lines
    .map(line =>
      line.type === 'detail' && line.cancellation ? 'status' : line.type,
    )
    .filter(type => type === 'status' || type === 'price');
  const statusCount = types.filter(type => type === 'status').length;
  return (
    types[0] === 'price' &&
    types[types.length - 1] === 'status' &&
    statusCount * 2 >= types.length
  );
}

function addTextLine(state: GroupingState, line: OrderLine): void {
  if (hasPrice(state)) {
    startBlock(state);
  }
  state.block.textLines.push(line);
}

function addPriceLine(
  state: GroupingState,
  line: OrderLine,
  isInlineLayout: boolean,
): void {
  const lacksName = hasPrice(state) || state.block.textLines.length === 0;
  // Otherwise, the text before a price is on the product's thumbnail.
  if (hasInlineName(line) && (isInlineLayout || lacksName)) {
    addTextLine(state, line);
  }
  state.block.priceLines.push(line);
  state.block.quantity = line.quantity ?? state.block.quantity;
}

function addSummaryRow(
  state: GroupingState,
  row: SummaryRow,
  isAbovePrice: boolean,
): void {
  if (
    row.role === 'discount' &&
    hasPrice(state) &&
    (isAbovePrice || state.itemDiscountNames.has(row.name))
  ) {
    state.itemDiscountNames.add(row.name);
    state.block.discountRows.push(row);
    return;
  }
  startBlock(state);
  state.summaryRows.push(row);
}

function addDetailLine(
  state: GroupingState,
  line: OrderLine,
  precedesProduct: boolean,
): void {
  if (line.cancellation && hasPrice(state) && precedesProduct) {
    state.block.isMarkAmbiguous = true;
    startBlock(state);
    state.block.isMarkAmbiguous = true;
  } else if (state.block.textLines.length > 0) {
    state.block.quantity ??= line.quantity;
  }
}

/** True when only badges and quantities separate `lines[index]` from a bare price. */
function precedesPrice(lines: readonly OrderLine[], index: number): boolean {
  return isBarePrice(
    lines
      .slice(index + 1, index + 1 + MAX_BADGE_LINE_COUNT)
      .find(({ type }) => type !== 'control' && type !== 'detail'),
  );
}

function addSeparator(
  state: GroupingState,
  line: OrderLine,
  isAbovePrice: boolean,
): void {
  const isBetweenNameAndPrice = !hasPrice(state) && isAbovePrice;
  if (!isBetweenNameAndPrice) {
    startBlock(state);
  }
  const { block } = state;
  if (line.type === 'status') {
    block.cancellation = null;
    block.isInCancelledGroup = false;
    block.isAfterOrder = false;
  }
  block.isAfterOrder ||= line.type === 'advert';
}

/** Splits a screen into product blocks and summary rows. */
export function groupOrderLines(lines: readonly OrderLine[]): OrderGroups {
  const isInlineLayout = detectInlineLayout(lines);
  const hasTrailingStatus = detectTrailingStatus(lines);
  const types = lines.map(line => line.type);
  const firstPriceIndex = types.indexOf('price');
  const lastPriceIndex = types.lastIndexOf('price');
  const block = createBlock();
  const state: GroupingState = {
    block,
    blocks: [block],
    summaryRows: [],
    itemDiscountNames: new Set(),
  };
  lines.forEach((line, index) => {
    const next = lines[index + 1];
    state.block.isMarkAmbiguous ||= CANCEL_WORDING.test(line.line.text);
    const row = line.type === 'labelled' ? readSummaryRow(line.line) : null;
    if (line.type === 'text') {
      addTextLine(state, line);
    } else if (line.type === 'price') {
      addPriceLine(state, line, isInlineLayout);
    } else if (row) {
      addSummaryRow(state, row, index < lastPriceIndex);
      state.block.isAfterOrder ||= isTotalRow(row) && index > firstPriceIndex;
    } else if (line.type === 'detail') {
      const precedesProduct = next?.type === 'text' || hasInlineName(next);
      addDetailLine(state, line, precedesProduct && !hasTrailingStatus);
    } else {
      addSeparator(state, line, precedesPrice(lines, index));
    }
    if (line.cancellation && line.type !== 'labelled') {
      state.block.cancellation = line.cancellation;
      state.block.isInCancelledGroup ||=
        line.cancellation === 'cancelled' && state.block.textLines.length === 0;
    }
  });
  return state;
}
