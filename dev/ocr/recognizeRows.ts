import type { ImageLike, Page, Worker, WorkerOptions } from 'tesseract.js';
import { groupFragmentsIntoRows } from '../../src/purchase/parser/groupFragmentsIntoRows';
import type { TextFragment } from '../../src/types/receipt';

type AssetPaths = Pick<WorkerOptions, 'langPath'> &
  Partial<Pick<WorkerOptions, 'workerPath' | 'corePath'>>;

/** Loads tesseract.js on first use and starts a Korean worker on local assets. */
export async function startOcrWorker(assetPaths: AssetPaths): Promise<Worker> {
  const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('kor', OEM.LSTM_ONLY, {
      ...assetPaths,
      cacheMethod: 'none',
      // Without a handler, a failed job also throws outside its promise.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    preserve_interword_spaces: '1',
    // Diagnostics would otherwise be logged as console errors.
    debug_file: '/dev/null',
  });
  return worker;
}

/** Uses line boxes, because Tesseract's Korean word boxes are single syllables. */
function convertToFragments(page: Page): TextFragment[] {
  return (page.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text,
      cornerPoints: [
        { x: x0, y: y0 },
        { x: x1, y: y0 },
        { x: x1, y: y1 },
        { x: x0, y: y1 },
      ],
    }));
}

/** Otsu's global threshold suits even light; Sauvola's local one keeps text in shadows. */
const THRESHOLDING_METHODS = { otsu: '0', sauvola: '2' };

/** Reads with each thresholding method and keeps the more confident result. */
export async function recognizeRows(
  worker: Worker,
  image: ImageLike,
): Promise<string[]> {
  const pages: Page[] = [];
  for (const method of Object.values(THRESHOLDING_METHODS)) {
    await worker.setParameters({ thresholding_method: method });
    const { data } = await worker.recognize(
      image,
      { rotateAuto: true },
      { blocks: true },
    );
    pages.push(data);
  }
  pages.sort((left, right) => right.confidence - left.confidence);
  return groupFragmentsIntoRows(convertToFragments(pages[0]));
}
