import Joi from 'joi';
import { RecordNotFoundError } from '../../../src/database/tables';
import { getMealDetail } from '../../../src/services/mealQueries';
import { deleteMeal, saveOutsideMeal } from '../../../src/services/mealService';
import { getPurchaseDetail } from '../../../src/services/purchaseService';
import {
  getSettings,
  updateSettings,
} from '../../../src/services/settingsService';
import {
  addHomeMeal,
  addOutsideMeal,
  addPurchase,
  buildLine,
  buildOutsideMeal,
  editHomeMeal,
  editIngredient,
} from './support/builders';
import { insertSampleRecords } from './support/sampleRecords';
import { captureRefusal, setUpDatabase } from './support/testEnvironment';

const database = setUpDatabase();
let ids;

beforeEach(async () => {
  ids = await insertSampleRecords(database);
});

const INVALID_OPTIONAL_NAMES = ['a'.repeat(41), 7, undefined];
const INVALID_NAMES = [...INVALID_OPTIONAL_NAMES, '', '  ', null];
const INVALID_AMOUNTS = [
  -1,
  7.5,
  10_000_001,
  NaN,
  Infinity,
  '7000',
  null,
  undefined,
];
const INVALID_BOWLS_PER_UNIT = [
  0,
  -1,
  0.25,
  10.1,
  10_000.5,
  NaN,
  '10',
  undefined,
];
const INVALID_DATES = [
  '2026-02-29',
  '2026-04-31',
  '2026-13-01',
  '2026-03-00',
  '2026-3-1',
  '2026-03-10T19:00:00+09:00',
  '',
  null,
];
const INVALID_TIMESTAMPS = [
  '2026-03-10',
  '2026-03-10T19:00:00',
  '2026-03-10 19:00:00+09:00',
  '2026-02-30T19:00:00+09:00',
  '2026-03-10T24:00:00+09:00',
  'Invalid date',
  new Date(0),
  null,
];

describe.each([
  [
    'a purchase',
    fields => addPurchase(database, [buildLine('egg', 300)], fields),
    {
      store: INVALID_OPTIONAL_NAMES,
      purchasedAt: INVALID_DATES,
      source: ['gift', null],
      lines: [[], Array(501).fill(buildLine('egg', 300))],
      total: [300],
    },
  ],
  [
    'a purchase line',
    fields =>
      addPurchase(database, [
        buildLine('egg', 300),
        buildLine('milk', 2900, fields),
      ]),
    {
      name: INVALID_NAMES,
      amount: INVALID_AMOUNTS,
      isFood: [1, 'true', undefined],
      bowlsPerUnit: INVALID_BOWLS_PER_UNIT,
    },
  ],
  [
    'an ingredient',
    fields => editIngredient(database, ids.juice, fields),
    {
      name: INVALID_NAMES,
      price: INVALID_AMOUNTS,
      bowlsPerUnit: INVALID_BOWLS_PER_UNIT,
      remainingShare: [-5, 0.5, 33, 105, NaN, '50', undefined],
      storage: ['cellar', null],
      status: ['deleted'],
    },
  ],
  [
    'rice',
    fields => editIngredient(database, ids.rice, fields),
    { remainingShare: [-0.5, 0.1 + 0.2, 1.25, 20.5] },
  ],
  [
    'a home meal',
    fields => addHomeMeal(database, { [ids.pork]: 20 }, fields),
    {
      title: INVALID_OPTIONAL_NAMES,
      eatenAt: INVALID_TIMESTAMPS,
      lines: [[], undefined],
      total: [1400],
    },
  ],
  [
    'an edited home meal',
    fields => editHomeMeal(database, ids.homeMealId, {}, fields),
    { lines: [[]] },
  ],
  [
    'a meal line',
    ({ share }) => addHomeMeal(database, { [ids.pork]: share }),
    { share: [0, -5, 0.5, 1, 33, 20.000001, NaN, Infinity, '20', null] },
  ],
  [
    'a rice line',
    ({ share }) => addHomeMeal(database, { [ids.rice]: share }),
    { share: [0, -1, 1e-9, 0.25, 1.1] },
  ],
  [
    'an outside meal',
    fields => addOutsideMeal(database, 9000, fields),
    {
      kind: ['home', 'snack'],
      title: INVALID_OPTIONAL_NAMES,
      eatenAt: INVALID_TIMESTAMPS,
      paid: INVALID_AMOUNTS,
    },
  ],
  [
    'settings',
    fields => updateSettings(database, fields),
    {
      riceBowlsPerKg: [0, 0.5, 10.1, 50.5, NaN, '10', undefined],
      remindersOn: [1, null],
    },
  ],
])('saving %s', (_, write, invalidValuesByField) => {
  it.each(Object.entries(invalidValuesByField))(
    'validates %s and changes nothing',
    async (field, values) => {
      for (const value of values) {
        const error = await captureRefusal(database, () =>
          write({ [field]: value }),
        );
        expect(error).toBeInstanceOf(Joi.ValidationError);
        expect(error.message).toContain(`${field}"`);
      }
    },
  );
});

