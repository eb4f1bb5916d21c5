import '../installGlobals';
import { recordCostCases } from './costCases';
import { recordDateCases, recordFormattingCases } from './localeCases';
import { recordNameCases } from './nameCases';
import { recordParserCases } from './parserCases';
import { recordBackupCases, recordInputCases } from './validationCases';

const SECTIONS = {
  parser: recordParserCases,
  cost: recordCostCases,
  dates: recordDateCases,
  formatting: recordFormattingCases,
  names: recordNameCases,
  input: recordInputCases,
  backup: recordBackupCases,
};

/** Keeps the values that JSON would drop or turn into null or 0. */
function encodeSpecialValue(_key, value) {
  if (Object.is(value, -0)) {
    return '<-0>';
  }
  const isNonFinite = typeof value === 'number' && !Number.isFinite(value);
  return value === undefined || isNonFinite ? `<${value}>` : value;
}

// An exception is not caught: the same one on both engines must not count as agreement.
for (const [section, recordCases] of Object.entries(SECTIONS)) {
  let caseCount = 0;
  recordCases((input, result) => {
    const name = `${section} ${JSON.stringify(input, encodeSpecialValue)}`;
    console.log(`${name}\t${JSON.stringify(result, encodeSpecialValue)}`);
    caseCount++;
  });
  if (caseCount === 0) {
    throw new Error(`section=${section} recorded no case`);
  }
}
