import fc from 'fast-check';
import recipes from '../../../assets/data/recipes.json';
import { matchRecipes } from '../../../src/cook/recipeMatcher';

function findRecipe(recipeId, fridgeNames, language = 'en') {
  return matchRecipes(fridgeNames, language).find(({ id }) => id === recipeId);
}

function listAvailableNames(fridgeName) {
  const names = matchRecipes([fridgeName], 'ko')
    .flatMap(recipe => recipe.ingredients)
    .filter(ingredient => ingredient.isAvailable)
    .map(ingredient => ingredient.name);
  return [...new Set(names)].sort();
}

describe('matchRecipes', () => {
  it('marks the one missing ingredient of a dish', () => {
    expect(findRecipe('kimchiStew', ['포기김치 1kg', 'pork', '목살'])).toEqual({
      id: 'kimchiStew',
      name: 'Kimchi stew',
      missingCount: 1,
      ingredients: [
        {
          id: 'kimchi',
          name: 'Kimchi',
          isAvailable: true,
          fridgeName: '포기김치 1kg',
        },
        { id: 'pork', name: 'Pork', isAvailable: true, fridgeName: 'pork' },
        { id: 'tofu', name: 'Tofu', isAvailable: false, fridgeName: null },
      ],
    });
  });

  it('names the dish and its ingredients in Korean', () => {
    const recipe = findRecipe('kimchiStew', [], 'ko');
    expect(recipe.name).toBe('김치찌개');
    expect(recipe.ingredients.map(({ name }) => name)).toEqual([
      '김치',
      '돼지고기',
      '두부',
    ]);
  });

  it.each([
    ['특란 30구', ['계란']],
    ['달걀', ['계란']],
    ['국내산 삼겹살 구이용', ['돼지고기', '삼겹살']],
    ['돼지고기', ['돼지고기']],
    ['고기', []],
    ['양파', ['양파']],
    ['무염버터', []],
    ['풀무원 두부', ['두부']],
    ['김치', ['김치']],
    ['김', ['김']],
    ['고추장', []],
    ['새우깡', []],
    ['eggplant', ['가지']],
  ])('counts %s as exactly %j', (fridgeName, expectedNames) => {
    expect(listAvailableNames(fridgeName)).toEqual(expectedNames);
  });

  describe.each(['ko', 'en'])('with language=%s', language => {
    const emptyFridgeMatches = matchRecipes([], language);

    it('completes every dish from the ingredient names that it shows', () => {
      for (const { id, ingredients, missingCount } of emptyFridgeMatches) {
        const names = ingredients.map(({ name }) => name);
        expect(missingCount).toBe(names.length);
        expect(findRecipe(id, names, language).missingCount).toBe(0);
      }
    });

    it('returns every dish, sorted by missingCount and then name', () => {
      const names = emptyFridgeMatches.flatMap(({ ingredients }) =>
        ingredients.map(({ name }) => name),
      );
      fc.assert(
        fc.property(fc.array(fc.constantFrom(...names)), fridgeNames => {
          const sortKeys = matchRecipes(fridgeNames, language).map(
            recipe => `${recipe.missingCount} ${recipe.name.toLowerCase()}`,
          );
          expect(sortKeys).toHaveLength(Object.keys(recipes).length);
          expect(sortKeys).toEqual([...sortKeys].sort());
        }),
        { seed: 10, numRuns: 50 },
      );
    });
  });
});
