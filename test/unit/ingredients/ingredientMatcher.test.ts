import fc from 'fast-check';
import {
  getIngredientName,
  getParentId,
  matchIngredient,
  normalizeName,
} from '../../../src/ingredientMatcher';
import productNames from './productNames.json';

const PROPERTY_OPTIONS = { seed: 17, numRuns: 300 };

// A regression set of model-written, model-labelled names by expected id;
// "none" expects null. The data was tuned on it, so it measures no accuracy.
const LABELLED_NAMES = Object.entries(productNames).flatMap(([id, lists]) =>
  lists
    .flatMap(list => list.split(' | '))
    .map(name => ({ name, expectedId: id === 'none' ? null : id })),
);

describe('normalizeName', () => {
  it.each([
    [' Pork\tBelly ', 'porkbelly'],
    ['삼겹살'.normalize('NFD'), '삼겹살'],
    ['쌀\u3000１０㎏', '쌀10kg'],
  ])('normalizes %j to %j', (name, expected) => {
    expect(normalizeName(name)).toBe(expected);
  });
});

describe('matchIngredient', () => {
  describe.each([
    [
      'resolves an alias',
      { '특란 30구': 'egg', 달걀: 'egg', '국내산 삼겹살 구이용': 'porkBelly' },
    ],
    [
      'ignores a keyword inside another word',
      {
        양파: 'onion',
        무염버터: 'butter',
        '풀무원 두부': 'tofu',
        김치: 'kimchi',
        고추장: 'gochujang',
        새우깡: null,
        eggplant: 'eggplant',
        licorice: null,
      },
    ],
    [
      'takes the last keyword of a compound',
      {
        딸기우유: 'flavoredMilk',
        참치액: 'fishSauce',
        양파링: null,
        감자칩: null,
        소고기다시다: null,
        호박고구마: 'sweetPotato',
      },
    ],
    [
      'accepts one syllable only as a word or after a modifier',
      { 파: 'greenOnion', 세척무: 'radish', 통나무: null, 택배: null },
    ],
    [
      'joins words, unless the keyword takes one syllable of the first',
      { '방울 토마토': 'cherryTomato', '청양 배추': 'napaCabbage' },
    ],
    [
      'reads raw food after a product as its flavor',
      { '요플레 딸기': 'yogurt', '프링글스 양파': null, 만두전골: null },
    ],
    [
      'rejects processed and liquid forms of raw food',
      {
        건포도: null,
        '망고(건조)': null,
        '고추장 삼겹살': null,
        '사과 190ml': null,
      },
    ],
    [
      'rejects an unknown word between the keyword and the quantity',
      { '고구마 말랭이 80g': null, '고구마 3kg 새벽배송': 'sweetPotato' },
    ],
    [
      'reads bracketed words as modifiers',
      {
        '채소(부추)': 'chives',
        '버섯(팽이)': 'enoki',
        '쫀득이(딸기 40g)': null,
      },
    ],
    [
      'assigns a cut to the animal that precedes it',
      {
        등심: 'beefSteak',
        '돼지 냉장 등심': 'pork',
        '앞다리(한우)': 'beef',
        '목살 스테이크': 'porkShoulder',
        함박스테이크: null,
      },
    ],
    [
      'accepts a truncated keyword only at the end of the name',
      {
        '유기농 브로콜': 'broccoli',
        '딸기 아이스크': 'iceCream',
        '도토리 먹인 돼지': 'pork',
        '맥반석 키운 콩나물': 'soybeanSprout',
      },
    ],
    [
      'applies a pattern only without a keyword',
      { 들녘란20구: 'egg', 구운란10구: 'cookedEgg' },
    ],
  ])('%s', (_, expectedIdByName) => {
    it.each(Object.entries(expectedIdByName))('%s → %s', (name, expectedId) => {
      expect(matchIngredient(name)).toBe(expectedId);
    });
  });

  it('returns the expected id for every labelled product name', () => {
    const mismatches = LABELLED_NAMES.map(entry => ({
      ...entry,
      actualId: matchIngredient(entry.name),
    })).filter(entry => entry.actualId !== entry.expectedId);
    expect(LABELLED_NAMES.length).toBeGreaterThan(400);
    expect(mismatches).toEqual([]);
  });

  it.each(['', ' ', '(', '123', '🥬', 'constructor', '__proto__'])(
    'returns null for %j',
    name => {
      expect(matchIngredient(name)).toBeNull();
    },
  );

  it('ignores case, Unicode form, a store tag, a modifier and a weight', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...LABELLED_NAMES),
        fc.constantFrom('', '[오늘특가] ', '행사)', '맛있는 '),
        fc.constantFrom('', ' 500g', ' (1.2kg)', ', 2개'),
        fc.constantFrom('NFC', 'NFD'),
        ({ name, expectedId }, prefix, suffix, form) => {
          const variant = (prefix + name + suffix).toUpperCase();
          expect(matchIngredient(variant.normalize(form))).toBe(expectedId);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 2000 },
    );
  });

  it('returns null or a known id for arbitrary text', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.constantFrom(
        '무',
        '햇',
        '파',
        '우유',
        '등심',
        'egg',
        '(',
        ')',
        ' ',
        '1',
      ),
    );
    fc.assert(
      fc.property(fc.string({ unit: fragment }), name => {
        const id = matchIngredient(name);
        expect(id === null || getIngredientName(id, 'ko') !== '').toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getParentId', () => {
  it('returns the general id of a specific ingredient only', () => {
    expect(getParentId('porkBelly')).toBe('pork');
    expect(getParentId('pork')).toBeNull();
  });
});

describe('getIngredientName', () => {
  it('throws for an unknown ingredientId', () => {
    expect(() => getIngredientName('unlisted', 'en')).toThrow(
      'ingredientId=unlisted',
    );
  });
});
