import en from '../../../assets/locales/en.json';
import ko from '../../../assets/locales/ko.json';
import { createVideoSearchUrl } from '../../../src/cook/videoSearch';
import { createI18n, getLanguage } from '../../../src/i18n';

const SPECIAL_NAMES = [
  '100% 주스',
  'a_b',
  "'; DROP TABLE meals;--",
  '{{count}}',
  '{{maxAmount}}',
  '$t(save)',
  '$t(common.save)',
  '$& $1',
  'A&B #1',
  '<b>',
  '🥬👩‍🍳',
];
const USER_TEXT_VARIABLES = ['name', 'label', 'searchText'];

function listMessages(locale, prefix = '') {
  return Object.entries(locale).flatMap(([key, value]) =>
    typeof value === 'string'
      ? {
          key: prefix + key,
          text: value,
          variables: (value.match(/(?<={{)\w+/g) ?? []).sort(),
        }
      : listMessages(value, `${prefix}${key}.`),
  );
}

describe('locale files', () => {
  it('have equal keys and variables, apart from English plural suffixes', () => {
    const englishSignatures = listMessages(en).map(
      ({ key, variables }) =>
        `${key.replace(/_(one|other)$/, '')}(${variables})`,
    );
    const koreanSignatures = listMessages(ko).map(
      ({ key, variables }) => `${key}(${variables})`,
    );
    expect(koreanSignatures).toEqual([...new Set(englishSignatures)]);
  });

  it('have both forms of each English plural', () => {
    const listStems = suffix =>
      listMessages(en).flatMap(({ key }) =>
        key.endsWith(suffix) ? key.replace(suffix, '') : [],
      );
    expect(listStems('_one')).toEqual(listStems('_other'));
  });

  it('never call a hint an expiry date', () => {
    const messages = [...listMessages(en), ...listMessages(ko)];
    expect(
      messages.filter(({ text }) =>
        /expir|유통\s?기한|소비\s?기한/i.test(text),
      ),
    ).toEqual([]);
  });

  it.each([
    ['en', en],
    ['ko', ko],
  ])('insert user text unchanged in %s', (language, locale) => {
    const { t } = createI18n(language);
    const messages = listMessages(locale).filter(({ variables }) =>
      variables.some(variable => USER_TEXT_VARIABLES.includes(variable)),
    );
    expect(messages.length).toBeGreaterThan(0);
    for (const { key, text, variables } of messages) {
      // i18next would replace a second variable inside the user's text.
      expect(variables).toHaveLength(1);
      for (const name of SPECIAL_NAMES) {
        expect(t(key, { [variables[0]]: name })).toBe(
          text.replace(/{{\w+}}/, () => name),
        );
      }
    }
  });
});

it.each([
  ['ko', 'ko'],
  ['ko-KR', 'ko'],
  ['ko_KR', 'ko'],
  ['kok-IN', 'en'],
  ['en-KR', 'en'],
  ['ja-JP', 'en'],
])('getLanguage maps %s to %s', (locale, expected) => {
  expect(getLanguage(locale)).toBe(expected);
});

it.each(SPECIAL_NAMES)(
  'createVideoSearchUrl encodes %s as one parameter',
  name => {
    const url = new URL(createVideoSearchUrl(name));
    expect(url.origin + url.pathname + url.hash).toBe(
      'https://www.youtube.com/results',
    );
    expect([...url.searchParams]).toEqual([['search_query', name]]);
  },
);
