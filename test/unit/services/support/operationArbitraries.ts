// An operation refers to records by index and to shares by a choice, so that
// it applies to any state. executeOperation.ts resolves both.
import fc from 'fast-check';

function chooseWeighted(...entries) {
  return fc.oneof(
    ...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })),
  );
}

const index = fc.nat(9999);
const validName = fc.constantFrom(
  '삼겹살',
  '김치',
  '쌀',
  'tofu',
  '100% 주스',
  "'; DROP TABLE meals;--",
  '"{{count}}" \\',
  '🥬'.repeat(40),
);
const name = chooseWeighted(
  [60, validName],
  [1, fc.constantFrom('', ' ', '가'.repeat(41))],
);
const optionalName = fc.option(validName, { freq: 2 });
const amount = chooseWeighted(
  [30, fc.integer({ min: 1, max: 60_000 })],
  // 5%, 15% or 25% of an odd multiple of 10 won is a rounding tie.
  [15, fc.nat(3000).map(value => value * 20 + 10)],
  [10, fc.constantFrom(0, 0, 1, 9_999_999, 10_000_000)],
  [1, fc.constantFrom(-1, 7.5, 10_000_001, NaN)],
);
const bowlCount = chooseWeighted(
  [20, fc.integer({ min: 1, max: 40 }).map(halves => halves / 2)],
  [10, fc.constantFrom(30, 100, 9999.5, 10_000)],
  [1, fc.constantFrom(0, -1, 2.3, 10_000.5)],
);
const plainDate = fc.constantFrom(
  '2025-12-31',
  '2026-01-01',
  '2026-01-15',
  '2026-01-31',
  '2026-02-01',
);
const timestamp = fc
  .tuple(
    plainDate,
    fc.constantFrom('00:00:00', '12:30:00', '23:59:59'),
    fc.constantFrom('+09:00', '+00:00', '-08:00'),
  )
  .map(([date, time, offset]) => `${date}T${time}${offset}`);

/** A number selects one of the valid step counts. */
const shareChoice = chooseWeighted(
  [24, fc.nat(11)],
  [6, fc.constant('limit')],
  [2, fc.constant('aboveLimit')],
  [1, fc.constantFrom('zero', 'negative', 'betweenSteps')],
);
const addedLine = fc.record({
  ingredientIndex: index,
  isActiveOnly: chooseWeighted(
    [15, fc.constant(true)],
    [1, fc.constant(false)],
  ),
  shareChoice,
});

function createOperation(type, fields) {
  return fc.record(
    { type: fc.constant(type), ...fields },
    { noNullPrototype: true },
  );
}

function createCorrection(fields) {
  return createOperation('correctIngredient', {
    ingredientIndex: index,
    ...fields,
  });
}

const purchaseLine = fc.record(
  {
    name,
    amount,
    isFood: chooseWeighted([7, fc.constant(true)], [1, fc.constant(false)]),
    bowlsPerUnit: chooseWeighted([2, fc.constant(null)], [1, bowlCount]),
  },
  { noNullPrototype: true },
);
const addPurchase = createOperation('addPurchase', {
  store: optionalName,
  purchasedAt: plainDate,
  source: fc.constantFrom('receipt', 'screenshot', 'manual'),
  lines: fc.array(purchaseLine, { minLength: 1, maxLength: 4 }),
});
const mealFields = { title: optionalName, eatenAt: timestamp };
const outsideMealFields = {
  ...mealFields,
  kind: fc.constantFrom('out', 'delivery'),
  paid: amount,
};

const operation = chooseWeighted(
  [3, addPurchase],
  [
    8,
    createOperation('addHomeMeal', {
      ...mealFields,
      addedLines: fc.array(addedLine, { minLength: 1, maxLength: 3 }),
    }),
  ],
  [
    6,
    createOperation('editHomeMeal', {
      ...mealFields,
      mealIndex: index,
      storedLineChoices: fc.array(
        fc.oneof(shareChoice, fc.constantFrom('keep', 'keep', 'remove')),
        { minLength: 3, maxLength: 3 },
      ),
      addedLines: fc.array(addedLine, { maxLength: 1 }),
    }),
  ],
  [3, createOperation('addOutsideMeal', outsideMealFields)],
  [
    1,
    createOperation('editOutsideMeal', {
      ...outsideMealFields,
      mealIndex: index,
    }),
  ],
  [3, createOperation('deleteMeal', { mealIndex: index })],
  [2, createCorrection({ name, price: amount })],
  [
    3,
    createCorrection({
      isRiceOnly: fc.constant(true),
      bowlsPerUnit: bowlCount,
    }),
  ],
  [2, createCorrection({ remainingChoice: shareChoice })],
  [2, createCorrection({ remainingChoice: fc.constant('zero') })],
  [
    2,
    createCorrection({
      price: amount,
      bowlsPerUnit: fc.option(bowlCount, { freq: 2 }),
      remainingChoice: fc.option(shareChoice, { freq: 2 }),
      storage: fc.constantFrom('fridge', 'freezer', 'pantry'),
    }),
  ],
  [1, createOperation('deleteIngredient', { ingredientIndex: index })],
  [
    1,
    createOperation('deletePurchase', {
      purchaseIndex: index,
      shouldDeleteUnusedIngredients: fc.boolean(),
    }),
  ],
);

/** Returns an arbitrary of one purchase followed by `minLength` to `maxLength` operations. */
export function createSequenceArbitrary(minLength, maxLength) {
  return fc.noBias(
    fc
      .tuple(
        addPurchase,
        fc.array(operation, { minLength, maxLength, size: 'max' }),
      )
      .map(([purchase, operations]) => [purchase, ...operations]),
  );
}
