import type { ErrorReply } from '@career/rules/api/replies';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { ApiError } from './api-error';
import { t } from './i18n';
import { SERVER_ADDRESS } from './server-address';

const TIMEOUT_MS = 30_000;

export const http = axios.create({
  baseURL: SERVER_ADDRESS,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

interface Credentials {
  token: string;
  onRefused: () => void;
}

let credentials: Credentials | null = null;

export function setCredentials(next: Credentials | null): void {
  credentials = next;
}

function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorReply>>(error)) return new ApiError('unknown', t('common.failed'));
  if (error.code === 'ETIMEDOUT') return new ApiError('timeout', t('common.timedOut'));
  if (!error.response) return new ApiError('offline', t('common.offlineText'));
  const { code = 'unknown', message = t('common.failed') } = error.response.data?.error ?? {};
  return new ApiError(code, message, error.response.status);
}

async function send<Reply>(config: AxiosRequestConfig, retries = 1): Promise<Reply> {
  const used = credentials;
  try {
    const headers = used ? { Authorization: `Bearer ${used.token}` } : {};
    const { data } = await http.request<Reply>({ ...config, headers });
    // A reply for an account that has since signed out must not reach the next one's store.
    if (used === credentials) return data;
  } catch (cause) {
    const error = toApiError(cause);
    if (used !== credentials) throw error;
    if (retries > 0 && (error.status === null || error.status >= 500))
      return send(config, retries - 1);
    if (error.status === 401) used?.onRefused();
    throw error;
  }
  throw new ApiError('signed_out', t('common.failed'));
}

/** Every call waits 30 seconds at most and is tried once more, so each must be safe to repeat. */
export const api = {
  get: <Reply>(url: string, params?: object): Promise<Reply> => send({ url, params }),
  post: <Reply>(url: string, data: object): Promise<Reply> => send({ url, data, method: 'post' }),
  delete: (url: string): Promise<void> => send({ url, method: 'delete' }),
};
