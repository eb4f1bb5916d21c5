import aliasData from '../assets/data/ingredientAliases.json';
import type { Language } from './types/entities';

/*
 * Format of ingredientAliases.json. A keyword list is one comma-separated
 * string; a keyword that starts with "-" may end any word.
 *
 * aliases     Keywords by ProductKind and ingredient id. The first two are the
 *             Korean and English display names.
 * exclusions  Keywords, by ProductKind, of products that are no known ingredient.
 * modifiers   Keywords, by ModifierKind, that describe a product.
 * patterns    Regular expressions by id, for names without a product keyword.
 * parents     The more general id that an id also satisfies in a recipe.
 */

/** `flavored` products name a flavor or variant after their keyword: 요플레 딸기. */
type ProductKind = keyof typeof aliasData.aliases;
/** A `processing` modifier (dried, canned, a snack brand) rules out raw food. */
type ModifierKind = keyof typeof aliasData.modifiers;
type TokenKind = ProductKind | ModifierKind | 'quantity' | 'unknown';

interface Token {
  kind: TokenKind;
  ingredientId: string | null;
  length: number;
  isSuffix?: boolean;
  /** A keyword without its last syllable; valid only at the end of a name. */
  isTruncated?: boolean;
}

interface KeywordIndex {
  tokenByKeyword: Map<string, Token>;
  /** The length of the longest keyword, by its last two characters. */
  maxLengthByEnding: Map<string, number>;
}

const PROCESSING_LEVELS: Partial<Record<TokenKind, number>> = {
  processing: 1,
  packaged: 1,
  flavored: 2,
};
const PARENT_IDS: Partial<Record<string, string>> = aliasData.parents;
const ALIAS_GROUPS: Record<string, Record<string, string>> = aliasData.aliases;
const FALLBACK_PATTERNS = Object.entries(aliasData.patterns).map(
  ([ingredientId, source]) => ({ ingredientId, pattern: new RegExp(source) }),
);

const QUANTITY_WORD = '0';
const MIN_TRUNCATED_LENGTH = 3;
const UNNORMALIZED_PATTERN = /[^ -~가-힣]/;
const BRACKET_PATTERN = /[([][^)\]]*[)\]]?/g;
const QUANTITY_PATTERN = /\d[\d.,]*(?:[a-z]+|(?:가지|[가-힣])(?![가-힣]))?/g;
const WORD_PATTERN = /[가-힣]+|[a-z]+|\d/g;
/** A use (찌개용), an origin (칠레산) or a grade letter. */
const NEUTRAL_WORD_PATTERN = /.[용산]$|^[a-z]$/;
/** Raw food is not sold by volume: 오렌지 1.5L and 사과 100% are juice. */
const LIQUID_PATTERN = /\d ?(?:ml|l|리터)(?![a-z])|100%[^가-힣a-z]*$/;

let keywordIndex: KeywordIndex | undefined;

/** Returns `text` in lowercase NFKC. ASCII and Hangul syllables skip the ICU call. */
export function normalizeText(text: string): string {
  return (
    UNNORMALIZED_PATTERN.test(text) ? text.normalize('NFKC') : text
  ).toLowerCase();
}

/** Returns `name` in lowercase NFKC, without whitespace. */
export function normalizeName(name: string): string {
  return normalizeText(name).replace(/\s+/g, '');
}

function isHangul(word: string): boolean {
  return word >= '가';
}

function buildKeywordIndex(): KeywordIndex {
  const tokenByKeyword = new Map<string, Token>();
  const maxLengthByEnding = new Map<string, number>();

  function addKeyword(keyword: string, token: Omit<Token, 'length'>): void {
    const ending = keyword.slice(-2);
    const maxLength = maxLengthByEnding.get(ending) ?? 0;
    tokenByKeyword.set(keyword, { ...token, length: keyword.length });
    maxLengthByEnding.set(ending, Math.max(maxLength, keyword.length));
  }

  function addVariant(variant: string, token: Omit<Token, 'length'>): void {
    if (!tokenByKeyword.has(variant)) {
      addKeyword(variant, token);
    }
  }

  function addList(list: string, kind: string, id: string | null): void {
    for (const entry of normalizeName(list).split(',')) {
      const isSuffix = entry[0] === '-';
      const keyword = isSuffix ? entry.slice(1) : entry;
      const token = { kind: kind as TokenKind, ingredientId: id, isSuffix };
      addKeyword(keyword, token);
      if (!isHangul(keyword)) {
        addVariant(`${keyword}s`, token);
        addVariant(`${keyword.replace(/y$/, 'i')}es`, token);
      } else if (keyword.length > MIN_TRUNCATED_LENGTH) {
        addVariant(keyword.slice(0, -1), { ...token, isTruncated: true });
      }
    }
  }

  for (const [kind, lists] of Object.entries(ALIAS_GROUPS)) {
    Object.entries(lists).forEach(([id, list]) => addList(list, kind, id));
  }
  const otherGroups = { ...aliasData.exclusions, ...aliasData.modifiers };
  for (const [kind, lists] of Object.entries(otherGroups)) {
    lists.forEach(list => addList(list, kind, null));
  }
  return { tokenByKeyword, maxLengthByEnding };
}

/**
 * Returns the longest keyword that ends at offset `end` of `text`.
 * `wordStarts[offset]` is the start of the word that contains `offset`.
 * Only a Korean keyword may start inside a word, and it must then cover two of
 * its syllables, be a suffix or follow a modifier: 햇무 is 무, but 나무 is not.
 */
