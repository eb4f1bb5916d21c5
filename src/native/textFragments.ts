import type {
  TextElement,
  TextLine,
  TextRecognitionResult,
} from '@react-native-ml-kit/text-recognition';
import type { Point, TextFragment } from '../types/receipt';

const CORNER_COUNT = 4;

/**
 * Returns one fragment per line, with corner 0 → 1 in the reading direction.
 * On iOS the coordinates ignore EXIF rotation, so that direction can be any axis.
 */
export function extractTextFragments(
  result: TextRecognitionResult,
): TextFragment[] {
  const lines = result.blocks.flatMap(block => block.lines);
  const direction = estimateReadingDirection(lines);
  return lines.map(line => ({
    text: line.text,
    cornerPoints: alignCorners(getCorners(line), direction),
  }));
}

/** Android omits `cornerPoints` and `frame` independently of each other. */
function getCorners({ cornerPoints, frame }: TextElement): readonly Point[] {
  if (cornerPoints?.length === CORNER_COUNT) {
    return cornerPoints;
  }
  if (!frame) {
    return [];
  }
  const { left, top, width, height } = frame;
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
}

function getCenter(corners: readonly Point[]): Point {
  return {
    x: (corners[0].x + corners[2].x) / 2,
    y: (corners[0].y + corners[2].y) / 2,
  };
}

/** Sums the vectors from each line's first word to its last. Zero when no line has two words. */
function estimateReadingDirection(lines: readonly TextLine[]): Point {
  const direction = { x: 0, y: 0 };
  for (const line of lines) {
    const centers = line.elements
      .map(getCorners)
      .filter(corners => corners.length > 0)
      .map(getCenter);
    if (centers.length > 1) {
      direction.x += centers[centers.length - 1].x - centers[0].x;
      direction.y += centers[centers.length - 1].y - centers[0].y;
    }
  }
  return direction;
}

/** Rotates `corners` to start at the edge closest to `direction`. A zero `direction` keeps the order. */
function alignCorners(corners: readonly Point[], direction: Point): Point[] {
  const projections = corners.map((start, index) => {
    const end = corners[(index + 1) % CORNER_COUNT];
    const edge = { x: end.x - start.x, y: end.y - start.y };
    const edgeLength = Math.hypot(edge.x, edge.y) || 1;
    return (edge.x * direction.x + edge.y * direction.y) / edgeLength;
  });
  const startIndex = projections.indexOf(Math.max(...projections));
  return corners.map(
    (_, index) => corners[(startIndex + index) % CORNER_COUNT],
  );
}
