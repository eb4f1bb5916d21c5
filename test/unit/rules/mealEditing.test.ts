import { getComparison } from '../../../src/services/compareService';
import { deleteIngredient } from '../../../src/services/ingredientService';
import { getMealDetail } from '../../../src/services/mealQueries';
import { deleteMeal, saveOutsideMeal } from '../../../src/services/mealService';
import { dumpTables } from '../../fakes/testDatabase';
import {
  addHomeMeal,
  addIngredient,
  addOutsideMeal,
  addRice,
  buildOutsideMeal,
  editHomeMeal,
  editIngredient,
  getMealTotal,
  getStock,
  markUsedUp,
  MONTH,
} from '../services/support/builders';
import {
  captureRefusal,
  setUpDatabase,
} from '../services/support/testEnvironment';

const database = setUpDatabase();
let pork, tofu;

beforeEach(async () => {
  pork = await addIngredient(database, 'pork', 7000);
  tofu = await addIngredient(database, 'tofu', 2000);
});

describe('editing a meal', () => {
  it.each([
    [90, 6300, 10, 'active'],
    [100, 7000, 0, 'usedUp'],
    [5, 350, 95, 'active'],
  ])(
    'from 20%% to %d%% costs %d and leaves %d%%',
    async (share, total, remainingPct, status) => {
      const mealId = await addHomeMeal(database, { [pork]: 20 });
      expect(await editHomeMeal(database, mealId, { [pork]: share })).toBe(
        mealId,
      );
      expect(await getMealTotal(database, mealId)).toBe(total);
      expect(await getStock(database, pork)).toEqual([remainingPct, status]);
    },
  );

  it('is limited to the remaining share plus its own', async () => {
    const mealId = await addHomeMeal(database, { [pork]: 20 });
    await addHomeMeal(database, { [pork]: 50 });
    const error = await captureRefusal(database, () =>
      editHomeMeal(database, mealId, { [pork]: 55 }),
    );
    expect(error).toMatchObject({ availableShare: 50 });
  });

  it('is limited to the whole purchase after the remaining bowls were raised', async () => {
    const rice = await addRice(database, 4400, 20);
    const mealId = await addHomeMeal(database, { [rice]: 8 });
    await editIngredient(database, rice, { remainingShare: 18 });
    const error = await captureRefusal(database, () =>
      editHomeMeal(database, mealId, { [rice]: 20.5 }),
    );
    expect(error).toMatchObject({ availableShare: 20 });
  });

  it.each([0, 60, 90])(
    'changes no ingredient or line for a new title, with %d%% remaining',
    async remainingShare => {
      const mealId = await addHomeMeal(database, { [pork]: 40 });
      await editIngredient(database, pork, { remainingShare });
      const tables = await dumpTables(database);
      await editHomeMeal(database, mealId, { [pork]: 40 }, { title: 'stew' });
      expect(await dumpTables(database)).toEqual({
        ...tables,
        meals: [{ ...tables.meals[0], title: 'stew' }],
      });
    },
  );

  it('applies only the net change after the remaining share was raised', async () => {
    const mealId = await addHomeMeal(database, { [pork]: 40 });
    await editIngredient(database, pork, { remainingShare: 90 });
    await editHomeMeal(database, mealId, { [pork]: 45 });
    expect(await getStock(database, pork)).toEqual([85, 'active']);
  });

  it('returns the share of a removed line and takes that of an added line', async () => {
    const mealId = await addHomeMeal(database, { [pork]: 100 });
    await editHomeMeal(database, mealId, { [tofu]: 50 });
    expect(await getMealDetail(database, mealId)).toMatchObject({
      total: 1000,
      lines: [{ ingredientId: tofu }],
    });
    expect(await getStock(database, pork)).toEqual([100, 'active']);
    expect(await getStock(database, tofu)).toEqual([50, 'active']);
  });

  it('changes the kind and amount of an outside meal', async () => {
    const mealId = await addOutsideMeal(database, 9000);
    await saveOutsideMeal(
      database,
      buildOutsideMeal(21_000, { kind: 'delivery' }),
      mealId,
    );
    expect((await dumpTables(database)).meals).toMatchObject([
      { id: mealId, kind: 'delivery', paid: 21_000, total: 21_000 },
    ]);
  });
});

