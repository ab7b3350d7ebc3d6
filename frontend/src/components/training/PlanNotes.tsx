import type { PlanNote } from '@hoops/core/plan/session.ts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTrainingText } from '@/hooks/training/useTrainingText';
import { sessionStrings } from '@/i18n/session';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

/** What the plan changed after a verdict, and what it could not do. */
export function PlanNotes({ notes }: { notes: PlanNote[] }): ReactElement {
  const t = useStrings(sessionStrings);
  const term = useStrings(termStrings);
  const text = useTrainingText();
  const navigation = useNavigation();
  const adjusted = notes.filter((note) => note.kind === 'adjusted');
  const changes = [...new Set(adjusted.map(({ step }) => step))].map((step) => {
    const topics = adjusted.filter((note) => note.step === step).map(({ topic }) => text.topic(topic));
    return t(`note.${step}`, { topics: topics.join(', ') });
  });
  const limits = notes.flatMap((note) => {
    if (note.kind !== 'ruledOut') return note.kind === 'shorter' ? t('note.shorter') : [];
    const gear = note.missing.map((id) => term(`gear.${id}`)).join(', ');
    return t(gear ? 'note.ruledOut' : 'note.noDrill', { topic: text.topic(note.topic), gear });
  });
  return (
    <>
      {changes.length > 0 && (
        <ListRow
          icon="git-compare-outline"
          accent="green"
          title={t('adapted')}
          caption={changes.join('\n')}
          onPress={() => navigation.navigate('Progress')}
        />
      )}
      {limits.length > 0 && (
        <Notice accent="amber" message={limits.join('\n')} onPress={() => navigation.navigate('Settings')} />
      )}
    </>
  );
}
