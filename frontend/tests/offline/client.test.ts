import { createClient } from '@/api/client';
import { ApiFailure } from '@/api/failure';

const expired = () => new ApiFailure('refused', 401, { code: 'unauthorized', message: '' });

function setUp(refresh) {
  const phone = { credentials: { accountId: 'a', accessToken: 'old', refreshToken: 'first' }, refreshes: 0 };
  const client = createClient({
    credentials: () => phone.credentials,
    keep: async (next) => void (phone.credentials = next),
    send: async ({ url, headers }) => {
      if (url === '/auth/refresh') return refresh(++phone.refreshes, phone);
      if (headers.Authorization !== 'Bearer new') throw expired();
      return url;
    },
  });
  return { phone, client };
}

const renewed = { accessToken: 'new', refreshToken: 'second' };

test('many 401s share one refresh and are each retried', async () => {
  const { phone, client } = setUp(() => renewed);
  const urls = ['/a', '/b', '/c'];
  expect(await Promise.all(urls.map((url) => client.request({ url })))).toEqual(urls);
  expect(phone).toEqual({ refreshes: 1, credentials: { accountId: 'a', ...renewed } });
});

test('a refused refresh signs out', async () => {
  const { phone, client } = setUp(() => Promise.reject(expired()));
  await expect(client.request({ url: '/a' })).rejects.toMatchObject({ kind: 'signedOut' });
  expect(phone.credentials).toBeNull();
});

test.each([
  new ApiFailure('offline'),
  new ApiFailure('server', 503),
  new ApiFailure('refused', 429, { code: 'rateLimited', message: '' }),
])('a refresh that fails as $code keeps the sign-in and is repeated', async (failure) => {
  const { client } = setUp((attempt) => (attempt === 1 ? Promise.reject(failure) : renewed));
  await expect(client.request({ url: '/a' })).rejects.toBe(failure);
  expect(await client.request({ url: '/a' })).toBe('/a');
});

test('a request never goes out as the account that signed in meanwhile', async () => {
  const other = { accountId: 'b', accessToken: 'new', refreshToken: 'other' };
  const { phone, client } = setUp((_, state) => ((state.credentials = other), renewed));
  await expect(client.request({ url: '/a' })).rejects.toMatchObject({ kind: 'signedOut' });
  await expect(client.request({ url: '/a' }, 'a')).rejects.toMatchObject({ kind: 'signedOut' });
  expect(phone.credentials).toBe(other);
});
