import { sumBy } from '../collections';
import {
  OUTSIDE_MEAL_KINDS,
  type MealKind,
  type Month,
} from '../types/entities';

export const KINDS_BY_MEAL_GROUP = {
  home: ['home'],
  out: ['out'],
  delivery: ['delivery'],
  outside: OUTSIDE_MEAL_KINDS,
} as const;

export type MealGroup = keyof typeof KINDS_BY_MEAL_GROUP;

export interface MealAggregate {
  month: Month;
  kind: MealKind;
  count: number;
  total: number;
}

export interface GroupSummary {
  count: number;
  total: number;
  /** Rounded down; null when `count` is 0. */
  average: number | null;
}

export interface MonthlySummary extends Record<MealGroup, GroupSummary> {
  month: Month;
  /** Negative when eating out was cheaper; null when a side has no meals. */
  saving: number | null;
}

export function summarizeMonth(
  month: Month,
  aggregates: readonly MealAggregate[],
): MonthlySummary {
  const summarizeGroup = (group: MealGroup): GroupSummary => {
    const kinds: readonly MealKind[] = KINDS_BY_MEAL_GROUP[group];
    const rows = aggregates.filter(
      row => row.month === month && kinds.includes(row.kind),
    );
    const count = sumBy(rows, row => row.count);
    const total = sumBy(rows, row => row.total);
    return {
      count,
      total,
      average: count > 0 ? Math.floor(total / count) : null,
    };
  };
  const home = summarizeGroup('home');
  const outside = summarizeGroup('outside');
  return {
    month,
    home,
    outside,
    out: summarizeGroup('out'),
    delivery: summarizeGroup('delivery'),
    saving:
      home.average === null || outside.average === null
        ? null
        : outside.average - home.average,
  };
}

/** Returns the largest average, and at least 1 so that it can be a divisor. */
export function getChartMaximum(summaries: readonly MonthlySummary[]): number {
  return Math.max(
    1,
    ...summaries.flatMap(({ home, outside }) => [
      home.average ?? 0,
      outside.average ?? 0,
    ]),
  );
}
