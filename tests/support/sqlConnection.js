import initSqlJs from 'sql.js';

let sqlModulePromise = null;

/** Opens an in-memory SQLite database behind the part of expo-sqlite's async API that the app uses. */
export async function openSqlConnection() {
  sqlModulePromise ??= initSqlJs();
  const database = new (await sqlModulePromise).Database();

  function selectRows(sql, params) {
    const statement = database.prepare(sql);
    try {
      statement.bind(params);
      const columnNames = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        const row = {};
        statement.get().forEach((value, index) => {
          row[columnNames[index]] = value;
        });
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    getAllAsync: async (sql, params = []) => selectRows(sql, params),
    getFirstAsync: async (sql, params = []) => selectRows(sql, params)[0] ?? null,
    async runAsync(sql, params = []) {
      database.run(sql, params);
      return { changes: database.getRowsModified() };
    },
    // The data lives in memory, so it stays open for a test that reopens the same database.
    closeAsync: async () => {},
  };
}
