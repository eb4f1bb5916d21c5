import {
  summarizeMonth,
  type MealAggregate,
  type MonthlySummary,
} from '../compare/monthlySummary';
import { getMonthRange } from '../database/queryRanges';
import { addMonths } from '../dates';
import type { Database } from '../types/adapters';
import type { Month } from '../types/entities';
import { countMeals } from './mealQueries';

export const TREND_MONTH_COUNT = 6;

interface GrocerySpending {
  purchaseCount: number;
  groceryTotal: number;
}

export interface Comparison extends MonthlySummary, GrocerySpending {
  unpricedMealCount: number;
  /** Oldest month first. */
  trend: MonthlySummary[];
}

/** `month` must be one of the six months that end with `lastTrendMonth`. */
export async function getComparison(
  database: Database,
  month: Month,
  lastTrendMonth: Month = month,
): Promise<Comparison> {
  const trendMonths = Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
    addMonths(lastTrendMonth, index + 1 - TREND_MONTH_COUNT),
  );
  if (!trendMonths.includes(month)) {
    throw new RangeError(
      `month=${month} is outside the trend that ends with lastTrendMonth=${lastTrendMonth}`,
    );
  }
  const [aggregates, [spending], unpricedMealCount] = await Promise.all([
    database.execute<MealAggregate>(
      `SELECT substr(eatenAt, 1, 7) AS month, kind, count(*) AS count, sum(total) AS total
       FROM meals WHERE eatenAt >= ? AND eatenAt < ? GROUP BY month, kind`,
      getMonthRange(trendMonths[0], lastTrendMonth),
    ),
    database.execute<GrocerySpending>(
      `SELECT count(*) AS purchaseCount, coalesce(sum(total), 0) AS groceryTotal
       FROM purchases WHERE purchasedAt >= ? AND purchasedAt < ?`,
      getMonthRange(month),
    ),
    countMeals(database, { month, group: 'unpriced' }),
  ]);
  return {
    ...summarizeMonth(month, aggregates),
    ...spending,
    unpricedMealCount,
    trend: trendMonths.map(trendMonth =>
      summarizeMonth(trendMonth, aggregates),
    ),
  };
}
