import type { PlanNote } from '@hoops/core/plan/session.ts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTrainingText } from '@/hooks/training/useTrainingText';
import { sessionStrings } from '@/i18n/session';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { Notice } from '../ui/Notice';

/** What the plan changed after a verdict, and what it could not do. */
export function PlanNotes({ notes }: { notes: PlanNote[] }): ReactElement {
  const t = useStrings(sessionStrings);
  const term = useStrings(termStrings);
  const text = useTrainingText();
  const navigation = useNavigation();
  const changes = notes.flatMap((note) =>
    note.kind === 'adjusted' ? t(`note.${note.step}`, { topic: text.topic(note.topic) }) : [],
  );
  const limits = notes.flatMap((note) => {
    if (note.kind !== 'ruledOut') return note.kind === 'shorter' ? t('note.shorter') : [];
    const gear = note.missing.map((id) => term(`gear.${id}`)).join(', ');
    return t(gear ? 'note.ruledOut' : 'note.noDrill', { topic: text.topic(note.topic), gear });
  });
  return (
    <>
      {changes.length > 0 && (
        <Notice
          icon="git-compare-outline"
          message={changes.join('\n')}
          onPress={() => navigation.navigate('Progress')}
        />
      )}
      {limits.length > 0 && (
        <Notice accent="amber" message={limits.join('\n')} onPress={() => navigation.navigate('Settings')} />
      )}
    </>
  );
}
