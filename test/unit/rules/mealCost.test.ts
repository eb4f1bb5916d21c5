import fc from 'fast-check';
import { calculateLineCost } from '../../../src/meals/mealCost';
import { getMealDetail } from '../../../src/services/mealQueries';
import { ShareExceededError } from '../../../src/services/mealService';
import {
  addHomeMeal,
  addIngredient,
  addRice,
  getMealTotal,
  getStock,
} from '../services/support/builders';
import {
  captureRefusal,
  setUpDatabase,
} from '../services/support/testEnvironment';

const database = setUpDatabase();

describe('the cost of a home meal', () => {
  it('is the sum of its lines: 1,400 + 500 + 440 = 2,340', async () => {
    const pork = await addIngredient(database, 'pork', 7000);
    const kimchi = await addIngredient(database, 'kimchi', 3333);
    const rice = await addRice(database, 4400, 20);
    const mealId = await addHomeMeal(database, {
      [pork]: 20,
      [kimchi]: 15,
      [rice]: 2,
    });
    expect(await getMealDetail(database, mealId)).toMatchObject({
      kind: 'home',
      paid: null,
      total: 2340,
      lines: [
        { nameSnapshot: 'pork', pct: 20, bowls: null, cost: 1400 },
        { nameSnapshot: 'kimchi', pct: 15, bowls: null, cost: 500 },
        { nameSnapshot: '쌀', pct: null, bowls: 2, cost: 440 },
      ],
    });
    expect(await getStock(database, pork)).toEqual([80, 'active']);
    expect(await getStock(database, rice)).toEqual([18, 'active']);
  });

  it.each([
    [1290, null, 35, 452],
    [1690, null, 15, 254],
    [25_990, 100, 15, 3899],
    [10_000, 30, 2, 667],
    [10_000, 30, 0.5, 167],
    [9, null, 5, 0],
    [10, null, 5, 1],
    [0, null, 50, 0],
    [10_000_000, null, 100, 10_000_000],
    [10_000_000, 9999.5, 9999.5, 10_000_000],
  ])(
    'for price=%d, bowlsPerUnit=%s and share=%d is %d',
    async (price, bowlsPerUnit, share, expectedCost) => {
      const id = await addIngredient(database, 'item', price, { bowlsPerUnit });
      const mealId = await addHomeMeal(database, { [id]: share });
      expect(await getMealTotal(database, mealId)).toBe(expectedCost);
    },
  );

  it('rounds each line before adding', async () => {
    const first = await addIngredient(database, 'tofu', 1290);
    const second = await addIngredient(database, 'onion', 1690);
    const mealId = await addHomeMeal(database, { [first]: 35, [second]: 15 });
    expect(await getMealTotal(database, mealId)).toBe(452 + 254);
  });

  it('charges 3,340 for twenty 5% shares of 3,333 and ends at exactly 0%', async () => {
    const kimchi = await addIngredient(database, 'kimchi', 3333);
    let chargedTotal = 0;
    for (let index = 0; index < 20; index++) {
      chargedTotal += await getMealTotal(
        database,
        await addHomeMeal(database, { [kimchi]: 5 }),
      );
    }
    expect(chargedTotal).toBe(3340);
    expect(await getStock(database, kimchi)).toEqual([0, 'usedUp']);
  });

  it('leaves no floating-point residue after half bowls', async () => {
    const rice = await addRice(database, 10_000, 10.5);
    for (const expectedBowls of [9, 7.5, 6, 4.5, 3, 1.5, 0]) {
      await addHomeMeal(database, { [rice]: 1.5 });
      expect((await getStock(database, rice))[0]).toBe(expectedBowls);
    }
  });

  it('equals exact integer arithmetic over the whole range of prices and bowls', () => {
    const halfBowlCount = fc.oneof(
      fc.integer({ min: 1, max: 40 }),
      fc.integer({ min: 1, max: 20_000 }),
    );
    const samples = fc.sample(
      fc.tuple(fc.nat(10_000_000), halfBowlCount, halfBowlCount),
      { seed: 8, numRuns: 10_000 },
    );
    const mismatches = samples.filter(([price, ...counts]) => {
      const [used, capacity] = counts.sort((left, right) => left - right);
      const expectedCost =
        (2n * BigInt(price) * BigInt(used) + BigInt(capacity)) /
        (2n * BigInt(capacity));
      return (
        calculateLineCost({ price, bowlsPerUnit: capacity / 2 }, used / 2) !==
        Number(expectedCost)
      );
    });
    expect(mismatches).toEqual([]);
  });
});

describe('the remaining share', () => {
  it('refuses 90% when 80% is left, and takes nothing from the other lines', async () => {
    const pork = await addIngredient(database, 'pork', 7000);
    const tofu = await addIngredient(database, 'tofu', 2000);
    await addHomeMeal(database, { [pork]: 20 });
    const error = await captureRefusal(database, () =>
      addHomeMeal(database, { [tofu]: 50, [pork]: 90 }),
    );
    expect(error).toBeInstanceOf(ShareExceededError);
    expect(error).toMatchObject({ availableShare: 80, isRice: false });
  });

  it('refuses more bowls than are left', async () => {
    const rice = await addRice(database, 4400, 4);
    await addHomeMeal(database, { [rice]: 2.5 });
    const error = await captureRefusal(database, () =>
      addHomeMeal(database, { [rice]: 2 }),
    );
    expect(error).toMatchObject({ availableShare: 1.5, isRice: true });
  });

  it('charges 2,450 for the last 35% of 7,000, and then has none', async () => {
    const pork = await addIngredient(database, 'pork', 7000);
    await addHomeMeal(database, { [pork]: 65 });
    const mealId = await addHomeMeal(database, { [pork]: 35 });
    expect(await getMealTotal(database, mealId)).toBe(2450);
    expect(await getStock(database, pork)).toEqual([0, 'usedUp']);
    const error = await captureRefusal(database, () =>
      addHomeMeal(database, { [pork]: 5 }),
    );
    expect(error).toMatchObject({ availableShare: 0 });
  });

  it('is not overdrawn by concurrent saves', async () => {
    const pork = await addIngredient(database, 'pork', 7000);
    const outcomes = await Promise.allSettled([
      addHomeMeal(database, { [pork]: 60 }),
      addHomeMeal(database, { [pork]: 60 }),
    ]);
    expect(outcomes).toMatchObject([
      { status: 'fulfilled' },
      { status: 'rejected', reason: { availableShare: 40 } },
    ]);
    expect(await getStock(database, pork)).toEqual([40, 'active']);
  });
});
