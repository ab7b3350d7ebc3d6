import type { Api } from './api.ts';
import { invalid, type Refusal } from './refusal.ts';

export const MAX_BODY_BYTES = 1024 * 1024;
const MAX_NESTING = 16;
/** NUL and half of a surrogate pair: PostgreSQL stores neither. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function refusalFor(value: unknown, path: string[]): Refusal | undefined {
  const refuse = (code: string): Refusal => invalid({ [path.join('.').slice(0, 100) || 'body']: code });
  if (typeof value === 'string') return UNSTORABLE.test(value) ? refuse('badCharacter') : undefined;
  if (typeof value === 'number') return Math.abs(value) > Number.MAX_SAFE_INTEGER ? refuse('tooBig') : undefined;
  if (typeof value !== 'object' || value === null) return undefined;
  if (path.length >= MAX_NESTING) return refuse('tooDeep');
  for (const [key, inner] of Object.entries(value)) {
    if (UNSTORABLE.test(key)) return refuse('badCharacter');
    path.push(key);
    const refusal = refusalFor(inner, path);
    if (refusal) return refusal;
    path.pop();
  }
  return undefined;
}

/** Refuses what no route can take, before the route's own schema sees it. */
export function screenInput(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients label a POST or DELETE as JSON although it has no body.
    if (text === '') done(null, undefined);
    else void parseJson(request, text, done);
  });
  api.addHook('preValidation', ({ params, query, body }, _reply, done) => {
    done(refusalFor(params, []) ?? refusalFor(query, []) ?? refusalFor(body, []));
  });
}
