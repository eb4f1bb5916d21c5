import type { SummaryRow } from '../entries';
import { readSummaryRow } from '../readSummaryRow';
import { extractLetters } from '../text/compareText';
import type { Cancellation, OrderLine } from './classifyOrderLine';

/** The lines of one product, top to bottom. */
export interface ItemBlock {
  textLines: OrderLine[];
  priceLines: OrderLine[];
  /** Discount rows directly below the price. */
  discountRows: SummaryRow[];
  quantity: number | null;
  /** A mark on the product itself. */
  cancellation: Cancellation | null;
  /** True when the mark is between two products and may belong to either. */
  isMarkAmbiguous: boolean;
  /** True below a cancellation heading, until the next status. */
  isInCancelledGroup: boolean;
}

function createBlock(): ItemBlock {
  return {
    textLines: [],
    priceLines: [],
    discountRows: [],
    quantity: null,
    cancellation: null,
    isMarkAmbiguous: false,
    isInCancelledGroup: false,
  };
}

function hasInlineName({ type, text }: OrderLine): boolean {
  return type === 'price' && extractLetters(text) !== '';
}

/** True when names share the row of their price, instead of being above it. */
function detectInlineLayout(lines: readonly OrderLine[]): boolean {
  const contentLines = lines.filter(line => line.type !== 'detail');
  let balance = 0;
  let hasBarePrice = false;
  contentLines.forEach((line, index) => {
    if (line.type === 'price' && contentLines[index - 1]?.type === 'text') {
      balance--;
      hasBarePrice ||=
        !hasInlineName(line) || /원\W*\d+개/.test(line.line.text);
    } else if (hasInlineName(line)) {
      balance++;
    }
  });
  return !hasBarePrice || balance >= 0;
}

/** True when each product's status is printed below its price. */
function detectTrailingStatus(lines: readonly OrderLine[]): boolean {
  const types = lines
    .map(line =>
      line.type === 'detail' && line.cancellation ? 'status' : line.type,
    )
    .filter(type => type === 'status' || type === 'price');
  return types[0] === 'price' && types[types.length - 1] === 'status';
}

/** Splits a screen into product blocks and summary rows. */
export function groupOrderLines(lines: readonly OrderLine[]): {
  blocks: ItemBlock[];
  summaryRows: SummaryRow[];
} {
  const isInlineLayout = detectInlineLayout(lines);
  const hasTrailingStatus = detectTrailingStatus(lines);
  const summaryRows: SummaryRow[] = [];
  let block = createBlock();
  const blocks = [block];
  let isInCancelledGroup = false;
  const lastPriceIndex = lines.map(line => line.type).lastIndexOf('price');
  const itemDiscountNames = new Set(['']);

  const startBlock = (): void => {
    const previous = block;
    block = createBlock();
    blocks.push(block);
    if (previous.priceLines.length + previous.textLines.length === 0) {
      block.cancellation = previous.cancellation;
    }
  };

  lines.forEach((line, index) => {
    const hasPrice = block.priceLines.length > 0;
    if (line.type === 'labelled') {
      const row = readSummaryRow(line.line);
      const isItemDiscount =
        row?.role === 'discount' &&
        hasPrice &&
        (index < lastPriceIndex || itemDiscountNames.has(row.name));
      if (isItemDiscount) {
        itemDiscountNames.add(row.name);
        block.discountRows.push(row);
      } else {
        summaryRows.push(...(row ? [row] : []));
        startBlock();
      }
      return;
    }
    if (line.type === 'status' || line.type === 'control') {
      const isInsideBlock =
        !hasPrice &&
        lines[index + 1]?.type === 'price' &&
        !hasInlineName(lines[index + 1]);
      if (!isInsideBlock) {
        startBlock();
      }
      if (line.type === 'status') {
        isInCancelledGroup = false;
        block.cancellation = null;
      }
    } else if (line.type === 'text') {
      if (hasPrice) {
        startBlock();
      }
      block.textLines.push(line);
    } else if (line.type === 'price') {
      if (
        hasInlineName(line) &&
        (isInlineLayout || hasPrice || block.textLines.length === 0)
      ) {
        if (hasPrice) {
          startBlock();
        }
        block.textLines.push(line);
      }
      block.priceLines.push(line);
      block.quantity = line.quantity ?? block.quantity;
      block.isInCancelledGroup = isInCancelledGroup;
    } else if (line.cancellation && hasPrice && !hasTrailingStatus) {
      const next = lines[index + 1];
      if (next && (next.type === 'text' || hasInlineName(next))) {
        block.isMarkAmbiguous = true;
        startBlock();
        block.isMarkAmbiguous = true;
      }
    } else if (block.textLines.length > 0) {
      block.quantity ??= line.quantity;
    }
    if (line.cancellation) {
      block.cancellation = line.cancellation;
      isInCancelledGroup ||=
        line.cancellation === 'cancelled' && block.textLines.length === 0;
    }
  });
  return { blocks, summaryRows };
}
