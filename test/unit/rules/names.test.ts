import fc from 'fast-check';
import { cleanName, shortenName } from '../../../src/names';
import {
  listPickerIngredients,
  listUsedUpIngredients,
} from '../../../src/services/ingredientQueries';
import { listRecentRestaurants } from '../../../src/services/mealQueries';
import { dumpTables } from '../../fakes/testDatabase';
import {
  exportZip,
  importZip,
  readBackupJson,
} from '../services/support/backupArchives';
import {
  addHomeMeal,
  addIngredient,
  addOutsideMeal,
  addPurchase,
  buildLine,
  editIngredient,
} from '../services/support/builders';
import { setUpDatabase } from '../services/support/testEnvironment';

const database = setUpDatabase();

const LITERAL_NAMES = [
  '100% 주스',
  'a_b',
  "'; DROP TABLE meals;--",
  '{{count}}',
  '$t(save)',
  'A&B #1',
  '🥬 배추',
  '👨‍👩‍👧 ❤️',
  '"a\\b" ?',
  '(.*)+[',
  '007',
  'null',
  '__proto__',
];
const NAME_CASES = [
  ...LITERAL_NAMES.map(name => [name, name, name]),
  ['decomposed Hangul', '삼겹살'.normalize('NFD'), '삼겹살'],
  ['a zero-width space inside a syllable', '\u1106\u200b\u116e', '무'],
  ['irregular white space', '\ufeff 돼지\t\n 고기\u3000', '돼지 고기'],
  ['a NUL', '두부\0한모', '두부 한모'],
  ['a direction override', '\u202e두부 300g', '두부 300g'],
  ['a lone high surrogate', '두부\ud83d한모', '두부한모'],
  ['a lone low surrogate', '두부\udc00', '두부'],
];

describe.each(NAME_CASES)('a name with %s', (_, typedName, name) => {
  it('is stored alike in every table and survives a backup', async () => {
    const id = await addIngredient(database, typedName, 7000, {
      store: typedName,
    });
    const renamedId = await addIngredient(database, 'tofu', 2000);
    await addHomeMeal(
      database,
      { [id]: 20, [renamedId]: 20 },
      { title: typedName },
    );
    await editIngredient(database, renamedId, { name: typedName });
    await addOutsideMeal(database, 9000, { title: typedName });
    const tables = await dumpTables(database);

    const zip = await exportZip(database);
    expect(readBackupJson(zip)).toMatchObject({
      purchases: [{ store: name }, { store: null }],
      purchaseLines: [{ name }, { name }],
      ingredients: [{ name }, { name }],
      meals: [{ title: name }, { title: name }],
      mealLines: [{ nameSnapshot: name }, { nameSnapshot: name }],
    });
    await importZip(database, zip);
    expect(await dumpTables(database)).toEqual(tables);
    expect(await listRecentRestaurants(database)).toMatchObject([{ name }]);
    expect(await listPickerIngredients(database)).toMatchObject([
      { lastShare: 20 },
      { lastShare: 20 },
    ]);
  });

  it('is found by the same text, which is not a pattern', async () => {
    const lines = [typedName, '100 사과 주스', 'axb'].map(text =>
      buildLine(text, 1000),
    );
    const { ingredientIds } = await addPurchase(database, lines);
    await addHomeMeal(
      database,
      Object.fromEntries(ingredientIds.map(id => [id, 100])),
    );
    const { items } = await listUsedUpIngredients(database, typedName, 0);
    expect(items).toMatchObject([{ name }]);
  });
});

describe('cleanName', () => {
  const unit = fc.constantFrom(
    'e',
    '\u0301',
    '\u1100',
    '\u1161',
    '\u11a8',
    '가',
    ' ',
    '\0',
    '\u0085',
    '\u00ad',
    '\u200b',
    '\u200d',
    '\u2060',
    '\u3164',
    '\ufeff',
    '\ud83d',
    '\ude00',
    '🥬',
  );
  const cleanedNames = fc
    .sample(fc.string({ unit, maxLength: 8 }), { seed: 7, numRuns: 2000 })
    .map(cleanName);

  it('is idempotent, so that an import cannot change a stored name', () => {
    expect(cleanedNames.filter(name => cleanName(name) !== name)).toEqual([]);
  });

  it('returns text that UTF-8 can encode', () => {
    expect(
      cleanedNames.filter(name => Buffer.from(name).toString() !== name),
    ).toEqual([]);
  });
});

describe('shortenName', () => {
  it.each([
    ['keeps 40 characters', '가'.repeat(45), '가'.repeat(40)],
    [
      'counts composed syllables',
      '닭'.repeat(41).normalize('NFD'),
      '닭'.repeat(40),
    ],
    [
      'does not split a surrogate pair',
      `a${'🥬'.repeat(40)}`,
      `a${'🥬'.repeat(39)}`,
    ],
    ['leaves no trailing space', `${'a'.repeat(39)} 10kg`, 'a'.repeat(39)],
  ])('%s', (_, text, expectedName) => {
    expect(shortenName(text)).toBe(expectedName);
  });
});
