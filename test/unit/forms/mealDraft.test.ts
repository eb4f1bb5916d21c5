import {
  createPickedLine,
  createRepeatLines,
  getShareLimit,
} from '../../../src/meals/mealDraft';

function createPork(id, remainingPct, day = '01', name = '삼겹살') {
  return {
    id,
    name,
    price: 7000,
    isRice: false,
    bowlsPerUnit: null,
    remainingPct,
    remainingBowls: null,
    status: remainingPct > 0 ? 'active' : 'usedUp',
    addedAt: `2027-01-${day}T10:00:00+09:00`,
  };
}

function repeatMeal(shares, activeIngredients) {
  const lines = shares.map(([ingredient, pct]) => ({
    ingredient,
    pct,
    bowls: null,
  }));
  return createRepeatLines(lines, activeIngredients).map(line => [
    line.ingredient.id,
    line.share,
  ]);
}

describe('createRepeatLines', () => {
  const usedUp = createPork('usedUp', 0);
  const older = createPork('older', 10, '03', '삼겹 살');
  const newer = createPork('newer', 100, '05');

  it('keeps an active ingredient', () => {
    expect(repeatMeal([[newer, 20]], [older, newer])).toEqual([['newer', 20]]);
  });

  it('replaces a usedUp ingredient with the oldest of its name without lowering the share', () => {
    expect(repeatMeal([[usedUp, 20]], [newer, older])).toEqual([['older', 20]]);
  });

  it('keeps a line that has no replacement', () => {
    expect(
      repeatMeal([[usedUp, 20]], [createPork('other', 100, '02', '목살')]),
    ).toEqual([['usedUp', 20]]);
  });

  it('merges lines that resolve to one ingredient', () => {
    expect(
      repeatMeal(
        [
          [usedUp, 10],
          [newer, 15],
        ],
        [newer],
      ),
    ).toEqual([['newer', 25]]);
  });
});

it.each([
  [100, null, 20],
  [100, 35, 35],
  [15, 35, 15],
])(
  'createPickedLine with remainingPct=%i and lastShare=%s starts at %i',
  (remainingPct, lastShare, expected) => {
    expect(
      createPickedLine({ ...createPork('pork', remainingPct), lastShare })
        .share,
    ).toBe(expected);
  },
);

it("getShareLimit adds the edited meal's own share", () => {
  const ingredient = createPork('pork', 70);
  expect(getShareLimit(ingredient, [])).toBe(70);
  expect(getShareLimit(ingredient, [{ ingredient, share: 20 }])).toBe(90);
});
