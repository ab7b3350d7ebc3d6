import { teamRatings } from '@hoops/core/coaching/overview.ts';
import { weakCategoriesOf } from '@hoops/core/plan/aims.ts';
import { CATEGORIES, type Category } from '@hoops/core/player/terms.ts';
import { availablePlayers } from '@hoops/core/practice/practice.ts';
import type { CoachedTeam } from '@hoops/core/teams/team.ts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { usePracticeGeneration } from '@/hooks/practice/usePractices';
import { usePracticeText } from '@/hooks/practice/usePracticeText';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { practiceStrings } from '@/i18n/practice';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { GenerateButton } from '../allowance/GenerateButton';
import { Card } from '../ui/Card';
import { ChipChoice, Segmented } from '../ui/Choice';
import { Labelled } from '../ui/Field';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

const DURATIONS = [45, 60, 75, 90, 120];
const USUAL_DURATION = 90;

/** The duration is remembered, since a team's gym time seldom changes. The focus starts on its lowest rating. */
export function NewPractice({ team }: { team: CoachedTeam }): ReactElement {
  const t = useStrings(practiceStrings);
  const term = useStrings(termStrings);
  const text = usePracticeText();
  const navigation = useNavigation();
  const players = availablePlayers(team.roster);
  const weakest = weakCategoriesOf(teamRatings(players));
  const [durationMin = USUAL_DURATION, setDuration] = useDeviceValue<number>(`practice.duration.${team.id}`);
  const [focus = weakest[0] ?? 'perimeter', setFocus] = useState<Category>();
  const generation = usePracticeGeneration(team.id, { durationMin, focus }, ({ id }) =>
    navigation.navigate('PracticeDetail', { teamId: team.id, practiceId: id }),
  );

  return (
    <Card>
      <Column gap={2}>
        <Txt kind="sheetTitle" role="heading">
          {t('newPractice')}
        </Txt>
        <Txt tone="muted">{text.squad(players.length, team.level)}</Txt>
      </Column>
      <Labelled label={t('duration')}>
        <Segmented
          label={t('duration')}
          options={DURATIONS.map((value) => ({ value, label: text.minutes(value), short: String(value) }))}
          value={durationMin}
          onChange={setDuration}
        />
      </Labelled>
      <Labelled
        label={t('focus')}
        hint={weakest.length === 0 ? t('noRatings') : t('lowest', { categories: text.categories(weakest) })}
      >
        <ChipChoice
          paired
          label={t('focus')}
          options={CATEGORIES.map((value) => ({ value, label: term(`category.${value}`) }))}
          value={focus}
          onChange={setFocus}
        />
      </Labelled>
      <GenerateButton generation={generation} label={t('generate')} strings={practiceStrings} teamId={team.id} />
    </Card>
  );
}
