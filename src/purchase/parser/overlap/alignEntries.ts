import { isUncertain, type Entry } from '../entries';
import { calculateSimilarity, extractAlphanumerics } from '../text/compareText';

const MIN_NAME_SIMILARITY = 0.75;
const MIN_PARTIAL_NAME_LENGTH = 4;

// An alignment is accepted when its scores sum to more than 0.
const MATCH_SCORE = 3;
const WEAK_MATCH_SCORE = 1;
/** A pair that agrees in name or amount only; it needs a match beside it. */
const PARTIAL_MATCH_SCORE = -0.5;
/** An entry that is probably misread, such as a row cut by the image's edge. */
const UNRELIABLE_ENTRY_SCORE = -1;
/** A well-read item that the other image lacks; it outweighs one match. */
const MISSING_ITEM_SCORE = -3.5;
/** A path below this score is abandoned, which skips most name comparisons. */
const MIN_PATH_SCORE = -4;

interface EntryPair {
  upperIndex: number;
  lowerIndex: number;
}

interface Path {
  score: number;
  pair: EntryPair | null;
  previous: Path | null;
}

/** True when a name is missing, or the lower image starts inside a wrapped name. */
function isPartialName(upperName: string, lowerName: string): boolean {
  const upper = extractAlphanumerics(upperName);
  const lower = extractAlphanumerics(lowerName);
  return (
    upper === '' ||
    lower === '' ||
    (lower.length >= MIN_PARTIAL_NAME_LENGTH && upper.endsWith(lower))
  );
}

function scorePair(upper: Entry, lower: Entry): number {
  const hasRowNumbers =
    upper.rowNumber !== undefined && lower.rowNumber !== undefined;
  if (upper.kind !== lower.kind) {
    return -Infinity;
  }
  const isUnreliable = isUncertain(upper) || isUncertain(lower);
  if (hasRowNumbers && upper.rowNumber !== lower.rowNumber) {
    return upper.amount === lower.amount && upper.name === lower.name
      ? PARTIAL_MATCH_SCORE
      : -Infinity;
  }
  if (upper.amount !== lower.amount) {
    if (upper.name === lower.name) {
      return isUnreliable || hasRowNumbers
        ? WEAK_MATCH_SCORE
        : PARTIAL_MATCH_SCORE;
    }
    return isUnreliable ? UNRELIABLE_ENTRY_SCORE : -Infinity;
  }
  if (
    hasRowNumbers ||
    upper.name === lower.name ||
    calculateSimilarity(upper.name, lower.name) >= MIN_NAME_SIMILARITY
  ) {
    return MATCH_SCORE;
  }
  return isPartialName(upper.name, lower.name)
    ? WEAK_MATCH_SCORE
    : PARTIAL_MATCH_SCORE;
}

function scoreGap(entry: Entry): number {
  return isUncertain(entry) || entry.kind === 'discount' || entry.name === ''
    ? UNRELIABLE_ENTRY_SCORE
    : MISSING_ITEM_SCORE;
}

function extendPath(
  previous: Path,
  score: number,
  pair: EntryPair | null = null,
): Path {
  return { score: previous.score + score, pair, previous };
}

/**
 * Aligns the start of `lower` with the end of `upper`, or all of `lower` with a
 * part of `upper`. Returns the pairs that are one printed row.
 */
export function alignEntries(
  upper: readonly Entry[],
  lower: readonly Entry[],
): EntryPair[] {
  const emptyPath: Path = { score: 0, pair: null, previous: null };
  const lowerGaps = lower.map(scoreGap);
  let paths = [emptyPath];
  lowerGaps.forEach((gap, index) => paths.push(extendPath(paths[index], gap)));
  let bestPath = emptyPath;
  upper.forEach((upperEntry, upperIndex) => {
    const upperGap = scoreGap(upperEntry);
    const nextPaths = [emptyPath];
    lower.forEach((lowerEntry, lowerIndex) => {
      const pairScore =
        paths[lowerIndex].score < MIN_PATH_SCORE
          ? -Infinity
          : scorePair(upperEntry, lowerEntry);
      const above = paths[lowerIndex + 1];
      const left = nextPaths[lowerIndex];
      const gapPath =
        above.score + upperGap > left.score + lowerGaps[lowerIndex]
          ? extendPath(above, upperGap)
          : extendPath(left, lowerGaps[lowerIndex]);
      nextPaths.push(
        paths[lowerIndex].score + pairScore >= gapPath.score
          ? extendPath(paths[lowerIndex], pairScore, { upperIndex, lowerIndex })
          : gapPath,
      );
    });
    paths = nextPaths;
    const containedPath = paths[lower.length];
    if (containedPath.score > Math.max(bestPath.score, MATCH_SCORE)) {
      bestPath = containedPath;
    }
  });
  bestPath = paths.reduce(
    (best, path) => (path.score > best.score ? path : best),
    bestPath,
  );
  const pairs: EntryPair[] = [];
  for (let path: Path | null = bestPath; path; path = path.previous) {
    if (path.pair) {
      pairs.push(path.pair);
    }
  }
  return pairs.reverse();
}
