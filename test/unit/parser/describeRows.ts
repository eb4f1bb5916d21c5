import { parseReceiptLines } from '../../../src/purchase/parser/parseReceiptLines';
import type { ParsedReceipt, ParsedRow } from '../../../src/types/receipt';

export function splitLines(text: string): string[] {
  return text.trim().split(/\s*\n\s*/);
}

export function parseText(text: string): ParsedReceipt {
  return parseReceiptLines(splitLines(text));
}

export function getSavedRows({ rows }: ParsedReceipt): ParsedRow[] {
  return rows.filter(row => row.kind === 'food' || row.kind === 'nonFood');
}

export function sumSavedRows(receipt: ParsedReceipt): number {
  return getSavedRows(receipt).reduce(
    (sum, row) => sum + row.amount - row.discount,
    0,
  );
}

/** Formats each item as `kind: name = amount -discount xquantity ?`, omitting defaults. */
export function describeItems({ rows }: ParsedReceipt): string[] {
  return rows
    .filter(row => row.kind !== 'summary' && row.kind !== 'discount')
    .map(row =>
      [
        row.kind !== 'food' && `${row.kind}:`,
        row.name,
        `= ${row.amount}`,
        row.discount > 0 && `-${row.discount}`,
        row.quantity > 1 && `x${row.quantity}`,
        row.isUncertain && '?',
      ]
        .filter(Boolean)
        .join(' '),
    );
}

export interface LayoutCase extends Partial<Omit<ParsedReceipt, 'rows'>> {
  title: string;
  text: string;
  /** One `describeItems` entry per line. */
  items: string;
}

/** Defines one test per case. Fields that a case omits are not compared. */
export function testLayouts(cases: LayoutCase[]): void {
  cases.forEach(({ title, text, items, ...fields }) =>
    it(`reads ${title}`, () => {
      const { rows, ...receipt } = parseText(text);
      expect({
        ...receipt,
        items: describeItems({ ...receipt, rows }),
      }).toMatchObject({
        ...fields,
        items: items === '' ? [] : splitLines(items),
      });
    }),
  );
}
