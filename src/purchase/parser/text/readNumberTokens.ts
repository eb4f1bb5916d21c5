import { MAX_AMOUNT } from '../../../limits';

/**
 * - `grouped`: has a thousands separator or a currency sign.
 * - `plain`: digits only.
 * - `count`: has a quantity mark, as in `2x` and `2개`.
 * - `weight`: `value` is in grams.
 * - `code`: too long for an amount, or zero-padded.
 */
type NumberFormat = 'grouped' | 'plain' | 'count' | 'weight' | 'code';

export interface NumberToken {
  format: NumberFormat;
  /** The absolute value. */
  value: number;
  isNegative: boolean;
  /** True when a character was replaced or dropped, or a separator is misplaced. */
  isMalformed: boolean;
  startIndex: number;
  endIndex: number;
}

type NumberValue = Pick<NumberToken, 'format' | 'value' | 'isMalformed'>;

/** Leading marks, the number, and trailing marks. */
const MARKED_NUMBER =
  /^([-*#$₩\\wW_.,:;'"`~=@+<?]*|\(-)([\dlIL|!OoDSB\]][\dlI|OoDSB,.']*?)((?:원|won)?[-*#T_.,:;'"`!?/|>{}[\])]*)$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:[,.]\d{3})+$/;
const DIGIT_BY_LOOKALIKE: Readonly<Record<string, string>> = {
  l: '1',
  I: '1',
  L: '1',
  '|': '1',
  '!': '1',
  ']': '1',
  O: '0',
  o: '0',
  D: '0',
  S: '5',
  B: '8',
};

/** Replaces each letter that OCR confuses with a digit. */
export function replaceLookalikes(text: string): string {
  return text.replace(
    /\D/g,
    character => DIGIT_BY_LOOKALIKE[character] ?? character,
  );
}

function createValue(
  format: NumberFormat,
  digits: string,
  isMalformed = false,
): NumberValue {
  const value = Number(digits.replace(/\D/g, ''));
  return { format: value > MAX_AMOUNT ? 'code' : format, value, isMalformed };
}

function parseDigits(text: string, hasCurrency: boolean): NumberValue | null {
  if (GROUPED_DIGITS.test(text)) {
    return createValue('grouped', text);
  }
  if (/^\d+$/.test(text)) {
    const format = hasCurrency ? 'grouped' : 'plain';
    return createValue(/^0\d\d/.test(text) ? 'code' : format, text);
  }
  const digits = replaceLookalikes(text).replace(/[,.']+/g, ',');
  if (GROUPED_DIGITS.test(digits)) {
    return createValue('grouped', digits, true);
  }
  if (/^[1-9]\d0$/.test(digits)) {
    return createValue('plain', digits, true);
  }
  // The last digit is a misread `원` or the next column's quantity.
  if (GROUPED_DIGITS.test(digits.slice(0, -1))) {
    return createValue('grouped', digits.slice(0, -1), true);
  }
  return /^[1-9]\d{0,2},\d\d$/.test(text)
    ? createValue('grouped', text, true)
    : null;
}

function parseMeasure(word: string): NumberValue | null {
  if (/^(?:[x×]\d{1,3}개?|\d{1,3}(?:[x×]|개|ea))$/i.test(word)) {
    return createValue('count', word);
  }
  if (/^[1-9lIL][,.]\d{3}g$/.test(word)) {
    return createValue('weight', replaceLookalikes(word));
  }
  const match = /^(\d{1,4}(?:[.,]\d{1,3})?)(k?g)?$/i.exec(word);
  if (!match) {
    return null;
  }
  const gramsPerUnit = match[2]?.toLowerCase() === 'g' ? 1 : 1000;
  const value = Math.round(Number(match[1].replace(',', '')) * gramsPerUnit);
  return { format: 'weight', value, isMalformed: false };
}

function parseWord(word: string, startIndex: number): NumberToken | null {
  const match = MARKED_NUMBER.exec(word);
  const marks = match ? match[1] + match[3] : '';
  const number =
    (match && parseDigits(match[2], /[원₩\\]|won/.test(marks))) ??
    parseMeasure(word);
  return (
    number && {
      format: number.format,
      value: number.value,
      isMalformed: number.isMalformed,
      isNegative: marks.includes('-'),
      startIndex,
      endIndex: startIndex + word.length,
    }
  );
}

/** Returns the words of a normalized line that are numbers. */
export function readNumberTokens(text: string): NumberToken[] {
  const tokens: NumberToken[] = [];
  let startIndex = 0;
  text.split(' ').forEach(word => {
    const token = /\d/.test(word) ? parseWord(word, startIndex) : null;
    if (token) {
      tokens.push(token);
    }
    startIndex += word.length + 1;
  });
  return tokens;
}

export function isAmountToken({ format }: NumberToken): boolean {
  return format === 'grouped' || format === 'plain';
}
