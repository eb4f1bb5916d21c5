import { groupFragmentsIntoRows } from '../../../src/purchase/parser/groupFragmentsIntoRows';
import { createFragments, generateReceipt } from './generateReceipt';

const createWord = (text: string, left: number, right: number) => ({
  text,
  cornerPoints: [
    { x: left, y: 0 },
    { x: right, y: 0 },
    { x: right, y: 20 },
    { x: left, y: 20 },
  ],
});

describe.each(['oneRow', 'twoRows', 'noUnitPrice'] as const)(
  'the layout %s',
  layout => {
    const { cells, lines } = generateReceipt(20, layout);

    it.each([
      { degrees: 0 },
      { degrees: 7 },
      { degrees: 90 },
      { degrees: 180 },
      { degrees: 270 },
      { curl: 0.08 },
      { degrees: 93, curl: -0.08 },
      { degrees: 3, isUpright: true },
      { curl: 0.05, isUpright: true },
      { degrees: 90, isUpright: true },
      { degrees: 180, isUpright: true },
      { degrees: 270, isUpright: true },
    ])('is regrouped at %j', options => {
      expect(groupFragmentsIntoRows(createFragments(cells, options))).toEqual(
        lines,
      );
    });

    it('is regrouped in any fragment order', () => {
      const fragments = createFragments(cells).sort((left, right) =>
        left.text.localeCompare(right.text),
      );
      expect(groupFragmentsIntoRows(fragments)).toEqual(lines);
    });
  },
);

it('joins touching syllables, but not touching numbers', () => {
  expect(
    groupFragmentsIntoRows([
      createWord('부', 21, 40),
      createWord('두', 0, 20),
      createWord('2', 100, 110),
      createWord('500', 111, 140),
    ]),
  ).toEqual(['두부 2 500']);
});

it('keeps a page upright whose unit prices are left of amounts with 원', () => {
  const createRow = (unitPrice, amount, top) =>
    [createWord(unitPrice, 0, 60), createWord(amount, 300, 380)].map(word => ({
      ...word,
      cornerPoints: word.cornerPoints.map(({ x, y }) => ({ x, y: y + top })),
    }));
  expect(
    groupFragmentsIntoRows([
      ...createRow('1,200', '3,600원', 30),
      ...createRow('2,500', '5,000원', 0),
    ]),
  ).toEqual(['2,500 5,000원', '1,200 3,600원']);
});

it('keeps the engine order of fragments without geometry and drops blank ones', () => {
  const fragments = ['두부 1,500', ' ', '합계 1,500'].map(text => ({
    text,
    cornerPoints: [],
  }));
  expect(groupFragmentsIntoRows(fragments)).toEqual([
    '두부 1,500',
    '합계 1,500',
  ]);
});

it('appends a fragment without geometry to the located rows', () => {
  expect(
    groupFragmentsIntoRows([
      { text: '합계', cornerPoints: [] },
      createWord('두부', 0, 40),
    ]),
  ).toEqual(['두부', '합계']);
});
