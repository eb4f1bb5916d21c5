// Unless noted, patterns are matched against a line without spaces.
import { createPattern, joinKeywords } from './createPattern';

/** Text that identifies an order screen. */
export const ORDER_SCREEN = createPattern(`
  주문(?:내역|상세|상품|목록|정보|완료|번호|일) 배[송달](?:완료|중|조회|정보|비|팁|준비)
  (?:샛별|새벽|쓱|매직|당일)배송 로켓 장바구니 바로구매 구매확정 결제정보
  order(?:details|summary|history)
`);

/** The status of the items below it. */
export const ACTIVE_STATUS = createPattern(String.raw`
  배[송달](?:완료|중|준비|예정|시작) 상품준비 (?:주문|결제|픽업)완료 구매확정
  [\d)]도착 도착(?:예정|완료|보장|$)
`);

/** Headings, badges and buttons, which separate items. */
export const SCREEN_CONTROLS = createPattern(String.raw`
  주문(?:내역|상세|상품|목록|정보|번호|일|관리|취소|수정|한|자|메뉴|하기)
  결제(?:정보|수단|방법|일|내역|하기) 배[송달](?:조회|정보|지|현황|요청|상품|주소|메모)
  ^(?:[^가-힣]*(?:[가-힣]{0,6}배송|로켓(?:프레시|와우|직구)?|새벽|내일|상품)){1,3}[^가-힣]*[건개]?$
  장바구니 바로구매 구매하기 다시담기 상품담기 펼치기 더보기 상세보기 문의 반품 영수증
  검색 (?:리뷰|후기)(?:쓰|작성|보기|를) (?:전체|선택)(?:선택|삭제) 옵션변경 판매[자처](?!로켓.)
  받는분 받는사람 연락처 적립 이상(?:구매|주문|무료) ^[^가-힣]*(?:접기|담기|삭제|재구매|재주문|상품정보)[^가-힣]*$
  최소주문 품(?:번호|코드) \+배송비 \d~\d\d분 \d{4}[./-]\d{1,2}[./-]\d \d:\d\d ^총?\d+건$
`);

/** The letters of button rows that are also recognized when misread. */
export const COMMON_BUTTON_ROWS = [
  '배송주문관리바로구매',
  '배송주문관리',
  '교환반품신청배송조회',
  '전체상품장바구니담기',
  '전체상품다시담기',
  '장바구니담기',
];

/** A sentence or a button. It is a name only when a price has no other. */
export const NOTICE =
  /(?:[어아해려세에예]요|니다|[하보받]기|(?:^|[^라])담기)[^가-힣\w]*$|담으면|개사면|구매시/;

/** The heading of products that were not bought. */
export const ADVERT_HEADING = createPattern(`
  추천상품 상품추천 함께(?:사|구매|본|보) 이런상품 어때요 어떠세요 최근본 인기상품
  ^(?!일반).*자주(?:산|구매) 광고\\W?$ 다른고객 놓치[면지]
`);

/** Matched with spaces. A sold-out mark can also describe today's stock. */
export const SOLD_OUT =
  /[[(]?(?:일시 ?)?(?:품절|결품)(?! ?(?:임박|대란|시))(?: ?취소)?[\])]?/;

/** Matched with spaces. */
export const CANCELLED_STATUS =
  /[[(]?(?:(?:주문|부분|결제)? ?(?:취소|반품|환불) ?(?:완료|됨)|미배송|미출고)[\])]?|[[(]취소[\])]|^취소$/;

/** Matched with spaces and removed: overlays, buttons and notes beside an item. */
export const INLINE_NOISE =
  /판매가(?= |$):?|끝났어요|[/·|] ?무료 ?배송|장바구니 ?담기$|\(?\d+ ?(?:k?g|ml|l|개|구|매|입) ?당 ?[\d,]+ ?원\)?|\(?개당 ?[\d,]+ ?원\)?|(?:최대 ?)?[\d,]+ ?원 ?적립|\(\+\)| x$/gi;

/** Matched with spaces and removed: words that label an item's name or price. */
export const PRICE_LABELS =
  /(?:^| )(?:상품명|수량|(?:판매 ?)?가격|금액|단가|정가|정상가|(?:쿠폰 |즉시 |[가-힣]{0,4})(?:할인|적용|회원|행사)가|구매가)(?=[ :\d]|$)/g;

/** Matched with spaces: words after an amount that is not a price. */
export const OFFER_SUFFIX =
  /^ ?(?![가-힣]{0,4} ?(?:할인|적용)가(?!능))(?:이상|즉시|추가|할인|쿠폰|결제(?!완료)|주문(?!취소|완료)|구매(?!확정)|더|절약|혜택|상당|캐시백|포인트|까지|부터|짜리|어치|[을만] )/;

/** Matched with spaces: a condition before an amount that is not a price. */
export const OFFER_PREFIX =
  /(?:(?:구매|결제|적용|주문|사용|가입|작성) ?시|[으하사쓰]면|최대|혜택가)[ :+]*$/;

/** Matched with spaces: the label of a price that needs a coupon or a card. */
export const CONDITIONAL_PRICE = /^\D*(?:쿠폰|카드) ?(?:할인|적용)가/;

/** Matched against a line's letters: a promotion badge, which is never a name. */
export const PROMOTION_BADGE = new RegExp(
  `^${joinKeywords(`
    와우 멤버스 멤버십 회원 전용 쿠폰 적용됨? 할인 즉시 (?:초|타임)?(?:특가|세일) 행사 전단 상품
    한정 임박 (?:재고|잔여)(?:개$)? 개?남음 베스트 인기 단독 최저가 best new hot sale
  `)}+$`,
);

/** Matched with spaces: a weight or a volume, which only a product has. */
export const PACKAGE_SIZE = /\d(?:k?g|ml|l)(?![a-z]| ?당)/i;

/** Matched with spaces: a column of buttons or statuses to the right of a name. */
export const TRAILING_CONTROLS = new RegExp(
  ` ${joinKeywords(String.raw`
    교환\W*반품 반품\W*(?:교환|신청|접수) 배송\s?(?:조회|완료|중|준비) 주문\s?취소 구매\s?확정
    (?:리뷰|후기)\s?(?:작성|쓰기) 장바구니 바로\s?구매 재구매 옵션\s?변경 문의하기 삭제$
  `)}\\D*$`,
);

/** Matched with spaces: a delivery badge before a name. */
export const DELIVERY_BADGE =
  /^(?:로켓 ?(?:프레시|배송|와우)|판매자 ?로켓|(?:샛별|새벽|쓱|매직)배송) /;

/** Matched with spaces: a storage badge before a name. */
export const STORAGE_BADGE = /^(?:냉장|냉동|상온|실온)(?: |$)/;

/** Matched with spaces: the mark, key or surcharge of an option row under a name. */
export const OPTION_ROW =
  /^(?:[•·└-]|\[?(?:옵션|선택)\]? ?[:\d ]|[가-힣 ]{2,8}:)|\(\+ ?\d/;

/** Apps that print the price of one unit, and a status above each shipment. */
export const UNIT_PRICE_APPS = /로켓|쿠팡(?!이츠)|coupang|주문관리/i;

/** Apps that print the price of the whole line. */
export const LINE_PRICE_APPS =
  /샛별|컬리|kurly|다시담기|배민|b마트|쿠팡이츠|배달정보/i;
