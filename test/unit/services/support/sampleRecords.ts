import { deleteIngredient } from '../../../../src/services/ingredientService';
import { deletePurchase } from '../../../../src/services/purchaseService';
import { updateSettings } from '../../../../src/services/settingsService';
import {
  addHomeMeal,
  addIngredient,
  addOutsideMeal,
  addPurchase,
  buildLine,
  buildTimestamp,
} from './builders';

/** Saves records with every kind, source, storage and status, and each nullable field both ways. */
export async function insertSampleRecords(database) {
  const { purchaseId, ingredientIds } = await addPurchase(
    database,
    [
      buildLine('삼겹살', 7000),
      buildLine('김치', 3333),
      buildLine('쌀 2kg', 4400, { bowlsPerUnit: 20 }),
      buildLine('두부', 1290),
      buildLine('100% 주스 🍊', 2500),
      buildLine('종량제봉투', 490, { isFood: false }),
    ],
    { store: '동네마트', source: 'receipt' },
  );
  const [pork, kimchi, rice, tofu, juice] = ingredientIds;
  const garlic = await addIngredient(database, '마늘', 0);
  await addIngredient(database, '냉동 만두', 8990, {
    source: 'screenshot',
    purchasedAt: '2026-02-28',
  });
  const deletedPurchase = await addPurchase(database, [
    buildLine('우유', 2900),
  ]);
  await deletePurchase(database, deletedPurchase.purchaseId, {
    shouldDeleteUnusedIngredients: false,
  });

  const homeMealId = await addHomeMeal(
    database,
    { [pork]: 20, [kimchi]: 15, [rice]: 2 },
    { title: '김치찌개' },
  );
  await addHomeMeal(
    database,
    { [tofu]: 100, [rice]: 1.5, [garlic]: 5 },
    { eatenAt: buildTimestamp(11) },
  );
  const outsideMealId = await addOutsideMeal(database, 9000, {
    title: '국밥집',
    eatenAt: buildTimestamp(1, '00:30'),
  });
  await addOutsideMeal(database, 21_000, {
    kind: 'delivery',
    eatenAt: '2026-03-11T20:00:00-07:00',
  });
  await deleteIngredient(database, kimchi);
  await updateSettings(database, { riceBowlsPerKg: 11.5, remindersOn: true });
  return { purchaseId, homeMealId, outsideMealId, pork, kimchi, rice, juice };
}
