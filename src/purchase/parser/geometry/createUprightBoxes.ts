import { sumBy } from '../../../collections';
import type { Point, TextFragment } from '../../../types/receipt';
import { calculateWeightedMedian } from '../numbers';

/** A fragment in a coordinate system whose x axis is the reading direction. */
export interface TextBox {
  text: string;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  /** The slope of the box's own baseline. */
  slope: number;
}

interface OrientedBox {
  text: string;
  center: Point;
  baseline: Point;
  side: Point;
}

const AMOUNT_ONLY = /^-?\d{1,3}(?:[,.] ?\d{3}){1,2}$/;

const MAX_INVERSION_SCORE = 2;

function getLength({ x, y }: Point): number {
  return Math.sqrt(x * x + y * y);
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function getAngle({ x, y }: Point): number {
  return Math.atan2(y, x);
}

function createOrientedBox({ text, cornerPoints }: TextFragment): OrientedBox {
  const [first, second, third, fourth] = cornerPoints;
  return {
    text,
    center: {
      x: (first.x + second.x + third.x + fourth.x) / 4,
      y: (first.y + second.y + third.y + fourth.y) / 4,
    },
    baseline: {
      x: (second.x - first.x + third.x - fourth.x) / 2,
      y: (second.y - first.y + third.y - fourth.y) / 2,
    },
    side: {
      x: (fourth.x - first.x + third.x - second.x) / 2,
      y: (fourth.y - first.y + third.y - second.y) / 2,
    },
  };
}

function getArea({ baseline, side }: OrientedBox): number {
  return Math.abs(baseline.x * side.y - baseline.y * side.x);
}

export function hasGeometry(fragment: TextFragment): boolean {
  if (fragment.cornerPoints.length !== 4) {
    return false;
  }
  const box = createOrientedBox(fragment);
  const lengthSum = sumBy([box.center, box.baseline, box.side], getLength);
  return getArea(box) > 1e-12 && lengthSum < Number.MAX_SAFE_INTEGER;
}

function estimateReadingAngle(boxes: readonly OrientedBox[]): number {
  const meanAngle = getAngle({
    x: sumBy(boxes, box => box.baseline.x),
    y: sumBy(boxes, box => box.baseline.y),
  });
  const medianOffset = calculateWeightedMedian(
    boxes,
    box => getAngle(rotatePoint(box.baseline, -meanAngle)),
    box => getLength(box.baseline),
  );
  return meanAngle + medianOffset;
}

function projectBoxes(boxes: readonly OrientedBox[], angle: number): TextBox[] {
  return boxes.map(box => {
    const center = rotatePoint(box.center, -angle);
    const width = getLength(box.baseline);
    const slope = Math.tan(getAngle(box.baseline) - angle);
    return {
      text: box.text,
      centerX: center.x,
      centerY: center.y,
      width,
      height: getArea(box) / width,
      slope: Math.abs(slope) < 1 ? slope : 0,
    };
  });
}

/** True when corner 0 → 1 crosses the text: sideways text, corners in image order. */
function hasSwappedEdges(boxes: readonly OrientedBox[]): boolean {
  const longBoxes = boxes.filter(box => box.text.length >= 4);
  return (
    sumBy(longBoxes, box => getLength(box.side) - getLength(box.baseline)) > 0
  );
}

/**
 * Returns from -2 (upright) to 2 (upside down). On an upright receipt, amounts
 * are right of names and the engine's order is top down.
 */
function scoreInversion(boxes: readonly TextBox[]): number {
  const amountBoxes = boxes.filter(box => AMOUNT_ONLY.test(box.text));
  const getMeanX = (group: readonly TextBox[]): number =>
    sumBy(group, box => box.centerX) / group.length;
  const orderScore =
    Math.sign(boxes[0].centerY - boxes[boxes.length - 1].centerY) / 2;
  // An order screen prints its prices, followed by `원`, on the left.
  const isReceipt =
    amountBoxes.length >
    2 * boxes.filter(box => /(?:^|\d)원/.test(box.text)).length + 1;
  return isReceipt
    ? orderScore + 1.5 * Math.sign(getMeanX(boxes) - getMeanX(amountBoxes))
    : orderScore;
}

/** Removes the page's rotation. Every fragment must satisfy `hasGeometry`. */
export function createUprightBoxes(
  fragments: readonly TextFragment[],
): TextBox[] {
  const engineBoxes = fragments.map(createOrientedBox);
  const isSideways = hasSwappedEdges(engineBoxes);
  const boxes = isSideways
    ? engineBoxes.map(box => ({
        ...box,
        baseline: box.side,
        side: box.baseline,
      }))
    : engineBoxes;
  const angle = estimateReadingAngle(boxes);
  const projectedBoxes = projectBoxes(boxes, angle);
  // A plausible corner order is overruled only when every cue contradicts it.
  const minScore = isSideways ? 0 : MAX_INVERSION_SCORE;
  return boxes.length > 0 && scoreInversion(projectedBoxes) >= minScore
    ? projectBoxes(boxes, angle + Math.PI)
    : projectedBoxes;
}
