import type { ReactElement } from 'react';
import { useAccount, useChangeSettings } from '@/hooks/useAccount';
import { settingsStrings } from '@/i18n/settings';
import { useStrings } from '@/i18n/strings';
import { SwitchRow } from '../ui/ListRow';

export function CoachModeSwitch(): ReactElement {
  const t = useStrings(settingsStrings);
  const changeSettings = useChangeSettings();
  return (
    <SwitchRow
      icon="clipboard-outline"
      accent="amber"
      title={t('coachMode')}
      caption={t('coachModeHint')}
      value={useAccount().coachModeOn}
      onChange={(coachModeOn) => changeSettings({ coachModeOn })}
    />
  );
}
