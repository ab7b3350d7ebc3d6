import type { FieldProblems } from '@hoops/core/api/errors.ts';
import { FormikProvider } from 'formik';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useAccount } from '@/hooks/useAccount';
import { askToDiscard } from '@/hooks/useLeaveGuard';
import { useProblemForm } from '@/hooks/useProblemForm';
import { accountStrings } from '@/i18n/account';
import { useStrings } from '@/i18n/strings';
import { PasswordField } from '../auth/PasswordField';
import { Button } from '../ui/Button';
import { FormFailure } from '../ui/FormFailure';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

interface PasswordSheetProps<Values> {
  visible: boolean;
  title: string;
  explanation: string;
  button: Pick<ComponentProps<typeof Button>, 'label' | 'look'>;
  initialValues: Values;
  problemsOf?: (values: Values) => FieldProblems;
  submit: (values: Values) => Promise<void>;
  onClose: () => void;
  /** Further fields. */
  children?: ReactNode;
}

/** A form that asks for the current password before it acts. */
export function PasswordSheet<Values extends { password: string }>(props: PasswordSheetProps<Values>): ReactElement {
  const { visible, title, explanation, button, initialValues, problemsOf, submit, onClose, children } = props;
  const t = useStrings(accountStrings);
  const { email } = useAccount();
  const form = useProblemForm({
    initialValues,
    problemsOf: (values) => ({ password: values.password ? undefined : 'required', ...problemsOf?.(values) }),
    submit: (values) => submit(values).then(onClose),
  });
  const send = (): void => void form.submitForm();

  async function close(): Promise<void> {
    if (!form.dirty || (await askToDiscard())) onClose();
  }

  return (
    <FormikProvider value={form}>
      <Sheet
        visible={visible}
        title={title}
        onClose={() => void close()}
        onHidden={() => form.resetForm()}
        footer={<Button {...button} busy={form.isSubmitting} onPress={send} />}
      >
        <Txt>{explanation}</Txt>
        <Column gap={14} role="form">
          {/* Tells a password manager whose password this is. */}
          <TextInput readOnly autoComplete="username" value={email} style={styles.unseen} />
          <PasswordField
            name="password"
            label={t('currentPassword')}
            strings={accountStrings}
            autoComplete="current-password"
            onSubmitEditing={children ? undefined : send}
          />
          {children}
        </Column>
        <FormFailure strings={accountStrings} />
      </Sheet>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });
