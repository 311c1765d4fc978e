import { apiErrorSchema } from '@pressure-log/core/schema';
import type { z } from 'zod';
import type { Network } from '../interfaces/network';

const DEFAULT_TIMEOUT_MS = 20_000;

/** The server answered with a status other than 2xx. Any other rejection means that no valid answer arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    /** Null if the body is not an error of this API, as when a proxy answers. */
    readonly code: string | null,
    readonly retryAfterSeconds: number | null,
  ) {
    super(`The server answered with status ${status} and code ${code}`);
  }
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number>;
  body?: unknown;
  accessToken?: string;
  timeoutMs?: number;
}

export class HttpClient {
  constructor(
    private readonly serverUrl: string,
    private readonly network: Pick<Network, 'fetch'>,
  ) {}

  requestJson<T>(request: ApiRequest, responseSchema: z.ZodType<T>): Promise<T> {
    return this.sendRequest(request, async (response) => responseSchema.parse(await response.json()));
  }

  /** The timeout also covers `readBody`. */
  async sendRequest<T>(request: ApiRequest, readBody: (response: Response) => Promise<T>): Promise<T> {
    const { method, path, query, body, accessToken, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const parameters = Object.entries(query ?? {}).map(([name, value]): [string, string] => [name, String(value)]);
    const queryText = query === undefined ? '' : `?${new URLSearchParams(parameters).toString()}`;
    const abortController = new AbortController();
    const timeout = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await this.network.fetch(this.serverUrl + path + queryText, {
        method,
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
        },
        body: JSON.stringify(body),
        signal: abortController.signal,
      });
      if (response.ok) return await readBody(response);
      const errorBody = apiErrorSchema.safeParse(await response.json().catch(() => null));
      throw new ApiError(
        response.status,
        errorBody.data?.code ?? null,
        Number(response.headers.get('retry-after')) || null,
      );
    } finally {
      clearTimeout(timeout);
    }
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
