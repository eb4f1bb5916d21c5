// Every pattern here is matched against a label's letters, in lower case.
import type { SummaryRole } from '../entries';
import { createPattern, joinKeywords } from './createPattern';

/**
 * A label that consists only of these words is not a product name.
 * A word precedes its own prefixes.
 */
export const SUMMARY_WORD = new RegExp(
  '^' +
    joinKeywords(`
    합계 소계 총계 총액 금액 가액 가격 결제 결재 대상 예정 최종 판매 구매 구입 매출
    주문 거래 청구 승인 영수 정상 상품권 상품 물품 품목 수량 건수 과세 면세 비과세
    부가가치세 부가세 세액 공급 포함 받을 받은 받으실 내실 내신 하실 거스름 잔돈 잔액
    신용 체크 카드 현금 지불 입금 간편 페이 머니 캐시 일시불 삼성 카카오 네이버 쿠팡
    컬리 포인트 적립금 적립 예치금 사용 할인 에누리 쿠폰 행사 즉시 자사 제휴 회원
    멤버십 절사 단수 끝전 환불 취소 완료 전체 내역 총 합 계 액 금 돈 실 수 원
    subtotal sub total grand amount balance due paid payment net sales order
    items item vat taxable tax exempt included incl cash credit debit card visa
    change discounts discount coupon savings points point voucher gift qty ic
    krw won w
  `),
);

const WALLET_BRANDS = joinKeywords(`
  삼성 애플 카카오 네이버 토스 쿠팡? 배민 컬리 마트 스마일 제로 서울 페이 결제 카드
  ^[쓱엘티] ^[a-z]+
`);

/** A label that contains one of these is not a product name. */
export const SUMMARY_PHRASES = createPattern(`
  합계$ ^합계 소계$ 총액 금액 물품가 부가세 공급가 구매액 [과면]세물품 거스름
  신용카드 체크카드 카드결제 일시불 결제$ pay$ 상품권$ 포인트$
  포인트사용 적립금 할인$ 할인액 에누리 쿠폰$ 절사 ^dc$ cpn irc$ discount 계좌이체
  ^[합함][계게]$ ^일인$ ${WALLET_BRANDS}(?:페이|머니)$
`);

/** Ends a means of payment below the items, but can end a name, as in `유부주머니`. */
export const TENDER_SUFFIX = /(?:카드|페이|머니)$/;

/** What OCR leaves of an unreadable label in the totals block. */
export const LABEL_REMNANT =
  /^[과면세물품부가합계총목수량금액]{0,6}$|^[합총]|^.{0,3}[계게]$|[액맥]$|[물불룰볼][품픔룸]|수량/;

/** Also recognized with a few misread letters. A label precedes its own suffixes. */
export const COMMON_LABELS = `
  총합계 합계금액 판매합계 매출합계 총구매액 구매금액 상품금액 상품가격 주문금액 총결제금액
  결제금액 결제대상금액 받을금액 받은금액 내실금액 청구금액 부가세 과세물품
  면세물품 부가세과세물품가액 부가세면세물품가액 과세물품가액 면세물품가액 과세합계
  면세합계 신용카드 신용카드지불 신용액 카드결제 거스름돈 할인금액 할인총금액
  할인합계 행사할인 쿠폰할인 카드할인 할인쿠폰 에누리 총품목수량 승인금액 배송비 배달비
  배달팁 배달요금 금액 합계 할인
`
  .trim()
  .split(/\s+/);

/** The first match gives a summary label its role. */
export const ROLE_PATTERNS: readonly (readonly [SummaryRole, RegExp])[] = [
  ['change', /거스름|잔돈|change/],
  ['other', /적립(?!금)|적립금액|잔[액여]|보유|가용|누[적계]|가능/],
  [
    'other',
    /(?:받은|현재|금회|발생)포인트|(?:수량|건수|품목수?|상품수)(?:[합소]계)?$|qty/,
  ],
  ['subtotal', /할인전|정상(?:금액|가합계)/],
  ['paid', /할인후/],
  [
    'discount',
    /할인(?!상품|품목)|에누리|쿠폰|절사|단수|끝전|^(?:카드)?행사(?:금액)?$|^일인$/,
  ],
  ['discount', /discount|coupon|savings|^dc$|cpn|irc$/],
  ['points', /포인트|적립금|예치금|상품권|캐시|point|voucher|gift/],
  ['refund', /(?:환불|취소).*(?:액|합계)/],
  ['subtotal', /^(?:합계|total).*(?:포함|incl)/],
  ['paid', /^결제금액.*포함/],
  ['taxBase', /[과면]세|공급|물품가|taxable|exempt/],
  ['vat', /부가세|부가가치세|세액|vat|tax/],
  [
    'tender',
    /카드|신용|현금|받은|내신|입금|이체|승인|일시불|페이|머니|cash|card|credit|visa|pay$/,
  ],
  [
    'paid',
    /결[제재].*액|^(?:총|최종)?결제$|대상금액|받을|받으실|내실|청구|영수금?액|최종|grand|due|paid|payment/,
  ],
  ['tender', /결제$|지불/],
  [
    'subtotal',
    /[합소총]계|총금?액|^[합계]$|^.[계게]$|(?:판매|구매|구입|매출|주문|거래|상품)총?(?:금?액|가격|계$)|total/,
  ],
  ['other', /금액/],
];

/** A discount that covers the whole purchase wherever it is printed. */
export const RECEIPT_DISCOUNT = createPattern(`
  ^총 총금?액 합계 소계 할인계$ 전체 장바구니 주문 영수증 절사 단수 끝전 원이상 total
`);

/** A discount that covers the whole purchase unless a subtotal includes it. */
export const PAYMENT_DISCOUNT = createPattern(`
  카드 회원 멤버[십쉽] 통신사 제휴 임직원 card member
`);

/** A discount that is never inside the printed prices. */
export const CHECKOUT_DISCOUNT = createPattern('카드 통신사 card');

/** A negative row that is a means of payment, even directly below an item. */
export const PAYMENT_DEDUCTION = createPattern(`
  사용 결제 상품권 적립금 머니 캐시 현금$ 신용카드$ ^포인트$ ^points?$ voucher gift
`);

/** A label that stores use both for one item's discount and for the sum. */
export const GENERIC_DISCOUNT = /^할인금?액$/;

export const FEE_WORDS = joinKeywords(
  '배송[비료] 배달[비료팁] 배달요금 택배비 포장비 봉투[값비] ^delivery ^shipping',
);

/** A fee, perhaps after the name of a seller or of a delivery service. */
export const FEE_LABEL = new RegExp(
  `^(?:총|기본|추가)?${FEE_WORDS}|^.{1,6}${FEE_WORDS}$`,
);

export const CHARGE_LABEL =
  /^(?:봉투|쇼핑백|공병|용기|컵|보증금)+(?:값|대|액|금액)?$/;
