import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { MINUTE_MS } from '@hoops/core/dates.ts';
import { sql } from 'drizzle-orm';
import fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { requireAccessTokens } from './auth/accessTokens.ts';
import { FEATURES, type Feature } from './features.ts';
import type { Api } from './http/api.ts';
import { handleError, sendRefusal } from './http/errorHandler.ts';
import { MAX_BODY_BYTES, screenInput } from './http/input.ts';
import { describeRoutes } from './http/openApi.ts';
import { pages } from './http/pages.ts';
import { notFound, Refusal } from './http/refusal.ts';
import type { Services } from './services.ts';

const MAX_SOCKET_MESSAGE_BYTES = 4096;

function healthRoute(api: Api, { db }: Services): void {
  api.get('/health', { config: { public: true }, schema: { summary: 'Whether the server is ready' } }, async () => {
    await db.execute(sql`select 1`).catch(() => {
      throw new Refusal(503, 'serverError', 'The database does not answer.');
    });
    return { status: 'ok' };
  });
}

export async function createApp(services: Services, features: Feature[] = FEATURES): Promise<Api> {
  const { settings } = services;
  const app = fastify({
    logger: { level: settings.logLevel },
    trustProxy: settings.proxies > 0 && ((_address, hop) => hop < settings.proxies),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => sendRefusal(reply, notFound()));

  // Any origin may call: requests carry a token and no cookie, so a foreign page gains nothing.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'etag'],
    maxAge: 7200,
  });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await describeRoutes(app);
  await app.register((scope) => pages(scope, settings));

  await app.register(async (api: Api) => {
    api.setValidatorCompiler(validatorCompiler);
    api.setSerializerCompiler(serializerCompiler);
    api.addHook('onRequest', (_request, reply, done) => {
      reply.header('x-content-type-options', 'nosniff').header('cache-control', 'no-store');
      done();
    });
    screenInput(api);
    await requireAccessTokens(api, services);
    for (const feature of [healthRoute, ...features])
      await api.register(async (scope: Api) => feature(scope, services));
  });
  return app;
}
