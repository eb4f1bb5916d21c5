import Joi from 'joi';
import { RecordNotFoundError } from '../../../../src/database/tables';
import * as ingredientService from '../../../../src/services/ingredientService';
import * as mealService from '../../../../src/services/mealService';
import * as purchaseService from '../../../../src/services/purchaseService';
import { convertToShare } from './referenceModel';

const SERVICES = { ...ingredientService, ...mealService, ...purchaseService };
const MISSING_ID = 'missing';

/** Selects among the records that satisfy `isPreferred`, or among all when none does. */
function selectId(records, index, isPreferred = () => true) {
  const allIds = [...records.keys()];
  const preferredIds = allIds.filter(id => isPreferred(records.get(id)));
  const ids = preferredIds.length > 0 ? preferredIds : allIds;
  return ids[index % ids.length] ?? MISSING_ID;
}

function resolveShare(choice, limitSteps, isRice) {
  const limit = Number(limitSteps);
  const stepCounts = {
    limit,
    aboveLimit: limit + 1,
    zero: 0,
    negative: -1,
    betweenSteps: 0.5,
  };
  return convertToShare(
    stepCounts[choice] ?? 1 + (choice % Math.max(limit, 1)),
    isRice,
  );
}

function resolveLine(model, mealId, ingredientId, choice) {
  if (ingredientId === MISSING_ID) {
    return { ingredientId, share: 5 };
  }
  const { isRice } = model.ingredients.get(ingredientId);
  const share =
    choice === 'keep'
      ? convertToShare(model.getOwnSteps(mealId, ingredientId), isRice)
      : resolveShare(
          choice,
          model.getAvailableSteps(mealId, ingredientId),
          isRice,
        );
  return { ingredientId, share };
}

function resolveHomeMeal(
  model,
  { addedLines, storedLineChoices, ...fields },
  mealId,
) {
  const storedIds = [...(model.meals.get(mealId)?.lines.keys() ?? [])];
  const choicesById = new Map([
    ...storedIds.map((id, index) => [id, storedLineChoices[index] ?? 'keep']),
    ...addedLines.map(({ ingredientIndex, isActiveOnly, shareChoice }) => [
      selectId(
        model.ingredients,
        ingredientIndex,
        ({ isDeleted, remaining }) =>
          !isActiveOnly || (!isDeleted && remaining > 0n),
      ),
      shareChoice,
    ]),
  ]);
  const lines = [...choicesById]
    .filter(([, choice]) => choice !== 'remove')
    .map(([id, choice]) => resolveLine(model, mealId, id, choice));
  return ['saveHomeMeal', { ...fields, lines }, mealId];
}

function resolveCorrection(
  model,
  { ingredientIndex, isRiceOnly, remainingChoice = null, ...changes },
) {
  const id = selectId(
    model.ingredients,
    ingredientIndex,
    ingredient => !isRiceOnly || ingredient.isRice,
  );
  const stored = model.ingredients.get(id) ?? { name: 'tofu', price: 0n };
  const fields = {
    name: stored.name,
    price: Number(stored.price),
    bowlsPerUnit: stored.isRice ? convertToShare(stored.capacity, true) : null,
    storage: 'fridge',
    ...changes,
  };
  const isRice = fields.bowlsPerUnit !== null;
  const remainingShare =
    remainingChoice === null
      ? null
      : resolveShare(
          remainingChoice,
          isRice ? fields.bowlsPerUnit * 2 : 20,
          isRice,
        );
  return ['updateIngredient', id, { ...fields, remainingShare }];
}

/** Each resolver returns the name of a service followed by its arguments. */
const RESOLVERS = {
  addPurchase: (_, payload) => ['savePurchase', payload],
  addHomeMeal: resolveHomeMeal,
  editHomeMeal: (model, { mealIndex, ...fields }) =>
    resolveHomeMeal(
      model,
      fields,
      selectId(model.meals, mealIndex, meal => meal.kind === 'home'),
    ),
  addOutsideMeal: (_, payload) => ['saveOutsideMeal', payload],
  editOutsideMeal: (model, { mealIndex, ...payload }) => [
    'saveOutsideMeal',
    payload,
    selectId(model.meals, mealIndex),
  ],
  deleteMeal: (model, { mealIndex }) => [
    'deleteMeal',
    selectId(model.meals, mealIndex),
  ],
  correctIngredient: resolveCorrection,
  deleteIngredient: (model, { ingredientIndex }) => [
    'deleteIngredient',
    selectId(model.ingredients, ingredientIndex),
  ],
  deletePurchase: (model, { purchaseIndex, ...options }) => [
    'deletePurchase',
    selectId(model.purchases, purchaseIndex),
    options,
  ],
};

/** Rethrows any other error, such as a constraint failure that a service left to SQLite. */
function classifyRefusal(error) {
  if (error instanceof mealService.ShareExceededError) {
    return `shareExceeded ${error.availableShare}`;
  }
  if (error instanceof ingredientService.IngredientInUseError) {
    return 'inUse';
  }
  if (error instanceof RecordNotFoundError) {
    return 'notFound';
  }
  if (Joi.isError(error)) {
    return 'invalid';
  }
  throw error;
}

/** Runs an operation on `database` and `model`, and asserts that both accept it or both refuse it. */
export async function executeOperation(database, model, { type, ...fields }) {
  const [serviceName, ...args] = RESOLVERS[type](model, fields);
  const { commit, refusals } = model[serviceName](...args);
  const write = SERVICES[serviceName](database, ...args);
  if (commit) {
    commit(await write);
    return;
  }
  const refusal = await write.then(() => 'accepted', classifyRefusal);
  expect(refusals).toContain(refusal);
  model.recordPath(`${serviceName} refused: ${refusal.split(' ')[0]}`);
}
