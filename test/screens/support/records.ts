import { toTimestamp } from '../../../src/dates';
import {
  saveHomeMeal,
  saveOutsideMeal,
} from '../../../src/services/mealService';
import { savePurchase } from '../../../src/services/purchaseService';
import { dumpTables } from '../../fakes/testDatabase';
import { fixture, TODAY, YESTERDAY } from './appFixture';

function createMealTimestamp(date) {
  return toTimestamp(new Date(`${date}T08:00:00`));
}

/** Each item is `[name, amount, bowlsPerUnit?]`. Returns the ingredient ids. */
export async function insertPurchase(items, fields) {
  const { ingredientIds } = await savePurchase(fixture.database, {
    store: null,
    purchasedAt: TODAY,
    source: 'manual',
    lines: items.map(([name, amount, bowlsPerUnit = null]) => ({
      name,
      amount,
      isFood: true,
      bowlsPerUnit,
    })),
    ...fields,
  });
  return ingredientIds;
}

/** Each line is `[ingredientId, share]`. */
export function insertHomeMeal(title, lines, date = TODAY) {
  return saveHomeMeal(fixture.database, {
    title,
    eatenAt: createMealTimestamp(date),
    lines: lines.map(([ingredientId, share]) => ({ ingredientId, share })),
  });
}

export function insertOutsideMeal(kind, title, paid, date = TODAY) {
  const eatenAt = createMealTimestamp(date);
  return saveOutsideMeal(fixture.database, { kind, title, paid, eatenAt });
}

export function readTables() {
  return dumpTables(fixture.database);
}

/** Returns the text rows of a paper receipt dated yesterday. */
export function createReceipt(...rows) {
  return ['한빛마트', `${YESTERDAY} 18:20`, '상품명 단가 수량 금액', ...rows];
}
