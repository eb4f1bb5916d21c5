import { parseReceiptLines } from '../../../src/purchase/parser/parseReceiptLines';
import { getSavedRows, parseText, sumSavedRows } from './describeRows';

const listPrices = (text: string) =>
  getSavedRows(parseText(text)).map(row => row.amount - row.discount);

const ITEMS = `
  삼겹살 15,800
  행사할인 -4,740
  김치 8,990
  쌀 10kg 34,900`;

describe('a price is what was paid', () => {
  it('keeps a discount row visible and reduces its item', () => {
    expect(
      parseReceiptLines(['삼겹살 15,800', '행사할인 -4,740']).rows,
    ).toEqual([
      {
        key: '0:0',
        kind: 'food',
        name: '삼겹살',
        amount: 15800,
        discount: 4740,
        quantity: 1,
        isUncertain: false,
      },
      {
        key: '0:1',
        kind: 'discount',
        name: '행사할인',
        amount: 4740,
        discount: 0,
        quantity: 1,
        isUncertain: false,
      },
    ]);
  });

  it.each([
    '합계 59,690\n할인금액 -4,740\n결제금액 54,950',
    '할인합계 -4,740\n합계 54,950',
    '할인금액 -4,740\n합계 54,950',
    '합계 54,950\n총할인액 4,740',
    '총 할인 -4,740',
    '할인금액 -4,740',
  ])('does not apply the repeated discount in %j', totals => {
    expect(listPrices(`${ITEMS}\n${totals}`)).toEqual([11060, 8990, 34900]);
  });

  it('allocates a whole-receipt discount by largest remainder', () => {
    expect(
      listPrices(`${ITEMS}\n합계 54,950\n카드할인 -5,000\n결제대상금액 49,950`),
    ).toEqual([10054, 8172, 31724]);
  });

  it('does not allocate when the lines differ from the subtotal', () => {
    const receipt = parseText(
      `${ITEMS}\n합계 60,000\n카드할인 -5,000\n결제대상금액 55,000`,
    );
    expect([sumSavedRows(receipt), receipt.paidTotal]).toEqual([54950, 55000]);
  });

  it.each(['포인트', '상품권', '적립금 사용'])(
    'treats %s as a means of payment',
    label => {
      const receipt = parseText(
        `${ITEMS}\n합계 54,950\n${label} -5,000\n결제금액 49,950`,
      );
      expect([sumSavedRows(receipt), receipt.paidTotal]).toEqual([
        54950, 54950,
      ]);
    },
  );

  it('leaves prices unchanged when the total is rounded down to 10 won', () => {
    const receipt = parseText(
      '목살 7,798\n합계 7,798\n절사 -8\n결제금액 7,790',
    );
    expect([sumSavedRows(receipt), receipt.paidTotal]).toEqual([7798, 7790]);
  });
});

describe('review rows', () => {
  it.each([[['삼겹살 7,000', '합계 7,000']], [['pork 7000', 'Total 7000']]])(
    'gives one food row and one summary row for %j',
    lines => {
      expect(parseReceiptLines(lines)).toMatchObject({
        store: null,
        paidTotal: 7000,
        rows: [
          { kind: 'food', amount: 7000, isUncertain: false },
          { kind: 'summary', amount: 7000 },
        ],
      });
    },
  );

  it('omits the header, tax bases, card slip, points and adverts', () => {
    const { rows } = parseText(`
      한빛마트
      한빛시 가람구 새터로 120
      두부 2,200 1 2,200
      과세물품 2,000
      부 가 세 200
      합 계 2,200
      신용카드 2,200
      승인금액 2,200
      적립포인트 1,020
      30,000원 이상 구매시 할인쿠폰 3,000`);
    expect(rows.map(row => `${row.kind} ${row.name}`)).toEqual([
      'food 두부',
      'summary 부가세',
      'summary 합계',
    ]);
  });

  it.each([[[]], [['', ' ']], [['오늘도 좋은 하루']]])(
    'gives no rows for %j',
    lines => {
      expect(parseReceiptLines(lines)).toMatchObject({
        paidTotal: null,
        rows: [],
      });
    },
  );

  it('rejects an amount above the limit', () => {
    expect(listPrices('한우 10,000,000\n금괴 10,000,001')).toEqual([
      10_000_000,
    ]);
  });

  it.each([
    ['재사용 종량제 20L', 'nonFood'],
    ['공병보증금', 'nonFood'],
    ['배달비', 'nonFood'],
    ['주방세제', 'nonFood'],
    ['물티슈 100매', 'nonFood'],
    ['종이컵', 'nonFood'],
    ['컵라면', 'food'],
    ['마스크멜론', 'food'],
    ['그린스무디', 'food'],
    ['cabbage', 'food'],
  ])('classifies %s as %s', (name, kind) => {
    expect(parseReceiptLines([`${name} 1,000`]).rows).toMatchObject([
      { name, kind },
    ]);
  });
});

describe('date', () => {
  it.each([
    ['[구매]2026-03-07 20:10', '2026-03-07'],
    ['판매일:26-03-07 18:03,토요일', '2026-03-07'],
    ['2026/03/07[토]', '2026-03-07'],
    ['2026. 3. 7', '2026-03-07'],
    ['2026년 3월 7일', '2026-03-07'],
    ['260307 12:30', '2026-03-07'],
    ['260307(토)', '2026-03-07'],
    ['거래일자 260307', '2026-03-07'],
    ['2026-03-0722:46', '2026-03-07'],
    ['[영수증] 20260307-01-0021', '2026-03-07'],
    ['재인쇄:26-03-09 10:00\n판매일:26-03-07 18:03', '2026-03-07'],
    ['유효기간 2027-01-01\n2026-03-07', '2026-03-07'],
    ['2026-02-30', null],
    ['000-12-10345 TEL 02-10-1234', null],
  ])('reads %j as %s', (text, date) => {
    expect(parseText(text).date).toBe(date);
  });
});

describe('store', () => {
  it.each([
    ['[영수증]\n[매장명] 들녘농원', '들녘농원'],
    ['주)새터할인마트\n000-00-00000', '새터할인마트'],
    ['emart 이마트 가람점 (000)000-0000', '이마트 가람점'],
    ['CU Again\nCU 가람공원점', 'CU 가람공원점'],
    ['바다네\n사업자번호:000-00-00000', '바다네'],
    ['교환/환불 구매점에서 가능', null],
  ])('reads %j as %s', (header, store) => {
    expect(parseText(`${header}\n두부 1 2,200`).store).toBe(store);
  });
});
