import type { Level } from '@hoops/core/player/terms.ts';
import type { DatedResult } from '@hoops/core/rating/card.ts';
import type { TestId } from '@hoops/core/rating/tests.ts';
import type { ReactElement, ReactNode } from 'react';
import { useResultText } from '@/hooks/combine/useResultText';
import type { TestForm } from '@/hooks/combine/useTestForm';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { testFormStrings } from '@/i18n/testForm';
import { testStrings } from '@/i18n/tests';
import { Card } from '../ui/Card';
import { Page } from '../ui/Page';
import { Column, Panes } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { EntryFields } from './EntryFields';
import { Instructions } from './Instructions';
import { LiveScore } from './LiveScore';

interface TestPageProps {
  testId: TestId;
  subtitle: string;
  form: TestForm;
  level: Level;
  /** The test's results before this one, oldest first. */
  earlier: DatedResult[];
  actions?: ReactNode;
  footer: ReactNode;
  notice?: ReactNode;
}

/** One test's form and instructions, for a new result or a correction. */
export function TestPage({ testId, form, level, earlier, notice, ...page }: TestPageProps): ReactElement {
  const t = useStrings(testFormStrings);
  const name = useStrings(testStrings)(`name.${testId}`);
  const format = useFormat();
  const text = useResultText();
  const previous = earlier.at(-1);
  return (
    <Page wide title={name} {...page}>
      <Panes>
        <Column>
          <Card look="outlined">
            <LiveScore result={form.result} earlier={earlier} level={level} />
            <EntryFields testId={testId} form={form} />
            <Txt kind="caption" centered>
              {previous
                ? t('previous', { result: text.full(previous), date: format.date(previous.date, 'dated') })
                : t('noPrevious')}
            </Txt>
          </Card>
          {notice}
        </Column>
        <Instructions testId={testId} />
      </Panes>
    </Page>
  );
}
