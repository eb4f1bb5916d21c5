// Prints one JSON line per path: what the review table would save unedited.
// A path is an image, or a JSON file with `fragments` or `lines`.
import { readFile } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import Joi from 'joi';
import type { Worker } from 'tesseract.js';
import { groupFragmentsIntoRows } from '../src/purchase/parser/groupFragmentsIntoRows';
import { parseReceiptLines } from '../src/purchase/parser/parseReceiptLines';
import type { ParsedReceipt, TextFragment } from '../src/types/receipt';
import { recognizeRows, startOcrWorker } from './ocr/recognizeRows';

type TextInput = { fragments: TextFragment[] } | { lines: string[] };

const LANGUAGE_FILE =
  '@tesseract.js-data/kor/4.0.0_best_int/kor.traineddata.gz';

const textSchema = Joi.string().allow('');
const pointSchema = Joi.object({
  x: Joi.number().required(),
  y: Joi.number().required(),
});
const inputSchema = Joi.object({
  lines: Joi.array().items(textSchema),
  fragments: Joi.array().items(
    Joi.object({
      text: textSchema.required(),
      cornerPoints: Joi.array().items(pointSchema).default([]),
    }),
  ),
})
  .xor('lines', 'fragments')
  .prefs({ allowUnknown: true });

let ocrWorker: Worker | undefined;

async function readRows(path: string): Promise<string[]> {
  const content = await readFile(path);
  if (extname(path).toLowerCase() === '.json') {
    const json: unknown = JSON.parse(new TextDecoder().decode(content));
    const input: TextInput = Joi.attempt(json, inputSchema);
    return 'lines' in input
      ? input.lines
      : groupFragmentsIntoRows(input.fragments);
  }
  ocrWorker ??= await startOcrWorker({
    langPath: dirname(require.resolve(LANGUAGE_FILE)),
  });
  return recognizeRows(ocrWorker, content);
}

function formatReceipt(receipt: ParsedReceipt): string {
  const { store, date, paidTotal, rows } = receipt;
  const items = rows
    .filter(row => row.kind === 'food' || row.kind === 'nonFood')
    .map(({ name, amount, discount, isUncertain }) => ({
      name,
      amount,
      discount,
      ...(isUncertain && { isUncertain }),
    }));
  return JSON.stringify({ store, date, paidTotal, items });
}

/** Returns the exit code. Stops at the first path that cannot be read. */
async function printReceipts(paths: readonly string[]): Promise<number> {
  if (paths.length === 0) {
    console.error('usage: npm run parse-receipt -- PATH...');
    return 2;
  }
  for (const path of paths) {
    try {
      console.log(formatReceipt(parseReceiptLines(await readRows(path))));
    } catch (error) {
      console.error(`cannot read path=${path}: ${String(error)}`);
      return 1;
    }
  }
  return 0;
}

printReceipts(process.argv.slice(2)).then(exitCode => {
  process.exitCode = exitCode;
  return ocrWorker?.terminate();
});
