import { SESSIONS, type Session, type SessionStatus } from '@hoops/core/plan/session.ts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTrainingText } from '@/hooks/training/useTrainingText';
import { usePendingEdit } from '@/hooks/useRecords';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { trainStrings } from '@/i18n/train';
import type { Accent } from '@/theme/palette';
import { themedStyles } from '@/theme/usePalette';
import { IconButton } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { lazyPart } from '../ui/lazyPart';
import { ListRow } from '../ui/ListRow';
import { PendingMark } from '../ui/PendingMark';
import { Row } from '../ui/Stack';

const SessionDrills = lazyPart(async () => (await import('../session/SessionDrills')).SessionDrills);

const LOOKS: Record<SessionStatus, { icon: IconName; accent: Accent }> = {
  planned: { icon: 'calendar-outline', accent: 'blue' },
  in_progress: { icon: 'play', accent: 'amber' },
  done: { icon: 'checkmark', accent: 'green' },
  skipped: { icon: 'play-skip-forward', accent: 'red' },
};

interface SessionRowProps {
  session: Session;
  /** Its place in the week, from 1. */
  number: number;
  /** Its day has gone by. Days are suggestions, so it is open, not overdue. */
  dayPassed: boolean;
  isNext: boolean;
}

/** The row opens the session, and its arrow shows the drills in place. The next session's show from the start. */
export function SessionRow({ session, number, dayPassed, isNext }: SessionRowProps): ReactElement {
  const t = useStrings(trainStrings);
  const text = useTrainingText();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const isPending = usePendingEdit(SESSIONS, session.id) !== null;
  const [chosen, setOpen] = useState<boolean>();
  const open = chosen ?? isNext;

  const { id, status, completedOn } = session;
  const suggested = dayPassed && status === 'planned' ? t('anyDay') : format.weekday(session.day);
  const day = completedOn ? format.date(completedOn) : suggested;
  // Once a session is started, its suggested day no longer says anything.
  const captions: Record<SessionStatus, string[]> = {
    planned: [day, text.size(session)],
    in_progress: [t('status.in_progress'), text.size(session)],
    done: [day, t('status.done')],
    skipped: [day, t('status.skipped')],
  };
  return (
    <View testID="session" style={styles.card}>
      <ListRow
        {...LOOKS[status]}
        title={text.title(session)}
        caption={captions[status].join(' · ')}
        onPress={() => navigation.navigate('Session', { sessionId: id })}
        action={
          <IconButton
            look="bare"
            tone="muted"
            icon={open ? 'chevron-up' : 'chevron-down'}
            label={t('showDrills', { number })}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
          />
        }
      />
      {isPending && (
        <Row style={styles.pending}>
          <PendingMark kind={SESSIONS} id={id} />
        </Row>
      )}
      {open && <SessionDrills session={session} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: 22 },
  pending: { marginTop: -8, paddingLeft: 72, paddingBottom: 12 },
}));
