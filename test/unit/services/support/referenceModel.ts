// An independent statement of the costing rules, which imports nothing from src/.
// A quantity is a BigInt count of steps: 5% of an ingredient, or half a bowl.
// The model stores no cost, total or status; referenceTables.ts derives them.

const PCT_STEP_COUNT = 20n;

export function convertToShare(stepCount, isRice) {
  return isRice ? Number(stepCount) / 2 : Number(stepCount) * 5;
}

/** Returns null when `share` is not a whole number of steps. */
function convertToSteps(share, isRice) {
  const stepCount = isRice ? share * 2 : share / 5;
  return Number.isInteger(stepCount) ? BigInt(stepCount) : null;
}

function getCapacity(bowlsPerUnit) {
  return bowlsPerUnit === null
    ? PCT_STEP_COUNT
    : convertToSteps(bowlsPerUnit, true);
}

const getMinimum = (left, right) => (left < right ? left : right);
const isValidAmount = amount =>
  Number.isInteger(amount) && amount >= 0 && amount <= 10_000_000;
const isValidName = name => name.trim() !== '' && [...name].length <= 40;
const isValidCapacity = capacity => capacity > 0n && capacity <= 20_000n;

/**
 * Each write method takes the arguments of the service with its name. It returns
 * `{refusals}`, every cause for which the service may reject, or `{commit}`,
 * which applies the write and takes the service's result for the generated ids.
 */
export class ReferenceModel {
  purchases = new Map();
  ingredients = new Map();
  meals = new Map();

  /** `recordPath` receives the name of each noteworthy branch that a write takes. */
  constructor(recordPath = () => {}) {
    this.recordPath = recordPath;
  }

  getOwnSteps(mealId, ingredientId) {
    return this.meals.get(mealId)?.lines.get(ingredientId) ?? 0n;
  }

  getAvailableSteps(mealId, ingredientId) {
    const { isDeleted, remaining, capacity } =
      this.ingredients.get(ingredientId);
    const ownSteps = this.getOwnSteps(mealId, ingredientId);
    return isDeleted ? ownSteps : getMinimum(capacity, remaining + ownSteps);
  }

  countEatenSteps(ingredientId) {
    return [...this.meals.keys()].reduce(
      (sum, mealId) => sum + this.getOwnSteps(mealId, ingredientId),
      0n,
    );
  }

  /** A negative `stepCount` consumes the ingredient. */
  returnSteps(ingredientId, stepCount) {
    const ingredient = this.ingredients.get(ingredientId);
    if (stepCount === 0n) {
      this.recordPath('share unchanged');
      return;
    }
    if (ingredient.isDeleted) {
      this.recordPath('share of a deleted ingredient lowered');
      return;
    }
    const remaining = ingredient.remaining + stepCount;
    if (remaining > ingredient.capacity) {
      this.recordPath('returned share capped');
    } else if (remaining === 0n) {
      this.recordPath('used up by a meal');
    } else if (ingredient.remaining === 0n) {
      this.recordPath('reactivated by a meal');
    }
    ingredient.remaining = getMinimum(remaining, ingredient.capacity);
  }

  savePurchase({ lines, ...fields }) {
    const isValid =
      lines.length > 0 &&
      lines.every(
        line =>
          isValidName(line.name) &&
          isValidAmount(line.amount) &&
          isValidCapacity(getCapacity(line.bowlsPerUnit)),
      );
    const commit = ({ purchaseId, ingredientIds }) => {
      const unassignedIds = [...ingredientIds];
      const storedLines = lines.map(
        ({ name, amount, isFood, bowlsPerUnit }) => {
          const line = { id: null, name, price: BigInt(amount) };
          if (isFood) {
            // The line and its ingredient are one object, so they cannot disagree.
            const capacity = getCapacity(bowlsPerUnit);
            Object.assign(line, {
              id: unassignedIds.shift(),
              isRice: bowlsPerUnit !== null,
              capacity,
              remaining: capacity,
              isDeleted: false,
            });
            this.ingredients.set(line.id, line);
          }
          return line;
        },
      );
      this.purchases.set(purchaseId, { ...fields, lines: storedLines });
    };
    return isValid ? { commit } : { refusals: ['invalid'] };
  }

  deletePurchase(purchaseId, { shouldDeleteUnusedIngredients }) {
    const commit = () => {
      for (const line of this.purchases.get(purchaseId)?.lines ?? []) {
        if (shouldDeleteUnusedIngredients && line.id !== null) {
          const isUnused = this.countEatenSteps(line.id) === 0n;
          line.isDeleted ||= isUnused;
          this.recordPath(
            isUnused ? 'unused ingredient deleted' : 'used ingredient kept',
          );
        }
      }
      this.purchases.delete(purchaseId);
    };
    return { commit };
  }

  findLineRefusals(mealId, { ingredientId, share }) {
    if (!this.ingredients.has(ingredientId)) {
      return ['notFound'];
    }
    const { isRice } = this.ingredients.get(ingredientId);
    const availableShare = convertToShare(
      this.getAvailableSteps(mealId, ingredientId),
      isRice,
    );
    return [
      !(convertToSteps(share, isRice) > 0n) && 'invalid',
      share > availableShare && `shareExceeded ${availableShare}`,
    ];
  }

