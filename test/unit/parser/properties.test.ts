import fc from 'fast-check';
import { MAX_AMOUNT } from '../../../src/limits';
import { groupFragmentsIntoRows } from '../../../src/purchase/parser/groupFragmentsIntoRows';
import { allocateProRata } from '../../../src/purchase/parser/numbers';
import { parseReceiptLines } from '../../../src/purchase/parser/parseReceiptLines';
import { parseReceiptPages } from '../../../src/purchase/parser/parseReceiptPages';
import type { ParsedReceipt } from '../../../src/types/receipt';
import { getSavedRows, sumSavedRows } from './describeRows';
import {
  createFragments,
  generateReceipt,
  LAYOUTS,
  receiptArbitrary,
} from './generateReceipt';

fc.configureGlobal({
  seed: 20270105,
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 100),
});

const getItems = (receipt: ParsedReceipt) =>
  getSavedRows(receipt).map(({ name, amount, discount, quantity }) => ({
    name,
    amount,
    discount,
    quantity,
  }));

const hasMark = ({ rows }: ParsedReceipt) => rows.some(row => row.isUncertain);

const isAmount = (value: number) =>
  Number.isInteger(value) && value >= 0 && value <= MAX_AMOUNT;

const RECEIPT_WORDS = `
  두부 쌀 합계 결제금액 할인 쿠폰 부가세 과세물품 신용카드 거스름돈 포인트사용 환불금액 배송비 취소 증정 품절
  취소완료 배송완료 로켓 주문상품 원 개 x - * # ( ) • 0 1 2 -1 3개 999개 001 100 500 1,000 2,000 3,000 -1,000 1,000원
  0원 -500원 9,999,999 9,999,999원 10,000,001 99999999999999999999999 0.5 1e9 2026-02-30
`
  .trim()
  .split(/\s+/);

const lineArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  {
    weight: 6,
    arbitrary: fc
      .array(fc.constantFrom(...RECEIPT_WORDS), { maxLength: 5 })
      .map(words => words.join(' ')),
  },
);

describe('generated receipts', () => {
  it('parse back to their items, without marks', () => {
    fc.assert(
      fc.property(receiptArbitrary, ({ lines, items, paidTotal }) => {
        const receipt = parseReceiptLines(lines);
        expect(getItems(receipt)).toEqual(items);
        expect(receipt).toMatchObject({ paidTotal, date: '2026-05-04' });
        expect(hasMark(receipt)).toBe(false);
      }),
    );
  });

  it.each(LAYOUTS)('parse at 500 items in the layout %s', layout => {
    const { lines, items } = generateReceipt(500, layout);
    expect(getItems(parseReceiptLines(lines))).toEqual(items);
  });

  it('parse back from pages that are cut at any line and overlap by any count', () => {
    fc.assert(
      fc.property(
        receiptArbitrary,
        fc.nat(),
        fc.nat(),
        fc.nat(6),
        ({ lines, items, paidTotal }, first, second, overlap) => {
          const [firstCut, secondCut] = [first, second]
            .map(cut => cut % lines.length)
            .sort((left, right) => left - right);
          const receipt = parseReceiptPages([
            lines.slice(0, firstCut + overlap),
            lines.slice(firstCut, secondCut + overlap),
            lines.slice(secondCut),
          ]);
          expect(getItems(receipt)).toEqual(items);
          expect(receipt.paidTotal).toBe(paidTotal);
        },
      ),
    );
  });

  it('regroup from rotated and curled fragments', () => {
    fc.assert(
      fc.property(
        receiptArbitrary,
        fc.nat(359),
        fc.integer({ min: -4, max: 4 }),
        ({ cells, lines }, degrees, curlPercent) => {
          const fragments = createFragments(cells, {
            degrees,
            curl: curlPercent / 100,
          });
          expect(groupFragmentsIntoRows(fragments)).toEqual(lines);
        },
      ),
    );
  });

  it('show a mismatch or a mark when one replaced digit changes an amount', () => {
    fc.assert(
      fc.property(
        receiptArbitrary,
        fc.nat(),
        fc.nat(9),
        ({ lines, items }, position, digit) => {
          const text = lines.join('\n');
          const digits = Array.from(text.matchAll(/\d/g));
          const { index } = digits[position % digits.length];
          const receipt = parseReceiptLines(
            (text.slice(0, index) + digit + text.slice(index + 1)).split('\n'),
          );
          const listPrices = (rows: typeof items) =>
            rows.map(row => row.amount - row.discount).join();
          const isCorrect = listPrices(getItems(receipt)) === listPrices(items);
          const isMismatch =
            receipt.paidTotal !== null &&
            receipt.paidTotal !== sumSavedRows(receipt);
          expect(isCorrect || isMismatch || hasMark(receipt)).toBe(true);
        },
      ),
    );
  });

  it.each<[string, (line: string) => string]>([
    ['CRLF', line => `${line}\r\n`],
    ['decomposed Hangul', line => line.normalize('NFD')],
    [
      'full-width digits',
      line =>
        line.replace(/[\d,-]/g, character =>
          String.fromCharCode(character.charCodeAt(0) + 0xfee0),
        ),
    ],
    ['extra spaces', line => `\t ${line.replace(/ /g, ' \u00a0\u3000 ')}  `],
  ])('give the same result with %s', (_, transformLine) => {
    fc.assert(
      fc.property(receiptArbitrary, ({ lines }) => {
        expect(parseReceiptLines(lines.map(transformLine))).toEqual(
          parseReceiptLines(lines),
        );
      }),
      { numRuns: 25 },
    );
  });
});

