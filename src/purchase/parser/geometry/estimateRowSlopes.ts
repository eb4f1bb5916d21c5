import type { TextBox } from './createUprightBoxes';
import { MAX_SLOPE, type BoxPair } from './findBoxPairs';

const SLOPE_STEP = 0.006;
const ZERO_SLOPE_INDEX = Math.round(MAX_SLOPE / SLOPE_STEP);
const SLOPE_COUNT = 2 * ZERO_SLOPE_INDEX + 1;
/** In text heights. */
const BAND_HEIGHT = 2;
/** The vertical offset, in text heights, at which a vote reaches 0. */
const VOTE_TOLERANCE = 0.7;
/** The score lost per `SLOPE_STEP` of change between adjacent bands. */
const SLOPE_CHANGE_PENALTY = 0.15;
/** The score lost per band and per `SLOPE_STEP` of distance from slope 0. */
const SLOPE_PENALTY = 0.01;
const BASELINE_VOTE_WEIGHT = 1;

/** Adds a triangular vote for the slope `deltaY / deltaX` to `scores`. */
function addVote(
  scores: number[],
  deltaX: number,
  deltaY: number,
  weight: number,
): void {
  const peak = deltaY / deltaX / SLOPE_STEP + ZERO_SLOPE_INDEX;
  const radius = VOTE_TOLERANCE / deltaX / SLOPE_STEP;
  const firstIndex = Math.max(0, Math.ceil(peak - radius));
  const lastIndex = Math.min(SLOPE_COUNT - 1, peak + radius);
  for (let index = firstIndex; index <= lastIndex; index++) {
    const distance = index < peak ? peak - index : index - peak;
    scores[index] += weight * (1 - distance / radius);
  }
}

/** Returns the slope index of each band on the best-scoring path (Viterbi). */
function findBestPath(bandScores: readonly number[][]): number[] {
  const totals = new Array<number>(SLOPE_COUNT).fill(0);
  const predecessorsByBand = bandScores.map(scores => {
    const predecessors = totals.map((_, index) => index);
    const relaxTransition = (index: number, neighborIndex: number): void => {
      if (totals[neighborIndex] - SLOPE_CHANGE_PENALTY > totals[index]) {
        totals[index] = totals[neighborIndex] - SLOPE_CHANGE_PENALTY;
        predecessors[index] = predecessors[neighborIndex];
      }
    };
    for (let index = 1; index < SLOPE_COUNT; index++) {
      relaxTransition(index, index - 1);
    }
    for (let index = SLOPE_COUNT - 2; index >= 0; index--) {
      relaxTransition(index, index + 1);
    }
    for (let index = 0; index < SLOPE_COUNT; index++) {
      totals[index] +=
        scores[index] - SLOPE_PENALTY * Math.abs(index - ZERO_SLOPE_INDEX);
    }
    return predecessors;
  });
  const path: number[] = [];
  let slopeIndex = totals.indexOf(Math.max(...totals));
  for (let band = bandScores.length - 1; band >= 0; band--) {
    path.push(slopeIndex);
    slopeIndex = predecessorsByBand[band][slopeIndex];
  }
  return path.reverse();
}

/**
 * Returns the slope of the printed row at each box. Box pairs and baselines
 * vote within horizontal bands, and the slope changes gradually between bands.
 * `boxes` must be sorted by `centerY`.
 */
export function estimateRowSlopes(
  boxes: readonly TextBox[],
  pairs: readonly BoxPair[],
  textHeight: number,
): number[] {
  // Boxes that are all parallel are probably axis-aligned hulls.
  const baselineWeight = boxes.some(box => Math.abs(box.slope) > SLOPE_STEP)
    ? BASELINE_VOTE_WEIGHT
    : 0;
  const bandScores: number[][] = [];
  let bandTop = -Infinity;
  const bandIndexes = boxes.map(box => {
    if (box.centerY - bandTop > BAND_HEIGHT * textHeight) {
      bandTop = box.centerY;
      bandScores.push(new Array<number>(SLOPE_COUNT).fill(0));
    }
    const bandIndex = bandScores.length - 1;
    const deltaX = box.width / textHeight;
    const deltaY = box.slope * deltaX;
    addVote(bandScores[bandIndex], deltaX, deltaY, baselineWeight);
    return bandIndex;
  });
  pairs.forEach(({ leftIndex, rightIndex }) => {
    addVote(
      bandScores[bandIndexes[Math.floor((leftIndex + rightIndex) / 2)]],
      (boxes[rightIndex].centerX - boxes[leftIndex].centerX) / textHeight,
      (boxes[rightIndex].centerY - boxes[leftIndex].centerY) / textHeight,
      1,
    );
  });
  const path = findBestPath(bandScores);
  return bandIndexes.map(band => (path[band] - ZERO_SLOPE_INDEX) * SLOPE_STEP);
}
