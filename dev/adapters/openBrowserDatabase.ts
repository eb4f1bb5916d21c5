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
  const connection = new SQL.Database(snapshot);
  // A tab with an outdated copy would overwrite another tab's snapshot.
  const channel = new BroadcastChannel(name);
  channel.onmessage = () => location.reload();

  const saveSnapshot = async (): Promise<void> => {
    // export() reopens the connection, so the count covers only unsaved changes.
    const [[changeCount]] = connection.exec('SELECT total_changes()')[0].values;
    if (changeCount !== 0) {
      await set(name, connection.export());
      channel.postMessage('changed');
    }
  };

  if (!snapshot && populateDatabase) {
    await populateDatabase(createSqlJsDatabase(connection));
    await saveSnapshot();
  }
  return createSqlJsDatabase(connection, saveSnapshot);
}
