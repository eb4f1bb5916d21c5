import { createReceiptReader } from '../../../src/native/receiptReader';
import { extractTextFragments } from '../../../src/native/textFragments';
import { createFakeFileSystem } from './createFakeFileSystem';

const NAMES = ['국내산 삼겹살', '풀무원 두부', '무'];
const AMOUNTS = ['15,800', '2,980', '990'];
const EXPECTED_ROWS = ['국내산 삼겹살 15,800', '풀무원 두부 2,980', '무 990'];
const IMAGE_URI = 'file:///cache/my%20receipt.jpg';
const GLYPH_SIZE = 30;

function createGeometry(
  left,
  top,
  text,
  { degrees = 0, order = 'text', omittedKeys = [] },
) {
  const right = left + text.length * GLYPH_SIZE;
  const bottom = top + GLYPH_SIZE;
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  const corners = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ].map(([x, y]) => ({
    x: Math.round(1000 + x * cosine - y * sine),
    y: Math.round(1000 + x * sine + y * cosine),
  }));
  const xValues = corners.map(({ x }) => x);
  const yValues = corners.map(({ y }) => y);
  const sums = corners.map(({ x, y }) => x + y);
  const startIndex = order === 'image' ? sums.indexOf(Math.min(...sums)) : 0;
  const geometry = {
    cornerPoints: corners.map((_, index) => corners[(startIndex + index) % 4]),
    frame: {
      left: Math.min(...xValues),
      top: Math.min(...yValues),
      width: Math.max(...xValues) - Math.min(...xValues),
      height: Math.max(...yValues) - Math.min(...yValues),
    },
  };
  omittedKeys.forEach(key => delete geometry[key]);
  return geometry;
}

function createBlock(texts, left, options) {
  const recognizedLanguages = [{ languageCode: 'ko' }];
  const lines = texts.map((text, index) => ({
    text,
    recognizedLanguages,
    ...createGeometry(left, index * 50, text, options),
    elements: text.split(' ').map(word => ({
      text: word,
      ...createGeometry(
        left + text.indexOf(word) * GLYPH_SIZE,
        index * 50,
        word,
        options,
      ),
    })),
  }));
  return { text: texts.join('\n'), lines, recognizedLanguages };
}

/** ML Kit returns each column of a receipt as a separate block. */
function createResult(options = {}) {
  const blocks = [
    createBlock(NAMES, 0, options),
    createBlock(AMOUNTS, 500, options),
  ];
  return { text: blocks.map(block => block.text).join('\n'), blocks };
}

function createTestReader(result = createResult()) {
  const { fileSystem, addFile } = createFakeFileSystem('ios');
  addFile('/cache/my receipt.jpg');
  addFile('/cache/empty.jpg', '');
  const recognizeText = jest.fn(async () => result);
  return {
    reader: createReceiptReader({ fileSystem, recognizeText }),
    recognizeText,
  };
}

describe.each(['text', 'image'])(
  'corners that start at the top left of the %s',
  order => {
    it.each([0, 7, -7, 90, 96, 180, 270])(
      'pairs names and amounts at %i degrees',
      async degrees => {
        const { reader } = createTestReader(createResult({ degrees, order }));
        expect(await reader.read(IMAGE_URI)).toEqual(EXPECTED_ROWS);
      },
    );
  },
);

it.each([0, 90, 180, 270])(
  'uses frame without cornerPoints at %i degrees',
  async degrees => {
    const { reader } = createTestReader(
      createResult({ degrees, omittedKeys: ['cornerPoints'] }),
    );
    expect(await reader.read(IMAGE_URI)).toEqual(EXPECTED_ROWS);
  },
);

it('keeps the line order of a result without geometry', async () => {
  const { reader } = createTestReader(
    createResult({ omittedKeys: ['cornerPoints', 'frame'] }),
  );
  expect(await reader.read(IMAGE_URI)).toEqual([...NAMES, ...AMOUNTS]);
});

it('keeps the corner order when no line has two words', () => {
  const block = createBlock(AMOUNTS, 0, { degrees: 90 });
  expect(extractTextFragments({ text: block.text, blocks: [block] })).toEqual(
    block.lines.map(({ text, cornerPoints }) => ({ text, cornerPoints })),
  );
});

it('returns no rows for an image without text', async () => {
  const { reader } = createTestReader({ text: '', blocks: [] });
  expect(await reader.read(IMAGE_URI)).toEqual([]);
});

it.each([
  ['https://receipts.invalid/1.jpg', 'Expected a local file URI'],
  ['content://media/external/images/1', 'Expected a local file URI'],
  ['/cache/my receipt.jpg', 'Expected a local file URI'],
  ['file:///cache/missing.jpg', 'ENOENT'],
  ['file:///cache/empty.jpg', 'Image file is empty'],
])('rejects %s without calling ML Kit', async (uri, message) => {
  const { reader, recognizeText } = createTestReader();
  await expect(reader.read(uri)).rejects.toThrow(message);
  expect(recognizeText).not.toHaveBeenCalled();
});

it('serializes reads and continues after a failure', async () => {
  const { reader, recognizeText } = createTestReader();
  let rejectRecognition;
  recognizeText.mockReturnValueOnce(
    new Promise((_resolve, reject) => {
      rejectRecognition = reject;
    }),
  );
  const firstRead = reader.read(IMAGE_URI);
  const secondRead = reader.read(IMAGE_URI);
  await new Promise(resolve => setTimeout(resolve, 0));
  expect(recognizeText).toHaveBeenCalledTimes(1);

  rejectRecognition(new Error('Text recognition failed'));
  await expect(firstRead).rejects.toThrow('Text recognition failed');
  expect(await secondRead).toEqual(EXPECTED_ROWS);
});
