import type { SqlExecutor, SqlValue } from '../types/adapters';
import type {
  Ingredient,
  Meal,
  MealLine,
  Purchase,
  PurchaseLine,
  TableName,
} from '../types/entities';

interface RowsByTable {
  purchases: Purchase;
  purchaseLines: Omit<PurchaseLine, 'ingredientId'>;
  ingredients: Ingredient;
  meals: Meal;
  mealLines: MealLine;
}

const COLUMNS: { [Table in TableName]: (keyof RowsByTable[Table])[] } = {
  purchases: ['id', 'store', 'purchasedAt', 'source', 'total', 'createdAt'],
  purchaseLines: ['id', 'purchaseId', 'name', 'amount'],
  ingredients: [
    'id',
    'name',
    'price',
    'isRice',
    'bowlsPerUnit',
    'remainingPct',
    'remainingBowls',
    'storage',
    'addedAt',
    'status',
    'purchaseLineId',
  ],
  meals: ['id', 'kind', 'title', 'eatenAt', 'paid', 'total'],
  mealLines: [
    'id',
    'mealId',
    'ingredientId',
    'nameSnapshot',
    'pct',
    'bowls',
    'cost',
  ],
};

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export class RecordNotFoundError extends Error {
  constructor(table: TableName, id: string) {
    super(`${table} has no usable row with id=${id}`);
  }
}

export function createPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}

/** Inserts `rows` in order. A row whose id exists is updated and keeps its rowid. */
export async function upsertRows<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  rows: readonly RowsByTable[Table][],
): Promise<void> {
  const columns = COLUMNS[table];
  const tuple = `(${createPlaceholders(columns)})`;
  const assignments = columns
    .map(String)
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    const batch = rows.slice(index, index + ROWS_PER_STATEMENT);
    await executor.execute(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => tuple).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap(row => columns.map(column => row[column] as SqlValue)),
    );
  }
}

/** Runs a query that returns every column of `ingredients`, and converts `isRice`. */
export async function queryIngredients<Row extends Ingredient = Ingredient>(
  executor: SqlExecutor,
  sql: string,
  params?: readonly SqlValue[],
): Promise<Row[]> {
  const rows = await executor.execute<Row>(sql, params);
  return rows.map(row => ({ ...row, isRice: Boolean(row.isRice) }));
}

/** Returns the lines of one purchase, or of all, each with its derived `ingredientId`. */
export function queryPurchaseLines(
  executor: SqlExecutor,
  purchaseId?: string,
): Promise<PurchaseLine[]> {
  return executor.execute(
    `SELECT purchaseLines.*, ingredients.id AS ingredientId
     FROM purchaseLines
     LEFT JOIN ingredients ON ingredients.purchaseLineId = purchaseLines.id
     ${purchaseId === undefined ? '' : 'WHERE purchaseId = ?'}
     ORDER BY purchaseLines.rowid`,
    purchaseId === undefined ? [] : [purchaseId],
  );
}
