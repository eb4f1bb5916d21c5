import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Database } from '../../src/types/adapters';
import { createSqlJsDatabase } from './createSqlJsDatabase';

/**
 * Opens SQLite in memory and stores a snapshot in IndexedDB after each commit
 * that changes it. `populateDatabase` runs when `name` has no snapshot yet.
 */
export async function openBrowserDatabase(
  name: string,
  populateDatabase?: (database: Database) => Promise<void>,
): Promise<Database> {
  const [SQL, snapshot] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(name),
  ]);
  let connection = new SQL.Database(snapshot);
  // A tab with an outdated copy would overwrite another tab's snapshot.
  const channel = new BroadcastChannel(name);
  channel.onmessage = () => location.reload();

  const saveSnapshot = async (): Promise<void> => {
    // export() reopens the connection, so the count covers only unsaved changes.
    const [[changeCount]] = connection.exec('SELECT total_changes()')[0].values;
    if (changeCount === 0) {
      return;
    }
    try {
      await set(name, connection.export());
    } catch (error) {
      // The write is reported as failed, so it must not stay in memory.
      connection = new SQL.Database(await get<Uint8Array>(name));
      database = createSqlJsDatabase(connection, saveSnapshot);
      throw error;
    }
    channel.postMessage('changed');
  };
  let database = createSqlJsDatabase(connection, saveSnapshot);

  if (!snapshot && populateDatabase) {
    await populateDatabase(createSqlJsDatabase(connection));
    await saveSnapshot();
  }
  return {
    execute: (sql, params) => database.execute(sql, params),
    transaction: callback => database.transaction(callback),
  };
}
