/** A calendar date, `YYYY-MM-DD`. */
export type PlainDate = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** A local time with its UTC offset, `YYYY-MM-DDTHH:mm:ss+09:00`. */
export type Timestamp = string;

export const PURCHASE_SOURCES = ['receipt', 'screenshot', 'manual'] as const;
export const STORAGE_KINDS = ['fridge', 'freezer', 'pantry'] as const;
export const INGREDIENT_STATUSES = ['active', 'usedUp', 'deleted'] as const;
export const OUTSIDE_MEAL_KINDS = ['out', 'delivery'] as const;
export const MEAL_KINDS = ['home', ...OUTSIDE_MEAL_KINDS] as const;
/** Each table follows the tables that it refers to. */
export const TABLE_NAMES = [
  'purchases',
  'purchaseLines',
  'ingredients',
  'meals',
  'mealLines',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];
export type PurchaseSource = (typeof PURCHASE_SOURCES)[number];
export type StorageKind = (typeof STORAGE_KINDS)[number];
export type IngredientStatus = (typeof INGREDIENT_STATUSES)[number];
export type OutsideMealKind = (typeof OUTSIDE_MEAL_KINDS)[number];
export type MealKind = (typeof MEAL_KINDS)[number];
export type Language = 'ko' | 'en';

// Every amount is an integer in won. An absent value is null.

export interface Purchase {
  id: string;
  store: string | null;
  purchasedAt: PlainDate;
  source: PurchaseSource;
  total: number;
  createdAt: Timestamp;
}

export interface PurchaseLine {
  id: string;
  purchaseId: string;
  name: string;
  amount: number;
  /** Derived from `Ingredient.purchaseLineId`; not a column. */
  ingredientId: string | null;
}

export interface Ingredient {
  id: string;
  name: string;
  price: number;
  isRice: boolean;
  /** Rice only. */
  bowlsPerUnit: number | null;
  /** Null for rice. */
  remainingPct: number | null;
  /** Rice only. */
  remainingBowls: number | null;
  storage: StorageKind;
  addedAt: Timestamp;
  status: IngredientStatus;
  purchaseLineId: string | null;
}

export interface Meal {
  id: string;
  kind: MealKind;
  title: string | null;
  eatenAt: Timestamp;
  /** Null for a home meal. */
  paid: number | null;
  total: number;
}

export interface MealLine {
  id: string;
  mealId: string;
  ingredientId: string;
  nameSnapshot: string;
  /** Null for rice. */
  pct: number | null;
  /** Rice only. */
  bowls: number | null;
  cost: number;
}

export interface Settings {
  riceBowlsPerKg: number;
  remindersOn: boolean;
}
