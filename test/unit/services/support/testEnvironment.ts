import { createTestDatabase, dumpTables } from '../../../fakes/testDatabase';

/** Returns a handle that refers to a new migrated database in each test. */
export function setUpDatabase() {
  const database = {};
  beforeEach(async () => {
    Object.assign(database, await createTestDatabase());
  });
  afterEach(() => {
    database.close();
    jest.useRealTimers();
  });
  return database;
}

/** Fixes `Date` at `localTime`, which has no offset, in the process's time zone. */
export function setClock(localTime) {
  jest.useFakeTimers({
    now: new Date(localTime),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** Asserts that `write` rejects and changes no table. Returns its error. */
export async function captureRefusal(database, write) {
  const tablesBefore = await dumpTables(database);
  const [outcome] = await Promise.allSettled([write()]);
  expect(outcome.status).toBe('rejected');
  expect(await dumpTables(database)).toEqual(tablesBefore);
  return outcome.reason;
}
