import { describeItems, parseText } from './describeRows';

const ITEM_ROWS = `
  들기름 12,000 1 12,000
  메밀면 3,500 2 7,000
  연겨자 3,000 1 3,000`;
const ITEMS = ['들기름 = 12000', '메밀면 = 7000 x2', '연겨자 = 3000'];

describe('amounts that are not the total', () => {
  it.each([
    ['a total that lost digits', '결제금액 27', null],
    ['a payment that lost digits', '신용카드 270', null],
    [
      'lost digits beside a readable subtotal',
      '합계 22,000\n결제금액 270',
      22000,
    ],
    [
      'lost digits beside a voucher',
      '합계 22,000\n받을금액 2,000\n상품권 22,000',
      22000,
    ],
    [
      "a card slip's amount before VAT",
      '주문합계 22,000\n판매금액 20,000\n부가세 2,000',
      22000,
    ],
    ["a member's running total", '합계 22,000\n누계 구매금액 913,400', 22000],
    [
      'a coupon total below a named card',
      '합계 22,000\n가람카드 22,000\n쿠폰합계 1,500',
      22000,
    ],
    [
      'the end of a masked card number',
      '합계 22,000\n(9900-11** -**** - 4417)',
      22000,
    ],
    [
      'an informational discount above an unreadable label',
      '(*)할인금액 -900\n(#)먼서울즘 7,000\n합계 22,000',
      22000,
    ],
  ])('ignores %s', (_, totals, expectedTotal) => {
    const receipt = parseText(`${ITEM_ROWS}\n${totals}`);
    expect(describeItems(receipt)).toEqual(ITEMS);
    expect(receipt.paidTotal).toBe(expectedTotal);
  });
});

describe('totals below the sum of the items', () => {
  it.each([
    ['a large coupon', '합계 22,000\n쿠폰할인 -21,500\n결제금액 500', 500],
    [
      'a misread discount label',
      '합계 22,000\n가람머니 즉시힐인 -2,200\n결제금액 19,800',
      19800,
    ],
    ['one misread item', '무순 1 9,901,000\n합계 23,000', 23000],
  ])('keeps the total after %s', (_, totals, expectedTotal) => {
    expect(parseText(`${ITEM_ROWS}\n${totals}`).paidTotal).toBe(expectedTotal);
  });
});
