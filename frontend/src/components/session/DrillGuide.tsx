import type { SessionItem } from '@hoops/core/plan/session.ts';
import { memo, type ReactElement } from 'react';
import { useDrill } from '@/hooks/drills/useDrill';
import { useItemText } from '@/hooks/training/useItemText';
import { sessionStrings } from '@/i18n/session';
import { useLanguage, useStrings } from '@/i18n/strings';
import { DiagramPlayer } from '../court/DiagramPlayer';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Loaded } from '../ui/Loaded';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** The diagram and instructions under the timer. The timer runs without them if they were never downloaded. */
export const DrillGuide = memo(function DrillGuide({ item }: { item: SessionItem }): ReactElement | null {
  const t = useStrings(sessionStrings);
  const text = useItemText();
  const language = useLanguage();
  const read = useDrill(item.drillId);
  const { data } = read;
  if (data === null) return null;
  return (
    <Loaded read={{ ...read, data }}>
      {({ diagram, text: { [language]: guide } }) => (
        <Card>
          <DiagramPlayer compact frames={diagram} />
          <Txt kind="label" tone="blueText">
            {text.why(item)}
          </Txt>
          <Txt kind="heading" role="heading">
            {t('howTo')}
          </Txt>
          <Txt tone="muted">{guide.setUp}</Txt>
          {guide.steps.map((step, index) => (
            <Txt key={step}>{`${index + 1}. ${step}`}</Txt>
          ))}
          {guide.cues.map((cue) => (
            <Row key={cue} gap={8}>
              <Icon name="checkmark-circle" size={18} tone="greenText" />
              <Column grow>
                <Txt kind="strong">{cue}</Txt>
              </Column>
            </Row>
          ))}
        </Card>
      )}
    </Loaded>
  );
});
