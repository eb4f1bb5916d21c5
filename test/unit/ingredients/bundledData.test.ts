import aliasData from '../../../assets/data/ingredientAliases.json';
import recipes from '../../../assets/data/recipes.json';
import shelfHints from '../../../assets/data/shelfHints.json';
import {
  getIngredientName,
  matchIngredient,
  normalizeName,
} from '../../../src/ingredientMatcher';
import { STORAGE_KINDS } from '../../../src/types/entities';

const KOREAN_NAME_PATTERN = /^[가-힣 ]+$/;
const ENGLISH_NAME_PATTERN = /^[A-Z][A-Za-z -]+$/;
const SEASONING_PATTERN = /sauce|oil|vinegar|flakes|^(gochu|doen|ssam)jang/i;

const aliasEntries = Object.values(aliasData.aliases).flatMap(Object.entries);
const ingredientIds = aliasEntries.map(([id]) => id);
const nonIngredientKeywords = [aliasData.exclusions, aliasData.modifiers]
  .flatMap(groups => Object.values(groups).flat())
  .flatMap(splitKeywords);
const keywords = aliasEntries
  .flatMap(([, list]) => splitKeywords(list))
  .concat(nonIngredientKeywords)
  .map(normalizeName);
const hints = Object.entries(shelfHints).flatMap(([defaultStorage, group]) =>
  Object.entries(group).map(([id, days]) => ({ id, defaultStorage, days })),
);

/** Drops the suffix marker, and a suffix entry that repeats the display name. */
function splitKeywords(list) {
  return list
    .split(', ')
    .filter((entry, _, entries) => entry !== `-${entries[0]}`)
    .map(entry => entry.replace(/^-/, ''));
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function findUnknownIds(ids) {
  return ids.filter(id => !ingredientIds.includes(id));
}

describe('ingredientAliases.json', () => {
  it('has no duplicate id or keyword', () => {
    expect(findDuplicates(ingredientIds)).toEqual([]);
    expect(findDuplicates(keywords)).toEqual([]);
  });

  it('has only keywords of Hangul syllables and ASCII letters', () => {
    expect(keywords.filter(text => !/^[가-힣a-z]+$/.test(text))).toEqual([]);
  });

  it('names every ingredient in both languages', () => {
    for (const id of ingredientIds) {
      expect(getIngredientName(id, 'ko')).toMatch(KOREAN_NAME_PATTERN);
      expect(getIngredientName(id, 'en')).toMatch(ENGLISH_NAME_PATTERN);
    }
  });

  it('matches every alias to its own id', () => {
    const unmatchedAliases = aliasEntries.flatMap(([id, list]) =>
      splitKeywords(list).filter(alias => matchIngredient(alias) !== id),
    );
    expect(unmatchedAliases).toEqual([]);
  });

  it('matches no exclusion or modifier', () => {
    expect(nonIngredientKeywords.filter(matchIngredient)).toEqual([]);
  });

  it('groups exclusions by the kinds of the aliases', () => {
    expect(Object.keys(aliasData.aliases)).toEqual(
      expect.arrayContaining(Object.keys(aliasData.exclusions)),
    );
  });

  it('refers to known ids in parents and patterns', () => {
    expect(findUnknownIds(Object.entries(aliasData.parents).flat())).toEqual(
      [],
    );
    expect(findUnknownIds(Object.keys(aliasData.patterns))).toEqual([]);
  });

  it('has one level of parents', () => {
    const { parents } = aliasData;
    expect(Object.values(parents).filter(id => id in parents)).toEqual([]);
  });
});

describe('shelfHints.json', () => {
  it('has exactly one hint for each of at least 100 ingredients', () => {
    expect(hints.length).toBeGreaterThanOrEqual(100);
    expect(hints.map(hint => hint.id).sort()).toEqual(
      [...ingredientIds].sort(),
    );
  });

  it('has positive whole days for storage kinds that include the default', () => {
    for (const { defaultStorage, days } of hints) {
      expect(days).toHaveProperty(defaultStorage);
      for (const [storage, dayCount] of Object.entries(days)) {
        expect(STORAGE_KINDS).toContain(storage);
        expect(Number.isInteger(dayCount)).toBe(true);
        expect(dayCount).toBeGreaterThan(0);
      }
    }
  });

  it('gives raw meat at most 3 days in the fridge and none in the pantry', () => {
    const { animal, cut } = aliasData.aliases;
    const unsafeHints = hints
      .filter(({ id }) => id in animal || id in cut)
      .filter(({ days }) => days.fridge > 3 || 'pantry' in days);
    expect(unsafeHints).toEqual([]);
  });
});

describe('recipes.json', () => {
  const recipeList = Object.values(recipes);

  it('has at least 60 dishes with distinct names in both languages', () => {
    expect(recipeList.length).toBeGreaterThanOrEqual(60);
    expect(
      findDuplicates(recipeList.flatMap(({ name }) => [name.ko, name.en])),
    ).toEqual([]);
    for (const { name } of recipeList) {
      expect(name.ko).toMatch(KOREAN_NAME_PATTERN);
      expect(name.en).toMatch(ENGLISH_NAME_PATTERN);
    }
  });

  it('lists two or more distinct, known ingredients and no seasoning', () => {
    for (const { ingredients } of recipeList) {
      expect(ingredients.length).toBeGreaterThanOrEqual(2);
      expect(findDuplicates(ingredients)).toEqual([]);
      expect(findUnknownIds(ingredients)).toEqual([]);
      expect(ingredients.filter(id => SEASONING_PATTERN.test(id))).toEqual([]);
    }
  });
});
