/** Removes tax marks and stray punctuation from both ends of a name. */
export function trimName(text: string): string {
  return text
    .replace(/^(?:\([*#]\)|[x×] |[^가-힣a-zA-Z\d[(\u4e00-\u9fff])+/, '')
    .replace(/(?: [^가-힣a-zA-Z\d)\]\u4e00-\u9fff ]+|[ *#:_])$/, '')
    .replace(/ [^가-힣a-zA-Z\d)\]\u4e00-\u9fff]*$/, '')
    .replace(/([[(]) | (?=[\]) ])/g, '$1');
}
