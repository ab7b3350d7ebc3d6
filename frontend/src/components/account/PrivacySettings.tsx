import type { ReactElement } from 'react';
import { ask, toast } from '@/context/overlays';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useAccount, useChangeSettings } from '@/hooks/useAccount';
import { accountStrings } from '@/i18n/account';
import { useStrings } from '@/i18n/strings';
import { Section } from '../ui/Card';
import { SwitchRow } from '../ui/ListRow';
import { RequestRow } from './RequestRow';

export function PrivacySettings(): ReactElement {
  const t = useStrings(accountStrings);
  const { arenaVisible, under16 } = useAccount();
  const changeSettings = useChangeSettings();
  const { withdrawCardLinks, exportData } = useAccountActions();
  const visibleHint = under16 ? 'visibleUnder16' : 'visibleHint';

  async function withdraw(): Promise<void> {
    if (
      !(await ask({
        title: t('withdrawTitle'),
        message: t('withdrawHint'),
        confirmLabel: t('withdraw'),
        destructive: true,
      }))
    )
      return;
    await withdrawCardLinks();
    toast(t('withdrawn'), 'success');
  }

  return (
    <Section title={t('privacy')}>
      <SwitchRow
        icon="trophy-outline"
        title={t('visible')}
        caption={t(arenaVisible ? visibleHint : 'hiddenHint')}
        value={arenaVisible}
        onChange={(value) => changeSettings({ arenaVisible: value })}
      />
      <RequestRow icon="unlink-outline" title={t('withdrawLinks')} caption={t('withdrawHint')} request={withdraw} />
      <RequestRow icon="download-outline" title={t('export')} caption={t('exportHint')} request={exportData} />
    </Section>
  );
}
