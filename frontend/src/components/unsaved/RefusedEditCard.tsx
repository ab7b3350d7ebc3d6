import { isTombstone } from '@hoops/core/sync/records.ts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ask } from '@/context/overlays';
import { useErrorText } from '@/hooks/useErrorText';
import type { PendingEdit } from '@/hooks/useRefusedEdits';
import { commonStrings } from '@/i18n/common';
import { localDate, useFormat } from '@/i18n/format';
import { hasString, useStrings } from '@/i18n/strings';
import { unsavedStrings } from '@/i18n/unsaved';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { unsavedKind, type UnsavedRecord } from './kinds';

interface RefusedEditCardProps {
  edit: PendingEdit;
  onRetry: () => void;
  onDiscard: () => void;
}

export function RefusedEditCard({ edit, onRetry, onDiscard }: RefusedEditCardProps): ReactElement {
  const t = useStrings(unsavedStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const errorText = useErrorText(unsavedStrings);
  const navigation = useNavigation();
  const { label, mend } = unsavedKind(edit.kind);
  const record: UnsavedRecord = edit.record;
  const deleted = isTombstone(edit.record);
  const fieldCode = Object.values(edit.refusal?.fields ?? {}).find((code) =>
    hasString(unsavedStrings, `error.${code}`),
  );

  async function askAndDiscard(): Promise<void> {
    const question = { title: t('discardTitle'), message: t('discardBody'), confirmLabel: common('discard') };
    if (await ask({ ...question, destructive: true })) onDiscard();
  }

  return (
    <Card>
      <Column gap={2}>
        <Txt kind="rowTitle">{[t(label), record.name ?? record.opponent].filter(Boolean).join(' · ')}</Txt>
        <Txt kind="caption">
          {t(deleted ? 'deletedOn' : 'changedOn', { date: format.date(localDate(edit.record.updatedAt)) })}
        </Txt>
      </Column>
      <Notice accent="red" message={errorText(fieldCode ?? edit.refusal)} />
      <Row wrap gap={8}>
        {mend && !deleted && <Button compact label={t('mend')} onPress={() => mend(navigation, record)} />}
        <Button compact look="secondary" label={common('retry')} onPress={onRetry} />
        <Button compact look="destructive" label={common('discard')} onPress={() => void askAndDiscard()} />
      </Row>
    </Card>
  );
}
