import {describeError} from '../database/errorDescription';

/** Runs a command-line entry point. A failure prints one line and exits with status 1. */
export const runCommand = (command: () => Promise<unknown>): void => {
  command().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
};
