import { migrateDatabase } from '../../src/database/migrateDatabase';
import { addDays, getToday, toLocalDate, toTimestamp } from '../../src/dates';
import { getRemainingShare } from '../../src/fridge/ingredientShares';
import { listActiveIngredients } from '../../src/services/ingredientQueries';
import { saveHomeMeal, saveOutsideMeal } from '../../src/services/mealService';
import { savePurchase } from '../../src/services/purchaseService';
import type { Database } from '../../src/types/adapters';
import type { PlainDate, Timestamp } from '../../src/types/entities';
import {
  DISHES,
  OUTSIDE_MEALS,
  PRICES_BY_NAME,
  RICE_BOWL_COUNT,
  RICE_NAME,
  STORES,
} from './catalog';

const DAY_COUNT = 91;
const SHOPPING_INTERVAL_DAYS = 3;

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[Math.floor(index) % items.length];
}

async function restockFridge(
  database: Database,
  purchasedAt: PlainDate,
  store: string,
): Promise<void> {
  const ingredients = await listActiveIngredients(database);
  const lines = Object.entries(PRICES_BY_NAME)
    .filter(
      ([name]) => !ingredients.some(ingredient => ingredient.name === name),
    )
    .map(([name, amount]) => ({
      name,
      amount,
      isFood: true,
      bowlsPerUnit: name === RICE_NAME ? RICE_BOWL_COUNT : null,
    }));
  if (lines.length > 0) {
    await savePurchase(database, {
      store,
      purchasedAt,
      source: 'receipt',
      lines,
    });
  }
}

async function insertHomeMeal(
  database: Database,
  eatenAt: Timestamp,
  dishIndex: number,
): Promise<void> {
  const [title, dishShares] = getCyclicItem(Object.entries(DISHES), dishIndex);
  const shares: Record<string, number> = { ...dishShares, [RICE_NAME]: 1 };
  const lines = (await listActiveIngredients(database))
    .filter(({ name }) => name in shares)
    .map(ingredient => ({
      ingredientId: ingredient.id,
      share: Math.min(shares[ingredient.name], getRemainingShare(ingredient)),
    }));
  if (lines.length > 0) {
    await saveHomeMeal(database, { title, eatenAt, lines });
  }
}

/** Fills an empty database with the three months up to yesterday, through the app's own services. */
export async function insertSampleData(database: Database): Promise<void> {
  await migrateDatabase(database);
  let dishIndex = 0;
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const date = addDays(getToday(), dayIndex - DAY_COUNT);
    const [lunchTime, dinnerTime] = ['12:30', '19:10'].map(time =>
      toTimestamp(toLocalDate(`${date}T${time}`)),
    );
    const cycleIndex = dayIndex / SHOPPING_INTERVAL_DAYS;
    if (Number.isInteger(cycleIndex)) {
      await restockFridge(database, date, getCyclicItem(STORES, cycleIndex));
      await saveOutsideMeal(database, {
        ...getCyclicItem(OUTSIDE_MEALS, cycleIndex),
        eatenAt: lunchTime,
      });
    } else if (dayIndex % 2 === 0) {
      await insertHomeMeal(database, lunchTime, dishIndex++);
    }
    await insertHomeMeal(database, dinnerTime, dishIndex++);
  }
}
