// Derives the expected rows and figures from a ReferenceModel, in BigInt.
import { convertToShare } from './referenceModel';

const sumValues = values => values.reduce((sum, value) => sum + value, 0n);

/** Returns price × stepCount / capacity, rounded half up. */
function calculateCost({ price, capacity }, stepCount) {
  return (2n * price * stepCount + capacity) / (2n * capacity);
}

function calculateMealTotal(model, { kind, paid, lines }) {
  return kind === 'home'
    ? sumValues(
        [...lines].map(([id, stepCount]) =>
          calculateCost(model.ingredients.get(id), stepCount),
        ),
      )
    : BigInt(paid);
}

function calculatePurchaseTotal({ lines }) {
  return sumValues(lines.map(line => line.price));
}

function deriveIngredient({
  id,
  name,
  price,
  isRice,
  capacity,
  remaining,
  isDeleted,
}) {
  const remainingShare = convertToShare(remaining, isRice);
  const stockStatus = remaining > 0n ? 'active' : 'usedUp';
  return {
    id,
    name,
    price: Number(price),
    isRice,
    bowlsPerUnit: isRice ? convertToShare(capacity, true) : null,
    remainingPct: isRice ? null : remainingShare,
    remainingBowls: isRice ? remainingShare : null,
    status: isDeleted ? 'deleted' : stockStatus,
  };
}

function deriveMealLine(mealId, ingredient, stepCount) {
  const share = convertToShare(stepCount, ingredient.isRice);
  return {
    mealId,
    ingredientId: ingredient.id,
    nameSnapshot: ingredient.name,
    pct: ingredient.isRice ? null : share,
    bowls: ingredient.isRice ? share : null,
    cost: Number(calculateCost(ingredient, stepCount)),
  };
}

/** Returns each table with the columns that the model determines. */
export function deriveTables(model) {
  const purchases = [...model.purchases];
  const meals = [...model.meals];
  return {
    purchases: purchases.map(([id, { lines, ...fields }]) => ({
      id,
      ...fields,
      total: Number(calculatePurchaseTotal({ lines })),
    })),
    purchaseLines: purchases.flatMap(([purchaseId, { lines }]) =>
      lines.map(({ id, name, price }) => ({
        purchaseId,
        name,
        amount: Number(price),
        ingredientId: id,
      })),
    ),
    ingredients: [...model.ingredients.values()].map(deriveIngredient),
    meals: meals.map(([id, meal]) => ({
      id,
      kind: meal.kind,
      title: meal.title,
      eatenAt: meal.eatenAt,
      paid: meal.paid,
      total: Number(calculateMealTotal(model, meal)),
    })),
    mealLines: meals.flatMap(([mealId, { lines }]) =>
      [...lines].map(([id, stepCount]) =>
        deriveMealLine(mealId, model.ingredients.get(id), stepCount),
      ),
    ),
  };
}

function listMonthMeals(model, month) {
  return [...model.meals.values()].filter(meal =>
    meal.eatenAt.startsWith(month),
  );
}

function deriveMonthlySummary(model, month) {
  const summarizeKinds = (...kinds) => {
    const meals = listMonthMeals(model, month).filter(meal =>
      kinds.includes(meal.kind),
    );
    const total = sumValues(meals.map(meal => calculateMealTotal(model, meal)));
    return {
      count: meals.length,
      total: Number(total),
      average: meals.length > 0 ? Number(total / BigInt(meals.length)) : null,
    };
  };
  const home = summarizeKinds('home');
  const outside = summarizeKinds('out', 'delivery');
  return {
    month,
    home,
    outside,
    out: summarizeKinds('out'),
    delivery: summarizeKinds('delivery'),
    saving:
      home.count > 0 && outside.count > 0
        ? outside.average - home.average
        : null,
  };
}

export function deriveComparison(model, month, trendMonths) {
  const purchases = [...model.purchases.values()].filter(purchase =>
    purchase.purchasedAt.startsWith(month),
  );
  return {
    ...deriveMonthlySummary(model, month),
    purchaseCount: purchases.length,
    groceryTotal: Number(sumValues(purchases.map(calculatePurchaseTotal))),
    unpricedMealCount: listMonthMeals(model, month).filter(({ lines }) =>
      [...lines.keys()].some(id => model.ingredients.get(id).price === 0n),
    ).length,
    trend: trendMonths.map(trendMonth =>
      deriveMonthlySummary(model, trendMonth),
    ),
  };
}