describe('deleting a meal', () => {
  it('restores every table to its state before the meal', async () => {
    const rice = await addRice(database, 4400, 20);
    const tables = await dumpTables(database);
    await deleteMeal(
      database,
      await addHomeMeal(database, { [pork]: 20, [tofu]: 100, [rice]: 1.5 }),
    );
    await deleteMeal(database, await addOutsideMeal(database, 9000));
    expect(await dumpTables(database)).toEqual(tables);
  });

  it('caps the returned share at 100% and at bowlsPerUnit', async () => {
    const rice = await addRice(database, 4400, 20);
    const mealId = await addHomeMeal(database, { [pork]: 40, [rice]: 4 });
    await editIngredient(database, pork, { remainingShare: 90 });
    await editIngredient(database, rice, { remainingShare: 19.5 });
    await deleteMeal(database, mealId);
    expect(await getStock(database, pork)).toEqual([100, 'active']);
    expect(await getStock(database, rice)).toEqual([20, 'active']);
  });

  it('returns the share once when called twice', async () => {
    await addHomeMeal(database, { [pork]: 50 });
    const mealId = await addHomeMeal(database, { [pork]: 20 });
    await Promise.all([
      deleteMeal(database, mealId),
      deleteMeal(database, mealId),
    ]);
    expect(await getStock(database, pork)).toEqual([50, 'active']);
  });
});

describe('marking an ingredient used up', () => {
  it('charges no meal, and deleting the meal then returns only its 20%', async () => {
    const mealId = await addHomeMeal(database, { [pork]: 20 });
    await markUsedUp(database, pork);
    expect(await getStock(database, pork)).toEqual([0, 'usedUp']);
    expect(await getComparison(database, MONTH)).toMatchObject({
      home: { count: 1, total: 1400 },
      groceryTotal: 9000,
    });
    await deleteMeal(database, mealId);
    expect(await getStock(database, pork)).toEqual([20, 'active']);
  });

  it('survives a price correction and is undone by raising the remaining share', async () => {
    await markUsedUp(database, pork);
    await editIngredient(database, pork, { price: 8000 });
    expect(await getStock(database, pork)).toEqual([0, 'usedUp']);
    await editIngredient(database, pork, { remainingShare: 5 });
    expect(await getStock(database, pork)).toEqual([5, 'active']);
  });
});

describe('a deleted ingredient', () => {
  let mealId;

  beforeEach(async () => {
    mealId = await addHomeMeal(database, { [pork]: 40, [tofu]: 50 });
    await deleteIngredient(database, pork);
  });

  it('keeps its name and cost in the meal', async () => {
    expect(await getMealDetail(database, mealId)).toMatchObject({
      total: 3800,
      lines: [{ nameSnapshot: 'pork', cost: 2800 }, { cost: 1000 }],
    });
  });

  it('stays deleted when its line is lowered and then removed', async () => {
    await editHomeMeal(database, mealId, { [pork]: 10, [tofu]: 50 });
    expect(await getMealTotal(database, mealId)).toBe(1700);
    await editHomeMeal(database, mealId, { [tofu]: 50 });
    expect(await getMealTotal(database, mealId)).toBe(1000);
    expect(await getStock(database, pork)).toEqual([60, 'deleted']);
  });

  it('stays deleted when the meal is deleted', async () => {
    await deleteMeal(database, mealId);
    expect(await getStock(database, pork)).toEqual([60, 'deleted']);
  });

  it('cannot have its line raised', async () => {
    const error = await captureRefusal(database, () =>
      editHomeMeal(database, mealId, { [pork]: 45 }),
    );
    expect(error).toMatchObject({ availableShare: 40 });
  });

  it('cannot be used in a new meal', async () => {
    const error = await captureRefusal(database, () =>
      addHomeMeal(database, { [pork]: 5 }),
    );
    expect(error).toMatchObject({ availableShare: 0 });
  });
});
