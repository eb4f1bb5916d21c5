import recipes from '../../assets/data/recipes.json';
import {
  getIngredientName,
  getParentId,
  matchIngredient,
} from '../ingredientMatcher';
import type { Language } from '../types/entities';

export interface RecipeIngredient {
  id: string;
  name: string;
  isAvailable: boolean;
  /** The first fridge name that satisfies the ingredient; null if it is missing. */
  fridgeName: string | null;
}

export interface RecipeMatch {
  id: string;
  name: string;
  ingredients: RecipeIngredient[];
  missingCount: number;
}

function indexFridgeNames(fridgeNames: readonly string[]): Map<string, string> {
  const fridgeNameById = new Map<string, string>();
  for (const fridgeName of fridgeNames) {
    let id = matchIngredient(fridgeName);
    while (id !== null && !fridgeNameById.has(id)) {
      fridgeNameById.set(id, fridgeName);
      id = getParentId(id);
    }
  }
  return fridgeNameById;
}

/** Compares by code unit, which is dictionary order for Hangul syllables and lowercase ASCII. */
function compareNames(left: string, right: string): number {
  const leftKey = left.toLowerCase();
  const rightKey = right.toLowerCase();
  return Number(leftKey > rightKey) - Number(leftKey < rightKey);
}

/** Returns every bundled recipe, named in `language`, sorted by missingCount and then name. */
export function matchRecipes(
  fridgeNames: readonly string[],
  language: Language,
): RecipeMatch[] {
  const fridgeNameById = indexFridgeNames(fridgeNames);
  return Object.entries(recipes)
    .map(([recipeId, recipe]): RecipeMatch => {
      const ingredients = recipe.ingredients.map(id => ({
        id,
        name: getIngredientName(id, language),
        isAvailable: fridgeNameById.has(id),
        fridgeName: fridgeNameById.get(id) ?? null,
      }));
      return {
        id: recipeId,
        name: recipe.name[language],
        ingredients,
        missingCount: ingredients.filter(item => !item.isAvailable).length,
      };
    })
    .sort(
      (left, right) =>
        left.missingCount - right.missingCount ||
        compareNames(left.name, right.name),
    );
}
