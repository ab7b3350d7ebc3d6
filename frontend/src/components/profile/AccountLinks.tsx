import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ask } from '@/context/overlays';
import { signOut } from '@/hooks/signIn';
import { useWorkspace } from '@/hooks/useWorkspace';
import { settingsStrings } from '@/i18n/settings';
import { useStrings } from '@/i18n/strings';
import { ProRow } from '../billing/ProRow';
import { CoachModeSwitch } from '../settings/CoachModeSwitch';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';

/** The foot of the player's and the coach's Profile. */
export function AccountLinks(): ReactElement {
  const t = useStrings(settingsStrings);
  const navigation = useNavigation();
  const { records } = useWorkspace();

  async function leave(): Promise<void> {
    const count = records.pendingEdits().length;
    const question = { title: t('signOutTitle'), message: t('signOutUnsent', { count }), confirmLabel: t('signOut') };
    if (count === 0 || (await ask(question))) await signOut();
  }

  return (
    <Column>
      <CoachModeSwitch />
      <ProRow />
      <ListRow
        icon="settings-outline"
        title={t('title')}
        caption={t('settingsHint')}
        onPress={() => navigation.navigate('Settings')}
      />
      <Button look="destructive" icon="log-out-outline" label={t('signOut')} onPress={() => void leave()} />
    </Column>
  );
}
