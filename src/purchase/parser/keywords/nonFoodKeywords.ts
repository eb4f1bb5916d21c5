// Patterns are matched against a name without spaces.
import { createPattern } from './createPattern';
import { FEE_WORDS } from './summaryKeywords';

const CHARGES = String.raw`
  봉투 종량제 재사용(?:$|\d) 쇼핑백 장바구니 부직포 보냉백 비닐백 타포린 보증금 공병
  ^(?:plastic|paper|shopping|carrier|trash)?bags?$ deposit ${FEE_WORDS}
`;

const HOUSEHOLD_GOODS = `
  화장지 휴지 티슈 키친타[올월] 냅킨 세제 유연제 표백제 락스 세정제 탈취제
  방향제 제습제 살충제 퐁퐁 페브리즈 다우니 수세미 행주 청소포 걸레 고무장갑 위생장갑
  비닐장갑 니트릴 위생백 위생팩 지퍼백 롤백 크린[랩백] 유니랩 호일 종이컵 종이접시
  젓가락 이쑤시개 샴푸 린스 컨디셔너 바디워시 핸드워시 비누 치약 칫솔 치실 가글 면도
  로션 선크림 핸드크림 클렌징 염모제 생리대 기저귀 면봉 마스크 건전지 부탄가스 라이터$
  양말 슬리퍼 프라이팬 후라이팬 고양이모래
  tissue detergent toiletpaper papertowel papercup shampoo soap toothpaste
  toothbrush batter(?:y|ies) foil
`;

export const NON_FOOD = createPattern(CHARGES + HOUSEHOLD_GOODS);

/** Foods whose names contain a `NON_FOOD` keyword. */
export const FOOD_EXCEPTIONS = createPattern(`
  프린스 그린스 마스크멜론 연세제 행주산 호일(?:구이|삼겹) 봉투(?:라면|만두)
  (?:배송비|택배비)(?:포함|무료)
`);
