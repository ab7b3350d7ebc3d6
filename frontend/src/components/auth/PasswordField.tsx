import { useState, type ReactElement } from 'react';
import { authStrings } from '@/i18n/auth';
import { useStrings } from '@/i18n/strings';
import { IconButton } from '../ui/Button';
import { FormField, type FormFieldProps } from '../ui/FormField';

export function PasswordField(props: FormFieldProps): ReactElement {
  const t = useStrings(authStrings);
  const [shown, setShown] = useState(false);
  return (
    <FormField
      strings={authStrings}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          look="bare"
          tone="muted"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
