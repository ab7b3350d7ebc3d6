import type { ErrorBody } from '@hoops/core/api/errors.ts';
import type { Tokens } from '@hoops/core/player/account.ts';
import axios, { type AxiosRequestConfig } from 'axios';
import { ApiFailure, isRefusal } from './failure';

const TIMEOUT_MS = 8000;

export interface Credentials extends Tokens {
  accountId: string;
}

export interface ClientOptions {
  /** Passed to axios: the server's address, or an adapter in tests. */
  http: Pick<AxiosRequestConfig, 'baseURL' | 'adapter'>;
  credentials: () => Credentials | null;
  /** Called with new tokens, and with null when the server refuses to refresh. */
  keep: (credentials: Credentials | null) => Promise<void>;
  onReach?: (reached: boolean) => void;
}

export interface Client {
  /** Sends without a token. */
  anonymous: <Answer>(config: AxiosRequestConfig) => Promise<Answer>;
  /** Sends as the signed-in account. With `accountId`, it fails if another account is signed in by then. */
  request: <Answer>(config: AxiosRequestConfig, accountId?: string) => Promise<Answer>;
}

function toFailure(error: unknown): ApiFailure {
  const response = axios.isAxiosError<Partial<ErrorBody> | null>(error) ? error.response : undefined;
  // A 200 that is not JSON is a Wi-Fi portal's page.
  if (!response || response.status < 400) return new ApiFailure('offline');
  const detail = response.data?.error;
  // Only our own server can refuse: a proxy's 401 or 404 must not sign out or reject a record.
  if (response.status >= 500 || !detail?.code) return new ApiFailure('server', response.status);
  return new ApiFailure('refused', response.status, detail);
}

export function createClient({ http, credentials, keep, onReach }: ClientOptions): Client {
  const transport = axios.create({
    ...http,
    timeout: TIMEOUT_MS,
    responseType: 'text',
    // Asking for text and parsing it here makes a page that is not JSON an error, where XHR would give null.
    transformResponse: (text: unknown) => (typeof text === 'string' && text ? JSON.parse(text) : text),
  });
  let refreshing: Promise<void> | undefined;

  async function anonymous<Answer>(config: AxiosRequestConfig): Promise<Answer> {
    try {
      const { data } = await transport.request<Answer>(config);
      onReach?.(true);
      return data;
    } catch (error) {
      const failure = toFailure(error);
      onReach?.(failure.kind !== 'offline');
      throw failure;
    }
  }

  function current(accountId: string | undefined): Credentials {
    const held = credentials();
    if (!held || (accountId && held.accountId !== accountId)) throw new ApiFailure('signedOut');
    return held;
  }

  async function renewTokens({ accountId, refreshToken }: Credentials): Promise<void> {
    let next: Credentials | null = null;
    try {
      const tokens = await anonymous<Tokens>({ method: 'POST', url: '/auth/refresh', data: { refreshToken } });
      next = { accountId, accessToken: tokens.accessToken, refreshToken: tokens.refreshToken };
    } catch (error) {
      if (!isRefusal(error, 400, 401)) throw error;
    }
    // The user may have signed out while the answer was on its way.
    if (credentials()?.refreshToken === refreshToken) await keep(next);
  }

  function sendAs<Answer>({ accessToken }: Credentials, config: AxiosRequestConfig): Promise<Answer> {
    return anonymous({ ...config, headers: { ...config.headers, Authorization: `Bearer ${accessToken}` } });
  }

  async function request<Answer>(config: AxiosRequestConfig, accountId?: string): Promise<Answer> {
    const used = current(accountId);
    try {
      return await sendAs(used, config);
    } catch (error) {
      if (!isRefusal(error, 401) || error.code === 'wrongCredentials') throw error;
    }
    if (current(used.accountId) === used) {
      refreshing ??= renewTokens(used).finally(() => (refreshing = undefined));
      await refreshing;
    }
    return sendAs(current(used.accountId), config);
  }

  return { anonymous, request };
}
