import { SECOND_MS } from '@hoops/core/dates.ts';
import { pause, remainingMs, restart, resume, type DrillClock } from '@hoops/core/plan/clock.ts';
import type { SessionItem } from '@hoops/core/plan/session.ts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useElapsed } from '@/hooks/combine/useTestClock';
import type { DrillTimer } from '@/hooks/training/useDrillTimer';
import { useItemText } from '@/hooks/training/useItemText';
import { clockFace } from '@/i18n/format';
import { sessionStrings } from '@/i18n/session';
import { useStrings } from '@/i18n/strings';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { CountdownRing } from '../ui/CountdownRing';
import { Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

const TICK_MS = 100;

/** The only part that renders on each tick. */
function Ring({ clock, target }: { clock: DrillClock; target: string }): ReactElement {
  const t = useStrings(sessionStrings);
  const small = useWindowDimensions().height < 700;
  const leftMs = remainingMs(clock, useElapsed(0, TICK_MS));
  const paused = clock.pausedAt !== undefined;
  const running = clock.stage === 'work' ? 'blue' : 'green';
  const accent = paused ? 'amber' : running;
  const face = clock.stage === 'ready' ? String(Math.ceil(leftMs / SECOND_MS)) : clockFace(leftMs / SECOND_MS);
  return (
    <CountdownRing share={leftMs / clock.stageMs} accent={accent} size={small ? 200 : 240}>
      <Txt kind="label" role="status" maxFontSizeMultiplier={1.2}>
        {t(paused || clock.stage === 'entry' ? 'paused' : `stage.${clock.stage}`)}
      </Txt>
      <Txt kind={small || face.length > 4 ? 'reps' : 'timer'} tone={`${accent}Text`} role="timer">
        {face}
      </Txt>
      <Txt kind="strong" centered maxFontSizeMultiplier={1.2}>
        {t('targetIs', { amount: target })}
      </Txt>
    </CountdownRing>
  );
}

interface TimerCardProps extends Pick<DrillTimer, 'apply'> {
  clock: DrillClock;
  item: SessionItem;
  onSkip: () => void;
}

export function TimerCard({ clock, item, apply, onSkip }: TimerCardProps): ReactElement {
  const t = useStrings(sessionStrings);
  const text = useItemText();
  const paused = clock.pausedAt !== undefined;
  return (
    <Card style={styles.card}>
      <Ring clock={clock} target={text.target(item)} />
      <Row gap={10}>
        <IconButton round size={56} icon="refresh" label={t('restart')} onPress={() => apply(restart)} />
        <IconButton
          round
          size={56}
          look={paused ? 'amber' : 'tinted'}
          icon={paused ? 'play' : 'pause'}
          label={t(paused ? 'resume' : 'pause')}
          onPress={() => apply(paused ? resume : pause)}
        />
        <Button
          compact
          look="destructive"
          icon="play-skip-forward"
          label={t('skipDrill')}
          onPress={onSkip}
          style={styles.skip}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  skip: { flex: 1, minHeight: 56, borderRadius: 16, paddingHorizontal: 8 },
});
