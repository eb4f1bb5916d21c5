import { PAGE_SIZE } from '../../../src/database/queryRanges';
import { RecordNotFoundError } from '../../../src/database/tables';
import {
  getIngredientDetail,
  getIngredients,
  hasUsedUpIngredients,
  listActiveIngredients,
  listPickerIngredients,
  listUsedUpIngredients,
} from '../../../src/services/ingredientQueries';
import { deleteIngredient } from '../../../src/services/ingredientService';
import { deleteMeal } from '../../../src/services/mealService';
import {
  addHomeMeal,
  addIngredient,
  addPurchase,
  addRice,
  buildLine,
  createRange,
  editHomeMeal,
  editIngredient,
  markUsedUp,
  readAllPages,
} from './support/builders';
import { setClock, setUpDatabase } from './support/testEnvironment';

const database = setUpDatabase();
const getNames = rows => rows.map(row => row.name);
const getIds = rows => rows.map(row => row.id);

async function addIngredients(names, purchasedAt = '2026-03-10') {
  const lines = names.map(name => buildLine(name, 1000));
  return (await addPurchase(database, lines, { purchasedAt })).ingredientIds;
}

describe('getIngredients', () => {
  it('follows the order of ids', async () => {
    const ids = (await addIngredients(['a', 'b', 'c', 'd', 'e'])).reverse();
    expect(getIds(await getIngredients(database, ids))).toEqual(ids);
    expect(await getIngredients(database, [])).toEqual([]);
  });

  it('rejects an unknown id', async () => {
    await expect(getIngredients(database, ['missing'])).rejects.toThrow(
      RecordNotFoundError,
    );
  });
});

describe('getIngredientDetail', () => {
  it('returns only the meal lines of the ingredient', async () => {
    const [pork, tofu] = await addIngredients(['pork', 'tofu']);
    await addHomeMeal(database, { [pork]: 20, [tofu]: 50 });
    await addHomeMeal(database, { [pork]: 80 });
    expect(await getIngredientDetail(database, pork)).toMatchObject({
      ingredient: { id: pork, isRice: false, status: 'usedUp' },
      mealLines: [{ pct: 20 }, { pct: 80 }],
    });
  });

  it('returns null for a deleted or unknown ingredient', async () => {
    const [pork] = await addIngredients(['pork']);
    await deleteIngredient(database, pork);
    expect(await getIngredientDetail(database, pork)).toBeNull();
    expect(await getIngredientDetail(database, 'missing')).toBeNull();
  });
});

it('lists active ingredients by newest purchase date, each purchase in receipt order', async () => {
  setClock('2026-03-10T09:00:00');
  const [, , usedUp, deleted] = await addIngredients([
    'tofu',
    'egg',
    'used up',
    'deleted',
  ]);
  setClock('2026-03-10T18:00:00');
  await addIngredients(['pork', 'kimchi']);
  await addIngredients(['scanned late'], '2026-03-05');
  await markUsedUp(database, usedUp);
  await deleteIngredient(database, deleted);
  expect(getNames(await listActiveIngredients(database))).toEqual([
    'pork',
    'kimchi',
    'tofu',
    'egg',
    'scanned late',
  ]);
});

