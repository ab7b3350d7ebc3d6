import { sql } from 'drizzle-orm';
import type { Api } from '../http/api.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

export function healthRoutes(api: Api, { db }: Services): void {
  api.get('/health', { config: { public: true }, schema: { summary: 'Whether the server is ready' } }, async () => {
    await db.execute(sql`select 1`).catch(() => {
      throw new Refusal(503, 'serverError', 'The database does not answer.');
    });
    return { status: 'ok' };
  });
}
