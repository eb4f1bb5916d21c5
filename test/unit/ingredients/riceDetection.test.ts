import fc from 'fast-check';
import { BOWL_STEP, MAX_BOWL_COUNT } from '../../../src/limits';
import {
  estimateBowlCount,
  isRiceName,
} from '../../../src/purchase/riceDetection';

describe('isRiceName', () => {
  it.each([
    '이천쌀 10kg',
    '쌀 10㎏',
    '쌀 5kg x 2',
    '쌀5kgx2',
    '쌀 2.5kg',
    '쌀',
    '찰현미 2kg',
    '혼합9곡',
    '햇반 210g*24',
    '즉석밥',
    'rice',
    'Brown Rice 2kg',
  ])('accepts %s', name => {
    expect(isRiceName(name)).toBe(true);
  });

  it.each([
    '쌀떡',
    '쌀국수',
    '쌀가루',
    'rice cake',
    '쌀과자',
    '현미식초',
    '찹쌀 고추장',
    '김치볶음밥',
    '꼬마김밥',
    'rice vinegar',
    'rice noodles',
    'price',
    '',
  ])('rejects %j', name => {
    expect(isRiceName(name)).toBe(false);
  });
});

describe('estimateBowlCount', () => {
  it.each([
    ['이천쌀 10kg', 1, 100],
    ['쌀 10㎏', 1, 100],
    ['쌀 5kg x 2', 1, 100],
    ['쌀 4kg', 2, 80],
    ['쌀 2.5kg', 1, 25],
    ['쌀 2,5kg', 1, 25],
    ['쌀5KGX2', 1, 100],
    ['쌀 5kg×2포', 2, 200],
    ['rice 2 x 5 kg', 1, 100],
    ['쌀 10kg, 2개', 1, 200],
    ['쌀 20kg(10kg x 2)', 1, 200],
    ['쌀 10kg x 2 (총 20kg)', 1, 200],
    ['햅쌀 2026 10키로', 1, 100],
    ['쌀 10kg box 2026', 1, 100],
    ['2026 포천쌀 4kg', 1, 40],
    ['현미 800g', 1, 8],
    ['현미 1,500g', 1, 15],
    ['쌀 1.33kg', 1, 13.5],
    ['quinoa 2kg', 1, 20],
    [`${'아주 긴 이름의 '.repeat(6)}쌀 10kg`, 1, 100],
  ])('reads %s with quantity=%d as %d bowls', (name, quantity, bowlCount) => {
    expect(estimateBowlCount(name, quantity, 10)).toEqual({
      bowlCount,
      isFallback: false,
      suggestedBowlCount: null,
    });
  });

  it('multiplies by riceBowlsPerKg', () => {
    expect(estimateBowlCount('쌀 4kg', 1, 12.5).bowlCount).toBe(50);
  });

  it.each(['쌀', '쌀 2포', '쌀 0kg', '쌀 1g', '쌀 1001kg', '두부', ''])(
    'falls back to 10 bowls for %j',
    name => {
      expect(estimateBowlCount(name, 1, 10)).toEqual({
        bowlCount: 10,
        isFallback: true,
        suggestedBowlCount: null,
      });
    },
  );

  it.each([
    ['햇반 210g*24', 1, 24],
    ['햇반 210g*24', 2, 48],
    ['햇반 210g*24 (5.04kg)', 1, 24],
    ['햇반 130g 3입 x 4', 1, 12],
    ['즉석밥 8개입 210g', 1, 8],
    ['햇반 6입', 1, 6],
    ['햇반', 3, 3],
    ['든든 한공기 200g x 6', 1, 6],
  ])('suggests for %s with quantity=%d %d bowls', (name, quantity, count) => {
    expect(estimateBowlCount(name, quantity, 10)).toEqual({
      bowlCount: 10,
      isFallback: true,
      suggestedBowlCount: count,
    });
  });

  it('returns multiples of BOWL_STEP in (0, MAX_BOWL_COUNT] for any input', () => {
    const fragment = fc.oneof(
      fc.constantFrom('쌀', '햇반', 'kg', 'g', 'x', '*', '입', '.', ',', ' '),
      fc.nat(3000).map(String),
      fc.nat(50).map(weight => `${weight}kg`),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    const factor = fc.oneof(fc.nat(50), fc.double());
    fc.assert(
      fc.property(
        fc.string({ unit: fragment }),
        factor,
        factor,
        (name, quantity, riceBowlsPerKg) => {
          const { bowlCount, suggestedBowlCount } = estimateBowlCount(
            name,
            quantity,
            riceBowlsPerKg,
          );
          for (const count of [bowlCount, suggestedBowlCount ?? bowlCount]) {
            expect(count).toBeGreaterThan(0);
            expect(count).toBeLessThanOrEqual(MAX_BOWL_COUNT);
            expect(count % BOWL_STEP).toBe(0);
          }
        },
      ),
      { seed: 6, numRuns: 500 },
    );
  });
});
