import type { ErrorReply } from '@career/rules/api/replies';
import { type ResumeFileCode, ResumeFileError } from '@career/rules/files/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';
import { describeIssue } from './issues';

const RESUME_STATUS: Partial<Record<ResumeFileCode, number>> = {
  file_too_large: 413,
  wrong_type: 415,
  old_doc: 415,
  busy: 503,
};

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ResumeFileError) {
    return new ApiError(RESUME_STATUS[error.code] ?? 422, error.code, error.message);
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const path = issue.instancePath.split('/').filter(Boolean);
    return new ApiError(400, 'invalid_request', describeIssue(path, issue.message ?? ''));
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new ApiError(413, 'too_large', 'That is too much to send at once. Send less.');
  }
  if (status >= 400 && status < 500) {
    return new ApiError(status, 'invalid_request', 'The server could not read that request.');
  }
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, details } = toApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  const body: ErrorReply = { error: { code, message, ...details } };
  void reply.code(status).send(body);
}
