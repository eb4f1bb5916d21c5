import type { Line } from './entries';

/** Longer lines lose their middle, which bounds the cost of every later pattern. */
const MAX_LINE_LENGTH = 200;

type Replacement = readonly [RegExp, string];

/** Applied before NFKC, which would turn some of these symbols into letters. */
const SYMBOL_REPLACEMENTS: readonly Replacement[] = [
  [/[ㆍ∙‧・‥]/g, '·'],
  [/[‐-―−ㅡ]|[△▲](?=\d)/g, '-'],
  [/^ㄴ ?/g, '└ '],
  [/[\u200b-\u200f\u2060\u00ad]|[ⓐ-ⓩ]/g, ''],
  // Stray jamo and control characters.
  [/[ㄱ-ㅣ、。]|[^ -~\u00a0-\uffff]/g, ' '],
];

const NUMBER_REPLACEMENTS: readonly Replacement[] = [
  // Leader dots and rules.
  [/[-=_.]{4,}|_{2,}/g, ' '],
  // The last group of a masked card number, which is not a negative amount.
  [/\*{3} ?- ?\d{4}\b/g, '***-****'],
  // `14: 23: 05`.
  [/(\b[0-2]?\d): ?([0-5]\d): ?(?=[0-5]\d(?![\d,.]))/g, '$1:$2:'],
  // A misread `할인` in an offer.
  [/((?:\d ?원|쿠폰|즉시|%) ?)[일활]인/g, '$1할인'],
  // A misread `원`.
  [/(\d{3})[와-왼운-윈권](?=\)?$| )/g, '$1원'],
  // `12, 300` and `12 ,300`.
  [
    /((?:^|[^\d,.])[1-9]\d{0,2})(?:[,.] | , ?)(\d{3})(?=1?(?:$|[ 원*#Tg)-])|1[가-힣])/g,
    '$1,$2',
  ],
  // A barcode or an amount that is joined to the next amount.
  [/(\b\d{13}|\d,\d{3})(?=[1-9]\d{0,2},\d{3})/g, '$1 '],
  // `2×4,500`.
  [/((?:^| )\d{1,3}) ?[x×][ /]?(?=\d{1,3}[,.]\d{3}|\d{3} )/gi, '$1x '],
  // `x 2 7,000`.
  [/ [x×] (?=\d{1,2}개? \d)/gi, ' x'],
  // A label or a name that is joined to an amount.
  [
    /([가-힣)\]:/%_=]|[a-z]{2}|\dg)(-?[₩\\]?[1-9]\d{0,2}(?:[,.]\d{3})+|-\d{2,}0$)(?=$|[ 원*#_]|\.\.)/gi,
    '$1 $2',
  ],
  [/([가-힣]:)(?=-?\d+원?$)/g, '$1 '],
  [/([가-힣])(?=\d{3,}원$)/g, '$1 '],
  // A discount in accounting brackets.
  [/((?:할인|에누리|쿠폰|discount)[ \d%)\]]*?) ?\(([\d,.]{3,})\)$/gi, '$1 -$2'],
  // A spaced minus before the last amount.
  [/(^| )- (?=\d[\d,.]* ?원?[^\d가-힣]{0,3}$)/g, '$1-'],
];

/** The end of an item's columns, when another row follows on the same line. */
const MERGED_ROW_BOUNDARY =
  /( \d{1,2} [1-9]\d{0,2},\d{3}[ *#]{0,3}) (?=0\d{1,2}[ *]{0,2}[가-힣A-Z]|(?:\d\d)?[ *[(-]{0,2}[가-힣A-Za-z].* (?:-\d{3}|-?\d{1,3},\d{3}))/g;

/** The end of an item's three columns, when its discount follows on the same line. */
const MERGED_DISCOUNT_BOUNDARY = /(,\d{3} \d{1,2} [\d,]{5,}) (?=-[\d,]{3,}$)/;

function applyReplacements(
  text: string,
  replacements: readonly Replacement[],
): string {
  return replacements.reduce(
    (result, replacement) => result.replace(replacement[0], replacement[1]),
    text,
  );
}

function compactText(text: string): string {
  const result = text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
  const halfLength = MAX_LINE_LENGTH / 2;
  return result.length > MAX_LINE_LENGTH
    ? `${result.slice(0, halfLength)}~${result.slice(1 - halfLength)}`
    : result;
}

function normalizeText(rawText: string): string {
  let text = compactText(rawText);
  if (/[^ -~가-힣]/.test(text)) {
    text = applyReplacements(text, SYMBOL_REPLACEMENTS);
    text = compactText(text.normalize('NFKC'));
  }
  return compactText(applyReplacements(text, NUMBER_REPLACEMENTS));
}

/** Returns one printed row per line, in NFKC, with each amount as one word. */
export function normalizeLines(
  rawLines: readonly string[],
  imageIndex: number,
): Line[] {
  return rawLines
    .flatMap(rawLine => rawLine.trim().split(/[\r\n]+/))
    .flatMap(rawText =>
      normalizeText(rawText)
        .replace(MERGED_ROW_BOUNDARY, '$1\n')
        .replace(MERGED_DISCOUNT_BOUNDARY, '$1\n')
        .split('\n'),
    )
    .map((text, lineIndex) => ({
      imageIndex,
      pageIndex: imageIndex,
      lineIndex,
      text,
    }))
    .filter(line => line.text !== '');
}
