const WRITE_STATEMENT = /^(INSERT|UPDATE|DELETE|COMMIT)/;

/** Wraps the driver so that a test can fail one write of the database `databaseName`. */
export const injectSqlFaults = (driver, databaseName = 'personal') => {
  const {openConnection} = driver;
  let remainingWriteCount = Infinity;
  driver.openConnection = async name => {
    const connection = await openConnection(name);
    return {
      ...connection,
      executeSql: async (sql, parameters) => {
        if (
          name.startsWith(databaseName) &&
          WRITE_STATEMENT.test(sql) &&
          remainingWriteCount-- === 0
        ) {
          throw new Error('database or disk is full');
        }
        return connection.executeSql(sql, parameters);
      },
    };
  };
  return {
    /** Fails the write statement that follows `successCount` successful ones. */
    failWriteAfter: (successCount = 0) => {
      remainingWriteCount = successCount;
    },
    hasFailed: () => remainingWriteCount < 0,
  };
};

export const readAllTables = async database => {
  const tables = await database.selectRows("SELECT name FROM sqlite_master WHERE type = 'table'");
  const entries = tables.map(async ({name}) => [
    name,
    await database.selectRows(`SELECT * FROM ${name}`),
  ]);
  return Object.fromEntries(await Promise.all(entries));
};

/** Fails each write of `runAction` in turn, and expects a rejection and unchanged tables each time. */
export const expectAtomicAction = async ({services, sqlFaults}, runAction) => {
  const initialTables = await readAllTables(services.database);
  for (let successCount = 0; ; successCount++) {
    sqlFaults.failWriteAfter(successCount);
    const [{status}] = await Promise.allSettled([runAction()]);
    if (!sqlFaults.hasFailed()) {
      sqlFaults.failWriteAfter(Infinity);
      expect(status).toBe('fulfilled');
      expect(await readAllTables(services.database)).not.toEqual(initialTables);
      return;
    }
    expect(status).toBe('rejected');
    expect(await readAllTables(services.database)).toEqual(initialTables);
  }
};
