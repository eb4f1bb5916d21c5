import { assemble, disassemble, getChoseong } from 'es-hangul';
import fc from 'fast-check';
import { createNameFilter } from '../../../src/nameSearch';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };
const hangulName = fc.string({
  unit: fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map(code => String.fromCharCode(code)),
  minLength: 1,
  maxLength: 5,
});

describe('createNameFilter', () => {
  it.each([
    ['', '두부'],
    ['  ', ''],
    ['겹살', '국내산 삼겹살'],
    ['산삼', '국내산 삼겹살'],
    ['KB ell', 'Pork belly'],
    ['10kg', '쌀 １０㎏'],
    ['두부'.normalize('NFD'), '두부'],
    ['ㄷㅂ', '두부'.normalize('NFD')],
    ['ㅅㄱㅅ', '삼겹살'],
    ['ㅅㄳ', '삼겹살'],
    ['ㅄ', '팽이버섯'],
    ['고ㄳ', '고기손질'],
    ['ㄷㅈㄲ', '돼지고기'],
    ['ㄲㅇ', '깻잎'],
    ['삼ㄱㅅ', '삼겹살'],
    ['ㅅ겹ㅅ', '삼겹살'],
    ['됒ㄱㄱ', '돼지고기'],
    ['사', '삼겹살'],
    ['삼ㄱ', '삼겹살'],
    ['삼ㄱㆍ', '삼겹살'],
    ['삼겨', '삼겹살'],
    ['삼겺', '삼겹살'],
    ['둡', '두부'],
    ['도', '돼지'],
    ['달', '닭'],
    ['목', '한몫'],
    ['닭', '달걀'],
    ['ㅋㅋ', '과자ㅋㅋ'],
  ])('matches query=%j to %j', (query, name) => {
    expect(createNameFilter(query)(name)).toBe(true);
  });

  it.each([
    ['ㅅㅅㄱ', '삼겹살'],
    ['사겹', '삼겹살'],
    ['삼겹살구이', '삼겹살'],
    ['ㅁ', '삼겹살'],
    ['ㄲ', '고구마'],
    ['둡', '두유'],
    ['도', '두부'],
    ['가', '개'],
    ['돼', '된장'],
    ['두부', ''],
  ])('does not match query=%j to %j', (query, name) => {
    expect(createNameFilter(query)(name)).toBe(false);
  });

  it.each(['100%', 'a_b', '(', '\\', '.*', '[a-z]', 'a|b', '^', '$', '🥬'])(
    'treats %s as literal text',
    query => {
      const names = ['1000g', 'a-b', '두부', '🥦', `배추 ${query} 특가`];
      expect(names.filter(createNameFilter(query))).toEqual(names.slice(-1));
    },
  );

  it('accepts a query of 100,000 characters', () => {
    expect(createNameFilter('삼ㄲ'.repeat(50_000))('삼겹살')).toBe(false);
  });

  it('matches a name after every keystroke that types it', () => {
    fc.assert(
      fc.property(hangulName, name => {
        const keystrokes = [...disassemble(name)];
        const failingQueries = keystrokes
          .map((_, index) => assemble(keystrokes.slice(0, index + 1)))
          .filter(query => !createNameFilter(query)(name));
        expect(failingQueries).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('matches a name with any syllables replaced by their initials', () => {
    fc.assert(
      fc.property(hangulName, fc.array(fc.boolean()), (name, isReplaced) => {
        const query = Array.from(name, (syllable, index) =>
          isReplaced[index] ? getChoseong(syllable) : syllable,
        ).join('');
        expect(createNameFilter(query)(name)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('equals a substring test for ASCII text', () => {
    const simplifyText = text => text.toLowerCase().replace(/ /g, '');
    fc.assert(
      fc.property(fc.string({ maxLength: 2 }), fc.string(), (query, name) => {
        expect(createNameFilter(query)(name)).toBe(
          simplifyText(name).includes(simplifyText(query)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('matches arbitrary text to itself', () => {
    const character = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom(...'ㄱㄲㄳㅀㅏㅘㆍ가값힣 '),
    );
    fc.assert(
      fc.property(fc.string({ unit: character }), text => {
        expect(createNameFilter(text)(text)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
