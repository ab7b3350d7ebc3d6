import type { ReactElement, ReactNode } from 'react';
import { isGone, useErrorText } from '@/hooks/useErrorText';
import { commonStrings } from '@/i18n/common';
import { useStrings, type Strings } from '@/i18n/strings';
import { Button } from './Button';
import { EmptyState, Spinner } from './Notice';

export function LoadFailure({
  error,
  strings,
  onRetry,
}: {
  error: unknown;
  strings?: Strings;
  onRetry: () => void;
}): ReactElement {
  const t = useStrings(commonStrings);
  const message = useErrorText(strings)(error);
  if (isGone(error)) return <EmptyState icon="lock-closed-outline" message={message} />;
  return (
    <EmptyState icon="cloud-offline-outline" message={message}>
      <Button look="secondary" label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface LoadedProps<Data> {
  read: { data: Data | undefined; error: unknown; refetch: () => unknown };
  strings?: Strings;
  children: (data: Data) => ReactNode;
}

/** Shows a server read's data, stored or fresh; without any, a spinner or the failure with a retry. */
export function Loaded<Data>({ read, strings, children }: LoadedProps<Data>): ReactNode {
  if (read.data !== undefined) return children(read.data);
  return read.error ? <LoadFailure error={read.error} strings={strings} onRetry={() => read.refetch()} /> : <Spinner />;
}
