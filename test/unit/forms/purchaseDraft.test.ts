import {
  applyReceipt,
  calculateDraftTotal,
  calculateTotalDifference,
  createDraft,
  getDraftDate,
  toPurchasePayload,
} from '../../../src/purchase/purchaseDraft';
import {
  applyRowEdits,
  createManualRow,
  createScannedRow,
  getRiceState,
  isUncertainRow,
  validateRow,
} from '../../../src/purchase/reviewRow';

const TODAY = '2027-01-07';

function createParsedRow(name, amount, fields) {
  return {
    key: name,
    kind: 'food',
    name,
    amount,
    discount: 0,
    quantity: 1,
    isUncertain: false,
    ...fields,
  };
}

function scanRows(rows, draft = createDraft([]), fields = {}) {
  return applyReceipt(draft, [[]], {
    source: 'receipt',
    store: null,
    date: null,
    paidTotal: null,
    rows,
    ...fields,
  });
}

describe('toPurchasePayload', () => {
  it('saves ticked rows at their net amount and skips blank rows', () => {
    const draft = scanRows([
      createParsedRow('삼겹살', 15800, { discount: 4740 }),
      createParsedRow('행사할인', 4740, { kind: 'discount' }),
      createParsedRow('봉투', 490, { kind: 'nonFood' }),
      createParsedRow('합계', 11550, { kind: 'summary' }),
    ]);
    draft.rows.push(createManualRow('blank'));
    expect(toPurchasePayload(draft, TODAY, 10).lines).toEqual([
      { name: '삼겹살', amount: 11060, isFood: true, bowlsPerUnit: null },
      { name: '봉투', amount: 490, isFood: false, bowlsPerUnit: null },
    ]);
    expect(calculateDraftTotal(draft)).toBe(11550);
  });

  it('reads the kg of a name before shortening it', () => {
    const name = `${'정성껏 고른 '.repeat(6)}이천쌀 4kg`;
    const [line] = toPurchasePayload(
      scanRows([createParsedRow(name, 30000, { quantity: 2 })]),
      TODAY,
      10,
    ).lines;
    expect(line.name).toBe(name.slice(0, 40));
    expect(line.bowlsPerUnit).toBe(80);
  });
});

describe('applyReceipt', () => {
  it('keeps edits, deletions and manual rows, and takes a discount from a later page', () => {
    const [pork, tofu] = [
      createParsedRow('목살', 9000),
      createParsedRow('두부', 2000),
    ];
    const draft = {
      ...createDraft([
        applyRowEdits(createScannedRow(pork), { name: '돼지 목살' }),
        createManualRow('typed', '대파'),
        createManualRow('blank'),
      ]),
      deletedKeys: [tofu.key],
    };
    const { rows } = scanRows(
      [{ ...pork, discount: 900 }, tofu, createParsedRow('우유', 3000)],
      draft,
    );
    expect(rows.map(row => [row.name, row.discountText])).toEqual([
      ['돼지 목살', '900'],
      ['우유', null],
      ['대파', null],
    ]);
  });
});

it.each([
  [7798, 7790, 0],
  [7790, 7790, 0],
  [7798, 7798, 0],
  [7800, 7790, 10],
  [7790, 7798, -8],
])(
  'calculateTotalDifference(%i, %i) is %i',
  (total, printedTotal, expected) => {
    expect(calculateTotalDifference(total, printedTotal)).toBe(expected);
  },
);

it.each([
  ['2027-01-02', '2027-01-02'],
  ['2072-01-02', TODAY],
  [null, TODAY],
])('getDraftDate maps the printed date %s to %s', (date, expected) => {
  expect(getDraftDate(scanRows([], undefined, { date }), TODAY)).toBe(expected);
});

describe('review row', () => {
  it('rejects a discount greater than the amount', () => {
    const row = createScannedRow(
      createParsedRow('두부', 2000, { discount: 500 }),
    );
    expect(
      validateRow(applyRowEdits(row, { amountText: '400' }), 10).discount,
    ).toBe('discountTooLarge');
  });

  it('estimates bowls from a corrected name', () => {
    const row = createScannedRow(createParsedRow('이천쌀 109', 34900));
    expect(
      getRiceState(applyRowEdits(row, { isRice: true }), 10),
    ).toMatchObject({ bowlText: '10', isFallback: true });
    expect(
      getRiceState(applyRowEdits(row, { name: '이천쌀 10kg' }), 10),
    ).toMatchObject({ bowlText: '100', isFallback: false });
  });

  it('is no longer uncertain after its amount is edited', () => {
    const row = createScannedRow(
      createParsedRow('두부', 2000, { isUncertain: true }),
    );
    expect(
      [row, applyRowEdits(row, { amountText: '2,900' })].map(isUncertainRow),
    ).toEqual([true, false]);
  });
});
