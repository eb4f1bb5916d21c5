import type { OutsideMealKind } from '../../src/types/entities';

export const RICE_NAME = '신동진쌀 10kg';
export const RICE_BOWL_COUNT = 100;

export const PRICES_BY_NAME = {
  [RICE_NAME]: 32900,
  '포기김치 2kg': 15900,
  '국내산 삼겹살 600g': 15800,
  '돼지 앞다리살 500g': 7900,
  '국산콩 두부': 2980,
  '특란 30구': 7990,
  대파: 2480,
  '양파 1.5kg': 4280,
  애호박: 1680,
  '감자 1kg': 3980,
  콩나물: 1480,
  '손질 고등어': 6980,
};

export type GroceryName = keyof typeof PRICES_BY_NAME;

export const STORES = ['행복마트', '새싹식자재마트', '온라인 장보기'];

/** Each dish is eaten with one bowl of rice. Shares are percentages. */
export const DISHES: Record<string, Partial<Record<GroceryName, number>>> = {
  김치찌개: {
    '포기김치 2kg': 10,
    '돼지 앞다리살 500g': 25,
    '국산콩 두부': 50,
    대파: 10,
  },
  된장찌개: { '국산콩 두부': 50, 애호박: 50, '감자 1kg': 20, '양파 1.5kg': 10 },
  계란말이: { '특란 30구': 10, 대파: 10 },
  제육볶음: { '돼지 앞다리살 500g': 50, '양파 1.5kg': 10, 대파: 20 },
  '삼겹살 구이': {
    '국내산 삼겹살 600g': 35,
    '포기김치 2kg': 5,
    '양파 1.5kg': 10,
  },
  김치볶음밥: { '포기김치 2kg': 10, '특란 30구': 5 },
  고등어구이: { '손질 고등어': 50, 콩나물: 50 },
};

export const OUTSIDE_MEALS: {
  title: string;
  kind: OutsideMealKind;
  paid: number;
}[] = [
  { title: '순대국밥', kind: 'out', paid: 10000 },
  { title: '후라이드 치킨', kind: 'delivery', paid: 23000 },
  { title: '돈가스', kind: 'out', paid: 12500 },
  { title: '마라탕', kind: 'delivery', paid: 16800 },
  { title: '칼국수', kind: 'out', paid: 9000 },
];
