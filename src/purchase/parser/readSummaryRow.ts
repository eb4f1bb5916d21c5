import type { Line, SummaryRole, SummaryRow } from './entries';
import {
  COMMON_LABELS,
  PAYMENT_DEDUCTION,
  ROLE_PATTERNS,
  SUMMARY_PHRASES,
  SUMMARY_WORD,
  TENDER_SUFFIX,
} from './keywords/summaryKeywords';
import {
  countJamoDifferences,
  extractLetters,
  removeSpaces,
} from './text/compareText';
import {
  isAmountToken,
  readNumberTokens,
  type NumberToken,
} from './text/readNumberTokens';
import { trimName } from './text/trimName';

/** A number and its unit, as in `쌀 2인`. The unit is not a label's last syllable. */
const COUNT_ENDING = /\d[가-힣][^가-힣]*$/;

const LABEL_SYLLABLE = `[${COMMON_LABELS.join('')}]`;
/** A fast prefilter for `endsWithLabel`, which needs half of the syllables intact. */
const LABEL_LIKE_ENDING = new RegExp(
  `${LABEL_SYLLABLE}(?:.?|.{0,2}${LABEL_SYLLABLE}.{2,4})$`,
);

/** Allows one misread jamo per two syllables. */
function endsWithLabel(letters: string, label: string): boolean {
  const offset = letters.length - label.length;
  if (offset < 0) {
    return false;
  }
  let remainingCount = Math.floor(label.length / 2);
  for (let index = 0; index < label.length && remainingCount >= 0; index++) {
    remainingCount -= countJamoDifferences(
      letters.charCodeAt(offset + index),
      label.charCodeAt(index),
    );
  }
  return remainingCount >= 0;
}

function hasOnlySummaryWords(letters: string): boolean {
  let remainder = letters;
  while (SUMMARY_WORD.test(remainder)) {
    remainder = remainder.replace(SUMMARY_WORD, '');
  }
  return remainder === '';
}

/** Returns the letters of `text`, with a misread label at the end corrected. */
export function normalizeLabel(text: string): string {
  const letters = extractLetters(text);
  const label = LABEL_LIKE_ENDING.test(letters)
    ? COMMON_LABELS.find(common => endsWithLabel(letters, common))
    : undefined;
  if (label === undefined || hasOnlySummaryWords(letters)) {
    return letters;
  }
  // After any other word, the ending belongs to a name, as in `견과 혼합 1개`.
  const prefix = letters.slice(0, -label.length);
  return hasOnlySummaryWords(prefix.slice(-2)) && !COUNT_ENDING.test(text)
    ? prefix + label
    : letters;
}

/** Returns `unknown` for text that could be a product name. */
export function classifyLabel(text: string): SummaryRole {
  const label = normalizeLabel(text);
  if (
    label === '' ||
    (!SUMMARY_PHRASES.test(label) && !hasOnlySummaryWords(label))
  ) {
    return 'unknown';
  }
  return ROLE_PATTERNS.find(rule => rule[1].test(label))?.[0] ?? 'unknown';
}

/** Below the items, a label that names any card or wallet is a payment. */
function classifySummaryLabel(label: string): SummaryRole {
  const role = classifyLabel(label);
  return role === 'unknown' && TENDER_SUFFIX.test(extractLetters(label))
    ? 'tender'
    : role;
}

/** Returns the role of a row with a negative amount. */
function classifyDeduction(role: SummaryRole, label: string): SummaryRole {
  if (role !== 'unknown' && role !== 'tender' && role !== 'other') {
    return role;
  }
  return PAYMENT_DEDUCTION.test(extractLetters(label)) ? 'points' : 'discount';
}

/** Returns the numbers of the first label: `합계 3 7,000 (부가세 636)` → 3, 7,000. */
function findAmountRun(text: string): NumberToken[] {
  let run: NumberToken[] = [];
  for (const token of readNumberTokens(text).filter(isAmountToken)) {
    const gap = text.slice(run[run.length - 1]?.endIndex, token.startIndex);
    if (extractLetters(gap).replace('원', '') !== '') {
      if (!token.isNegative && run.some(({ format }) => format === 'grouped')) {
        break;
      }
      run = [];
    }
    run.push(token);
  }
  return run;
}

function findAmountToken(text: string): NumberToken | undefined {
  const run = findAmountRun(text);
  return run.filter(({ format }) => format === 'grouped').pop() ?? run.pop();
}

/** Returns the text before the first amount that follows a label, or else `text`. */
export function findLabel(text: string): string {
  const label = text.slice(0, findAmountToken(text)?.startIndex);
  return /[가-힣a-zA-Z]/.test(label) ? label : text;
}

/** Reads `label amount`. Returns null when the line has no amount. */
export function readSummaryRow(line: Line): SummaryRow | null {
  const token = findAmountToken(line.text);
  if (!token) {
    return null;
  }
  const label = line.text.slice(0, token.startIndex);
  const role = classifySummaryLabel(label);
  const name = trimName(label.replace(/(?: [-\d,.]+원?)* $/, ''));
  const isLetterSpaced = role !== 'unknown' && / [가-힣](?: |$)/.test(name);
  return {
    line,
    role: token.isNegative ? classifyDeduction(role, label) : role,
    name: isLetterSpaced ? removeSpaces(name) : name,
    amount: token.value,
  };
}
