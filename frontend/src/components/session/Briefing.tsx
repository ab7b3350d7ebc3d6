import { jumpsTooSoon, lighten } from '@hoops/core/plan/lighter.ts';
import type { Session } from '@hoops/core/plan/session.ts';
import { useState, type ReactElement } from 'react';
import { useDrillSummaries } from '@/hooks/drills/useDrillSummaries';
import { useSessionEdits } from '@/hooks/training/useSessionEdits';
import { useTrainingText } from '@/hooks/training/useTrainingText';
import { useWeek } from '@/hooks/training/useWeek';
import { sessionStrings } from '@/i18n/session';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { trainStrings } from '@/i18n/train';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { SessionDrills } from './SessionDrills';

interface BriefingProps {
  session: Session;
  onStarted: () => void;
  onSkipped: () => void;
}

/** What is coming, what to bring, and the choice of a lighter session. */
export function Briefing({ session, onStarted, onSkipped }: BriefingProps): ReactElement {
  const t = useStrings(sessionStrings);
  const train = useStrings(trainStrings);
  const term = useStrings(termStrings);
  const text = useTrainingText();
  const { all, today } = useWeek();
  const [tired, setTired] = useState(false);
  const chosen = tired ? lighten(session) : session;
  const { start } = useSessionEdits(chosen);
  const { end } = useSessionEdits(session);

  const drills = useDrillSummaries().data?.filter(({ id }) => chosen.items.some(({ drillId }) => drillId === id));
  const things = new Set(
    drills?.flatMap(({ equipment, players }) => (players > 1 ? [...equipment, 'partner' as const] : equipment)),
  );
  const bring = [...things].map((thing) => term(`gear.${thing}`)).join(', ') || t('bringNothing');

  function begin(): void {
    start();
    onStarted();
  }

  function skip(): void {
    end();
    onSkipped();
  }

  return (
    <Page
      title={text.title(session)}
      subtitle={text.size(chosen)}
      footer={<Button icon="play" label={train('start')} onPress={begin} />}
    >
      {jumpsTooSoon(chosen, all, today) && <Notice accent="amber" message={t('jumpsTooSoon')} />}
      <Card look="group">
        {drills && <ListRow icon="bag-handle-outline" title={t('bring')} caption={bring} />}
        {!session.lighter && (
          <SwitchRow
            icon="battery-half-outline"
            accent="amber"
            title={t('lighter')}
            caption={t('lighterHint')}
            value={tired}
            onChange={setTired}
          />
        )}
      </Card>
      <Section title={t('drills')}>
        <Card look="group">
          <SessionDrills session={chosen} />
        </Card>
      </Section>
      {session.planId !== null && session.status === 'planned' && (
        <Button look="destructive" label={t('skipSession')} onPress={skip} />
      )}
    </Page>
  );
}
