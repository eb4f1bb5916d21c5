import {
  formatDate,
  formatPrice,
  formatShortage,
  formatWon,
} from '../../../src/formatting';
import { createI18n } from '../../../src/i18n';

const translators = ['en', 'ko'].map(language => createI18n(language).t);

it.each(
  [
    [t => formatWon(t, 0), '0 won', '0원'],
    [t => formatWon(t, 10000000), '10,000,000 won', '10,000,000원'],
    [t => formatPrice(t, 0), 'no price', '가격 없음'],
    [t => formatPrice(t, 5, 0), '0 won', '0원'],
    [t => formatShortage(t, false, 80), 'Only 80% left', '80%만 남았어요'],
    [t => formatShortage(t, true, 1), 'Only 1 bowl left', '1공기만 남았어요'],
    [
      t => formatShortage(t, true, 2.5),
      'Only 2.5 bowls left',
      '2.5공기만 남았어요',
    ],
    [t => formatDate(t, '2027-01', 'month'), 'January 2027', '2027년 1월'],
    [
      t => formatDate(t, '2027-01-31', 'date'),
      'Sun, Jan 31, 2027',
      '2027년 1월 31일 (일)',
    ],
    [
      t => formatDate(t, '2027-01-31T23:30:00-08:00', 'time'),
      '11:30 PM',
      '오후 11:30',
    ],
  ].map(([format, ...expected]) => ({ format, expected })),
)('formats $expected', ({ format, expected }) => {
  expect(translators.map(format)).toEqual(expected);
});
