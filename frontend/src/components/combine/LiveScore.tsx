import type { Level } from '@hoops/core/player/terms.ts';
import { personalBest } from '@hoops/core/rating/insight.ts';
import { roundScore, scoreOf, TOP_SCORE } from '@hoops/core/rating/score.ts';
import type { TestResult } from '@hoops/core/rating/tests.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { testFormStrings } from '@/i18n/testForm';
import { ChangePill } from '../rating/ChangePill';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

interface LiveScoreProps {
  result: TestResult | undefined;
  /** The test's results before this one, oldest first. */
  earlier: TestResult[];
  level: Level;
}

export function LiveScore({ result, earlier, level }: LiveScoreProps): ReactElement {
  const t = useStrings(testFormStrings);
  const term = useStrings(termStrings);
  const format = useFormat();
  const previous = earlier.at(-1);
  const score = result && roundScore(scoreOf(result, level));
  const isBest = result && previous && personalBest([...earlier, result]) === result;
  return (
    <Row gap={14} role="status" testID="live-score">
      <Txt kind="reps" tone={score === undefined ? 'muted' : 'blueText'} centered style={styles.figure}>
        {format.number(score)}
      </Txt>
      <Column grow gap={6}>
        <Txt kind="label">{`${t('score')} · ${t('scale', { level: term(`level.${level}`) })}`}</Txt>
        <ProgressBar share={(score ?? 0) / TOP_SCORE} label={t('score')} height={8} />
        {previous && (
          <Row wrap gap={6} style={styles.marks}>
            {score !== undefined && <ChangePill change={score - roundScore(scoreOf(previous, level))} />}
            {isBest && <Pill accent="amber" icon="trophy" label={t('newBest')} />}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: 68 }, marks: { minHeight: 23 } });
