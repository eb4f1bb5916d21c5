import {
  getParentId,
  matchIngredient,
  normalizeText,
} from '../ingredientMatcher';
import { BOWL_STEP, MAX_BOWL_COUNT } from '../limits';

export interface BowlEstimate {
  bowlCount: number;
  /** True if the name gives no usable weight, so bowlCount is FALLBACK_BOWL_COUNT. */
  isFallback: boolean;
  /** The number of instant rice portions; null for any other product. */
  suggestedBowlCount: number | null;
}

interface PackageSize {
  /** The weight of one pack; null if the name has none. */
  grams: number | null;
  packCount: number;
}

const FALLBACK_BOWL_COUNT = 10;
const RICE_ID = 'rice';
const INSTANT_RICE_ID = 'instantRice';
const GRAMS_PER_KG = 1000;
const MAX_PORTION_GRAMS = 350;

const THOUSANDS_SEPARATOR_PATTERN = /(\d),(?=\d{3}(?!\d))/g;
const WEIGHT_PATTERN =
  /(\d+(?:[.,]\d+)?)\s*(?:(kgs?|킬로그램|킬로|키로)|g|그램)(?![a-wyz])/;
const COUNTER =
  '(?:개입|입|팩|(?:개|봉|포대|포)(?![가-힣])|박스|ea|packs?|pk|p|ct)(?![a-wyz])';
/** Matches `x 2`, `*24개`, `12입`, or the `2 x` of `2 x 5kg`. */
const FACTOR = `(?<![a-z])[x×*]\\s*\\d+(?:\\s*${COUNTER})?|\\d+\\s*(?:${COUNTER}|[x×*])`;
const MULTIPLIER_PATTERN = new RegExp(`(?:(?:${FACTOR})[\\s,]*)+`);

/** Returns whether review pre-ticks "is rice" for `name`. */
export function isRiceName(name: string): boolean {
  const id = matchIngredient(name);
  return id !== null && (id === RICE_ID || getParentId(id) === RICE_ID);
}

/** Returns the product of the first run of factors in `text`: 12 for `3입 x 4`. */
function parsePackCount(text: string): number | null {
  const factors = MULTIPLIER_PATTERN.exec(text)?.[0].match(/\d+/g);
  return factors?.reduce((count, factor) => count * Number(factor), 1) ?? null;
}

function parsePackageSize(name: string): PackageSize {
  const text = normalizeText(name).replace(THOUSANDS_SEPARATOR_PATTERN, '$1');
  const weight = WEIGHT_PATTERN.exec(text);
  if (!weight) {
    return { grams: null, packCount: parsePackCount(text) ?? 1 };
  }
  const [weightText, value, kgUnit] = weight;
  const prefix = text.slice(0, weight.index);
  // A multiplier after a second weight restates the first: 20kg (10kg x 2).
  const [suffix] = text
    .slice(weight.index + weightText.length)
    .split(WEIGHT_PATTERN);
  return {
    grams: Number(value.replace(',', '.')) * (kgUnit ? GRAMS_PER_KG : 1),
    packCount: parsePackCount(suffix) ?? parsePackCount(prefix) ?? 1,
  };
}

/** Rounds to a multiple of BOWL_STEP. Returns null outside (0, MAX_BOWL_COUNT]. */
function roundBowlCount(bowlCount: number): number | null {
  const rounded = Math.round(bowlCount / BOWL_STEP) * BOWL_STEP;
  return rounded > 0 && rounded <= MAX_BOWL_COUNT ? rounded : null;
}

/** An unrecognized multipack of portion-sized packs counts as instant rice too. */
function isInstantRice(name: string, size: PackageSize): boolean {
  const id = matchIngredient(name);
  if (size.grams === null) {
    return id === INSTANT_RICE_ID;
  }
  return (
    size.grams <= MAX_PORTION_GRAMS &&
    (id === INSTANT_RICE_ID || (id !== RICE_ID && size.packCount > 1))
  );
}

/**
 * Estimates the bowls in `quantity` units of the product `name`. The weight of
 * instant rice is cooked weight, to which `riceBowlsPerKg` does not apply, so
 * it gets the fallback and its portion count as a suggestion.
 */
export function estimateBowlCount(
  name: string,
  quantity: number,
  riceBowlsPerKg: number,
): BowlEstimate {
  const size = parsePackageSize(name);
  const totalPackCount = size.packCount * quantity;
  const isInstant = isInstantRice(name, size);
  const bowlCount =
    isInstant || size.grams === null
      ? null
      : roundBowlCount(
          (size.grams * totalPackCount * riceBowlsPerKg) / GRAMS_PER_KG,
        );
  return {
    bowlCount: bowlCount ?? FALLBACK_BOWL_COUNT,
    isFallback: bowlCount === null,
    suggestedBowlCount: isInstant ? roundBowlCount(totalPackCount) : null,
  };
}
