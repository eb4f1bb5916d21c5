import { matchRecipes } from '../../../src/cook/recipeMatcher';
import { createVideoSearchUrl } from '../../../src/cook/videoSearch';
import {
  calculateDaysLeft,
  getDefaultStorage,
} from '../../../src/fridge/freshness';
import { matchIngredient } from '../../../src/ingredientMatcher';
import { cleanName, countCodePoints, shortenName } from '../../../src/names';
import { createNameFilter } from '../../../src/nameSearch';
import {
  estimateBowlCount,
  isRiceName,
} from '../../../src/purchase/riceDetection';
import { generateProductName } from '../../benchmarks/generators/names';
import { createRandom } from '../../benchmarks/generators/random';

export const UNUSUAL_NAMES = [
  '',
  ' \t\n',
  '\u3164\u200b',
  '\ufeff 국산콩\u00a0\u3000두부\u0000\u0085',
  '닭가슴살'.normalize('NFD'),
  'ＭＩＬＫ １Ｌ',
  'Crème FRAÎCHE İ ß',
  '100% 주스',
  'a_b',
  "'; DROP TABLE meals;--",
  '{{count}} $t(save)',
  'A&B #1 (특가) [1+1]',
  'constructor',
  '__proto__',
  '👨‍👩‍👧 가족 세트',
  '🍎'.repeat(40),
  '🍎'.repeat(41),
  '가'.repeat(41),
];

const PRODUCT_NAMES = `
  신동진쌀 10kg|현미 4KG|찹쌀 1,000g|쌀 2.5㎏|백미 20kg (10kg x 2)|2 x 5kg 쌀|쌀 10키로|햅쌀
  햇반 210g*12|즉석밥 3입 x 4|쌀국수|쌀떡 500g|Jasmine Rice 5kg|딸기우유|요플레 딸기|햇무|나무젓가락
  고추장 삼겹살|돼지 등심|오렌지 1.5L|우유GT|[냉동]새우|특란 30구|새송이버|Strawberries|frozen peas`
  .trim()
  .split(/\||\n */);

const SEARCH_QUERIES = [
  ...'ㄷ 두 둡 두부 ㄷㅂ 달 닭 ㄲㅁ ㄳ 도 ㅅㄱㅅ 삼겹 ㄱㆍ milk É % _ ( [ \\ .* $ 🍎'.split(
    ' ',
  ),
  '',
  '콩 두',
  '두부'.normalize('NFD'),
];
const GENERATED_NAME_COUNT = 200;

function describeName(name) {
  const storage = getDefaultStorage(name);
  const addedAt = '2026-03-07T23:30:00+09:00';
  return {
    cleanedName: cleanName(name),
    shortenedName: shortenName(name),
    codePointCount: countCodePoints(name),
    ingredientId: matchIngredient(name),
    storage,
    daysLeft: calculateDaysLeft({ name, storage, addedAt }, '2026-03-09'),
    isRice: isRiceName(name),
    bowlEstimate: estimateBowlCount(name, 2, 10.5),
    videoUrl: createVideoSearchUrl(name),
  };
}

export function recordNameCases(recordCase) {
  const random = createRandom(0);
  const names = [
    ...UNUSUAL_NAMES,
    ...PRODUCT_NAMES,
    ...Array.from({ length: GENERATED_NAME_COUNT }, () =>
      generateProductName(random),
    ),
  ];
  for (const name of names) {
    recordCase({ name }, describeName(name));
  }
  for (const query of SEARCH_QUERIES) {
    recordCase({ query }, names.filter(createNameFilter(query)));
  }
  for (const language of ['ko', 'en']) {
    recordCase({ language }, matchRecipes(names.slice(-40), language));
  }
}
