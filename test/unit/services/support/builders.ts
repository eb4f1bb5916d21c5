import { getComparison } from '../../../../src/services/compareService';
import { getIngredients } from '../../../../src/services/ingredientQueries';
import { updateIngredient } from '../../../../src/services/ingredientService';
import { getMealDetail } from '../../../../src/services/mealQueries';
import {
  saveHomeMeal,
  saveOutsideMeal,
} from '../../../../src/services/mealService';
import { savePurchase } from '../../../../src/services/purchaseService';

export const MONTH = '2026-03';
export const PURCHASED_AT = '2026-03-10';
export const EATEN_AT = '2026-03-10T19:00:00+09:00';

export function buildTimestamp(day, time = '19:00') {
  return `${MONTH}-${String(day).padStart(2, '0')}T${time}:00+09:00`;
}

export function buildLine(name, amount, overrides = {}) {
  return { name, amount, isFood: true, bowlsPerUnit: null, ...overrides };
}

export function buildPurchase(lines, overrides = {}) {
  return {
    store: null,
    purchasedAt: PURCHASED_AT,
    source: 'manual',
    lines,
    ...overrides,
  };
}

/** `shares` maps an ingredient id to its percentage or bowl count. */
function buildHomeMeal(shares, overrides = {}) {
  const lines = Object.entries(shares).map(([ingredientId, share]) => ({
    ingredientId,
    share,
  }));
  return { title: null, eatenAt: EATEN_AT, lines, ...overrides };
}

export function buildOutsideMeal(paid, overrides = {}) {
  return { kind: 'out', title: null, eatenAt: EATEN_AT, paid, ...overrides };
}

export function addPurchase(database, lines, overrides = {}) {
  return savePurchase(database, buildPurchase(lines, overrides));
}

/** Saves a purchase of one line and returns the id of its ingredient. */
export async function addIngredient(
  database,
  name,
  price,
  { bowlsPerUnit = null, ...overrides } = {},
) {
  const lines = [buildLine(name, price, { bowlsPerUnit })];
  return (await addPurchase(database, lines, overrides)).ingredientIds[0];
}

export function addRice(database, price, bowlsPerUnit) {
  return addIngredient(database, '쌀', price, { bowlsPerUnit });
}

export function addHomeMeal(database, shares, overrides = {}) {
  return saveHomeMeal(database, buildHomeMeal(shares, overrides));
}

export function editHomeMeal(database, mealId, shares, overrides = {}) {
  return saveHomeMeal(database, buildHomeMeal(shares, overrides), mealId);
}

export function addOutsideMeal(database, paid, overrides = {}) {
  return saveOutsideMeal(database, buildOutsideMeal(paid, overrides));
}

export async function getIngredient(database, ingredientId) {
  return (await getIngredients(database, [ingredientId]))[0];
}

/** Saves `changes` over the stored fields, as the ingredient form does. */
export async function editIngredient(database, ingredientId, changes) {
  const { name, price, bowlsPerUnit, storage } = await getIngredient(
    database,
    ingredientId,
  );
  await updateIngredient(database, ingredientId, {
    name,
    price,
    bowlsPerUnit,
    storage,
    remainingShare: null,
    ...changes,
  });
}

export function markUsedUp(database, ingredientId) {
  return editIngredient(database, ingredientId, { remainingShare: 0 });
}

/** Returns `[remaining share, status]`. */
export async function getStock(database, ingredientId) {
  const ingredient = await getIngredient(database, ingredientId);
  return [
    ingredient.remainingPct ?? ingredient.remainingBowls,
    ingredient.status,
  ];
}

export async function getMealTotal(database, mealId) {
  return (await getMealDetail(database, mealId)).total;
}

export async function getGroceryTotal(database) {
  return (await getComparison(database, MONTH)).groceryTotal;
}

/** Follows `nextOffset` from 0 and returns the items of each page. */
export async function readAllPages(readPage) {
  const pages = [];
  let offset = 0;
  while (offset !== null) {
    const page = await readPage(offset);
    pages.push(page.items);
    offset = page.nextOffset;
  }
  return pages;
}

export function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}
