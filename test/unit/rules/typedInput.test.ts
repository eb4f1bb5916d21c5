import { formatAmountText } from '../../../src/formatting';
import { bowlCountSchema } from '../../../src/validation/fieldSchemas';
import {
  parseAmountText,
  parseBowlText,
  validateAmountText,
  validateBowlText,
  validateNameText,
  validateOptionalNameText,
} from '../../../src/validation/typedInput';

describe('a typed amount', () => {
  it.each([
    '7000',
    '7,000',
    '7.000',
    '7 000',
    '₩7,000',
    '7,000원',
    '７０００',
    '７，０００',
    '￦ 7,000',
    '\\7000',
    ' 7000 ',
    '7\u00a0000',
    '7\u202f000',
    '7, 000',
    '7,000 won',
    'KRW 7,000',
    '07000',
    '70,00',
    '7,000\n',
    '\u200e₩7,000',
    '7,000\u200b원',
    '\u202a7,000\u202c',
  ])('%j is 7000', text => {
    expect(parseAmountText(text)).toBe(7000);
    expect(validateAmountText(text)).toBeUndefined();
  });

  it.each([
    ['', 0],
    ['  ', 0],
    ['0', 0],
    ['0원', 0],
    ['1.234.567', 1_234_567],
    ['1 234 567', 1_234_567],
    ['10,000,000', 10_000_000],
  ])('%j is %d', (text, amount) => {
    expect(parseAmountText(text)).toBe(amount);
    expect(validateAmountText(text)).toBeUndefined();
  });

  it.each([
    ['7.5', 'amountNotInteger'],
    ['.5', 'amountNotInteger'],
    ['0.500', 'amountNotInteger'],
    ['7000.50', 'amountNotInteger'],
    ['-1', 'amountNegative'],
    ['-7,000원', 'amountNegative'],
    ['10000001', 'amountTooLarge'],
    ['9'.repeat(20), 'amountTooLarge'],
    ['1e3', 'amountNotNumber'],
    ['abc', 'amountNotNumber'],
    ['0x10', 'amountNotNumber'],
    ['Infinity', 'amountNotNumber'],
    ['7천원', 'amountNotNumber'],
    ['1만5000', 'amountNotNumber'],
    ['원', 'amountNotNumber'],
    [',', 'amountNotNumber'],
    ['-', 'amountNotNumber'],
    ['7.00', 'amountNotNumber'],
    ['7,000.00', 'amountNotNumber'],
    ['3000+4000', 'amountNotNumber'],
    ['3000 4000', 'amountNotNumber'],
    ['7,000.500', 'amountNotNumber'],
    ['7.000,000', 'amountNotNumber'],
    ['7,000 500', 'amountNotNumber'],
  ])('%j is refused with %s', (text, error) => {
    expect(validateAmountText(text)).toBe(error);
  });

  it('is too large when its digits overflow a double', () => {
    expect(validateAmountText('9'.repeat(400))).toBe('amountTooLarge');
  });

  it('reads back what an amount field shows', () => {
    const amounts = [0, 1, 999, 1000, 70_000, 999_999, 1_000_000, 10_000_000];
    expect(amounts.map(formatAmountText).map(parseAmountText)).toEqual(amounts);
  });
});

describe('a typed bowl count', () => {
  it.each([
    ['24', 24],
    ['2.5', 2.5],
    ['2,5', 2.5],
    ['2,50', 2.5],
    ['.5', 0.5],
    ['3.', 3],
    ['２４', 24],
    ['24공기', 24],
    ['24 bowls ', 24],
    ['1 Bowl', 1],
    ['1,000', 1000],
    ['1,000.5', 1000.5],
    ['10000', 10_000],
    ['0,500', 0.5],
  ])('%j is %d', (text, bowlCount) => {
    expect(parseBowlText(text)).toBe(bowlCount);
    expect(validateBowlText(text)).toBeUndefined();
  });

  it.each([
    ['', 'bowlsNotNumber'],
    ['abc', 'bowlsNotNumber'],
    ['1e2', 'bowlsNotNumber'],
    ['1.2.3', 'bowlsNotNumber'],
    ['1공기5', 'bowlsNotNumber'],
    ['1½', 'bowlsNotNumber'],
    ['0', 'bowlsOutOfRange'],
    ['-1', 'bowlsOutOfRange'],
    ['10000.5', 'bowlsOutOfRange'],
    ['2.3', 'bowlsNotHalves'],
    ['2.25', 'bowlsNotHalves'],
    ['2.5000001', 'bowlsNotHalves'],
  ])('%j is refused with %s', (text, error) => {
    expect(validateBowlText(text)).toBe(error);
  });

  it('may be 0 for the remaining bowls', () => {
    expect(validateBowlText('0', bowlCountSchema)).toBeUndefined();
  });
});

describe('a typed name', () => {
  it.each([
    ['no characters', ''],
    ['white space', ' \t\n\u3000'],
    ['a zero-width space', '\u200b'],
    ['a Hangul filler', '\u3164'],
    ['a NUL', '\0'],
    ['a direction mark', '\u200e'],
    ['a soft hyphen', '\u00ad'],
    ['a lone surrogate', '\ud83d'],
  ])('is blank when it has only %s', (_, text) => {
    expect(validateNameText(text)).toBe('nameRequired');
    expect(validateOptionalNameText(text)).toBeUndefined();
  });

  it.each([
    ['Latin letters', 'a'],
    ['emoji', '🥬'],
    ['decomposed syllables', '닭'.normalize('NFD')],
  ])('holds 40 %s', (_, character) => {
    expect(validateNameText(` ${character.repeat(40)} `)).toBeUndefined();
    expect(validateNameText(character.repeat(41))).toBe('nameTooLong');
    expect(validateOptionalNameText(character.repeat(41))).toBe('nameTooLong');
  });
});
