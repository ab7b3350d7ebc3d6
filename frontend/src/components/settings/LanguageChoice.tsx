import { LANGUAGES, type Language, type Localized } from '@hoops/core/player/terms.ts';
import type { ReactElement } from 'react';
import { settingsStrings } from '@/i18n/settings';
import { useLanguage, useStrings } from '@/i18n/strings';
import { Segmented } from '../ui/Choice';

/** Each in its own language, for someone who cannot read the current one. */
const NAMES: Localized = { en: 'English', de: 'Deutsch' };

export function LanguageChoice({ onChange }: { onChange: (language: Language) => void }): ReactElement {
  const t = useStrings(settingsStrings);
  return (
    <Segmented
      label={t('language')}
      value={useLanguage()}
      onChange={onChange}
      options={LANGUAGES.map((value) => ({ value, label: NAMES[value] }))}
    />
  );
}
