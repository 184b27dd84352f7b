/** A mistake in the command line. Its message is shown as one line, and the exit code is 2. */
export class UsageError extends Error {}

export function isUsageError(error: unknown): error is Error {
  if (error instanceof UsageError) return true;
  return error instanceof Error && 'code' in error && `${error.code}`.startsWith('ERR_PARSE_ARGS_');
}
