export const API_PATH = '/api';

/** Calls a dev control route. It ignores the "Offline" switch of the dev panel. */
export async function requestDevRoute<T>(method: string, path: string, body?: unknown): Promise<T> {
  const response = await fetch(API_PATH + path, {
    method,
    headers: body === undefined ? {} : { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return JSON.parse(text || 'null') as T;
}
