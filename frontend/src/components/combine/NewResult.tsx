import { resultsOfTest } from '@hoops/core/rating/card.ts';
import { nextTest, resultIn } from '@hoops/core/rating/run.ts';
import { TEST_IDS, type TestId } from '@hoops/core/rating/tests.ts';
import type { ReactElement } from 'react';
import { useCombine, useCombineEdits } from '@/hooks/combine/useCombine';
import { useTestForm } from '@/hooks/combine/useTestForm';
import { askToDiscard, useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStrings } from '@/i18n/strings';
import { testFormStrings } from '@/i18n/testForm';
import { Button, IconButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { TestPage } from './TestPage';

interface NewResultProps {
  testId: TestId;
  onNext: (testId: TestId) => void;
  onFinished: () => void;
}

/** A step of the guided combine. Its result goes into the open run at once. */
export function NewResult({ testId, onNext, onFinished }: NewResultProps): ReactElement {
  const t = useStrings(testFormStrings);
  const { runs, openRun, card } = useCombine();
  const { enter } = useCombineEdits();
  const stored = resultIn(openRun, testId);
  const form = useTestForm(testId, stored);
  const allowLeaving = useLeaveGuard(form.unsaved);
  const next = nextTest(openRun, testId);

  async function save(following: TestId | undefined): Promise<void> {
    const result = await form.submit();
    if (!result) return;
    enter(result, { finish: !following });
    allowLeaving();
    if (following) onNext(following);
    else onFinished();
  }

  async function skipTo(following: TestId): Promise<void> {
    if (!form.unsaved || (await askToDiscard())) onNext(following);
  }

  return (
    <TestPage
      testId={testId}
      subtitle={t('step', { number: TEST_IDS.indexOf(testId) + 1, total: TEST_IDS.length })}
      form={form}
      level={card.level}
      earlier={resultsOfTest(runs, testId).filter(({ runId }) => runId !== openRun?.id)}
      notice={stored && <Notice message={t('replaces')} />}
      actions={
        next && (
          <IconButton
            look="bare"
            icon="play-skip-forward-outline"
            label={t('skip')}
            onPress={() => void skipTo(next)}
          />
        )
      }
      footer={
        <>
          {next && <Button label={t('saveNext')} onPress={() => void save(next)} />}
          <Button
            compact={!!next}
            look={next ? 'link' : 'primary'}
            label={t('saveFinish')}
            onPress={() => void save(undefined)}
          />
        </>
      }
    />
  );
}
