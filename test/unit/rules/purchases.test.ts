import { calculateDaysLeft } from '../../../src/fridge/freshness';
import { listActiveIngredients } from '../../../src/services/ingredientQueries';
import { deleteIngredient } from '../../../src/services/ingredientService';
import { getMealDetail } from '../../../src/services/mealQueries';
import { deleteMeal } from '../../../src/services/mealService';
import {
  deletePurchase,
  getPurchaseDetail,
  isDuplicatePurchase,
} from '../../../src/services/purchaseService';
import {
  addHomeMeal,
  addIngredient,
  addPurchase,
  addRice,
  buildLine,
  buildPurchase,
  getGroceryTotal,
  getIngredient,
  getStock,
  markUsedUp,
} from '../services/support/builders';
import { setClock, setUpDatabase } from '../services/support/testEnvironment';

const database = setUpDatabase();

describe('saving a purchase', () => {
  it('adds each food line to the fridge at 100% and keeps equal names separate', async () => {
    await addPurchase(database, [
      buildLine('pork', 7000),
      buildLine('pork', 6500),
    ]);
    expect(await listActiveIngredients(database)).toMatchObject([
      {
        name: 'pork',
        price: 7000,
        isRice: false,
        remainingPct: 100,
        remainingBowls: null,
      },
      { name: 'pork', price: 6500 },
    ]);
  });

  it('counts rice in bowls', async () => {
    const rice = await addRice(database, 4400, 20);
    expect(await getIngredient(database, rice)).toMatchObject({
      isRice: true,
      bowlsPerUnit: 20,
      remainingBowls: 20,
      remainingPct: null,
    });
  });

  it('totals food of 71,310 and a bag of 490 as 71,800, with no ingredient for the bag', async () => {
    const { purchaseId, ingredientIds } = await addPurchase(database, [
      buildLine('한우', 60_000),
      buildLine('종량제봉투', 490, { isFood: false }),
      buildLine('김치', 11_310),
    ]);
    expect(await getPurchaseDetail(database, purchaseId)).toMatchObject({
      total: 71_800,
      lines: [
        { name: '한우', amount: 60_000, ingredientId: ingredientIds[0] },
        { name: '종량제봉투', amount: 490, ingredientId: null },
        { name: '김치', amount: 11_310, ingredientId: ingredientIds[1] },
      ],
    });
    expect(await listActiveIngredients(database)).toHaveLength(2);
    expect(await getGroceryTotal(database)).toBe(71_800);
  });

  it('makes the ingredients of a receipt scanned five days late five days old', async () => {
    setClock('2026-03-15T09:00:00');
    const lateId = await addIngredient(database, '우유', 2900, {
      purchasedAt: '2026-03-10',
    });
    const freshId = await addIngredient(database, '우유', 2900, {
      purchasedAt: '2026-03-15',
    });
    const late = await getIngredient(database, lateId);
    const fresh = await getIngredient(database, freshId);
    expect(late.addedAt).toMatch(/^2026-03-10T09:00:00[+-]\d\d:\d\d$/);
    expect(calculateDaysLeft(late, '2026-03-15')).toBe(
      calculateDaysLeft(fresh, '2026-03-15') - 5,
    );
  });

  it.each([
    ['삼겹살', 'fridge'],
    ['냉동 만두', 'freezer'],
    ['이천쌀 10kg', 'pantry'],
    ['xyz', 'fridge'],
  ])('stores %s in the %s by default', async (name, storage) => {
    const id = await addIngredient(database, name, 1000);
    expect(await getIngredient(database, id)).toMatchObject({ storage });
  });
});

describe('isDuplicatePurchase', () => {
  it.each([
    [true, '2026-03-10', 7490],
    [false, '2026-03-10', 7000],
    [false, '2026-03-11', 7490],
  ])(
    'returns %s for purchasedAt=%s and total=%d',
    async (expected, purchasedAt, total) => {
      await addPurchase(database, [
        buildLine('pork', 7000),
        buildLine('bag', 490, { isFood: false }),
      ]);
      const payload = buildPurchase([buildLine('tofu', total)], {
        purchasedAt,
        store: 'another store',
      });
      expect(await isDuplicatePurchase(database, payload)).toBe(expected);
    },
  );

  it('never reports a total of 0', async () => {
    await addIngredient(database, 'kimchi', 0);
    expect(
      await isDuplicatePurchase(
        database,
        buildPurchase([buildLine('kimchi', 0)]),
      ),
    ).toBe(false);
  });

  it('does not prevent saving the duplicate', async () => {
    await addIngredient(database, 'pork', 7000);
    await addIngredient(database, 'pork', 7000);
    expect(await getGroceryTotal(database)).toBe(14_000);
  });
});

describe('deleting', () => {
  let purchaseId, eaten, untouched, discarded, mealId;

  beforeEach(async () => {
    const purchase = await addPurchase(database, [
      buildLine('pork', 7000),
      buildLine('tofu', 2000),
      buildLine('milk', 3000),
    ]);
    purchaseId = purchase.purchaseId;
    [eaten, untouched, discarded] = purchase.ingredientIds;
    mealId = await addHomeMeal(database, { [eaten]: 20 });
    await markUsedUp(database, discarded);
  });

  const countUnusedIngredients = async () =>
    (await getPurchaseDetail(database, purchaseId)).unusedIngredientCount;

  it('counts an ingredient as unused while no meal line refers to it', async () => {
    expect(await countUnusedIngredients()).toBe(2);
    await deleteMeal(database, mealId);
    expect(await countUnusedIngredients()).toBe(3);
    await deleteIngredient(database, untouched);
    expect(await countUnusedIngredients()).toBe(2);
  });

  it('deletes a purchase with only its own unused ingredients', async () => {
    const unrelated = await addIngredient(database, 'tofu', 1500);
    await deletePurchase(database, purchaseId, {
      shouldDeleteUnusedIngredients: true,
    });
    expect(await getPurchaseDetail(database, purchaseId)).toBeNull();
    expect(await getGroceryTotal(database)).toBe(1500);
    expect(await getStock(database, eaten)).toEqual([80, 'active']);
    expect(await getStock(database, untouched)).toEqual([100, 'deleted']);
    expect(await getStock(database, discarded)).toEqual([0, 'deleted']);
    expect(await getStock(database, unrelated)).toEqual([100, 'active']);
    expect(await getMealDetail(database, mealId)).toMatchObject({
      total: 1400,
    });
  });

  it('deletes a purchase and keeps its ingredients', async () => {
    await deletePurchase(database, purchaseId, {
      shouldDeleteUnusedIngredients: false,
    });
    expect(await getGroceryTotal(database)).toBe(0);
    expect(await listActiveIngredients(database)).toMatchObject([
      { id: eaten, price: 7000, purchaseLineId: null },
      { id: untouched, price: 2000, purchaseLineId: null },
    ]);
  });

  it('keeps grocery spending when ingredients are deleted', async () => {
    await deleteIngredient(database, eaten);
    await deleteIngredient(database, untouched);
    expect(await getGroceryTotal(database)).toBe(12_000);
    expect((await getPurchaseDetail(database, purchaseId)).lines).toHaveLength(
      3,
    );
  });
});
