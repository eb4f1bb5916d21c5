import { createPattern, joinKeywords } from './createPattern';

/** Matched against a row's letters. Two of them make a column header. */
export const COLUMN_TITLES = new RegExp(
  joinKeywords(`
    상품코드 상품명 제품명 품명 품목 상품 메뉴 코드 단가 수량 중량 금액 할인 no
    description item price qty amount
  `),
  'g',
);

/** The letters with which a misread column header is compared. */
export const USUAL_COLUMN_HEADER = '상품명단가수량금액';

/** Header, card slip and notice text. Matched against a row without spaces. */
export const METADATA = createPattern(String.raw`
  사업자 대표[자:번] 전화 ^[^가-힣]*주소 (?:^|[^a-z])(?:tel|fax|p[o0]s)(?![a-z]) www\. http
  계산[원대] 캐셔 담당 영수증 번호 no[:.]\d 교환 환불 지참 고객[:님용센] 회원[:명만]
  가맹점 매장명 상호: 할부 매입사 카드사 승인 포인트 적립 유효기간 문의 주차 이벤트
  응모 일\)?이내 니다 세요 이상구매 [\d만천]원이상 \d점(?:$|이상) \d\*{3} \*{3}\d
  \d{2,4}-\d{2,4}-\d{2,5} \d{4}[./]\d{1,2}[./]\d \d:\d\d(?!\d*,)
`);

/** Matched against a row with its spaces. A number with a unit is a size. */
export const ADDRESS =
  /(?!레시)[가-힣][시군구] [가-힣\d ]{1,20}[로길동읍면리] ?\d+(?:$|[-, (번길가])|[가-힣][로길] ?\d+번[길지]/;

/** Matched against a row's letters. */
export const DISCOUNT_WORDS = createPattern(`
  할인 에누리 쿠폰 행사 세일 증정 프로모션 discount coupon promo cpn irc$ dc$
`);

export const VOID_WORDS =
  /[[(<]?(?:(?:지정|직전|상품|판매)? ?(?:취 ?소|반품|정정(?![가-힣]))|\bvoid(?:ed)?\b|\bcancel(?:l?ed)?\b)[\])>]?/i;

/** The start of a row that modifies the menu item above it. */
export const OPTION_MARK = /^[-+>▶▷►→└↳]/;

/** A word in the amount column of a free item or of a name row. */
export const GIFT_SUFFIX = / [[(]?(?:증정품?|사은품|행사|무료|덤|free)[\])]?$/i;

/** The letters of a row that only describes the item above it. */
export const DETAIL_LABEL =
  /^(?:(?:정상?|소비자|일반|할인적용)가|수량|qty)[원개]?$/;

/** A row that gives an attribute of the product above it. */
export const ATTRIBUTE_LABEL =
  /^[^가-힣\d]*(?:원산지|생산[자지]|도축장|이력|개체|등급(?= ?:)|(?:유통|소비)기한)(?![가-힣])/;

/** Words that may share a row with the numbers of the name above. */
export const DETAIL_WORDS =
  /중[량랑]|단가|수량|금액|이력번호|바코드|[과면]세|행사|\d ?(?:kg|g|ml|l|개입?|입|ea)당?/gi;
