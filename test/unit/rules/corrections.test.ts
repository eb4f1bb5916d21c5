import { repriceLines } from '../../../src/meals/mealCost';
import { getComparison } from '../../../src/services/compareService';
import { getIngredientDetail } from '../../../src/services/ingredientQueries';
import { IngredientInUseError } from '../../../src/services/ingredientService';
import { getMealDetail } from '../../../src/services/mealQueries';
import { deleteMeal } from '../../../src/services/mealService';
import {
  deletePurchase,
  getPurchaseDetail,
} from '../../../src/services/purchaseService';
import { updateSettings } from '../../../src/services/settingsService';
import { dumpTables } from '../../fakes/testDatabase';
import {
  addHomeMeal,
  addIngredient,
  addPurchase,
  addRice,
  buildLine,
  editIngredient,
  getGroceryTotal,
  getMealTotal,
  getStock,
  MONTH,
} from '../services/support/builders';
import {
  captureRefusal,
  setUpDatabase,
} from '../services/support/testEnvironment';

const database = setUpDatabase();

describe('correcting a price or name', () => {
  let purchaseId, pork, tofu;

  beforeEach(async () => {
    const purchase = await addPurchase(database, [
      buildLine('pork', 70_000),
      buildLine('tofu', 2000),
      buildLine('bag', 490, { isFood: false }),
    ]);
    purchaseId = purchase.purchaseId;
    [pork, tofu] = purchase.ingredientIds;
  });

  it('reprices three meals to 1,400 a line and lowers grocery spending by 63,000', async () => {
    const mealIds = [
      await addHomeMeal(database, { [pork]: 20 }),
      await addHomeMeal(database, { [pork]: 20, [tofu]: 50 }),
      await addHomeMeal(
        database,
        { [pork]: 20 },
        { eatenAt: '2026-04-01T08:00:00+09:00' },
      ),
    ];
    const groceryTotal = await getGroceryTotal(database);
    await editIngredient(database, pork, { price: 7000 });
    expect(
      await Promise.all(mealIds.map(id => getMealDetail(database, id))),
    ).toMatchObject([
      { total: 1400, lines: [{ cost: 1400 }] },
      { total: 2400, lines: [{ cost: 1400 }, { cost: 1000 }] },
      { total: 1400, lines: [{ cost: 1400 }] },
    ]);
    expect(await getComparison(database, MONTH)).toMatchObject({
      home: { total: 3800 },
      groceryTotal: groceryTotal - 63_000,
    });
    expect(await getStock(database, pork)).toEqual([40, 'active']);
  });

  it('can count beforehand the meals whose cost changes', async () => {
    await addHomeMeal(database, { [pork]: 5 });
    await addHomeMeal(database, { [pork]: 50 });
    const { mealLines } = await getIngredientDetail(database, pork);
    const countChangedMeals = price =>
      repriceLines(mealLines, { price, bowlsPerUnit: null }).length;
    expect([70_000, 70_002, 7000].map(countChangedMeals)).toEqual([0, 1, 2]);
  });

  it('reaches its own lines and not those of another ingredient with the same name', async () => {
    const otherPork = await addIngredient(database, 'pork', 5000);
    const mealId = await addHomeMeal(database, { [pork]: 20, [otherPork]: 20 });
    await editIngredient(database, pork, { name: '삼겹살', price: 7000 });
    expect((await getMealDetail(database, mealId)).lines).toMatchObject([
      { nameSnapshot: '삼겹살', cost: 1400 },
      { nameSnapshot: 'pork', cost: 1000 },
    ]);
    expect(await getPurchaseDetail(database, purchaseId)).toMatchObject({
      total: 9490,
      lines: [
        { name: '삼겹살', amount: 7000 },
        { name: 'tofu' },
        { name: 'bag' },
      ],
    });
  });

  it('reprices meals after the purchase was deleted', async () => {
    const mealId = await addHomeMeal(database, { [pork]: 20 });
    await addIngredient(database, 'milk', 3000);
    await deletePurchase(database, purchaseId, {
      shouldDeleteUnusedIngredients: true,
    });
    await editIngredient(database, pork, { price: 7000 });
    expect(await getMealTotal(database, mealId)).toBe(1400);
    expect(await getGroceryTotal(database)).toBe(3000);
  });
});

