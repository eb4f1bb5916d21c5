/** Joins whitespace-separated regular expression sources into one alternation. */
export function joinKeywords(keywords: string): string {
  return `(?:${keywords.trim().split(/\s+/).join('|')})`;
}

/** Returns a case-insensitive pattern that matches any of `keywords`. */
export function createPattern(keywords: string): RegExp {
  return new RegExp(joinKeywords(keywords), 'i');
}
