import { isCalendarDate } from '../../dates';
import type { PlainDate } from '../../types/entities';
import type { Line } from './entries';
import { removeSpaces } from './text/compareText';

const PURCHASE_LABEL =
  /판매|구매|매출|거래|주문|결제|등록|승인|일시|일자|date/i;
const OTHER_EVENT_LABEL = /재인쇄|재발행|출력|도착|배송|배달|취소/;
const DEADLINE_LABEL =
  /만료|유효|기한|기간|까지|이내|소멸|출발|제조|포장일|도축|~ ?\d{2,4}[./-]/;
const TIME = /\d:\d\d/;

/** Each pattern captures the year's last two digits, the month and the day. */
const DATE_FORMATS: readonly { pattern: RegExp; score: number }[] = [
  { pattern: /20(\d\d) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?)/, score: 6 },
  {
    pattern:
      /(?:^|[^\d-])(\d\d) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?)(?:$|[^\d,-]|\d\d:)/,
    score: 4,
  },
  {
    pattern: /(?:^|\D)(?:20)?(\d\d)(\d\d)(\d\d)(?: ?\(.\))? \d\d?:\d\d/,
    score: 3,
  },
  { pattern: /(?:일[시자]?|날짜)[ :\]]*(?:20)?(\d\d)(\d\d)(\d\d)/, score: 2 },
  {
    pattern: /(?:^|[\]: ])(\d\d)(\d\d)(\d\d)(?:-\d| ?\([월화수목금토일]\))/,
    score: 1,
  },
  // A receipt number or a barcode that starts with the date.
  { pattern: /(?:^|[^\dA-Z])20([1-3]\d)(\d\d)(\d\d)(?:$|\D|\d{6})/, score: 1 },
];

function convertMatchToDate(match: RegExpExecArray): PlainDate | null {
  const fields = match.slice(1);
  const [year, month, day] = fields.map(Number);
  return isCalendarDate(2000 + year, month, day)
    ? `20${fields.map(field => field.padStart(2, '0')).join('-')}`
    : null;
}

function scoreContext(text: string): number {
  const compactText = removeSpaces(text);
  if (DEADLINE_LABEL.test(compactText)) {
    return -Infinity;
  }
  return (
    2 * Number(PURCHASE_LABEL.test(compactText) || TIME.test(text)) -
    3 * Number(OTHER_EVENT_LABEL.test(compactText))
  );
}

/** Returns the purchase date: the first of the best-supported dates. */
export function readDate(lines: readonly Line[]): PlainDate | null {
  let bestDate: PlainDate | null = null;
  let bestScore = 0;
  lines.forEach(({ text }) => {
    DATE_FORMATS.forEach(format => {
      const match = format.pattern.exec(text);
      const date = match && convertMatchToDate(match);
      const score = date ? format.score + scoreContext(text) : 0;
      if (score > bestScore) {
        bestDate = date;
        bestScore = score;
      }
    });
  });
  return bestDate;
}
