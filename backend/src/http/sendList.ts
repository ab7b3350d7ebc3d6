import type { FastifyReply } from 'fastify';

/**
 * Answers with a list whose items the database has already written as JSON, with commas between them. Parsing stored
 * records only to write them out again would be most of such a read's cost.
 */
export function sendList(reply: FastifyReply, items: string | null, rest: object = {}): FastifyReply {
  const envelope = JSON.stringify({ ...rest, items: [] });
  return reply.type('application/json').send(`${envelope.slice(0, -']}'.length)}${items ?? ''}]}`);
}
