import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/ko';
import { toLocalDate } from './dates';
import type { Month, PlainDate, Timestamp } from './types/entities';
import type { FieldError } from './validation/typedInput';

/** Groups thousands without Intl, so that every engine agrees. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Returns the text for an amount field, where blank stands for 0. */
export function formatAmountText(amount: number): string {
  return amount === 0 ? '' : formatNumber(amount);
}

export function formatWon(t: TFunction, amount: number): string {
  return t('units.won', { amount: formatNumber(amount) });
}

/** Formats `amount`, or says that the ingredient behind it has no `price`. */
export function formatPrice(
  t: TFunction,
  price: number,
  amount: number = price,
): string {
  return price === 0 ? t('units.noPrice') : formatWon(t, amount);
}

export function formatShare(
  t: TFunction,
  isRice: boolean,
  share: number,
): string {
  return isRice ? t('units.bowls', { count: share }) : `${share}%`;
}

export function formatRemainingShare(
  t: TFunction,
  isRice: boolean,
  share: number,
): string {
  return t('shares.remaining', { share: formatShare(t, isRice, share) });
}

export function formatShortage(
  t: TFunction,
  isRice: boolean,
  availableShare: number,
): string {
  return t('shares.shortage', {
    share: formatShare(t, isRice, availableShare),
  });
}

export function formatFieldError(
  t: TFunction,
  error: FieldError | undefined,
): string | undefined {
  return error && t(`fieldErrors.${error}`);
}

export type DateStyle =
  'date' | 'dateTime' | 'shortDate' | 'time' | 'month' | 'shortMonth' | 'year';

/** Formats the local fields of `value`, whatever time zone the phone is in. */
export function formatDate(
  t: TFunction,
  value: Timestamp | PlainDate | Month,
  style: DateStyle,
): string {
  return moment(toLocalDate(value))
    .locale(t('dateFormats.locale'))
    .format(t(`dateFormats.${style}`));
}

/** Joins the parts of a caption, leaving out absent ones. */
export function joinCaption(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
