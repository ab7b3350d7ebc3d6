import type { ErrorBody, FieldProblems } from '@hoops/core/api/errors.ts';

/** No answer in time; the server broke; the sign-in has ended; or the server understood and said no. */
export type FailureKind = 'offline' | 'server' | 'signedOut' | 'refused';

export class ApiFailure extends Error {
  readonly kind: FailureKind;
  readonly status: number | undefined;
  /** The server's code for a refusal, otherwise the kind. */
  readonly code: string;
  readonly fields: FieldProblems | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(kind: FailureKind, status?: number, detail?: ErrorBody['error']) {
    super(detail?.message ?? kind);
    this.kind = kind;
    this.status = status;
    this.code = detail?.code ?? kind;
    this.fields = detail?.fields;
    this.retryAfterSeconds = detail?.retryAfterSeconds;
  }
}

export function isRefusal(error: unknown, ...statuses: number[]): error is ApiFailure {
  if (!(error instanceof ApiFailure) || error.kind !== 'refused') return false;
  return statuses.length === 0 || statuses.some((status) => status === error.status);
}
