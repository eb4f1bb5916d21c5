import fc from 'fast-check';
import { addDays } from '../../../src/dates';
import {
  calculateDaysLeft,
  getDefaultStorage,
} from '../../../src/fridge/freshness';

const PORK = {
  name: '국내산 삼겹살 구이용',
  storage: 'fridge',
  addedAt: '2026-01-31T23:30:00+09:00',
} as const;

describe('getDefaultStorage', () => {
  it.each([
    ['pork', 'fridge'],
    ['이천쌀 10kg', 'pantry'],
    ['햇양파', 'pantry'],
    ['김치만두', 'freezer'],
    ['냉동 삼겹살', 'freezer'],
    ['블루베리(냉동)'.normalize('NFD'), 'freezer'],
    ['FROZEN peas', 'freezer'],
    ['감자 샐러드', 'fridge'],
    ['', 'fridge'],
  ])('stores %j in the %s', (name, expected) => {
    expect(getDefaultStorage(name)).toBe(expected);
  });
});

describe('calculateDaysLeft', () => {
  it.each([
    ['2026-01-31', 3],
    ['2026-02-01', 2],
    ['2026-02-03', 0],
    ['2026-02-05', -2],
  ])('counts calendar days: today=%s gives %d', (today, expected) => {
    expect(calculateDaysLeft(PORK, today)).toBe(expected);
  });

  it('uses the hint for the storage of the ingredient', () => {
    expect(
      calculateDaysLeft({ ...PORK, storage: 'freezer' }, '2026-01-31'),
    ).toBe(120);
  });

  it('returns null without a hint for the storage', () => {
    expect(
      calculateDaysLeft({ ...PORK, storage: 'pantry' }, '2026-01-31'),
    ).toBeNull();
  });

  it('returns null without a hint for the name', () => {
    expect(
      calculateDaysLeft({ ...PORK, name: '새우깡' }, '2026-01-31'),
    ).toBeNull();
  });

  it('decreases by one a day for any time and offset of addedAt', () => {
    fc.assert(
      fc.property(
        fc.nat(1000).map(dayCount => addDays('2026-01-01', dayCount)),
        fc.constantFrom('00:00:00+09:00', '23:59:59-08:00', '12:00:00+00:00'),
        fc.nat(400),
        (date, time, ageInDays) => {
          const ingredient = { ...PORK, addedAt: `${date}T${time}` };
          const today = addDays(date, ageInDays);
          expect(calculateDaysLeft(ingredient, today)).toBe(3 - ageInDays);
        },
      ),
      { seed: 18, numRuns: 200 },
    );
  });
});
