import { calculateMedian } from '../numbers';
import type { TextBox } from './createUprightBoxes';

/** The largest row slope that remains after the page's rotation is removed. */
export const MAX_SLOPE = 0.15;
/** Bounds the comparisons per box, which keeps the pair count linear. */
const MAX_NEIGHBOR_COUNT = 40;

/** Two boxes that may share a row, as indexes into the box array. */
export interface BoxPair {
  leftIndex: number;
  rightIndex: number;
}

/** True when one box is above the other, so that they cannot share a row. */
export function overlapsHorizontally(first: TextBox, second: TextBox): boolean {
  const overlap =
    (first.width + second.width) / 2 - Math.abs(first.centerX - second.centerX);
  return (
    overlap > 0 &&
    overlap > Math.min(0.6 * first.width, 0.6 * second.width, first.height)
  );
}

/** `boxes` must be sorted by `centerY`. */
export function findBoxPairs(boxes: readonly TextBox[]): BoxPair[] {
  const pairs: BoxPair[] = [];
  boxes.forEach((box, index) => {
    const endIndex = Math.min(boxes.length, index + 1 + MAX_NEIGHBOR_COUNT);
    for (let otherIndex = index + 1; otherIndex < endIndex; otherIndex++) {
      const other = boxes[otherIndex];
      const deltaX = other.centerX - box.centerX;
      const maxDeltaY =
        MAX_SLOPE * Math.abs(deltaX) + (box.height + other.height) / 3;
      if (
        other.centerY - box.centerY <= maxDeltaY &&
        !overlapsHorizontally(box, other)
      ) {
        pairs.push(
          deltaX > 0
            ? { leftIndex: index, rightIndex: otherIndex }
            : { leftIndex: otherIndex, rightIndex: index },
        );
      }
    }
  });
  return pairs;
}

/**
 * Returns the median distance from a box to the next one below it, or null when
 * no box is below another. `boxes` must be sorted by `centerY`.
 */
export function estimateRowPitch(boxes: readonly TextBox[]): number | null {
  const distances = boxes.flatMap((box, index) => {
    const below = boxes
      .slice(index + 1, index + 1 + MAX_NEIGHBOR_COUNT)
      .find(other => overlapsHorizontally(box, other));
    return below ? below.centerY - box.centerY : [];
  });
  return distances.length > 0 ? calculateMedian(distances) : null;
}
