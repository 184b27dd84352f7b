/** `offline` and `timeout` are the phone's own codes; every other one is the server's. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

export function isOffline(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'offline';
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
