import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@hoops/core/dates.ts';
import type { Settings } from '../settings.ts';
import type { Api } from './api.ts';
import { Refusal } from './refusal.ts';

/** Stops one runaway client from filling the database. Counted in memory, by each process, so it costs no query. */
export async function limitWrites(api: Api, { writesPerMinute }: Settings): Promise<void> {
  await api.register(rateLimit, { global: false });
  const count = api.createRateLimit({
    max: writesPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.userId,
  });
  api.addHook('onRequest', (request, _reply, done) => {
    if (request.method === 'GET' || !request.userId) return done();
    count(request).then((usage) => {
      if (usage.isAllowed || !usage.isExceeded) return done();
      done(
        new Refusal(429, 'rateLimited', 'Too many changes. Wait a little.', { retryAfterSeconds: usage.ttlInSeconds }),
      );
    }, done);
  });
}
