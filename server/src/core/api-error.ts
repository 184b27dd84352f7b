import type { ErrorReply } from '@career/rules/api/replies';

type Details = Omit<ErrorReply['error'], 'code' | 'message'>;

/** A refusal whose message is written for the learner. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export function signedOut(): ApiError {
  return new ApiError(401, 'signed_out', 'You are signed out. Sign in to go on.');
}
