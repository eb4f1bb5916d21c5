// Unless noted, patterns are matched against a line without spaces.
import { createPattern } from './createPattern';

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
  주문(?:내역|상세|상품|목록|정보|번호|일|관리|취소|한|자|메뉴|하기)
  결제(?:정보|수단|방법|일|내역|하기) 배[송달](?:조회|정보|지|현황|요청|상품|주소|메모)
  ^[^가-힣]*(?:[가-힣]{0,6}배송|로켓(?:프레시|와우|새벽|내일|직구)?)[^가-힣]*[건개]?$
  장바구니 바로구매 구매하기 다시담기 상품담기 펼치기 더보기 상세보기 문의 반품 영수증
  검색 (?:리뷰|후기)(?:쓰|작성|보기|를) (?:전체|선택)(?:선택|삭제) 옵션변경 판매[자처](?!로켓.)
  받는분 받는사람 연락처 적립 이상(?:구매|주문|무료) ^[^가-힣]*(?:접기|담기|삭제|재구매|재주문|상품정보)[^가-힣]*$
  \d{4}[./-]\d{1,2}[./-]\d \d:\d\d ^총?\d+건$
`);

/** A sentence or a button. It is a name only when a price has no other. */
export const NOTICE = /(?:[어아해려세에예]요|니다|[하보받담]기)[^가-힣\w]*$/;

/** The heading of products that were not bought. */
export const ADVERT_HEADING = createPattern(`
  추천상품 상품추천 함께(?:사|구매|본|보) 이런상품 어때요 어떠세요 최근본 인기상품 자주산
`);

/** Matched with spaces. A sold-out mark can also describe today's stock. */
export const SOLD_OUT =
  /[[(]?(?:일시 ?)?(?:품절|결품)(?! ?(?:임박|대란|시))(?: ?취소)?[\])]?/;

/** Matched with spaces. */
export const CANCELLED_STATUS =
  /[[(]?(?:(?:주문|부분|결제)? ?(?:취소|반품|환불) ?(?:완료|됨)|미배송|미출고)[\])]?|[[(]취소[\])]|^취소$/;

/** Matched with spaces and removed: overlays, buttons and notes beside an item. */
export const INLINE_DECOYS =
  /판매가(?= |$):?|끝났어요|장바구니 ?담기$|\(?\d+ ?(?:k?g|ml|l|개|구|매|입) ?당 ?[\d,]+ ?원\)?|\(?개당 ?[\d,]+ ?원\)?|(?:최대 ?)?[\d,]+ ?원 ?적립|\(\+\)| x$/gi;

/** Matched with spaces and removed: words that label an item's price. */
export const PRICE_LABELS =
  /(?:^| )(?:수량|가격|금액|정가|정상가|(?:쿠폰|즉시)? ?(?:할인|적용)가|구매가|회원가)(?=[ :\d]|$)/g;

/** Matched with spaces: words after an amount that is not a price. */
export const OFFER_SUFFIX =
  /^ ?(?:이상|할인|쿠폰|결제|주문(?!취소)|구매(?!확정)|더|절약|혜택)/;

/** Matched with spaces: a delivery badge before a name. */
export const DELIVERY_BADGE =
  /^(?:로켓 ?(?:프레시|배송|와우)|판매자 ?로켓|(?:샛별|새벽|쓱|매직)배송) /;

/** Matched with spaces: a storage badge before a name. */
export const STORAGE_BADGE = /^(?:냉장|냉동|상온|실온)(?: |$)/;

/** Matched with spaces: the start of an option row under a name. */
export const OPTION_PREFIX = /^(?:[•·└-]|\[?(?:옵션|선택)\]? ?[:\d ])/;

/** Apps that print the price of one unit, and a status above each shipment. */
export const UNIT_PRICE_APPS = /로켓|쿠팡(?!이츠)|coupang|주문관리/i;

/** Apps that print the price of the whole line. */
export const LINE_PRICE_APPS =
  /샛별|컬리|kurly|다시담기|배민|b마트|쿠팡이츠|배달정보/i;
