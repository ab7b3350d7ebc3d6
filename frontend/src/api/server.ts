import type { AxiosRequestConfig } from 'axios';
import { observable } from '@/observable';
import { SERVER_URL } from '@/platform/serverUrl';
import { createClient } from './client';
import { credentials, keepCredentials } from './credentials';

/** False from a request that got no answer until the next one that does. */
export const reachable = observable(true);

export const client = createClient({
  http: { baseURL: SERVER_URL },
  credentials: credentials.get,
  keep: keepCredentials,
  onReach: reachable.set,
});

function verb(method: string) {
  return <Answer = void>(url: string, data?: unknown, config?: AxiosRequestConfig): Promise<Answer> =>
    // Without `false`, axios labels an empty POST as a form.
    client.request({
      ...config,
      method,
      url,
      data,
      headers: { ...(data === undefined && { 'Content-Type': false }), ...config?.headers },
    });
}

/** Each call gives the answer's body or throws an `ApiFailure`. */
export const server = {
  get: verb('GET'),
  post: verb('POST'),
  put: verb('PUT'),
  patch: verb('PATCH'),
  delete: verb('DELETE'),
};

/** Throws the offline failure if the server is unreachable or slow. */
export async function requireConnection(): Promise<void> {
  await client.anonymous({ url: '/health', timeout: 3000 });
}
