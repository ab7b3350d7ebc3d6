import { MIN_TRAINING_DAYS } from '@hoops/core/player/account.ts';
import { GEAR } from '@hoops/core/player/terms.ts';
import xor from 'lodash/xor.js';
import { useState, type ReactElement } from 'react';
import { useAccount, useChangeSettings } from '@/hooks/useAccount';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { trainingSettingsStrings } from '@/i18n/trainingSettings';
import { Card, Section } from '../ui/Card';
import { Chip } from '../ui/Choice';
import { Labelled } from '../ui/Field';
import { Row } from '../ui/Stack';
import { ReminderSettings } from './ReminderSettings';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function TrainingSettings(): ReactElement {
  const t = useStrings(trainingSettingsStrings);
  const term = useStrings(termStrings);
  const format = useFormat();
  const { gear, trainingDays } = useAccount();
  const changeSettings = useChangeSettings();
  const [tooFewDays, setTooFewDays] = useState(false);

  function toggleDay(day: number): void {
    const next = xor(trainingDays, [day]).sort((a, b) => a - b);
    setTooFewDays(next.length < MIN_TRAINING_DAYS);
    if (next.length >= MIN_TRAINING_DAYS) changeSettings({ trainingDays: next });
  }

  return (
    <Section title={t('title')}>
      <Card>
        <Labelled label={t('gear')} hint={t('gearHint')}>
          <Row wrap gap={8}>
            {GEAR.map((id) => (
              <Chip
                key={id}
                label={term(`gear.${id}`)}
                selected={gear.includes(id)}
                onPress={() => changeSettings({ gear: xor(gear, [id]) })}
              />
            ))}
          </Row>
        </Labelled>
        <Labelled label={t('days')} hint={t('daysHint')} error={tooFewDays ? t('tooFewDays') : undefined}>
          <Row wrap gap={8}>
            {WEEKDAYS.map((day) => (
              <Chip
                key={day}
                label={format.weekday(day)}
                short={format.weekday(day, 'shortWeekday')}
                selected={trainingDays.includes(day)}
                onPress={() => toggleDay(day)}
              />
            ))}
          </Row>
        </Labelled>
      </Card>
      <ReminderSettings />
    </Section>
  );
}