describe('used-up ingredients', () => {
  async function addUsedUpIngredients(names, purchasedAt) {
    await addIngredients(names, purchasedAt);
    await database.execute(
      "UPDATE ingredients SET remainingPct = 0, status = 'usedUp'",
    );
  }

  async function searchNamePages(searchText) {
    const pages = await readAllPages(offset =>
      listUsedUpIngredients(database, searchText, offset),
    );
    return pages.map(getNames);
  }

  it('exclude active and deleted ones', async () => {
    const [pork] = await addIngredients(['pork', 'tofu']);
    expect(await hasUsedUpIngredients(database)).toBe(false);
    await markUsedUp(database, pork);
    expect(await hasUsedUpIngredients(database)).toBe(true);
    expect(await searchNamePages('')).toEqual([['pork']]);
    await deleteIngredient(database, pork);
    expect(await hasUsedUpIngredients(database)).toBe(false);
    expect(await searchNamePages('')).toEqual([[]]);
  });

  it.each([
    [PAGE_SIZE, [PAGE_SIZE]],
    [PAGE_SIZE + 1, [PAGE_SIZE, 1]],
    [PAGE_SIZE * 2, [PAGE_SIZE, PAGE_SIZE]],
  ])('page %d rows as %j', async (rowCount, pageSizes) => {
    const names = createRange(rowCount).map(index => `item ${index}`);
    await addUsedUpIngredients(names);
    const pages = await searchNamePages('');
    expect(pages.map(page => page.length)).toEqual(pageSizes);
    expect(pages.flat()).toEqual(names);
  });

  it('page a search without skipping or repeating a match', async () => {
    const names = createRange(200).map(
      index => `${index % 3 === 0 ? 'pork' : 'tofu'} ${index}`,
    );
    await addUsedUpIngredients(names);
    const pages = await searchNamePages('PORK');
    expect(pages[0]).toHaveLength(PAGE_SIZE);
    expect(pages.flat()).toEqual(names.filter(name => name.startsWith('pork')));
  });

  it('find the oldest match behind a thousand rows that do not match', async () => {
    await addUsedUpIngredients(['삼겹살'], '2025-01-01');
    await addUsedUpIngredients(Array(500).fill('두부'));
    await addUsedUpIngredients(Array(500).fill('우유'));
    expect((await searchNamePages('삼겹')).flat()).toEqual(['삼겹살']);
  });

  it.each([
    ['ㅅㄱㅅ', ['국내산 삼겹살']],
    ['삼겨', ['국내산 삼겹살']],
    ['산삼겹 ', ['국내산 삼겹살']],
    ['%', ['100% 주스']],
    ['_', ['a_b']],
    ["' OR 1=1 --", []],
    [' ', ['국내산 삼겹살', '100% 주스', 'a_b']],
  ])('match %j to %j', async (searchText, expectedNames) => {
    await addUsedUpIngredients(['국내산 삼겹살', '100% 주스', 'a_b']);
    expect(await searchNamePages(searchText)).toEqual([expectedNames]);
  });
});

describe('listPickerIngredients', () => {
  const listLastShares = async () =>
    (await listPickerIngredients(database)).map(row => [
      row.name,
      row.lastShare,
    ]);

  it('lists recently used names first, then the newest purchases', async () => {
    const [pork, tofu, , usedUp, deleted] = await addIngredients(
      ['pork', 'tofu', 'onion', 'used up', 'deleted'],
      '2026-03-01',
    );
    await addIngredients(['milk', 'egg'], '2026-03-09');
    await addHomeMeal(database, { [pork]: 10, [usedUp]: 100, [deleted]: 5 });
    await addHomeMeal(database, { [pork]: 35 });
    await addHomeMeal(database, { [tofu]: 50 });
    await deleteIngredient(database, deleted);
    expect(await listLastShares()).toEqual([
      ['tofu', 50],
      ['pork', 35],
      ['milk', null],
      ['egg', null],
      ['onion', null],
    ]);
  });

  it('gives later purchases the last share of their name, oldest first', async () => {
    const [finished] = await addIngredients(['pork'], '2026-03-01');
    const [newer] = await addIngredients(['pork'], '2026-03-09');
    const [older] = await addIngredients(['pork'], '2026-03-05');
    await addHomeMeal(database, { [finished]: 30 });
    await markUsedUp(database, finished);
    expect(await listPickerIngredients(database)).toMatchObject([
      { id: older, lastShare: 30 },
      { id: newer, lastShare: 30 },
    ]);
  });

  it('gives rice its last bowl count, and never reads bowls as a percentage', async () => {
    const rice = await addRice(database, 4400, 20);
    const untickedRice = await addIngredient(database, '쌀', 4400, {
      purchasedAt: '2026-03-11',
    });
    await addHomeMeal(database, { [rice]: 1.5 });
    expect(await listPickerIngredients(database)).toMatchObject([
      { id: rice, isRice: true, lastShare: 1.5 },
      { id: untickedRice, isRice: false, lastShare: null },
    ]);
  });

  it('follows an edited meal, a deleted meal and a rename', async () => {
    const [pork] = await addIngredients(['pork']);
    await addHomeMeal(database, { [pork]: 10 });
    const mealId = await addHomeMeal(database, { [pork]: 20 });
    await editHomeMeal(database, mealId, { [pork]: 25 });
    expect(await listLastShares()).toEqual([['pork', 25]]);
    await deleteMeal(database, mealId);
    await editIngredient(database, pork, { name: '삼겹살' });
    expect(await listLastShares()).toEqual([['삼겹살', 10]]);
  });
});
