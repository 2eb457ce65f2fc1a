/** Resolves once a query of another connection waits for a lock that `client` holds. */
export const waitForBlockedQuery = client =>
  vi.waitUntil(
    async () => {
      const {rowCount} = await client.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      );
      return rowCount > 0;
    },
    {timeout: 60_000},
  );
