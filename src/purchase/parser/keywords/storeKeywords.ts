import { createPattern } from './createPattern';

/** Matched against a line without spaces. */
export const CHAIN_NAMES = createPattern(`
  이마트 e-?mart 트레이더스 traders 노브랜드 nobrand 홈플러스 homeplus 롯데마트
  롯데슈퍼 롯데프레시 lottemart 코스트코 costco 하나로 농협 축협 gs25 gsthefresh
  gs더프레시 gs[수슈]퍼 ^cu(?![b-z]) 씨유 세븐일레븐 7-?eleven 미니스톱 다이소 킴스클럽
  메가마트 한살림 초록마을 자연드림 올가홀푸드 백화점
`);

/** The end of a word that names a kind of shop, or a branch. */
export const SHOP_SUFFIX =
  /(?:마트|마켓|[슈수]퍼|정육|축산|청과|수산|상회|식품|농장|유통|매장|푸드|[가-힣\d]점|mart|market|store)(?: |$)/i;

/** Excludes a card slip's notice about a name that differs from the real one. */
export const STORE_LABEL =
  /(?:(?:매 ?장|상 ?호|가맹점|점 ?포|가게) ?명[ :\]]|^상 ?호 |(?:상 ?호|판매처|\bstore) ?[:\]])(?!.*실제)(.+)/i;

/** Header lines that are not a store's name. Matched without spaces. */
export const HEADER_TITLES = createPattern(`
  영수 전표 고객용 재발행 재인쇄 receipt welcome 편의점$ 구매점 자진발급 (?:판매|매출|거래|구매)일
`);

/** The first match against a screen's text, without spaces, names its app. */
export const ORDER_APPS: readonly (readonly [string, RegExp])[] = [
  ['쿠팡', /로켓(?:프레시|배송|와우|새벽|내일)|쿠팡|coupang/i],
  ['컬리', /샛별배송|컬리(?:캐시|페이|멤버스)/],
  ['B마트', /b마트|배민/i],
  ['요마트', /요마트/],
  ['SSG.COM', /쓱배송|ssg|이마트몰/i],
  ['오아시스', /오아시스/],
  ['홈플러스', /매직배송|홈플러스/],
  ['롯데마트', /롯데마트/],
  ['GS25', /우리동네gs|gs25/i],
  ['11번가', /11번가/],
  ['G마켓', /g마켓|gmarket/i],
  ['네이버', /네이버(?:장보기|쇼핑)|스마트스토어/],
];
