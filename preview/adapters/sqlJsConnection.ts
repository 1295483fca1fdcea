import type { Database, SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/device/DatabaseDriver';

/** Where the bytes of an in-memory database are kept between connections. */
export interface DatabaseFile {
  readBytes: () => Promise<Uint8Array | undefined>;
  writeBytes: (bytes: Uint8Array) => Promise<void>;
}

const COMMITTING_STATEMENTS = ['COMMIT', 'VACUUM'];

export function queryRows<Row>(database: Database, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** Opens a copy of `file` in memory, and writes it back after each transaction. */
export async function openSqlJsConnection(
  sqlJs: SqlJsStatic,
  file: DatabaseFile,
): Promise<SqlConnection> {
  const database = new sqlJs.Database((await file.readBytes())?.slice());
  const connectionPragmas: string[] = [];

  async function writeDatabaseFile(): Promise<void> {
    const bytes = database.export();
    // export() reopens the database, which resets the connection's pragmas.
    for (const pragma of connectionPragmas) database.run(pragma);
    await file.writeBytes(bytes);
  }

  return {
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => {
      const rows = queryRows<Row>(database, sql, parameters);
      if (/^PRAGMA (?!user_version)\w+ =/.test(sql)) connectionPragmas.push(sql);
      if (COMMITTING_STATEMENTS.includes(sql)) await writeDatabaseFile();
      return rows;
    },
    closeAsync: async () => database.close(),
  };
}
