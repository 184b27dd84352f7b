import type { APIResponse, Page } from '@playwright/test';

export type ExportAccount = () => Promise<APIResponse>;

/** Call before signing in. It gives a way to ask the server what it holds for that account. */
export function watchAccount(page: Page): ExportAccount {
  let authorization = '';
  page.on('request', (request) => {
    authorization = request.headers().authorization ?? authorization;
  });
  return () => page.request.get('/account/export', { headers: { authorization } });
}