describe('arbitrary input', () => {
  it('gives valid amounts and unique keys for any text', () => {
    fc.assert(
      fc.property(
        fc.array(fc.array(lineArbitrary, { maxLength: 20, size: 'max' }), {
          maxLength: 3,
        }),
        pages => {
          const { rows, paidTotal } = parseReceiptPages(pages);
          const invalidRows = rows.filter(
            ({ amount, discount, quantity }) =>
              ![amount, discount, amount - discount, quantity - 1].every(
                isAmount,
              ),
          );
          expect(invalidRows).toEqual([]);
          expect(isAmount(paidTotal ?? 0)).toBe(true);
          expect(new Set(rows.map(row => row.key)).size).toBe(rows.length);
        },
      ),
    );
  });

  it('keeps every fragment for any geometry', () => {
    const coordinate = fc.oneof(
      { weight: 20, arbitrary: fc.integer({ min: -50, max: 200 }) },
      fc.double(),
    );
    const point = fc.record({ x: coordinate, y: coordinate });
    const corners = fc.oneof(
      { weight: 5, arbitrary: fc.tuple(point, point, point, point) },
      fc.array(point),
    );
    fc.assert(
      fc.property(fc.array(corners, { maxLength: 30 }), cornerLists => {
        const rows = groupFragmentsIntoRows(
          cornerLists.map(cornerPoints => ({ text: '1,000', cornerPoints })),
        );
        expect(rows.flatMap(row => row.split(' '))).toHaveLength(
          cornerLists.length,
        );
      }),
    );
  });

  it('allocates a discount exactly, within 1 won of each share', () => {
    fc.assert(
      fc.property(
        fc.array(fc.nat(MAX_AMOUNT), { minLength: 1 }),
        fc.nat(MAX_AMOUNT),
        (weights, discount) => {
          const weightSum = weights.reduce((sum, weight) => sum + weight);
          const total = Math.min(discount, weightSum);
          const shares = allocateProRata(discount, weights);
          expect(shares.reduce((sum, share) => sum + share)).toBe(total);
          shares.forEach((share, index) =>
            expect(
              Math.abs(share - (total * weights[index]) / (weightSum || 1)),
            ).toBeLessThan(1),
          );
        },
      ),
    );
  });
});
