import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState, Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { ask } from '@/context/overlays';
import { useErrorText } from '@/hooks/useErrorText';
import { useRefusedEdits, type PendingEdit } from '@/hooks/useRefusedEdits';
import { commonStrings } from '@/i18n/common';
import { localDate, useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { unsavedStrings } from '@/i18n/unsaved';

export function UnsavedScreen(): ReactElement {
  const t = useStrings(unsavedStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const errorText = useErrorText();
  const { edits, retry, discard } = useRefusedEdits();

  async function askAndDiscard(edit: PendingEdit): Promise<void> {
    const question = { title: t('discardTitle'), message: t('discardBody'), confirmLabel: common('discard') };
    if (await ask({ ...question, destructive: true })) discard(edit);
  }

  return (
    <Page title={t('title')}>
      {edits.length === 0 ? (
        <EmptyState icon="cloud-done-outline" message={t('none')} />
      ) : (
        <Txt tone="muted">{t('intro')}</Txt>
      )}
      {edits.map((edit) => (
        <Card key={`${edit.kind}/${edit.record.id}`}>
          <Txt kind="rowTitle">{`${t('record')} · ${format.date(localDate(edit.record.updatedAt))}`}</Txt>
          <Notice accent="red" message={errorText(edit.refusal)} />
          <Row wrap gap={8}>
            <Button compact look="secondary" label={common('retry')} onPress={() => retry(edit)} />
            <Button compact look="destructive" label={common('discard')} onPress={() => void askAndDiscard(edit)} />
          </Row>
        </Card>
      ))}
    </Page>
  );
}
