import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useErrorText } from '@/hooks/useErrorText';
import type { Strings } from '@/i18n/strings';
import { Notice } from './Notice';

/** Why a `useProblemForm` form was not sent, when no single field is to blame. */
export function FormFailure({ strings }: { strings?: Strings }): ReactElement | null {
  const { status } = useFormikContext();
  const errorText = useErrorText(strings);
  return status ? <Notice accent="red" message={errorText(status)} /> : null;
}
