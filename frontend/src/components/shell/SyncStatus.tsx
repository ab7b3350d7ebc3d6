import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePendingEdits } from '@/hooks/useRecords';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** Says nothing while all is well. */
export function SyncStatus(): ReactElement | null {
  const t = useStrings(commonStrings);
  const navigation = useNavigation();
  const edits = usePendingEdits();
  const offline = useIsOffline();
  const refused = edits.filter((edit) => edit.refusal).length;

  if (!useIsFocused()) return null;
  if (refused > 0)
    return (
      <Notice accent="red" message={t('refused', { count: refused })} onPress={() => navigation.navigate('Unsaved')} />
    );
  if (!offline) return null;
  return (
    <Row gap={6} role="status">
      <Icon name="cloud-offline-outline" size={16} tone="amberText" />
      <Txt kind="caption" tone="amberText">
        {edits.length > 0 ? `${t('offline')} · ${t('unsent', { count: edits.length })}` : t('offline')}
      </Txt>
    </Row>
  );
}
