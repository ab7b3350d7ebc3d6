import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { gameFormStrings } from '@/i18n/gameForms';
import { useStrings } from '@/i18n/strings';
import { Button } from '../ui/Button';
import { Txt } from '../ui/Txt';

/** Says why a save did not go through, since the field at fault may be scrolled out of view. */
export function SaveFooter({ label }: { label: string }): ReactElement {
  const t = useStrings(gameFormStrings);
  const { submitCount, isValid, isSubmitting, submitForm } = useFormikContext();
  return (
    <>
      {submitCount > 0 && !isValid && (
        <Txt kind="strong" tone="redText" centered>
          {t('checkFields')}
        </Txt>
      )}
      <Button label={label} busy={isSubmitting} onPress={submitForm} />
    </>
  );
}
