import { sumBy } from '../../../collections';
import {
  getSignedAmount,
  type Alternative,
  type AlternativeCause,
  type Entry,
} from '../entries';
import { ROUNDING_UNIT } from '../numbers';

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

function calculateDifference({ entry, alternative }: Change): number {
  return (
    getSignedAmount({ ...entry, ...alternative.reading }) -
    getSignedAmount(entry)
  );
}

function createCorrection(changes: Change[]): Correction {
  return { changes, difference: sumBy(changes, calculateDifference) };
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

export function keepsDiscounts({ changes }: Correction): boolean {
  return changes.every(
    change => change.alternative.cause !== 'includedDiscount',
  );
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

/** True when the change contradicts a clear reading, so that a match may be a coincidence. */
function overridesText({ entry, alternative: { cause } }: Change): boolean {
  return (
    cause === 'misread' ||
    cause === 'falseOverlap' ||
    (cause === 'includedDiscount' && entry.confidence !== 'doubtful')
  );
}

/** Returns an item whose misread last digit would look like a rounded total. */
function findSoleUnroundedItem(entries: readonly Entry[]): Entry | undefined {
  const unroundedEntries = entries.filter(
    entry => getSignedAmount(entry) % ROUNDING_UNIT !== 0,
  );
  return unroundedEntries.length === 1 && entries.length > 1
    ? unroundedEntries.find(
        entry => entry.kind === 'item' && entry.confidence === 'unchecked',
      )
    : undefined;
}

/**
 * Returns the entries after a correction that makes them match a total. An exact
 * match confirms the other doubtful entries, except those with an alternative
 * that would have matched as well: one whose effect is in `matchingDifferences`.
 */
export function applyCorrection(
  entries: readonly Entry[],
  { changes }: Correction,
  matchingDifferences: ReadonlySet<number>,
  isExactMatch: boolean,
): Entry[] {
  const alternatives = new Map(
    changes.map(change => [change.entry, change.alternative]),
  );
  const competingEntries = new Set(
    entries.filter(
      entry =>
        (changes.length > 0 || entry.confidence === 'doubtful') &&
        !alternatives.has(entry) &&
        entry.alternatives.some(alternative =>
          matchingDifferences.has(calculateDifference({ entry, alternative })),
        ),
    ),
  );
  const suspectEntry = isExactMatch
    ? undefined
    : findSoleUnroundedItem(entries);
  return entries.map(entry => {
    const alternative = alternatives.get(entry);
    if (alternative) {
      const isRepair =
        overridesText({ entry, alternative }) || competingEntries.size > 0;
      return {
        ...entry,
        ...alternative.reading,
        confidence: isRepair ? 'repaired' : 'confirmed',
      };
    }
    if (competingEntries.has(entry) || entry === suspectEntry) {
      return { ...entry, confidence: 'doubtful' };
    }
    return entry.confidence === 'doubtful' && isExactMatch
      ? { ...entry, confidence: 'confirmed' }
      : entry;
  });
}
