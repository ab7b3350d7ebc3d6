import { metTarget, resultOf, SESSIONS, trainedMinutes, type DoneSession } from '@hoops/core/plan/session.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useItemText } from '@/hooks/training/useItemText';
import { useTrainingText } from '@/hooks/training/useTrainingText';
import { BLANK, useFormat } from '@/i18n/format';
import { sessionStrings } from '@/i18n/session';
import { useStrings } from '@/i18n/strings';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Page } from '../ui/Page';
import { PendingMark } from '../ui/PendingMark';
import { Pill } from '../ui/Pill';
import { Column, EvenRow, Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { Txt } from '../ui/Txt';
import { CorrectionSheet } from './CorrectionSheet';

export function Summary({ session, onDone }: { session: DoneSession; onDone: () => void }): ReactElement {
  const t = useStrings(sessionStrings);
  const text = useItemText();
  const { title } = useTrainingText();
  const format = useFormat();
  const [correcting, setCorrecting] = useState<number>();
  const corrected = correcting === undefined ? undefined : session.items[correcting];
  const counted = session.items.filter((item) => resultOf(item) !== undefined);

  return (
    <Page
      closes
      title={title(session)}
      subtitle={format.date(session.completedOn, 'long')}
      footer={<Button label={t('toTrain')} onPress={onDone} />}
    >
      <Column gap={10} style={styles.cheer}>
        <IconTile name="trophy" accent="amber" size={88} />
        <Txt kind="title" centered>
          {t('complete')}
        </Txt>
        <Row gap={8} style={styles.marks}>
          {session.lighter && <Pill accent="neutral" label={t('lighterBadge')} />}
          <PendingMark kind={SESSIONS} id={session.id} />
        </Row>
      </Column>
      <EvenRow gap={14}>
        <StatTile icon="time-outline" figure={format.number(trainedMinutes(session), 0)} label={t('minutesTrained')} />
        <StatTile
          icon="locate-outline"
          accent="green"
          figure={counted.length > 0 ? `${counted.filter(metTarget).length}/${counted.length}` : BLANK}
          label={t('targetsMet')}
        />
      </EvenRow>
      <Section title={t('results')}>
        <Card look="group">
          {session.items.map((item, index) => (
            <ListRow
              key={item.drillId}
              title={text.name(item)}
              caption={`${text.result(item)} · ${t('targetIs', { amount: text.target(item) })}`}
              trailing={metTarget(item) && <Pill accent="green" icon="checkmark" label={t('met')} />}
              trailingLabel={metTarget(item) && t('met')}
              onPress={() => setCorrecting(index)}
            />
          ))}
        </Card>
        <Txt kind="caption" centered>
          {t('correctHint')}
        </Txt>
      </Section>
      {corrected && <CorrectionSheet session={session} item={corrected} onHidden={() => setCorrecting(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ cheer: { alignItems: 'center', paddingTop: 12 }, marks: { minHeight: 24 } });
