import {
  getChartMaximum,
  summarizeMonth,
} from '../../../src/compare/monthlySummary';
import {
  applyRemainingShare,
  convertRemainingShare,
  getAvailableShare,
} from '../../../src/fridge/ingredientShares';
import { BOWL_STEP, MAX_AMOUNT, PCT_STEP } from '../../../src/limits';
import {
  calculateLineCost,
  calculateMealTotal,
  repriceLines,
} from '../../../src/meals/mealCost';
import { MEAL_KINDS } from '../../../src/types/entities';
import { createRandom } from '../../benchmarks/generators/random';
import { createSmallBackup } from './createSmallBackup';

const PRICES = [0, 1, 10, 990, 2985, 25990, 32900, 9999999, MAX_AMOUNT];
const BOWLS_PER_UNIT = [null, 10, 12.5, 33, 100, 10000];
const STEP_COUNT = 20;
const SUMMARY_COUNT = 40;

function recordLineCosts(recordCase) {
  for (const price of PRICES) {
    for (const bowlsPerUnit of BOWLS_PER_UNIT) {
      const pricing = { price, bowlsPerUnit };
      const step = bowlsPerUnit === null ? PCT_STEP : BOWL_STEP;
      const lines = Array.from({ length: STEP_COUNT }, (_, index) => ({
        cost: calculateLineCost(pricing, (index + 1) * step),
      }));
      recordCase(pricing, { lines, total: calculateMealTotal(lines) });
    }
  }
}

function recordShares(recordCase) {
  const { ingredients, mealLines } = createSmallBackup();
  for (const ingredient of ingredients) {
    recordCase(ingredient.name, {
      availableShare: getAvailableShare(ingredient, 15),
      usedUp: applyRemainingShare(ingredient, 0),
      convertedShares: BOWLS_PER_UNIT.map(bowlsPerUnit =>
        convertRemainingShare(ingredient, bowlsPerUnit),
      ),
      repricedLines: repriceLines(
        mealLines.filter(line => line.ingredientId === ingredient.id),
        { ...ingredient, price: 25990 },
      ),
    });
  }
}

function recordMonthlySummaries(recordCase) {
  for (let seed = 0; seed < SUMMARY_COUNT; seed++) {
    const random = createRandom(seed);
    const aggregates = MEAL_KINDS.map(kind => ({
      month: random.pickItem(['2026-02', '2026-03', '2026-03']),
      kind,
      count: random.pickInteger(1, 90),
      total: random.pickInteger(0, random.pickItem([900000, 9e9])),
    }));
    const summary = summarizeMonth('2026-03', aggregates);
    recordCase({ seed }, { summary, maximum: getChartMaximum([summary]) });
  }
}

export function recordCostCases(recordCase) {
  recordLineCosts(recordCase);
  recordShares(recordCase);
  recordMonthlySummaries(recordCase);
}
