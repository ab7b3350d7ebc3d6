import { endWork, restart, startWork } from '@hoops/core/plan/clock.ts';
import type { Session, SessionItem } from '@hoops/core/plan/session.ts';
import type { ReactElement } from 'react';
import { ask } from '@/context/overlays';
import { absorbDoubleTap } from '@/context/tapShield';
import { useDrillTimer } from '@/hooks/training/useDrillTimer';
import { useItemText } from '@/hooks/training/useItemText';
import { useResultForm } from '@/hooks/training/useResultForm';
import { useSessionEdits } from '@/hooks/training/useSessionEdits';
import { useStayAwake } from '@/hooks/useStayAwake';
import { sessionStrings } from '@/i18n/session';
import { useStrings } from '@/i18n/strings';
import { Button, IconButton } from '../ui/Button';
import { Page } from '../ui/Page';
import { ProgressBar } from '../ui/ProgressBar';
import { Panes } from '../ui/Stack';
import { DrillGuide } from './DrillGuide';
import { EntryCard } from './EntryCard';
import { RunTimer } from './RunTimer';
import { TimerCard } from './TimerCard';

/** One drill of a running session: rest, get ready, work, result. Give it the drill as its `key`. */
export function Runner({ session, item }: { session: Session; item: SessionItem }): ReactElement {
  const t = useStrings(sessionStrings);
  const text = useItemText();
  const index = session.items.indexOf(item);
  const edits = useSessionEdits(session);
  const { clock, apply, typed, keepTyped } = useDrillTimer(session.id, item, session.items[index - 1]);
  const form = useResultForm(item, { typed, onTyped: keepTyped, onResult: (result) => edits.enter(index, result) });
  useStayAwake();

  async function confirmEnd(): Promise<void> {
    const question = {
      title: t('endTitle'),
      message: t('endMessage'),
      confirmLabel: t('end'),
      cancelLabel: t('keepGoing'),
    };
    if (await ask(question)) edits.end();
  }

  function advance(rule: typeof startWork): void {
    absorbDoubleTap();
    apply(rule);
  }

  const stage = clock?.stage ?? 'ready';
  const startNow = <Button icon="play" label={t('startNow')} onPress={() => advance(startWork)} />;
  // Nobody needs to count a warm-up.
  const finishDrill = (): void =>
    item.phase === 'warmUp' && session.planId ? edits.enter(index, {}) : advance(endWork);
  const mainButton = {
    rest: startNow,
    ready: startNow,
    work: <Button icon="checkmark-circle" label={t('finishDrill')} onPress={finishDrill} />,
    entry: <Button icon="checkmark-circle" label={t('saveResult')} onPress={form.submit} />,
  };
  const position = t('position', { at: index + 1, of: session.items.length });

  return (
    <Page
      wide
      closes
      title={text.name(item)}
      subtitle={position}
      footer={mainButton[stage]}
      actions={<IconButton look="bare" icon="flag-outline" label={t('end')} onPress={() => void confirmEnd()} />}
    >
      <ProgressBar height={4} share={index / session.items.length} label={position} />
      <Panes>
        <RunTimer item={item} form={form} offered={stage === 'work' || stage === 'entry'}>
          {stage === 'entry' ? (
            <EntryCard
              item={item}
              form={form}
              onUncounted={() => edits.enter(index, {})}
              onRestart={() => advance(restart)}
            />
          ) : (
            clock && <TimerCard clock={clock} item={item} apply={apply} onSkip={edits.skipDrill} />
          )}
        </RunTimer>
        <DrillGuide item={item} />
      </Panes>
    </Page>
  );
}
