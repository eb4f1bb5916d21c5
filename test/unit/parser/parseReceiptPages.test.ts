import { parseReceiptPages } from '../../../src/purchase/parser/parseReceiptPages';
import { describeItems } from './describeRows';

const describePages = (...pages: string[][]) =>
  describeItems(parseReceiptPages(pages));

const TOFU = '두부 1,500 1 1,500';
const MILK = '저지방우유 2,900 1 2,900';
const EGGS = '달걀 6,600 1 6,600';
const LEEK = '대파 2,000 2 4,000';

describe('overlap', () => {
  it('saves four rows from A,B + B,C + C,D', () => {
    expect(
      describePages(
        ['A 1,000', 'B 2,000'],
        ['B 2,000', 'C 3,000'],
        ['C 3,000', 'D 4,000'],
      ),
    ).toEqual([
      'A = 1000',
      'B = 2000',
      'overlap: B = 2000',
      'C = 3000',
      'overlap: C = 3000',
      'D = 4000',
    ]);
  });

  it('tolerates a misread name', () => {
    expect(
      describePages([TOFU, MILK], ['저지밤 우유 2.900 2.900', EGGS]),
    ).toEqual([
      '두부 = 1500',
      '저지방우유 = 2900',
      'overlap: 저지밤 우유 = 2900 ?',
      '달걀 = 6600',
    ]);
  });

  it('takes the amount from the image in which the row is consistent', () => {
    expect(
      describePages([TOFU, '저지방우유 2,900 1 2,300'], [MILK, EGGS]),
    ).toEqual([
      '두부 = 1500',
      '저지방우유 = 2900',
      'overlap: 저지방우유 = 2900',
      '달걀 = 6600',
    ]);
  });

  it('marks every item of an image that is added twice', () => {
    const page = [TOFU, '할인 -500', MILK, '합계 3,900'];
    const { rows, paidTotal } = parseReceiptPages([page, page]);
    expect(rows.map(row => row.kind)).toEqual([
      'food',
      'discount',
      'food',
      'summary',
      'overlap',
      'overlap',
    ]);
    expect([rows[0].discount, paidTotal]).toEqual([500, 3900]);
  });

  it('keeps duplicates within a page and away from the boundary', () => {
    expect(describePages([TOFU, TOFU, MILK], [EGGS, TOFU])).toEqual([
      '두부 = 1500',
      '두부 = 1500',
      '저지방우유 = 2900',
      '달걀 = 6600',
      '두부 = 1500',
    ]);
  });

  it('keeps equal items with different row numbers', () => {
    expect(describePages([`01 ${MILK}`, `02 ${TOFU}`], [`03 ${TOFU}`])).toEqual(
      ['저지방우유 = 2900', '두부 = 1500', '두부 = 1500'],
    );
  });

  it('keeps weighed packs of one product', () => {
    expect(describePages(['목살 1 11,120'], ['목살 1 7,230'])).toEqual([
      '목살 = 11120',
      '목살 = 7230',
    ]);
  });

  it('restores and marks a repeat that the total counts', () => {
    expect(describePages([MILK, TOFU], [TOFU, '합계 5,900'])).toEqual([
      '저지방우유 = 2900',
      '두부 = 1500',
      '두부 = 1500 ?',
    ]);
  });

  it('removes a repeat from images in no order when the total requires it', () => {
    expect(
      describePages([MILK, EGGS], [TOFU, MILK], [LEEK, '합계 15,000']),
    ).toEqual([
      '저지방우유 = 2900',
      '달걀 = 6600',
      '두부 = 1500',
      'overlap: 저지방우유 = 2900',
      '대파 = 4000 x2',
    ]);
  });

  it('skips the fixed header and the cut-off name of a scrolled order', () => {
    expect(
      describePages(
        ['주문상세', '부추 300g', '2,100원 1개', '근대 200g'],
        ['주문상세', '2,100원 1개', '근대 200g', '1,900원 1개'],
      ),
    ).toEqual([
      '부추 300g = 2100',
      'overlap: 부추 300g = 2100',
      '근대 200g = 1900',
    ]);
  });
});

describe('page boundaries', () => {
  it('joins a name with its numbers on the next page', () => {
    expect(
      describePages(
        ['001 두부', '200011 1,500 1 1,500', '002 간장 500'],
        ['200028 3,000 2 6,000'],
      ),
    ).toEqual(['두부 = 1500', '간장 500 = 6000 x2']);
  });

  it.each([
    ['starts the next page', [TOFU, MILK], ['할인 -900', EGGS]],
    ['follows the repeated item', [TOFU, MILK], [MILK, '할인 -900', EGGS]],
    [
      'is repeated with its item',
      [TOFU, MILK, '할인 -900'],
      [MILK, '할인 -900', EGGS],
    ],
    ['is repeated alone', [TOFU, MILK, '할인 -900'], ['할인 -900', EGGS]],
  ])('applies a discount once when it %s', (_, first, second) => {
    expect(
      describePages(first, second).filter(item => !item.startsWith('overlap')),
    ).toEqual(['두부 = 1500', '저지방우유 = 2900 -900', '달걀 = 6600']);
  });
});

describe('a purchase of three images', () => {
  const pages = [
    ['한빛마트', '2026-03-07 10:00', TOFU, MILK],
    [MILK, EGGS],
    [EGGS, LEEK, '합계 15,000', '카드할인 -1,500', '결제금액 13,500'],
  ];
  const expectedItems = [
    '두부 = 1500 -150',
    '저지방우유 = 2900 -290',
    'overlap: 저지방우유 = 2900',
    '달걀 = 6600 -660',
    'overlap: 달걀 = 6600',
    '대파 = 4000 -400 x2',
  ];

  it.each([
    ['in printed order', pages],
    ['in reverse order', [...pages].reverse()],
    ['with an unreadable image', [pages[0], [], pages[1], pages[2]]],
    [
      'with the totals split',
      [pages[0], pages[1], pages[2].slice(0, 3), pages[2].slice(3)],
    ],
  ])('allocates the last discount to all pages %s', (_, input) => {
    const receipt = parseReceiptPages(input);
    expect(describeItems(receipt)).toEqual(expectedItems);
    expect(receipt).toMatchObject({
      store: '한빛마트',
      date: '2026-03-07',
      paidTotal: 13500,
    });
  });

  it('keeps keys when pages are appended', () => {
    const listKeys = (pageCount: number) =>
      parseReceiptPages(pages.slice(0, pageCount)).rows.map(
        row => `${row.key} ${row.name}`,
      );
    expect(listKeys(1)).toEqual(['0:2 두부', '0:3 저지방우유']);
    expect(listKeys(3).slice(0, 4)).toEqual([
      ...listKeys(1),
      '1:0 저지방우유',
      '1:1 달걀',
    ]);
  });
});
