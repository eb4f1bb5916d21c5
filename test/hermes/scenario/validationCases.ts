import Joi from 'joi';
import { SCHEMA_VERSION } from '../../../src/database/migrations';
import { BackupError } from '../../../src/settings/backup/backupFormat';
import { parseBackup } from '../../../src/settings/backup/parseBackup';
import { TABLE_NAMES } from '../../../src/types/entities';
import * as fieldSchemas from '../../../src/validation/fieldSchemas';
import {
  parseAmountText,
  parseBowlText,
  validateAmountText,
  validateBowlText,
  validateNameText,
} from '../../../src/validation/typedInput';
import { createSmallBackup } from './createSmallBackup';
import { UNUSUAL_NAMES } from './nameCases';

const TYPED_NUMBERS = [
  ...`0 -0 007 7000 7,000 70,00 7.000 7.00 7.5 .5 1,5 1. -500 ₩7,000 \\7000 ￦７，０００ 7000원
    7000WON 1e3 0x10 Infinity 칠천 ٣ ½ 10,000,000 10,000,001 2.5공기 3bowls 0.25`.split(
    /\s+/,
  ),
  ' 7 000 ',
  'KRW 7, 000',
  '9'.repeat(25),
  '9'.repeat(400),
];

const FIELD_VALUES = [
  ...[undefined, null, true, 'true', '5', [], {}],
  ...[-1, -0, 0, 0.1 + 0.2, 0.5, 5, 7, 100, 105, 1e7, 1e21, NaN, Infinity],
  ...['fridge', 'receipt', '2024-02-29', '2025-02-29', '0099-01-01'],
  ...['2026-03-14T18:42:00+09:00', '2026-03-14T24:00:00Z', '2026-13-01'],
  { riceBowlsPerKg: 10.5, remindersOn: false },
  { riceBowlsPerKg: 51, remindersOn: false },
  ...UNUSUAL_NAMES,
];

/** `undefined` removes the field. */
const REPLACEMENT_VALUES = [undefined, null, 15, 'unknown'];

export function recordInputCases(recordCase) {
  for (const text of [...TYPED_NUMBERS, ...UNUSUAL_NAMES]) {
    recordCase(text, {
      amount: parseAmountText(text),
      amountError: validateAmountText(text),
      bowlCount: parseBowlText(text),
      bowlError: validateBowlText(text),
      nameError: validateNameText(text),
    });
  }
  const schemas = Object.entries(fieldSchemas).filter(([, schema]) =>
    Joi.isSchema(schema),
  );
  for (const [schemaName, schema] of schemas) {
    for (const input of FIELD_VALUES) {
      const { value, error } = schema.validate(input, { presence: 'required' });
      recordCase({ schemaName, input }, { value, message: error?.message });
    }
  }
}

function getBackupOutcome(text) {
  try {
    parseBackup(text, SCHEMA_VERSION);
    return 'accepted';
  } catch (error) {
    if (error instanceof BackupError) {
      return { code: error.code, path: error.path };
    }
    throw error;
  }
}

export function recordBackupCases(recordCase) {
  const backup = createSmallBackup();
  const validText = JSON.stringify(backup);
  const recordChange = (input, changes) =>
    recordCase(
      input,
      getBackupOutcome(JSON.stringify({ ...backup, ...changes })),
    );

  recordCase('valid', parseBackup(validText, SCHEMA_VERSION));
  recordCase('byteOrderMark', getBackupOutcome(`\ufeff${validText}`));
  recordCase('truncated', getBackupOutcome(validText.slice(0, -1)));
  for (const text of ['', 'null', '[]', '{}', '1e999']) {
    recordCase({ text }, getBackupOutcome(text));
  }
  recordChange('newerVersion', { schemaVersion: SCHEMA_VERSION + 1 });
  recordChange('unknownKey', { unknownKey: 1 });
  for (const table of TABLE_NAMES) {
    const [firstRow, ...otherRows] = backup[table];
    recordChange({ table, change: 'missingRow' }, { [table]: otherRows });
    recordChange(
      { table, change: 'duplicateRow' },
      { [table]: [firstRow, ...backup[table]] },
    );
    for (const field of Object.keys(firstRow)) {
      for (const value of REPLACEMENT_VALUES) {
        recordChange(
          { table, field, value },
          { [table]: [{ ...firstRow, [field]: value }, ...otherRows] },
        );
      }
    }
  }
}
