import type { Session, SessionItem } from '@hoops/core/plan/session.ts';
import { useState, type ReactElement } from 'react';
import { useItemText } from '@/hooks/training/useItemText';
import { useResultForm } from '@/hooks/training/useResultForm';
import { useSessionEdits } from '@/hooks/training/useSessionEdits';
import { askToDiscard } from '@/hooks/useLeaveGuard';
import { sessionStrings } from '@/i18n/session';
import { useStrings } from '@/i18n/strings';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ResultFields } from './ResultFields';

/** A mistyped result would bend targets and verdicts for weeks, so it can be put right. */
export function CorrectionSheet({
  session,
  item,
  onHidden,
}: {
  session: Session;
  item: SessionItem;
  onHidden: () => void;
}): ReactElement {
  const t = useStrings(sessionStrings);
  const text = useItemText();
  const { enter } = useSessionEdits(session);
  const [visible, setVisible] = useState(true);
  const form = useResultForm(item, {
    onResult: (result) => {
      enter(session.items.indexOf(item), result);
      setVisible(false);
    },
  });

  async function close(): Promise<void> {
    if (!form.dirty || (await askToDiscard())) setVisible(false);
  }

  return (
    <Sheet
      visible={visible}
      title={text.name(item)}
      onClose={() => void close()}
      onHidden={onHidden}
      footer={<Button label={t('saveResult')} onPress={form.submit} />}
    >
      <ResultFields item={item} form={form} />
    </Sheet>
  );
}
