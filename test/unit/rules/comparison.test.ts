import { getChartMaximum } from '../../../src/compare/monthlySummary';
import { getComparison } from '../../../src/services/compareService';
import {
  addHomeMeal,
  addIngredient,
  addOutsideMeal,
  editHomeMeal,
  editIngredient,
  MONTH,
} from '../services/support/builders';
import { setUpDatabase } from '../services/support/testEnvironment';

const database = setUpDatabase();
const EMPTY_GROUP = { count: 0, total: 0, average: null };

async function addHomeMealCosting(total) {
  const id = await addIngredient(database, 'pork', total);
  return addHomeMeal(database, { [id]: 100 });
}

describe('the saving a meal', () => {
  it('subtracts the floored averages: 14,375 − 2,804 = 11,571', async () => {
    for (const total of [...Array(29).fill(2800), 2940]) {
      await addHomeMealCosting(total);
    }
    await addOutsideMeal(database, 9000);
    await addOutsideMeal(database, 12_000);
    await addOutsideMeal(database, 11_000);
    await addOutsideMeal(database, 25_500, { kind: 'delivery' });
    expect(await getComparison(database, MONTH)).toMatchObject({
      home: { count: 30, total: 84_140, average: 2804 },
      outside: { count: 4, total: 57_500, average: 14_375 },
      out: { count: 3, total: 32_000, average: 10_666 },
      delivery: { count: 1, total: 25_500, average: 25_500 },
      saving: 11_571,
    });
  });

  it.each([
    [-3000, 12_000, 9000],
    [0, 9000, 9000],
    [9000, 0, 9000],
    [-2000, 2000, 0],
  ])(
    'is %d for a home meal of %d and a meal out of %d',
    async (saving, homeTotal, paid) => {
      await addHomeMealCosting(homeTotal);
      await addOutsideMeal(database, paid);
      expect((await getComparison(database, MONTH)).saving).toBe(saving);
    },
  );
});

describe('a month with an empty side', () => {
  it('has no figures without records', async () => {
    const comparison = await getComparison(database, MONTH);
    expect(comparison).toMatchObject({
      home: EMPTY_GROUP,
      outside: EMPTY_GROUP,
      saving: null,
      purchaseCount: 0,
      groceryTotal: 0,
      unpricedMealCount: 0,
    });
    expect(getChartMaximum(comparison.trend)).toBe(1);
  });

  it('reports home meals and grocery spending separately', async () => {
    const pork = await addIngredient(database, 'pork', 7000);
    await addHomeMeal(database, { [pork]: 20 });
    expect(await getComparison(database, MONTH)).toMatchObject({
      home: { count: 1, total: 1400, average: 1400 },
      outside: EMPTY_GROUP,
      saving: null,
      purchaseCount: 1,
      groceryTotal: 7000,
    });
  });

  it('reports outside meals', async () => {
    await addOutsideMeal(database, 21_000, { kind: 'delivery' });
    expect(await getComparison(database, MONTH)).toMatchObject({
      home: EMPTY_GROUP,
      out: EMPTY_GROUP,
      outside: { count: 1, total: 21_000, average: 21_000 },
      saving: null,
    });
  });
});

describe('the month of a record', () => {
  const listTrendTotals = async (lastMonth, group) =>
    (await getComparison(database, lastMonth)).trend.map(summary => [
      summary.month,
      summary[group].total,
    ]);

  it('is its local month, whatever its offset', async () => {
    const paidByTime = {
      '2025-08-31T23:59:59-08:00': 1,
      '2025-09-01T00:00:00+09:00': 2,
      '2025-12-31T23:59:59-08:00': 4,
      '2026-01-01T00:00:00+09:00': 8,
      '2026-01-31T23:30:00+09:00': 16,
      '2026-02-01T00:30:00+09:00': 32,
      '2026-02-28T23:59:59-12:00': 64,
      '2026-03-01T00:00:00+14:00': 128,
    };
    for (const [eatenAt, paid] of Object.entries(paidByTime)) {
      await addOutsideMeal(database, paid, { eatenAt });
    }
    expect(await listTrendTotals('2026-02', 'outside')).toEqual([
      ['2025-09', 2],
      ['2025-10', 0],
      ['2025-11', 0],
      ['2025-12', 4],
      ['2026-01', 8 + 16],
      ['2026-02', 32 + 64],
    ]);
  });

  it('follows an edit of eatenAt, while the purchase stays in its own month', async () => {
    const pork = await addIngredient(database, 'pork', 7000, {
      purchasedAt: '2026-03-31',
    });
    const mealId = await addHomeMeal(database, { [pork]: 20 });
    await editHomeMeal(
      database,
      mealId,
      { [pork]: 20 },
      { eatenAt: '2026-04-01T00:00:00+09:00' },
    );
    expect(await getComparison(database, '2026-03')).toMatchObject({
      home: EMPTY_GROUP,
      groceryTotal: 7000,
    });
    expect(await getComparison(database, '2026-04')).toMatchObject({
      home: { total: 1400 },
      groceryTotal: 0,
    });
  });
});

describe('the trend', () => {
  it('keeps its months when an earlier one is selected', async () => {
    await addHomeMealCosting(3000);
    await addOutsideMeal(database, 9000, {
      eatenAt: '2026-08-01T12:00:00+09:00',
    });
    const comparison = await getComparison(database, MONTH, '2026-08');
    expect(comparison).toMatchObject({
      month: MONTH,
      home: { total: 3000 },
      outside: EMPTY_GROUP,
      groceryTotal: 3000,
    });
    expect(comparison.trend).toEqual(
      (await getComparison(database, '2026-08')).trend,
    );
    expect(getChartMaximum(comparison.trend)).toBe(9000);
  });

  it.each(['2026-02', '2026-09'])(
    'rejects month=%s outside it',
    async month => {
      await expect(getComparison(database, month, '2026-08')).rejects.toThrow(
        RangeError,
      );
    },
  );
});

it('counts a meal as unpriced once, until all of its ingredients have a price', async () => {
  const kimchi = await addIngredient(database, 'kimchi', 0);
  const garlic = await addIngredient(database, 'garlic', 0);
  const salt = await addIngredient(database, 'salt', 9);
  await addHomeMeal(database, { [kimchi]: 10, [garlic]: 10 });
  await addHomeMeal(database, { [kimchi]: 10 });
  // This line rounds to 0 won, but its ingredient has a price.
  await addHomeMeal(database, { [salt]: 5 });
  expect((await getComparison(database, MONTH)).unpricedMealCount).toBe(2);
  await editIngredient(database, kimchi, { price: 10_000 });
  expect(await getComparison(database, MONTH)).toMatchObject({
    unpricedMealCount: 1,
    home: { total: 2000 },
  });
});