describe('correcting bowlsPerUnit of rice at 34,900 with 6 of 10 bowls eaten', () => {
  let rice, mealId;

  beforeEach(async () => {
    rice = await addRice(database, 34_900, 10);
    mealId = await addHomeMeal(database, { [rice]: 6 });
  });

  it.each([
    [100, 94, 2094, 'active'],
    [6.5, 0.5, 32_215, 'active'],
    [6, 0, 34_900, 'usedUp'],
  ])(
    'to %d leaves %d bowls and charges %d',
    async (bowlsPerUnit, remainingBowls, total, status) => {
      await editIngredient(database, rice, { bowlsPerUnit });
      expect(await getStock(database, rice)).toEqual([remainingBowls, status]);
      expect(await getMealTotal(database, mealId)).toBe(total);
      expect(await getGroceryTotal(database)).toBe(34_900);
    },
  );

  it('refuses a value below 6', async () => {
    const error = await captureRefusal(database, () =>
      editIngredient(database, rice, { bowlsPerUnit: 5.5 }),
    );
    expect(error).toBeInstanceOf(IngredientInUseError);
  });

  it('refuses a value below the bowls of all meals together', async () => {
    await addHomeMeal(database, { [rice]: 2 });
    const error = await captureRefusal(database, () =>
      editIngredient(database, rice, { bowlsPerUnit: 7.5 }),
    );
    expect(error).toBeInstanceOf(IngredientInUseError);
  });

  it('never leaves fewer than 0 bowls', async () => {
    await editIngredient(database, rice, { remainingShare: 1 });
    await editIngredient(database, rice, { bowlsPerUnit: 7 });
    expect(await getStock(database, rice)).toEqual([0, 'usedUp']);
  });

  it('reactivates rice that the wrong count had used up', async () => {
    await addHomeMeal(database, { [rice]: 4 });
    await editIngredient(database, rice, { bowlsPerUnit: 100 });
    expect(await getStock(database, rice)).toEqual([90, 'active']);
  });

  it('prefers remaining bowls that are set in the same save', async () => {
    await editIngredient(database, rice, {
      bowlsPerUnit: 100,
      remainingShare: 50,
    });
    expect(await getStock(database, rice)).toEqual([50, 'active']);
  });

  it('accepts the unchanged value after meals have exceeded it', async () => {
    await editIngredient(database, rice, { remainingShare: 10 });
    await addHomeMeal(database, { [rice]: 8 });
    await editIngredient(database, rice, { price: 30_000 });
    expect(await getMealTotal(database, mealId)).toBe(18_000);
  });

  it('is not triggered by a change of riceBowlsPerKg', async () => {
    const tables = await dumpTables(database);
    await updateSettings(database, { riceBowlsPerKg: 12 });
    expect(await dumpTables(database)).toEqual({
      ...tables,
      settings: [{ ...tables.settings[0], riceBowlsPerKg: 12 }],
    });
  });
});

describe('the rice toggle', () => {
  it.each([
    [null, 100],
    [100, null],
  ])(
    'from bowlsPerUnit=%s to %s is locked while a meal uses the ingredient',
    async (storedBowls, bowlsPerUnit) => {
      const id = await addIngredient(database, '쌀', 4400, {
        bowlsPerUnit: storedBowls,
      });
      const mealId = await addHomeMeal(database, { [id]: 5 });
      const toggleRice = () => editIngredient(database, id, { bowlsPerUnit });
      expect(await captureRefusal(database, toggleRice)).toBeInstanceOf(
        IngredientInUseError,
      );
      await deleteMeal(database, mealId);
      await toggleRice();
      expect(
        (await getIngredientDetail(database, id)).ingredient,
      ).toMatchObject({ isRice: bowlsPerUnit !== null, bowlsPerUnit });
    },
  );

  it.each([
    [null, 100, 24, 24, 'active'],
    [null, 50, 20, 10, 'active'],
    [null, 5, 1, 0.5, 'active'],
    [null, 0, 20, 0, 'usedUp'],
    [20, 5, null, 25, 'active'],
    [100, 0.5, null, 5, 'active'],
  ])(
    'converts bowlsPerUnit=%s with %d remaining to bowlsPerUnit=%s with %d',
    async (
      storedBowls,
      remainingShare,
      bowlsPerUnit,
      expectedShare,
      status,
    ) => {
      const id = await addIngredient(database, '쌀', 4400, {
        bowlsPerUnit: storedBowls,
      });
      await editIngredient(database, id, { remainingShare });
      await editIngredient(database, id, { bowlsPerUnit });
      expect(await getStock(database, id)).toEqual([expectedShare, status]);
    },
  );
});
