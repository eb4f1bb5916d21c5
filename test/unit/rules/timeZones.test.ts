import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Jest ignores a change of `process.env.TZ`, so each zone needs its own process. */
function runInTimeZone(timeZone, command, input) {
  const output = execFileSync(
    process.execPath,
    [
      '--no-warnings',
      '--import',
      'tsx',
      path.join(__dirname, 'timeZoneProcess.ts'),
      command,
    ],
    {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      input,
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

const EXPECTED_MONTHS = {
  '2026-01': { homeTotal: 1400, groceryTotal: 7000, titles: ['late dinner'] },
  '2026-02': { homeTotal: 1000, groceryTotal: 5000, titles: ['night snack'] },
};

// Los Angeles starts daylight saving on 8 March 2026 and ends it on 1 November.
describe.each([
  {
    timeZone: 'Asia/Seoul',
    laterTimeZone: 'America/Los_Angeles',
    winterOffset: '+09:00',
    summerOffset: '+09:00',
    transitionTimes: ['18:59:59', '19:00:00', '17:30:00', '18:30:00'],
  },
  {
    timeZone: 'UTC',
    laterTimeZone: 'Asia/Seoul',
    winterOffset: '+00:00',
    summerOffset: '+00:00',
    transitionTimes: ['09:59:59', '10:00:00', '08:30:00', '09:30:00'],
  },
  {
    timeZone: 'America/Los_Angeles',
    laterTimeZone: 'UTC',
    winterOffset: '-08:00',
    summerOffset: '-07:00',
    transitionTimes: ['01:59:59', '03:00:00', '01:30:00', '01:30:00'],
  },
])(
  'in $timeZone',
  ({
    timeZone,
    laterTimeZone,
    winterOffset,
    summerOffset,
    transitionTimes,
  }) => {
    let created, read;

    beforeAll(() => {
      created = runInTimeZone(timeZone, 'create');
      read = runInTimeZone(laterTimeZone, 'read', created.databaseBase64);
    });

    it('runs each child process in its zone', () => {
      expect([created.timeZone, read.timeZone]).toEqual([
        timeZone,
        laterTimeZone,
      ]);
    });

    it('stores local times with their offset, and purchasedAt as a plain date', () => {
      const timestamps = [
        `2026-01-31T23:30:00${winterOffset}`,
        `2026-02-01T00:30:00${winterOffset}`,
      ];
      expect(created.saved).toMatchObject({
        purchasedAt: ['2026-01-31', '2026-02-01'],
        createdAt: timestamps,
        addedAt: timestamps,
        eatenAt: timestamps,
      });
    });

    it('counts 31 January 23:30 in January and 1 February 00:30 in February', () => {
      expect(created.saved.months).toEqual(EXPECTED_MONTHS);
    });

    it(`keeps every month and date after a move to ${laterTimeZone}`, () => {
      expect(read.stored).toEqual(created.saved);
      expect(read.daysLeft).toEqual([5, 4]);
    });

    it(`keeps the offset and month of a meal edited in ${laterTimeZone}`, () => {
      expect(read.edited).toEqual({
        ...created.saved,
        eatenAt: [
          `2026-01-31T23:45:00${winterOffset}`,
          `2026-02-01T00:45:00${winterOffset}`,
        ],
      });
    });

    it('records the offset in force on each side of a daylight-saving transition', () => {
      expect(created.transitionTimestamps).toEqual([
        `2026-03-08T${transitionTimes[0]}${winterOffset}`,
        `2026-03-08T${transitionTimes[1]}${summerOffset}`,
        `2026-11-01T${transitionTimes[2]}${summerOffset}`,
        `2026-11-01T${transitionTimes[3]}${winterOffset}`,
      ]);
    });

    it('counts calendar days across 23-hour, 25-hour and leap days', () => {
      expect(created.calendar).toEqual({
        yesterdays: ['2026-03-08', '2026-10-31', '2028-02-29'],
        dayCounts: [2, 2],
        months: ['2025-12', '2026-04', '2027-01'],
        localDates: [
          'Sun Mar 01 2026',
          'Sun Mar 08 2026',
          'Sun Mar 08 2026',
          'Sun Nov 01 2026',
        ],
      });
    });

    it('schedules a reminder for 16:00 local time on a transition day', () => {
      expect(created.reminderTimes).toEqual([
        `2026-03-08T16:00:00${summerOffset}`,
        `2026-11-01T16:00:00${winterOffset}`,
      ]);
    });
  },
);
