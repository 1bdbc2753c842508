import type { Database } from 'sql.js';

import type { SqlDriver } from '@/storage/sql-driver';

export function createSqlJsDriver(database: Database): SqlDriver {
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async executeStatement(sql, parameters) {
      database.run(sql, parameters);
    },
    async queryFirstRow(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      try {
        return statement.step() ? statement.getAsObject() : null;
      } finally {
        statement.free();
      }
    },
    async close() {
      database.close();
    },
  };
}
