import { nameProblem } from '@hoops/core/player/credentials.ts';
import { useState, type ReactElement } from 'react';
import { useAccount, useChangeSettings } from '@/hooks/useAccount';
import { useErrorText } from '@/hooks/useErrorText';
import { settingsStrings } from '@/i18n/settings';
import { useStrings } from '@/i18n/strings';
import { Field } from '../ui/Field';

export function NameSetting(): ReactElement {
  const t = useStrings(settingsStrings);
  const errorText = useErrorText();
  const changeSettings = useChangeSettings();
  const [typed, setTyped] = useState(useAccount().displayName);
  const problem = nameProblem(typed);

  function rename(text: string): void {
    setTyped(text);
    if (!nameProblem(text)) changeSettings({ displayName: text.trim() });
  }

  return (
    <Field
      label={t('name')}
      value={typed}
      onChangeText={rename}
      error={problem && errorText(problem)}
      autoComplete="name"
    />
  );
}
