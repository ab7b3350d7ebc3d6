import { SESSIONS_PER_WEEK, isDone } from '@hoops/core/plan/session.ts';
import { streakOf } from '@hoops/core/plan/streak.ts';
import { calendarWeek, type CalendarDay } from '@hoops/core/plan/week.ts';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Week } from '@/hooks/training/useWeek';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { trainStrings } from '@/i18n/train';
import { themedStyles } from '@/theme/usePalette';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { EvenRow } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { Txt } from '../ui/Txt';

export function WeekTiles({ week: { all, today, plan, isCurrent } }: { week: Week }): ReactElement {
  const t = useStrings(trainStrings);
  const streak = useMemo(() => streakOf(all, today).current, [all, today]);
  // Not only the listed ones: a session that was replaced while it was being done offline counts too.
  const done = isCurrent ? all.filter((session) => session.planId === plan?.id && isDone(session)).length : 0;
  return (
    <EvenRow gap={14}>
      <StatTile
        icon="checkmark-done"
        accent="green"
        figure={`${done}/${Math.max(done, SESSIONS_PER_WEEK)}`}
        label={t('sessionsDone')}
      />
      <StatTile icon="flame-outline" accent="amber" figure={String(streak)} label={t('streak')} />
    </EvenRow>
  );
}

function Day({ date, state, isToday }: CalendarDay & { isToday: boolean }): ReactElement {
  const t = useStrings(trainStrings);
  const format = useFormat();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${format.date(date, 'long')}, ${t(`day.${state}`)}`}
      style={[styles.day, isToday && styles.today]}
    >
      <Txt kind="tab" tone={isToday ? 'blueText' : 'muted'}>
        {format.date(date, 'shortWeekday').slice(0, 2)}
      </Txt>
      <View style={[styles.disc, state !== 'free' && styles[state]]}>
        {state === 'done' ? (
          <Icon name="checkmark" size={16} tone="onBright" />
        ) : (
          <Txt kind="strong" tone={state === 'planned' ? 'onBlue' : 'text'} maxFontSizeMultiplier={1.1}>
            {Number(date.slice(8))}
          </Txt>
        )}
      </View>
    </View>
  );
}

export function WeekStrip({ week: { today, planned, all, isCurrent } }: { week: Week }): ReactElement {
  const styles = useStyles();
  const days = useMemo(() => calendarWeek(today, isCurrent ? planned : [], all), [today, isCurrent, planned, all]);
  return (
    <Card style={styles.strip}>
      {days.map((day) => (
        <Day key={day.date} {...day} isToday={day.date === today} />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', gap: 0, padding: 8 },
  day: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: 8, borderRadius: 14 },
  today: { backgroundColor: colors.blueTint },
  disc: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  planned: { backgroundColor: colors.blue },
  done: { backgroundColor: colors.green },
}));
