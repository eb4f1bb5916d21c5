import { generateBackup } from '../../benchmarks/generators/generateBackup';

const WEEK = { dayCount: 7, purchaseCount: 3, mealCount: 20 };

export function createSmallBackup() {
  return generateBackup(1, '2026-03-03', WEEK);
}
