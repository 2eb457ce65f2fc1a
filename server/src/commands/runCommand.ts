export const describeError = (error: unknown): string => {
  // Node reports a refused connection to a host with several addresses as an AggregateError.
  if (error instanceof AggregateError) {
    return describeError(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
};

/** Runs a command-line entry point. A failure prints one line and exits with status 1. */
export const runCommand = (command: () => Promise<unknown>): void => {
  command().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
};
