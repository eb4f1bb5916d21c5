import {
  getSignedAmount,
  type Alternative,
  type AlternativeCause,
  type Entry,
} from '../entries';
import { sumBy } from '../numbers';

/** Above this count, a pair that fits the total is probably a coincidence. */
const MAX_PAIRED_CORRECTION_COUNT = 24;

interface Change {
  entry: Entry;
  alternative: Alternative;
}

/** Alternatives that are applied together, and their effect on the sum. */
export interface Correction {
  changes: Change[];
  difference: number;
}

function createCorrection(changes: Change[]): Correction {
  const difference = sumBy(
    changes,
    ({ entry, alternative }) =>
      getSignedAmount({ ...entry, ...alternative.reading }) -
      getSignedAmount(entry),
  );
  return { changes, difference };
}

/** Lists each cause's alternatives together, then each alternative alone. */
export function listCorrections(entries: readonly Entry[]): Correction[] {
  const changes = entries.flatMap(entry =>
    entry.alternatives.map(alternative => ({ entry, alternative })),
  );
  const causes = new Set<AlternativeCause>(
    changes.map(change => change.alternative.cause),
  );
  causes.delete('misread');
  return Array.from(causes, cause =>
    changes.filter(change => change.alternative.cause === cause),
  )
    .filter(group => group.length > 1)
    .concat(changes.map(change => [change]))
    .map(createCorrection)
    .filter(correction => correction.difference !== 0);
}

/** Lists the combinations of two corrections that change different entries. */
export function listCorrectionPairs(
  corrections: readonly Correction[],
): Correction[] {
  if (corrections.length > MAX_PAIRED_CORRECTION_COUNT) {
    return [];
  }
  return corrections.flatMap((first, index) => {
    const changedEntries = new Set(first.changes.map(change => change.entry));
    return corrections
      .slice(index + 1)
      .filter(
        second =>
          !second.changes.some(({ entry }) => changedEntries.has(entry)),
      )
      .map(second => ({
        changes: first.changes.concat(second.changes),
        difference: first.difference + second.difference,
      }));
  });
}

/**
 * Returns the entries after a correction that makes them match a total. An
 * exact match confirms doubtful entries, unless it was needed to repair a misread.
 */
export function applyCorrection(
  entries: readonly Entry[],
  { changes }: Correction,
  isExactMatch: boolean,
): Entry[] {
  const alternatives = new Map(
    changes.map(change => [change.entry, change.alternative]),
  );
  const hasRepair = changes.some(
    change => change.alternative.cause === 'misread',
  );
  return entries.map(entry => {
    const alternative = alternatives.get(entry);
    if (alternative) {
      const confidence =
        alternative.cause === 'misread' ? 'repaired' : 'confirmed';
      return { ...entry, ...alternative.reading, confidence };
    }
    return entry.confidence === 'doubtful' && isExactMatch && !hasRepair
      ? { ...entry, confidence: 'confirmed' }
      : entry;
  });
}
