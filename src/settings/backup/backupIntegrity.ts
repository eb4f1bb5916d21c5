import { groupBy, indexById, sumAmounts } from '../../collections';
import { TABLE_NAMES, type TableName } from '../../types/entities';
import {
  getFullShare,
  getLineShare,
  getRemainingShare,
} from '../../fridge/ingredientShares';
import { calculateMealTotal } from '../../meals/mealCost';
import { BackupError, type Backup, type BackupErrorCode } from './backupFormat';

type FieldAssertion = (
  isValid: boolean,
  code: BackupErrorCode,
  field: string,
) => void;

function checkRows<Name extends TableName>(
  backup: Backup,
  table: Name,
  checkRow: (row: Backup[Name][number], assertField: FieldAssertion) => void,
): void {
  backup[table].forEach((row, index) =>
    checkRow(row, (isValid, code, field) => {
      if (!isValid) {
        throw new BackupError(code, `${table}[${index}].${field}`);
      }
    }),
  );
}

function assertUniqueIds(backup: Backup, table: TableName): void {
  const ids = new Set<string>();
  checkRows(backup, table, ({ id }, assertField) => {
    assertField(!ids.has(id), 'duplicateId', 'id');
    ids.add(id);
  });
}

function assertValidReferences(backup: Backup): void {
  const purchases = indexById(backup.purchases);
  const purchaseLines = indexById(backup.purchaseLines);
  const ingredients = indexById(backup.ingredients);
  const meals = indexById(backup.meals);
  checkRows(
    backup,
    'purchaseLines',
    ({ id, purchaseId, ingredientId }, assertField) => {
      assertField(purchases.has(purchaseId), 'danglingReference', 'purchaseId');
      assertField(
        ingredientId === null ||
          ingredients.get(ingredientId)?.purchaseLineId === id,
        'danglingReference',
        'ingredientId',
      );
    },
  );
  checkRows(backup, 'ingredients', ({ id, purchaseLineId }, assertField) =>
    assertField(
      purchaseLineId === null ||
        purchaseLines.get(purchaseLineId)?.ingredientId === id,
      'danglingReference',
      'purchaseLineId',
    ),
  );
  const lineKeys = new Set<string>();
  checkRows(backup, 'mealLines', (line, assertField) => {
    const ingredient = ingredients.get(line.ingredientId);
    const lineKey = `${line.mealId} ${line.ingredientId}`;
    assertField(
      meals.get(line.mealId)?.kind === 'home',
      'danglingReference',
      'mealId',
    );
    assertField(ingredient !== undefined, 'danglingReference', 'ingredientId');
    assertField(!lineKeys.has(lineKey), 'duplicateId', 'ingredientId');
    assertField(
      ingredient?.isRice === (line.pct === null),
      'invalidValue',
      'pct',
    );
    assertField(
      ingredient?.isRice === (line.bowls !== null) &&
        getLineShare(line) <= getFullShare(ingredient),
      'invalidValue',
      'bowls',
    );
    lineKeys.add(lineKey);
  });
}

function assertValidShares(backup: Backup): void {
  checkRows(backup, 'ingredients', (ingredient, assertField) => {
    const { isRice, status } = ingredient;
    const remainingShare = getRemainingShare(ingredient);
    assertField(
      isRice === (ingredient.bowlsPerUnit !== null),
      'invalidValue',
      'bowlsPerUnit',
    );
    assertField(
      isRice === (ingredient.remainingPct === null),
      'invalidValue',
      'remainingPct',
    );
    assertField(
      isRice === (ingredient.remainingBowls !== null) &&
        remainingShare <= getFullShare(ingredient),
      'invalidValue',
      'remainingBowls',
    );
    assertField(
      status === 'deleted' ||
        status === (remainingShare > 0 ? 'active' : 'usedUp'),
      'invalidValue',
      'status',
    );
  });
}

function assertValidTotals(backup: Backup): void {
  const linesByPurchase = groupBy(
    backup.purchaseLines,
    line => line.purchaseId,
  );
  const linesByMeal = groupBy(backup.mealLines, line => line.mealId);
  checkRows(backup, 'purchases', ({ id, total }, assertField) => {
    const lines = linesByPurchase.get(id);
    assertField(
      lines !== undefined && total === sumAmounts(lines),
      'wrongTotal',
      'total',
    );
  });
  checkRows(backup, 'meals', ({ id, kind, paid, total }, assertField) => {
    const lines = linesByMeal.get(id);
    assertField((kind === 'home') === (paid === null), 'invalidValue', 'paid');
    assertField(
      total === (lines ? calculateMealTotal(lines) : paid),
      'wrongTotal',
      'total',
    );
  });
}

/** Throws `BackupError` for the first record that contradicts itself or another. */
export function assertBackupIntegrity(backup: Backup): void {
  TABLE_NAMES.forEach(table => assertUniqueIds(backup, table));
  assertValidShares(backup);
  assertValidReferences(backup);
  assertValidTotals(backup);
}
