import {
  combineCharacter,
  disassemble,
  disassembleCompleteCharacter,
} from 'es-hangul';
import { normalizeName } from './ingredientMatcher';
import { cleanName } from './names';

// NFKC maps a typed consonant (ㄱ, U+3131) to a conjoining initial (U+1100).
const FIRST_INITIAL_CODE = 0x1100;
const FIRST_SYLLABLE_CODE = 0xac00;
const SYLLABLES_PER_INITIAL = 588;
const SYLLABLES_PER_VOWEL = 28;
/** The final ㄹ has the most completions: ㄺ to ㅀ. */
const MAX_COMPLETION_STEPS = 7;

const INITIAL_PATTERN = /[\u1100-\u1112]/;
/** ㄲ, ㄸ, ㅃ, ㅆ and ㅉ. Each code point follows that of its single consonant. */
const DOUBLE_INITIAL_PATTERN = /[\u1101\u1104\u1108\u110a\u110d]/;
const CONSONANT_CLUSTER_PATTERN = /[ㄳㄵㄶㄺ-ㅀㅄ]/g;
/** An initial and the dots that a Cheonjiin keyboard shows before a vowel is complete. */
const PENDING_VOWEL_PATTERN = /([\u1100-\u1112])[\u119e\u11a2]+$/;
const REGEX_SYNTAX_PATTERN = /[\\^$.*+?()[\]{}|]/;

/** Splits clusters (ㄳ) first: NFKC would attach one to the preceding syllable. */
function normalizeSearchText(text: string): string {
  return normalizeName(text.replace(CONSONANT_CLUSTER_PATTERN, disassemble));
}

function formatRange(firstCode: number, count: number): string {
  const lastCode = firstCode + count - 1;
  return `${String.fromCharCode(firstCode)}-${String.fromCharCode(lastCode)}`;
}

/** Returns a pattern that matches, for each of `consonants`, itself or a syllable that starts with it. */
function buildInitialsPattern(consonants: string): string {
  return Array.from(normalizeName(consonants), initial => {
    const initialIndex = initial.charCodeAt(0) - FIRST_INITIAL_CODE;
    const firstCode =
      FIRST_SYLLABLE_CODE + initialIndex * SYLLABLES_PER_INITIAL;
    return `[${initial}${formatRange(firstCode, SYLLABLES_PER_INITIAL)}]`;
  }).join('');
}

/** Returns a pattern for a double `initial` that an IME may have fused from two: ㄲㅁ for 고구마. */
function buildDoubleInitialPattern(initial: string): string {
  const single = String.fromCharCode(initial.charCodeAt(0) - 1);
  const alternatives = [initial, single + single].map(buildInitialsPattern);
  return `(?:${alternatives.join('|')})`;
}

/**
 * Returns a pattern for the syllables that further keystrokes can turn
 * `syllable` into: 도 into 돈 or 돼, 달 into 닭. They follow it in Unicode order.
 */
function buildCompletionPattern(syllable: string, hasFinal: boolean): string {
  const jamo = disassemble(syllable);
  const code = syllable.charCodeAt(0);
  const step = hasFinal ? 1 : SYLLABLES_PER_VOWEL;
  let stepCount = MAX_COMPLETION_STEPS;
  while (
    !disassemble(String.fromCharCode(code + stepCount * step)).startsWith(jamo)
  ) {
    stepCount--;
  }
  return `[${formatRange(code, (stepCount + 1) * step)}]`;
}

function buildCharacterPattern(
  character: string,
  index: number,
  characters: readonly string[],
): string {
  if (characters.length > 1 && DOUBLE_INITIAL_PATTERN.test(character)) {
    return buildDoubleInitialPattern(character);
  }
  if (INITIAL_PATTERN.test(character)) {
    return buildInitialsPattern(character);
  }
  const jamo = disassembleCompleteCharacter(character);
  const isLast = index === characters.length - 1;
  if (!jamo || !(isLast || INITIAL_PATTERN.test(characters[index + 1]))) {
    return character.replace(REGEX_SYNTAX_PATTERN, '\\$&');
  }

  // Until a vowel follows, an IME shows the next initials as finals: 둡 for 두ㅂ.
  const { choseong, jungseong, jongseong } = jamo;
  const alternatives = Array.from(
    jongseong,
    (_, finalCount) =>
      combineCharacter(choseong, jungseong, jongseong.slice(0, finalCount)) +
      buildInitialsPattern(jongseong.slice(finalCount)),
  );
  alternatives.push(
    isLast ? buildCompletionPattern(character, jongseong !== '') : character,
  );
  return `(?:${alternatives.join('|')})`;
}

/**
 * Returns a predicate for the names that contain `query`, ignoring case,
 * whitespace and Unicode form. A consonant matches a syllable's initial, and
 * the last syllable may be half-composed. Every other character is literal.
 */
export function createNameFilter(query: string): (name: string) => boolean {
  const text = normalizeSearchText(cleanName(query)).replace(
    PENDING_VOWEL_PATTERN,
    '$1',
  );
  if (text === '') {
    return () => true;
  }
  let pattern: RegExp | undefined;
  return name => {
    const nameText = normalizeSearchText(name);
    // This check also keeps a long pasted query from being compiled.
    if (nameText.length < text.length) {
      return false;
    }
    pattern ??= new RegExp(
      Array.from(text).map(buildCharacterPattern).join(''),
    );
    return pattern.test(nameText);
  };
}
