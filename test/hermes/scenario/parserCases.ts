import { groupFragmentsIntoRows } from '../../../src/purchase/parser/groupFragmentsIntoRows';
import { parseReceiptPages } from '../../../src/purchase/parser/parseReceiptPages';
import {
  applyReceipt,
  createDraft,
  toPurchasePayload,
} from '../../../src/purchase/purchaseDraft';
import {
  addOcrNoise,
  convertToFragments,
  generateReceiptLines,
  RECEIPT_LAYOUTS,
} from '../../benchmarks/generators/generateReceipt';

const ITEM_COUNTS = [1, 2, 3, 5, 8, 13, 21, 34];
const ROTATION_DEGREES = [0, 2, -5, 90, 180, 268];
const OVERLAPPING_LINE_COUNT = 6;

/** Lines are separated by ` / `. */
const IRREGULAR_RECEIPTS = {
  voidedItem: `푸른슈퍼 / 두부 1,500 1 1,500 / 우유 2,800 2 5,600 / [취소] 우유 2,800 -1 -2,800 / 합계 4,300`,
  cardDiscount: `삼겹살 15,800 / 무 1,980 / 1등급우유 2,750 / 합계 20,530 / 카드할인 -2,000 / 결제대상금액 18,530`,
  weighedItem: `001 한우 국거리 / 2012345098760 / 0.312kg 42,000 13,104 / 002 종량제봉투 20L / 490 1 490 / 절사 -4 / 합계 13,590`,
  freeItem: `CU 중앙점 / P삼각김밥 2 2,400 / #생수 500ml 1 증정 / 총 구 매 액 3 2,400`,
  mergedRows: `상품명 단가 수량 금액 / 01 대파 2,480 1 2,480 02 양파 4,280 1 4,280 / 감자 5,020 15,020 / 합게 11, 780`,
  fullWidth: `ＡＢＣ마트 / 신동진쌀 １０ｋｇ ￦３２，９００ / 쿠폰 △1,000 / ㈜한결 두부 300ℊ \\1,500 / 합계......33,400`,
  soldOutOrder: `주문내역 / B마트 / 배달완료 / 국산콩 두부 / 300g / 2,980원 / · 옵션: 1개 (2,980원) / [품절] 애호박 / 1,680원 / 취소완료 / 대파 / 2,480원 / 배달팁 3,000원`,
  english: `GREEN MARKET / MILK 1L 2,900 / Eggs 30ct 7,990 / TOTAL 10,890`,
  specialCharacters: `100% 주스 3,000 / a_b 1,000 / $t(save) {{count}} 2,000 / A&B #1 🍎 4,000 / 합계 10,000`,
  longLine: `${'양파 1,000 '.repeat(500)} / 합계 1,000`,
  noText: ` / --- / \u200b`,
};

const PRINTED_DATES = [
  '2023-05-17',
  '24-06-02 11:03',
  '2025/12/01',
  '2025. 10. 19',
  '판매일 260103',
  '2019-11-2522:46',
  '2024년 2월 29일',
  '2025-02-29',
];

function parseAndReview(pages) {
  const receipt = parseReceiptPages(pages);
  const draft = applyReceipt(createDraft([]), pages, receipt);
  return { receipt, payload: toPurchasePayload(draft, '2026-12-31', 10) };
}

function splitIntoPages(lines, pageCount) {
  const pageLength = Math.ceil(lines.length / pageCount);
  return Array.from({ length: pageCount }, (_, index) =>
    lines.slice(
      index * pageLength,
      (index + 1) * pageLength + OVERLAPPING_LINE_COUNT,
    ),
  );
}

function recordGeneratedReceipt(recordCase, layout, itemCount, seed) {
  const lines = generateReceiptLines(layout, itemCount, seed);
  const noisyLines = addOcrNoise(lines, seed);
  const degrees = ROTATION_DEGREES[seed % ROTATION_DEGREES.length];
  const variants = {
    clean: [lines],
    noisy: [noisyLines],
    veryNoisy: [addOcrNoise(addOcrNoise(noisyLines, seed + 1), seed + 2)],
    twoPages: splitIntoPages(lines, 2),
    threeNoisyPages: splitIntoPages(lines, 3).map(addOcrNoise),
    fragments: [groupFragmentsIntoRows(convertToFragments(lines, degrees))],
  };
  for (const [variant, pages] of Object.entries(variants)) {
    const result = parseAndReview(pages);
    if (variant === 'clean' && result.payload.lines.length === 0) {
      throw new Error(`no item was parsed for layout=${layout} seed=${seed}`);
    }
    recordCase({ layout, itemCount, seed, variant }, { pages, ...result });
  }
}

export function recordParserCases(recordCase) {
  let seed = 0;
  for (const layout of RECEIPT_LAYOUTS) {
    for (const itemCount of ITEM_COUNTS) {
      recordGeneratedReceipt(recordCase, layout, itemCount, seed++);
    }
  }
  for (const [name, text] of Object.entries(IRREGULAR_RECEIPTS)) {
    recordCase(name, parseAndReview([text.split(' / ')]));
  }
  for (const date of PRINTED_DATES) {
    recordCase(date, parseReceiptPages([['행복마트', date, '두부 1,500']]));
  }
  recordCase(
    'fragmentsWithoutGeometry',
    groupFragmentsIntoRows([
      { text: '합계 1,500', cornerPoints: [] },
      ...convertToFragments(['두부 1,500'], 0),
    ]),
  );
}
