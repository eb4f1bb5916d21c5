import { getComparison } from '../../../src/services/compareService';
import { deleteIngredient } from '../../../src/services/ingredientService';
import {
  getPurchaseDetail,
  listPurchases,
  listRecentItems,
} from '../../../src/services/purchaseService';
import {
  addIngredient,
  addPurchase,
  addRice,
  buildLine,
  markUsedUp,
  MONTH,
} from './support/builders';
import { setUpDatabase } from './support/testEnvironment';

const database = setUpDatabase();

describe('listPurchases', () => {
  it('lists the purchases behind the grocery total, newest first', async () => {
    const dates = [
      '2026-02-28',
      '2026-03-31',
      '2026-03-01',
      '2026-03-31',
      '2026-04-01',
    ];
    for (const [index, purchasedAt] of dates.entries()) {
      await addIngredient(database, 'egg', 2 ** index, { purchasedAt });
    }
    expect(
      (await listPurchases(database, MONTH)).map(purchase => purchase.total),
    ).toEqual([8, 2, 4]);
    expect(await getComparison(database, MONTH)).toMatchObject({
      purchaseCount: 3,
      groceryTotal: 14,
    });
    expect(await listPurchases(database, '2026-05')).toEqual([]);
  });

  it('names the lines of each purchase in receipt order', async () => {
    await addPurchase(
      database,
      [
        buildLine('tofu', 1),
        buildLine('bag', 3, { isFood: false }),
        buildLine('pork', 2),
      ],
      { store: 'mart' },
    );
    await addIngredient(database, 'egg', 300);
    expect(await listPurchases(database, MONTH)).toMatchObject([
      { store: null, lineNames: 'egg' },
      { store: 'mart', lineNames: 'tofu, bag, pork' },
    ]);
  });
});

describe('getPurchaseDetail', () => {
  it('returns only its own lines, also when none is food', async () => {
    await addIngredient(database, 'egg', 300);
    const { purchaseId } = await addPurchase(
      database,
      [buildLine('bag', 490, { isFood: false })],
      { source: 'receipt' },
    );
    expect(await getPurchaseDetail(database, purchaseId)).toMatchObject({
      source: 'receipt',
      total: 490,
      lines: [{ name: 'bag', ingredientId: null }],
      unusedIngredientCount: 0,
    });
  });

  it('returns null for an unknown id', async () => {
    await addIngredient(database, 'egg', 300);
    expect(await getPurchaseDetail(database, 'missing')).toBeNull();
  });
});

it('lists each recent item once with its last price, including used-up but not deleted ones', async () => {
  await addIngredient(database, 'pork', 7000);
  await addRice(database, 34_900, 100);
  await markUsedUp(database, await addIngredient(database, 'pork', 7500));
  await deleteIngredient(
    database,
    await addIngredient(database, 'pork', 75_000),
  );
  await addPurchase(database, [buildLine('bag', 490, { isFood: false })]);
  expect(await listRecentItems(database)).toEqual([
    { name: 'pork', price: 7500, bowlsPerUnit: null },
    { name: '쌀', price: 34_900, bowlsPerUnit: 100 },
  ]);
});
