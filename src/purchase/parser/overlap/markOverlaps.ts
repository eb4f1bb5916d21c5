import { addAlternative, isUncertain, type Entry } from '../entries';
import { extractAlphanumerics } from '../text/compareText';
import { alignEntries } from './alignEntries';

/** Bounds the alignment table of one page. */
const MAX_OVERLAP_ENTRY_COUNT = 100;

function rankConfidence(entry: Entry): number {
  return Number(entry.confidence === 'confirmed') - Number(isUncertain(entry));
}

/** Returns `original` with the better of the two images' readings. */
function mergeReadings(original: Entry, repeat: Entry): Entry {
  const rankDifference = rankConfidence(repeat) - rankConfidence(original);
  const [better, worse] =
    rankDifference > 0 ? [repeat, original] : [original, repeat];
  const merged = {
    ...better,
    line: original.line,
    name: original.name || repeat.name,
  };
  if (better.amount === worse.amount) {
    return merged;
  }
  return addAlternative(
    rankDifference === 0 ? { ...merged, confidence: 'doubtful' } : merged,
    'misread',
    { amount: worse.amount },
  );
}

function getRepeatKind({ kind }: Entry): Entry['kind'] {
  return kind === 'item' ? 'overlap' : 'noise';
}

function markRepeat(repeat: Entry, original: Entry, pairCount: number): Entry {
  const isSameName =
    repeat.name === '' ||
    extractAlphanumerics(repeat.name) === extractAlphanumerics(original.name);
  return {
    ...repeat,
    kind: getRepeatKind(repeat),
    name: repeat.name || original.name,
    originalLine: original.line,
    confidence: pairCount > 1 || isSameName ? 'unchecked' : 'doubtful',
    alternatives: [{ cause: 'falseOverlap', reading: { kind: repeat.kind } }],
  };
}

/** Lets the printed total remove repeats from images that are out of order. */
function addMissedOverlapReadings(entries: readonly Entry[]): Entry[] {
  const firstEntries = new Map<string, Entry>();
  return entries.map(entry => {
    const key = `${entry.kind}:${entry.amount}:${extractAlphanumerics(entry.name)}`;
    const first = firstEntries.get(key) ?? entry;
    firstEntries.set(key, first);
    return entry.originalLine || first.line.pageIndex === entry.line.pageIndex
      ? entry
      : addAlternative(
          { ...entry, originalLine: first.line },
          'missedOverlap',
          {
            kind: getRepeatKind(entry),
          },
        );
  });
}

/** Marks the entries at the top of each page that earlier pages contain. */
export function markOverlaps(entries: readonly Entry[]): Entry[] {
  const result = [...entries];
  const indexesByPage = new Map<number, number[]>();
  entries.forEach(({ kind, line, isFee }, index) => {
    if (kind !== 'noise' && !isFee) {
      const indexes = indexesByPage.get(line.pageIndex) ?? [];
      indexes.push(index);
      indexesByPage.set(line.pageIndex, indexes);
    }
  });
  let upperIndexes: number[] = [];
  indexesByPage.forEach(lowerIndexes => {
    const upper = upperIndexes.map(index => result[index]);
    const lower = lowerIndexes
      .slice(0, MAX_OVERLAP_ENTRY_COUNT)
      .map(index => result[index]);
    const pairs = alignEntries(upper, lower);
    pairs.forEach(({ upperIndex, lowerIndex }) => {
      const original = upper[upperIndex];
      const repeat = lower[lowerIndex];
      result[upperIndexes[upperIndex]] = mergeReadings(original, repeat);
      result[lowerIndexes[lowerIndex]] = markRepeat(
        repeat,
        original,
        pairs.length,
      );
    });
    upperIndexes = upperIndexes
      .concat(lowerIndexes.filter(index => !result[index].originalLine))
      .slice(-MAX_OVERLAP_ENTRY_COUNT);
  });
  return indexesByPage.size > 1 ? addMissedOverlapReadings(result) : result;
}
