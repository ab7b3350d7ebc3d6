import { useCallback } from 'react';
import { commonStrings } from '@/i18n/common';
import { hasString, useStrings, type Strings } from '@/i18n/strings';

function codeOf(problem: unknown): string {
  if (typeof problem === 'string') return problem;
  return String((problem as { code?: unknown } | null | undefined)?.code);
}

/** Whether trying again is pointless, since the thing is deleted or closed to this account. */
export const isGone = (problem: unknown): boolean =>
  ['notFound', 'forbidden', 'unknownInvite'].includes(codeOf(problem));

/** Words for a problem code or a failed request: `error.<code>` from the feature's strings, or the common one. */
export function useErrorText(
  strings: Strings = commonStrings,
): (problem: unknown, values?: Record<string, string | number>) => string {
  const own = useStrings(strings);
  const common = useStrings<string>(commonStrings);
  return useCallback(
    (problem, values) => {
      const key = `error.${codeOf(problem)}`;
      if (hasString(strings, key)) return own(key, values);
      return common(hasString(commonStrings, key) ? key : 'error.unknown');
    },
    [strings, own, common],
  );
}
