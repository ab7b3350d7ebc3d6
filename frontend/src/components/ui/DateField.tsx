import { addDays } from '@hoops/core/dates.ts';
import { readDate } from '@hoops/core/input/date.ts';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/useNow';
import { dateStrings } from '@/i18n/dates';
import { useFormat } from '@/i18n/format';
import { hasString, useStrings } from '@/i18n/strings';
import { ChipChoice } from './Choice';
import { FormField, type FormFieldProps } from './FormField';
import { Column } from './Stack';

interface DateFieldProps extends FormFieldProps {
  /** As the form passes it to `readDate`. */
  daysAhead?: number;
  /** Adds Today and Yesterday. */
  shortcuts?: boolean;
}

/** A typed date in a formik form, which holds the text. Below the field it says how that text is read. */
export function DateField({ daysAhead, shortcuts, strings, hint, ...field }: DateFieldProps): ReactElement {
  const t = useStrings(dateStrings);
  const format = useFormat();
  const today = useToday();
  const [{ value: text }, { error }, { setValue }] = useField<string>(field.name);
  const date = readDate(text, today, daysAhead).value;
  const options = [
    { value: today, label: t('today') },
    { value: addDays(today, -1), label: t('yesterday') },
  ];
  return (
    <Column gap={8}>
      <FormField
        autoCorrect={false}
        selectTextOnFocus
        {...field}
        strings={hasString(dateStrings, `error.${error}`) ? dateStrings : strings}
        hint={date ? `${format.date(date, 'weekday')}, ${format.date(date, 'dated')}` : hint}
      />
      {shortcuts && (
        <ChipChoice
          label={field.label}
          options={options}
          value={date}
          onChange={(chosen) => void setValue(format.date(chosen, 'dated'))}
        />
      )}
    </Column>
  );
}
