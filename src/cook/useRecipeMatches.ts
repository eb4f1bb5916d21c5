import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { getLanguage } from '../i18n';
import { listActiveIngredients } from '../services/ingredientQueries';
import { matchRecipes, type RecipeMatch } from './recipeMatcher';

export function useRecipeMatches(): UseQueryResult<RecipeMatch[]> {
  const { i18n } = useTranslation();
  return useDatabaseQuery(['recipeMatches'], async database => {
    const ingredients = await listActiveIngredients(database);
    return matchRecipes(
      ingredients.map(ingredient => ingredient.name),
      getLanguage(i18n.language),
    );
  });
}
