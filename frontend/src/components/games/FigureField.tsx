import { useField } from 'formik';
import type { ReactElement } from 'react';
import { gameFormStrings } from '@/i18n/gameForms';
import { numberStrings } from '@/i18n/numbers';
import { hasString } from '@/i18n/strings';
import { FormField, type FormFieldProps } from '../ui/FormField';

export function FigureField({ max, ...field }: FormFieldProps & { max: number }): ReactElement {
  const [, { error }] = useField(field.name);
  const strings = hasString(numberStrings, `error.${error}`) ? numberStrings : gameFormStrings;
  return <FormField measurement selectTextOnFocus {...field} strings={strings} errorValues={{ max }} />;
}
