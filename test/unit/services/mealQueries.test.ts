import { PAGE_SIZE } from '../../../src/database/queryRanges';
import {
  countMeals,
  getMealDetail,
  listMeals,
  listRecentMeals,
  listRecentRestaurants,
} from '../../../src/services/mealQueries';
import {
  addHomeMeal,
  addIngredient,
  addOutsideMeal,
  addPurchase,
  buildLine,
  buildTimestamp,
  createRange,
  MONTH,
  readAllPages,
} from './support/builders';
import { insertSampleRecords } from './support/sampleRecords';
import { setUpDatabase } from './support/testEnvironment';

const database = setUpDatabase();
const getTotals = meals => meals.map(meal => meal.total);

describe('getMealDetail', () => {
  it('returns the lines in the order entered, each with its current ingredient', async () => {
    const ids = await insertSampleRecords(database);
    expect((await getMealDetail(database, ids.homeMealId)).lines).toMatchObject(
      [
        { ingredient: { id: ids.pork, remainingPct: 80 } },
        { ingredient: { id: ids.kimchi, status: 'deleted' } },
        { ingredient: { id: ids.rice, isRice: true, remainingBowls: 16.5 } },
      ],
    );
  });

  it('returns no lines for an outside meal and null for an unknown id', async () => {
    const mealId = await addOutsideMeal(database, 9000);
    expect(await getMealDetail(database, mealId)).toMatchObject({
      paid: 9000,
      total: 9000,
      lines: [],
    });
    expect(await getMealDetail(database, 'missing')).toBeNull();
  });
});

describe('listMeals', () => {
  it('orders by local time, so that the meals of a day stay together across offsets', async () => {
    await addOutsideMeal(database, 3, { eatenAt: '2026-03-11T08:00:00+09:00' });
    await addOutsideMeal(database, 1, { eatenAt: '2026-03-10T12:00:00+09:00' });
    await addOutsideMeal(database, 2, { eatenAt: '2026-03-10T20:00:00-07:00' });
    expect(getTotals((await listMeals(database, null, 0)).items)).toEqual([
      3, 2, 1,
    ]);
  });

  it.each([
    [0, [0]],
    [PAGE_SIZE, [PAGE_SIZE]],
    [PAGE_SIZE * 2 + 1, [PAGE_SIZE, PAGE_SIZE, 1]],
  ])(
    'pages %d meals with one timestamp as %j, last saved first',
    async (mealCount, pageSizes) => {
      for (const paid of createRange(mealCount)) {
        await addOutsideMeal(database, paid);
      }
      for (const filter of [null, { month: MONTH, group: 'out' }]) {
        const pages = await readAllPages(offset =>
          listMeals(database, filter, offset),
        );
        expect(pages.map(page => page.length)).toEqual(pageSizes);
        expect(getTotals(pages.flat())).toEqual(
          createRange(mealCount).reverse(),
        );
      }
    },
  );

  it('names the costliest ingredient first, and equal costs in the order entered', async () => {
    const lines = [...'fbdgaec'].map(name =>
      buildLine(name, name === 'g' ? 7000 : 0),
    );
    const { ingredientIds } = await addPurchase(database, lines);
    await addHomeMeal(
      database,
      Object.fromEntries(ingredientIds.map(id => [id, 20])),
    );
    await addOutsideMeal(database, 9000);
    expect((await listMeals(database, null, 0)).items).toMatchObject([
      { ingredientNames: null },
      { ingredientNames: 'g, f, b, d, a, e, c' },
    ]);
  });

  it.each([
    ['home', [1620, 2340]],
    ['out', [9000]],
    ['delivery', [21_000]],
    ['outside', [21_000, 9000]],
    ['unpriced', [1620]],
  ])(
    'filters a month by group=%s, and countMeals agrees',
    async (group, expectedTotals) => {
      await insertSampleRecords(database);
      const unpriced = await addIngredient(database, 'salt', 0);
      for (const eatenAt of [
        '2026-02-28T23:59:59+09:00',
        '2026-04-01T00:00:00+09:00',
      ]) {
        await addHomeMeal(database, { [unpriced]: 5 }, { eatenAt });
        await addOutsideMeal(database, 1, { eatenAt });
        await addOutsideMeal(database, 1, { eatenAt, kind: 'delivery' });
      }
      const filter = { month: MONTH, group };
      expect(getTotals((await listMeals(database, filter, 0)).items)).toEqual(
        expectedTotals,
      );
      expect(await countMeals(database, filter)).toBe(expectedTotals.length);
    },
  );
});

describe('listRecentMeals', () => {
  const listRecentIds = async () =>
    (await listRecentMeals(database)).map(meal => meal.id);

  it('keeps the latest meal of a title and kind, ignoring case and spaces', async () => {
    const pork = await addIngredient(database, 'pork', 7000);
    const latest = await addHomeMeal(
      database,
      { [pork]: 10 },
      { title: 'Kimchi stew', eatenAt: buildTimestamp(12) },
    );
    await addHomeMeal(
      database,
      { [pork]: 20 },
      { title: 'kimchistew', eatenAt: buildTimestamp(11) },
    );
    const outside = await addOutsideMeal(database, 9000, {
      title: 'Kimchi stew',
    });
    expect(await listRecentIds()).toEqual([latest, outside]);
  });

  it('compares untitled home meals by their set of ingredient names', async () => {
    const pork = await addIngredient(database, 'pork', 7000);
    const otherPork = await addIngredient(database, 'pork', 6000);
    const tofu = await addIngredient(database, 'tofu', 2000);
    await addHomeMeal(database, { [pork]: 50, [tofu]: 5 });
    const porkOnly = await addHomeMeal(database, { [pork]: 5 });
    const latest = await addHomeMeal(database, {
      [tofu]: 90,
      [otherPork]: 5,
      [pork]: 5,
    });
    expect(await listRecentIds()).toEqual([latest, porkOnly]);
  });

  it('compares untitled outside meals by their amount', async () => {
    for (const paid of [9000, 12_000, 9000]) {
      await addOutsideMeal(database, paid);
    }
    expect(getTotals(await listRecentMeals(database))).toEqual([9000, 12_000]);
  });

  it('returns the eight latest distinct meals, also behind many repeats', async () => {
    for (const paid of [...createRange(10), ...Array(30).fill(9000)]) {
      await addOutsideMeal(database, paid);
    }
    expect(getTotals(await listRecentMeals(database))).toEqual([
      9000, 9, 8, 7, 6, 5, 4, 3,
    ]);
  });
});

it('lists each restaurant once, with the kind and amount of its latest meal', async () => {
  const pork = await addIngredient(database, 'pork', 7000);
  await addHomeMeal(database, { [pork]: 20 }, { title: 'stew' });
  await addOutsideMeal(database, 5000);
  await addOutsideMeal(database, 23_000, {
    title: 'BBQ 치킨',
    kind: 'delivery',
    eatenAt: buildTimestamp(20),
  });
  await addOutsideMeal(database, 20_000, {
    title: 'bbq치킨',
    eatenAt: buildTimestamp(2),
  });
  await addOutsideMeal(database, 9000, { title: '국밥집' });
  expect(await listRecentRestaurants(database)).toEqual([
    { name: 'BBQ 치킨', kind: 'delivery', price: 23_000 },
    { name: '국밥집', kind: 'out', price: 9000 },
  ]);
});
