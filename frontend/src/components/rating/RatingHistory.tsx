import { CATEGORIES, type Category, type Level } from '@hoops/core/player/terms.ts';
import { cardHistory } from '@hoops/core/rating/card.ts';
import type { CombineRun } from '@hoops/core/rating/run.ts';
import { TOP_SCORE } from '@hoops/core/rating/score.ts';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ratingStrings } from '@/i18n/rating';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { TimeChart } from '../charts/TimeChart';
import { Card, Section } from '../ui/Card';
import { ChipChoice } from '../ui/Choice';
import { Txt } from '../ui/Txt';

type Line = Category | 'overall';

export function RatingHistory({ runs, level }: { runs: readonly CombineRun[]; level: Level }): ReactElement {
  const t = useStrings(ratingStrings);
  const term = useStrings(termStrings);
  const [line, setLine] = useState<Line>('overall');
  const history = useMemo(() => cardHistory(runs, level), [runs, level]);
  const nameOf = (which: Line): string => term(which === 'overall' ? which : `category.${which}`);
  const lines: Line[] = [
    'overall',
    ...CATEGORIES.filter((category) => history.some(({ tested }) => tested.includes(category))),
  ];
  const points = history
    .filter(({ tested }) => line === 'overall' || tested.includes(line))
    .map(({ date, takenAt, ratings, overall }) => ({
      date,
      at: takenAt,
      value: (line === 'overall' ? overall : ratings[line]) ?? 0,
    }));
  return (
    <Section title={t('history')}>
      <Card>
        {history.length < 2 ? (
          <Txt tone="muted">{t('historyEmpty')}</Txt>
        ) : (
          <>
            <TimeChart
              key={line}
              points={points}
              label={t('historyOf', { name: nameOf(line) })}
              bounds={[0, TOP_SCORE + 1]}
            />
            <ScrollView horizontal showsHorizontalScrollIndicator={false}>
              <ChipChoice
                label={t('history')}
                options={lines.map((value) => ({ value, label: nameOf(value) }))}
                value={line}
                onChange={setLine}
              />
            </ScrollView>
            <Txt kind="caption">{t('historyNote', { level: term(`level.${level}`) })}</Txt>
          </>
        )}
      </Card>
    </Section>
  );
}
