import en from '../../../assets/locales/en.json';
import { getMonthRange } from '../../../src/database/queryRanges';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonth,
  getPlainDate,
  replaceLocalTime,
  replacePlainDate,
  toLocalDate,
  toTimestamp,
} from '../../../src/dates';
import {
  formatDate,
  formatPrice,
  formatRemainingShare,
  formatWon,
} from '../../../src/formatting';
import { createI18n } from '../../../src/i18n';

const TIMESTAMPS = [
  '2024-02-29T12:00:00+09:00',
  '2025-12-31T23:59:59+09:00',
  '2026-01-01T00:00:00+09:00',
  '2026-01-31T00:30:00-08:00',
  '2026-07-15T19:05:00.123Z',
  // Both sides of each daylight saving transition in Los Angeles. The skipped
  // and the repeated hour are left out: each engine's Date resolves them differently.
  '2026-03-08T01:30:00-08:00',
  '2026-03-08T03:30:00-07:00',
  '2026-11-01T00:30:00-07:00',
  '2026-11-01T02:30:00-08:00',
];
const OFFSETS = [-366, -12, -1, 0, 1, 31];
const LOCALES = ['ko-KR', 'en-US'];
const DATE_STYLES = Object.keys(en.dateFormats).filter(key => key !== 'locale');
const AMOUNTS = [0, 7, 999, 1000, -4740, 1234567, 10000000, 5000000000];
const COUNTS = [0, 0.5, 1, 1.5, 2, 100];

export function recordDateCases(recordCase) {
  for (const timestamp of TIMESTAMPS) {
    const date = getPlainDate(timestamp);
    const month = getMonth(timestamp);
    const localDates = [timestamp, date, month].map(toLocalDate);
    recordCase(timestamp, {
      epochTimes: localDates.map(localDate => localDate.getTime()),
      timestamps: localDates.map(toTimestamp),
      withTime: replaceLocalTime(timestamp, new Date(2026, 5, 30, 23, 45)),
      withDate: replacePlainDate(timestamp, '2026-02-28'),
      days: OFFSETS.map(offset => addDays(date, offset)),
      months: OFFSETS.map(offset => addMonths(month, offset)),
      dayCount: countDaysBetween('2026-03-01', date),
      monthRange: getMonthRange(month),
    });
  }
}

function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + key.replace(/_(one|other)$/, ''), template: value }]
      : listMessages(value, `${prefix}${key}.`),
  );
}

function translateMessage(t, { key, template }) {
  const variables = Object.fromEntries(
    (template.match(/\w+(?=}})/g) ?? []).map(name => [name, '$& 두부 <1>']),
  );
  return COUNTS.map(count => t(key, { ...variables, count }));
}

export function recordFormattingCases(recordCase) {
  for (const locale of LOCALES) {
    const { t } = createI18n(locale);
    for (const timestamp of TIMESTAMPS) {
      recordCase(
        { locale, timestamp },
        DATE_STYLES.map(style => formatDate(t, timestamp, style)),
      );
    }
    for (const amount of AMOUNTS) {
      recordCase({ locale, amount }, [
        formatWon(t, amount),
        formatPrice(t, amount),
      ]);
    }
    for (const share of COUNTS) {
      recordCase(
        { locale, share },
        [true, false].map(isRice => formatRemainingShare(t, isRice, share)),
      );
    }
    // Hermes has no Intl.PluralRules, so i18next selects plural forms by another rule there.
    for (const message of listMessages(en)) {
      recordCase({ locale, key: message.key }, translateMessage(t, message));
    }
  }
}
