/** A problem code for each field that has one. The app translates the codes. */
export type FieldProblems = Record<string, string | undefined>;

/** Codes that any route may answer with. A feature adds its own beside its types. */
export type CommonErrorCode =
  | 'invalid'
  | 'unauthorized'
  | 'wrongCredentials'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  | 'tooLarge'
  | 'rateLimited'
  | 'quotaUsed'
  | 'cooldown'
  | 'serverError';

export interface ErrorBody {
  error: { code: string; message: string; fields?: FieldProblems; retryAfterSeconds?: number };
}

export function hasProblems(problems: FieldProblems): boolean {
  return Object.values(problems).some(Boolean);
}
