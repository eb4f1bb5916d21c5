const LEADING_MARKS = /^(?:\([*#]\)|[x×] |[^가-힣a-zA-Z\d[(\u4e00-\u9fff])+/;
/** A word of symbols that no name contains, and at most two characters after it. */
const STRAY_ENDING =
  /([가-힣a-z][^가-힣a-z]*?) [.,'`]*[.;|_`「」『』{}][.,'`]*(?: [^ ]| [^가-힣 ]\d)?$/i;
/** A word without letters or digits. */
const SYMBOL_ENDING = / [^가-힣a-zA-Z\d)\]\u4e00-\u9fff]*$/;
/** Marks that touch the last word. An ellipsis after it shows truncation and stays. */
const TRAILING_MARKS = /(\.{2,})?[*#:;_.'"`|=~“”‘’]*$/;

/** Removes tax marks and stray punctuation from both ends of a name. */
export function trimName(text: string): string {
  return text
    .replace(LEADING_MARKS, '')
    .replace(STRAY_ENDING, '$1')
    .replace(SYMBOL_ENDING, '')
    .replace(TRAILING_MARKS, '$1')
    .replace(/([[(]) | (?=[\]) ])/g, '$1');
}