it.each([
  [
    'a meal with an unknown ingredient',
    () => addHomeMeal(database, { [ids.pork]: 5, missing: 5 }),
  ],
  [
    'an edit of a deleted ingredient',
    () => editIngredient(database, ids.kimchi, { remainingShare: 50 }),
  ],
  [
    'an edit of an unknown home meal',
    () => editHomeMeal(database, 'missing', { [ids.pork]: 5 }),
  ],
  [
    'an edit of a home meal with an empty id',
    () => editHomeMeal(database, '', { [ids.pork]: 5 }),
  ],
  [
    'an edit of an unknown outside meal',
    () => saveOutsideMeal(database, buildOutsideMeal(1), 'missing'),
  ],
  [
    'an edit of an outside meal with an empty id',
    () => saveOutsideMeal(database, buildOutsideMeal(1), ''),
  ],
  [
    'an outside meal saved over a home meal',
    () => saveOutsideMeal(database, buildOutsideMeal(1), ids.homeMealId),
  ],
  [
    'a home meal saved over an outside meal',
    () => editHomeMeal(database, ids.outsideMealId, { [ids.pork]: 5 }),
  ],
])('refuses %s', async (_, write) => {
  expect(await captureRefusal(database, write)).toBeInstanceOf(
    RecordNotFoundError,
  );
});

it('does not recreate a meal that was deleted while its form was open', async () => {
  await deleteMeal(database, ids.homeMealId);
  const error = await captureRefusal(database, () =>
    editHomeMeal(database, ids.homeMealId, { [ids.pork]: 20 }),
  );
  expect(error).toBeInstanceOf(RecordNotFoundError);
});

it('refuses two lines of one ingredient, which together could overdraw it', async () => {
  const lines = [60, 50].map(share => ({ ingredientId: ids.pork, share }));
  const error = await captureRefusal(database, () =>
    addHomeMeal(database, {}, { lines }),
  );
  expect(error.details).toMatchObject([{ type: 'array.unique' }]);
});

it.each(['', ' \n'])(
  'stores a store or title of %j as null',
  async blankText => {
    const { purchaseId } = await addPurchase(
      database,
      [buildLine('egg', 300)],
      { store: blankText },
    );
    const mealId = await addOutsideMeal(database, 9000, { title: blankText });
    expect((await getPurchaseDetail(database, purchaseId)).store).toBeNull();
    expect((await getMealDetail(database, mealId)).title).toBeNull();
  },
);

it('accepts 29 February in a leap year', async () => {
  const eatenAt = '2028-02-29T23:59:59+05:45';
  const mealId = await addOutsideMeal(database, 9000, { eatenAt });
  expect(await getMealDetail(database, mealId)).toMatchObject({ eatenAt });
});

it.each([1, 50])(
  'merges concurrent changes of remindersOn and riceBowlsPerKg=%d',
  async riceBowlsPerKg => {
    await Promise.all([
      updateSettings(database, { riceBowlsPerKg }),
      updateSettings(database, { remindersOn: false }),
    ]);
    expect(await getSettings(database)).toEqual({
      riceBowlsPerKg,
      remindersOn: false,
    });
  },
);
