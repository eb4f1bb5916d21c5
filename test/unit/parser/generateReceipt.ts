import fc from 'fast-check';
import type { TextFragment } from '../../../src/types/receipt';

export interface GeneratedItem {
  name: string;
  amount: number;
  discount: number;
  quantity: number;
}

export interface GeneratedReceipt {
  /** The cells of each printed row: name, unit price, quantity, amount. */
  cells: string[][];
  lines: string[];
  items: GeneratedItem[];
  paidTotal: number;
}

export const LAYOUTS = [
  'oneRow',
  'numberedRow',
  'twoRows',
  'quantityFirst',
  'noUnitPrice',
  'order',
] as const;
export type Layout = (typeof LAYOUTS)[number];

const BRANDS = ['', '들녘 ', '국내산 ', '바다상회)', '유기농', '1등급'];
const PRODUCTS = `
  무 파 쌀 두부 목살 고등어 총각김치 종합어묵 대파 시금치 달걀 현미 간장 참기름
  닭가슴살 요구르트 표고버섯 오징어 단호박 식빵 고추장 연어 카레 떡국떡
`
  .trim()
  .split(/\s+/);
const SIZES = ['', ' 300g', ' 1.5kg', '(특)', ' 2입', '900ml', ' 80g*4'];
const DISCOUNT_LABELS = ['행사할인', '[할인쿠폰] 20%', '에누리(쿠폰)'];

function formatAmount(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}

function printItem(
  item: GeneratedItem,
  index: number,
  layout: Layout,
): string[][] {
  const { name } = item;
  const unitPrice = formatAmount(item.amount / item.quantity);
  const quantity = String(item.quantity);
  const amount = formatAmount(item.amount);
  const rowNumber = String(index + 1);
  const rows = {
    oneRow: [[name, unitPrice, quantity, amount]],
    numberedRow: [
      [`${rowNumber.padStart(2, '0')}*${name}`, unitPrice, quantity, amount],
    ],
    twoRows: [
      [`${rowNumber.padStart(3, '0')} ${name}`],
      [String(8800000000000 + index), unitPrice, quantity, amount],
    ],
    quantityFirst: [
      [name],
      [String(500001 + index), `${quantity}x`, unitPrice, amount],
    ],
    noUnitPrice: [[name, '', quantity, amount]],
    order: [['샛별배송'], [name], [`${amount}원 ${quantity}개`]],
  }[layout];
  const label = DISCOUNT_LABELS[index % DISCOUNT_LABELS.length];
  return item.discount > 0
    ? [...rows, [label, '', '', `-${formatAmount(item.discount)}`]]
    : rows;
}

function printReceipt(
  sourceItems: GeneratedItem[],
  layout: Layout,
): GeneratedReceipt {
  const isOrder = layout === 'order';
  const items = sourceItems.map(item =>
    isOrder ? { ...item, discount: 0 } : item,
  );
  const subtotal = items.reduce((sum, item) => sum + item.amount, 0);
  const discount = items.reduce((sum, item) => sum + item.discount, 0);
  const paidTotal = subtotal - discount;
  const printTotal = (label: string, amount: number) => [
    label,
    '',
    '',
    formatAmount(amount) + (isOrder ? '원' : ''),
  ];
  const cells = [
    ...(isOrder
      ? [['주문 내역 상세'], ['2026.05.04 18:30']]
      : [
          ['한빛마트 가람점'],
          ['2026-05-04 18:30'],
          ['상품명', '단가', '수량', '금액'],
        ]),
    ...items.flatMap((item, index) => printItem(item, index, layout)),
    printTotal(isOrder ? '상품금액' : '합 계', subtotal),
    printTotal('총할인액', -discount),
    printTotal('결제금액', paidTotal),
    printTotal('신용카드', paidTotal),
  ];
  const lines = cells.map(row => row.filter(Boolean).join(' '));
  return { cells, lines, items, paidTotal };
}

function createItemArbitrary(
  maxUnitPrice: number,
): fc.Arbitrary<GeneratedItem> {
  return fc
    .tuple(
      fc.constantFrom(...BRANDS),
      fc.constantFrom(...PRODUCTS),
      fc.constantFrom(...SIZES),
      fc.integer({ min: 10, max: maxUnitPrice / 10 }),
      fc.constantFrom(1, 1, 1, 2, 3, 5),
      fc.constantFrom(0, 0, 0, 1, 3),
    )
    .map(([brand, product, size, priceTens, quantity, discountTenths]) => ({
      name: brand + product + size,
      amount: 10 * priceTens * quantity,
      discount: priceTens * quantity * discountTenths,
      quantity,
    }));
}

/** Receipts whose items have distinct amounts, so that an overlap is unambiguous. */
export const receiptArbitrary: fc.Arbitrary<GeneratedReceipt> = fc
  .tuple(
    fc.uniqueArray(createItemArbitrary(60_000), {
      minLength: 1,
      maxLength: 25,
      selector: item => item.amount,
    }),
    fc.constantFrom(...LAYOUTS),
  )
  .map(([items, layout]) => printReceipt(items, layout));

/** Returns the same receipt for the same arguments. Its total is valid up to 500 items. */
export function generateReceipt(
  itemCount: number,
  layout: Layout = 'twoRows',
  seed = 1,
): GeneratedReceipt {
  const items = fc.sample(createItemArbitrary(12_000), {
    numRuns: itemCount,
    seed,
    unbiased: true,
  });
  return printReceipt(items, layout);
}

export interface PhotoOptions {
  degrees?: number;
  /** The row slope goes from `-curl` at the top to `curl` at the bottom. */
  curl?: number;
  /** Returns each box's axis-aligned hull, with corners in image order. */
  isUpright?: boolean;
}

const TEXT_HEIGHT = 20;
const ROW_PITCH = 26;
const COLUMN_ENDS = [0, 380, 470, 580];

/** Returns one line box per cell, column by column, as an OCR engine does. */
export function createFragments(
  cells: string[][],
  { degrees = 0, curl = 0, isUpright = false }: PhotoOptions = {},
): TextFragment[] {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  const listCorners = (
    left: number,
    top: number,
    right: number,
    bottom: number,
  ) => [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return COLUMN_ENDS.flatMap((columnEnd, column) =>
    cells.flatMap((row, rowIndex) => {
      const text = row[column];
      if (!text) {
        return [];
      }
      const width = 10 * text.replace(/[가-힣]/g, '..').length;
      const left = column === 0 ? 0 : columnEnd - width;
      const top = rowIndex * ROW_PITCH;
      const slope = curl * ((2 * rowIndex) / cells.length - 1);
      const points = listCorners(left, top, left + width, top + TEXT_HEIGHT)
        .map(({ x, y }) => ({ x, y: y + slope * x }))
        .map(({ x, y }) => ({
          x: x * cosine - y * sine,
          y: x * sine + y * cosine,
        }));
      const xs = points.map(point => point.x);
      const ys = points.map(point => point.y);
      const hull = listCorners(
        Math.min(...xs),
        Math.min(...ys),
        Math.max(...xs),
        Math.max(...ys),
      );
      return { text, cornerPoints: isUpright ? hull : points };
    }),
  );
}
