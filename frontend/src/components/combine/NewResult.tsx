import { resultsOfTest } from '@hoops/core/rating/card.ts';
import { nextTest, resultIn, type CombineRun } from '@hoops/core/rating/run.ts';
import { TEST_IDS, type TestId } from '@hoops/core/rating/tests.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { absorbDoubleTap } from '@/context/tapShield';
import { useCombine, useCombineEdits } from '@/hooks/combine/useCombine';
import { useTestForm } from '@/hooks/combine/useTestForm';
import { askToDiscard, useLeaveGuard } from '@/hooks/useLeaveGuard';
import { combineStrings } from '@/i18n/combine';
import { useStrings } from '@/i18n/strings';
import { testFormStrings } from '@/i18n/testForm';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { TestPage } from './TestPage';

interface NewResultProps {
  testId: TestId;
  onNext: (testId: TestId) => void;
  onFinished: () => void;
}

/** A step of the guided combine. Its result goes into the open run at once. */
export function NewResult({ testId, onNext, onFinished }: NewResultProps): ReactElement {
  const t = useStrings(testFormStrings);
  const combine = useStrings(combineStrings);
  const { runs, openRun, card } = useCombine();
  const { enter, finish } = useCombineEdits();
  const stored = resultIn(openRun, testId);
  const form = useTestForm(testId, stored);
  const allowLeaving = useLeaveGuard(form.unsaved);
  const next = nextTest(openRun, testId);

  async function save(following: TestId | undefined): Promise<void> {
    const result = await form.submit();
    if (!result) return;
    enter(result, { finish: !following });
    allowLeaving();
    absorbDoubleTap();
    if (following) onNext(following);
    else onFinished();
  }

  async function skipTo(following: TestId): Promise<void> {
    if (form.unsaved && !(await askToDiscard())) return;
    absorbDoubleTap();
    onNext(following);
  }

  function finishWithout(run: CombineRun): void {
    finish(run);
    onFinished();
  }

  // A player who stops here has nothing to type, and still wants their card.
  const ending =
    openRun && !stored && !form.unsaved
      ? { label: combine('finish'), onPress: () => finishWithout(openRun) }
      : { label: t('saveFinish'), onPress: () => void save(undefined) };

  return (
    <TestPage
      testId={testId}
      subtitle={t('step', { number: TEST_IDS.indexOf(testId) + 1, total: TEST_IDS.length })}
      form={form}
      level={card.level}
      earlier={resultsOfTest(runs, testId).filter(({ runId }) => runId !== openRun?.id)}
      notice={stored && <Notice message={t('replaces')} />}
      footer={
        next ? (
          <>
            <Button label={t('saveNext')} onPress={() => void save(next)} />
            <Row spread gap={0}>
              <Button compact look="link" label={t('skip')} onPress={() => void skipTo(next)} style={styles.link} />
              <Button compact look="link" {...ending} style={[styles.link, styles.ending]} />
            </Row>
          </>
        ) : (
          <Button {...ending} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: 8 }, ending: { flexShrink: 1 } });