function findKeyword(
  text: string,
  wordStarts: readonly number[],
  end: number,
): Token | null {
  keywordIndex ??= buildKeywordIndex();
  const ending = text.slice(Math.max(0, end - 2), end);
  const maxLength = keywordIndex.maxLengthByEnding.get(ending) ?? 1;
  for (let start = Math.max(0, end - maxLength); start < end; start++) {
    const token = keywordIndex.tokenByKeyword.get(text.slice(start, end));
    if (!token || (token.isTruncated && end < text.length)) {
      continue;
    }
    if (wordStarts[start] === start || token.isSuffix) {
      return token;
    }
    const canStartInsideWord =
      token.length > 1
        ? wordStarts[start + 1] === wordStarts[start]
        : isProduct(token) &&
          findKeyword(text, wordStarts, start)?.kind === 'neutral';
    if (canStartInsideWord && isHangul(text[start])) {
      return token;
    }
  }
  return null;
}

/** Splits `text` into words. Bracketed words move to the front, where modifiers stand. */
function splitWords(text: string): string[] {
  const bracketed = (text.match(BRACKET_PATTERN) ?? [])
    .join(' ')
    .replace(QUANTITY_PATTERN, ' ');
  const unbracketed = text
    .replace(BRACKET_PATTERN, ' ')
    .replace(QUANTITY_PATTERN, ` ${QUANTITY_WORD} `);
  return `${bracketed} ${unbracketed}`.match(WORD_PATTERN) ?? [];
}

/** Returns the tokens of `words`, last first. An unknown token extends to the start of its word. */
function tokenizeWords(words: readonly string[]): Token[] {
  const text = words.join('');
  const wordStarts: number[] = [];
  for (const word of words) {
    const start = wordStarts.length;
    wordStarts.length += word.length;
    wordStarts.fill(start, start);
  }

  const tokens: Token[] = [];
  for (let end = text.length; end > 0;) {
    const token =
      findKeyword(text, wordStarts, end) ??
      classifyWord(text, wordStarts[end - 1], end);
    tokens.push(token);
    end -= token.length;
  }
  return tokens;
}

function classifyWord(text: string, start: number, end: number): Token {
  const word = text.slice(start, end);
  // Latin letters after a Korean word are a product code: 우유GT.
  const isCode = !isHangul(word) && isHangul(text.charAt(start - 1));
  const isNeutral = isCode || NEUTRAL_WORD_PATTERN.test(word);
  const wordKind = isNeutral ? 'neutral' : 'unknown';
  const kind = word === QUANTITY_WORD ? 'quantity' : wordKind;
  return { kind, ingredientId: null, length: word.length };
}

function isProduct(token: Token): boolean {
  return token.kind in ALIAS_GROUPS;
}

function getProcessingLevel(token: Token): number {
  return PROCESSING_LEVELS[token.kind] ?? 0;
}

/** Returns the id of the last cut in `tokens`, or of the animal if that differs: 돼지 등심 is pork. */
function resolveCut(tokens: readonly Token[]): string | null {
  const animalId = tokens.find(token => token.kind === 'animal')?.ingredientId;
  const cutId = tokens.find(
    token => token.kind === 'cut' && token.ingredientId,
  )?.ingredientId;
  const isCutOfAnimal = cutId && (!animalId || getParentId(cutId) === animalId);
  return isCutOfAnimal ? cutId : (animalId ?? null);
}

/**
 * Returns the id of the ingredient that the product `name` denotes, or null if
 * it is unknown or ambiguous. Korean and English compounds are head-final, so
 * the last product keyword decides: 딸기우유 is not 딸기.
 */
export function matchIngredient(name: string): string | null {
  const text = normalizeText(name);
  const tokens = tokenizeWords(splitWords(text));
  const headIndex = tokens.findIndex(isProduct);
  if (headIndex < 0) {
    const compactName = normalizeName(text);
    const fallback = FALLBACK_PATTERNS.find(({ pattern }) =>
      pattern.test(compactName),
    );
    return fallback?.ingredientId ?? null;
  }

  const head = tokens[headIndex];
  const headLevel = getProcessingLevel(head);
  const moreProcessed = tokens.find(
    token => getProcessingLevel(token) > headLevel,
  );
  if (moreProcessed) {
    // The head may only be a flavor: 요플레 딸기 is yogurt, 고추장 삼겹살 is ambiguous.
    const isHeadFlavor =
      moreProcessed.kind === 'flavored' &&
      headLevel === 0 &&
      head.ingredientId !== null;
    return isHeadFlavor ? moreProcessed.ingredientId : null;
  }

  // An unknown word between the head and the next quantity may be the real head.
  const tailKinds = tokens.slice(0, headIndex).map(token => token.kind);
  const hasUnknownTail =
    tailKinds.lastIndexOf('unknown') > tailKinds.lastIndexOf('quantity');
  if (
    (hasUnknownTail && head.kind !== 'flavored') ||
    (headLevel === 0 && LIQUID_PATTERN.test(text))
  ) {
    return null;
  }
  return head.kind === 'cut' ? resolveCut(tokens) : head.ingredientId;
}

/** Returns the more general id that `ingredientId` also satisfies: pork for porkBelly. */
export function getParentId(ingredientId: string): string | null {
  return PARENT_IDS[ingredientId] ?? null;
}

export function getIngredientName(
  ingredientId: string,
  language: Language,
): string {
  const group = Object.values(ALIAS_GROUPS).find(
    lists => ingredientId in lists,
  );
  if (!group) {
    throw new Error(`ingredientId=${ingredientId} has no aliases`);
  }
  const [koreanName, englishName] = group[ingredientId].split(', ', 2);
  return language === 'ko' ? koreanName : englishName;
}
