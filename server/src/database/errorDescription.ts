export const describeError = (error: unknown): string => {
  // Node reports a refused connection to a host with several addresses as an AggregateError.
  if (error instanceof AggregateError) {
    return describeError(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
};
