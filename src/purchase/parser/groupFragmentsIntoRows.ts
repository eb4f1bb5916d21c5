import { sumBy } from '../../collections';
import type { TextFragment } from '../../types/receipt';
import {
  createUprightBoxes,
  hasGeometry,
  type TextBox,
} from './geometry/createUprightBoxes';
import { estimateRowSlopes } from './geometry/estimateRowSlopes';
import {
  estimateRowPitch,
  findBoxPairs,
  overlapsHorizontally,
} from './geometry/findBoxPairs';
import { calculateMedian } from './numbers';

// Distances are in text heights.
const MAX_VERTICAL_OFFSET = 0.6;
const COST_PER_GAP = 0.02;
const MIN_WORD_GAP = 0.12;
const MAX_BOXES_PER_ROW = 64;

function getGap(left: TextBox, right: TextBox): number {
  return right.centerX - left.centerX - (left.width + right.width) / 2;
}

/** Merges the best-aligned pairs first. `boxes` must be sorted by `centerY`. */
function clusterBoxes(boxes: readonly TextBox[]): TextBox[][] {
  const medianHeight = calculateMedian(boxes.map(box => box.height));
  // Upright boxes around tilted text can be taller than the distance between rows.
  const rowPitch = Math.max(
    estimateRowPitch(boxes) ?? Infinity,
    medianHeight / 2,
  );
  const textHeight = Math.min(medianHeight, rowPitch);
  const pairs = findBoxPairs(boxes);
  const slopes = estimateRowSlopes(boxes, pairs, textHeight);
  const links = pairs
    .map(({ leftIndex, rightIndex }) => {
      const left = boxes[leftIndex];
      const right = boxes[rightIndex];
      const slope = (slopes[leftIndex] + slopes[rightIndex]) / 2;
      const expectedY = left.centerY + slope * (right.centerX - left.centerX);
      const height = Math.min(
        (left.height + right.height) / 2,
        1.5 * textHeight,
        rowPitch,
      );
      const offset = Math.abs(right.centerY - expectedY) / height;
      const cost = offset + (COST_PER_GAP * getGap(left, right)) / height;
      return { leftIndex, rightIndex, offset, cost };
    })
    .filter(link => link.offset <= MAX_VERTICAL_OFFSET)
    .sort((first, second) => first.cost - second.cost);

  const clusters = boxes.map((_, index) => [index]);
  links.forEach(({ leftIndex, rightIndex }) => {
    const target = clusters[leftIndex];
    const source = clusters[rightIndex];
    const canMerge =
      target !== source &&
      target.length + source.length <= MAX_BOXES_PER_ROW &&
      !target.some(index =>
        source.some(other => overlapsHorizontally(boxes[index], boxes[other])),
      );
    if (canMerge) {
      source.forEach(index => {
        target.push(index);
        clusters[index] = target;
      });
    }
  });

  const pageCenterX = sumBy(boxes, box => box.centerX) / boxes.length;
  const getDeskewedY = (index: number): number =>
    boxes[index].centerY - slopes[index] * (boxes[index].centerX - pageCenterX);
  return Array.from(new Set(clusters), cluster => ({
    y: sumBy(cluster, getDeskewedY) / cluster.length,
    rowBoxes: cluster
      .map(index => boxes[index])
      .sort((left, right) => left.centerX - right.centerX),
  }))
    .sort((upper, lower) => upper.y - lower.y)
    .map(row => row.rowBoxes);
}

/** Touching boxes are parts of one word, except where that would join two numbers. */
function isSameWord(left: TextBox, right: TextBox): boolean {
  const isNumberBoundary =
    /\d/.test(left.text.slice(-1)) && /^-?\d/.test(right.text);
  return (
    !isNumberBoundary &&
    getGap(left, right) < MIN_WORD_GAP * Math.min(left.height, right.height)
  );
}

function joinBoxes(boxes: readonly TextBox[]): string {
  return boxes
    .map((box, index) =>
      index === 0 || isSameWord(boxes[index - 1], box)
        ? box.text
        : ` ${box.text}`,
    )
    .join('');
}

/**
 * Rebuilds the printed rows, top to bottom, from word or line boxes in any
 * order and rotation. Fragments without geometry follow as rows of their own,
 * in the engine's order.
 */
export function groupFragmentsIntoRows(
  fragments: readonly TextFragment[],
): string[] {
  const locatedFragments: TextFragment[] = [];
  const unlocatedTexts: string[] = [];
  for (const fragment of fragments) {
    const text = fragment.text.trim();
    if (text !== '' && hasGeometry(fragment)) {
      locatedFragments.push({ text, cornerPoints: fragment.cornerPoints });
    } else if (text !== '') {
      unlocatedTexts.push(text);
    }
  }
  const boxes = createUprightBoxes(locatedFragments).sort(
    (upper, lower) =>
      upper.centerY - lower.centerY || upper.centerX - lower.centerX,
  );
  return clusterBoxes(boxes).map(joinBoxes).concat(unlocatedTexts);
}