  saveHomeMeal({ lines, ...fields }, mealId) {
    const storedMeal = this.meals.get(mealId);
    const ingredientIds = new Set(lines.map(line => line.ingredientId));
    const refusals = [
      (lines.length === 0 || ingredientIds.size < lines.length) && 'invalid',
      mealId !== undefined && storedMeal?.kind !== 'home' && 'notFound',
      ...lines.flatMap(line => this.findLineRefusals(mealId, line)),
    ].filter(Boolean);
    const commit = savedId => {
      const stepsById = new Map(
        lines.map(({ ingredientId, share }) => [
          ingredientId,
          convertToSteps(share, this.ingredients.get(ingredientId).isRice),
        ]),
      );
      const storedIds = storedMeal?.lines.keys() ?? [];
      for (const id of new Set([...ingredientIds, ...storedIds])) {
        this.returnSteps(
          id,
          this.getOwnSteps(mealId, id) - (stepsById.get(id) ?? 0n),
        );
      }
      this.recordPath(storedMeal ? 'home meal edited' : 'home meal created');
      this.meals.set(mealId ?? savedId, {
        ...fields,
        kind: 'home',
        paid: null,
        lines: stepsById,
      });
    };
    return refusals.length > 0 ? { refusals } : { commit };
  }

  saveOutsideMeal(payload, mealId) {
    const storedKind = this.meals.get(mealId)?.kind;
    const refusals = [
      !isValidAmount(payload.paid) && 'invalid',
      mealId !== undefined &&
        !['out', 'delivery'].includes(storedKind) &&
        'notFound',
    ].filter(Boolean);
    const commit = savedId => {
      this.recordPath(
        storedKind ? 'outside meal edited' : 'outside meal created',
      );
      this.meals.set(mealId ?? savedId, { ...payload, lines: new Map() });
    };
    return refusals.length > 0 ? { refusals } : { commit };
  }

  deleteMeal(mealId) {
    const commit = () => {
      for (const [id, stepCount] of this.meals.get(mealId)?.lines ?? []) {
        this.returnSteps(id, stepCount);
      }
      this.meals.delete(mealId);
    };
    return { commit };
  }

  deriveRemainingSteps(ingredient, isRice, capacity) {
    if (isRice !== ingredient.isRice) {
      this.recordPath('rice toggled');
      // The same fraction of the purchase, rounded up to a step.
      return (
        (ingredient.remaining * capacity + ingredient.capacity - 1n) /
        ingredient.capacity
      );
    }
    const remaining = ingredient.remaining + capacity - ingredient.capacity;
    if (remaining < 0n) {
      this.recordPath('remaining bowls clamped to 0');
      return 0n;
    }
    return remaining;
  }

  updateIngredient(
    ingredientId,
    { name, price, bowlsPerUnit, remainingShare },
  ) {
    const ingredient = this.ingredients.get(ingredientId);
    const isRice = bowlsPerUnit !== null;
    const capacity = getCapacity(bowlsPerUnit);
    const requestedSteps = convertToSteps(remainingShare ?? 0, isRice);
    if (
      !isValidName(name) ||
      !isValidAmount(price) ||
      !isValidCapacity(capacity) ||
      requestedSteps === null ||
      requestedSteps < 0n ||
      requestedSteps > capacity
    ) {
      return { refusals: ['invalid'] };
    }
    if (!ingredient || ingredient.isDeleted) {
      return { refusals: ['notFound'] };
    }
    const eatenSteps = this.countEatenSteps(ingredientId);
    const isCapacityChanged = capacity !== ingredient.capacity;
    if (
      (eatenSteps > 0n && isRice !== ingredient.isRice) ||
      (isCapacityChanged && capacity < eatenSteps)
    ) {
      return { refusals: ['inUse'] };
    }
    const commit = () => {
      const remaining =
        remainingShare === null
          ? this.deriveRemainingSteps(ingredient, isRice, capacity)
          : requestedSteps;
      [
        eatenSteps > 0n &&
          BigInt(price) !== ingredient.price &&
          'price corrected after a meal',
        eatenSteps > 0n && isCapacityChanged && 'bowls corrected after a meal',
        ingredient.remaining > 0n && remainingShare === 0 && 'marked used up',
        ingredient.remaining === 0n &&
          remaining > 0n &&
          'reactivated by an edit',
      ]
        .filter(Boolean)
        .forEach(path => this.recordPath(path));
      Object.assign(ingredient, {
        name,
        price: BigInt(price),
        isRice,
        capacity,
        remaining,
      });
    };
    return { commit };
  }

  deleteIngredient(ingredientId) {
    const commit = () => {
      if (this.ingredients.has(ingredientId)) {
        this.ingredients.get(ingredientId).isDeleted = true;
      }
    };
    return { commit };
  }
}
