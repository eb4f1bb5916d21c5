import { createInstance, type i18n } from 'i18next';
import en from '../assets/locales/en.json';
import ko from '../assets/locales/ko.json';
import { formatNumber } from './formatting';
import * as limits from './limits';
import type { Language } from './types/entities';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LIMIT_VARIABLES = {
  maxAmount: formatNumber(limits.MAX_AMOUNT),
  maxBowlCount: formatNumber(limits.MAX_BOWL_COUNT),
  maxNameLength: limits.MAX_NAME_LENGTH,
  maxImageCount: limits.MAX_IMAGE_COUNT,
  maxRowCount: limits.MAX_ROW_COUNT,
  maxBackupMegabytes: limits.MAX_BACKUP_SIZE / 1e6,
};

export function getLanguage(locale: string): Language {
  return /^ko([-_]|$)/i.test(locale) ? 'ko' : 'en';
}

// Korean keys have no plural suffix: without Intl.PluralRules, which Hermes
// lacks, i18next would look for `key_one` when count is 1.
export function createI18n(locale: string): i18n {
  const instance = createInstance();
  instance.init({
    lng: getLanguage(locale),
    resources: { en: { translation: en }, ko: { translation: ko } },
    interpolation: { escapeValue: false, defaultVariables: LIMIT_VARIABLES },
  });
  return instance;
}
