import type { Drill } from '@hoops/core/catalog/drill.ts';
import { POSITIONS } from '@hoops/core/player/terms.ts';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import { Column, EvenRow, Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { Txt } from '@/components/ui/Txt';
import { useDrillText } from '@/hooks/drills/useDrillText';
import { drillStrings } from '@/i18n/drills';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';

/** What the drill is, whom it suits and how much of it there is. */
export function DrillFacts({ drill }: { drill: Drill }): ReactElement {
  const t = useStrings(drillStrings);
  const term = useStrings(termStrings);
  const { number } = useFormat();
  const { measure, reps, jumps, players, topic } = drill;
  const level = term(`level.${drill.minLevel}`);
  return (
    <Column>
      <Row wrap gap={6}>
        <Pill label={term(`category.${drill.category}`)} />
        {topic && <Pill label={t(`topic.${topic}`)} />}
        {drill.phase === 'warmUp' && <Pill accent="green" label={t('trait.warmUp')} />}
        <Pill accent="neutral" label={drill.minLevel === 'elite' ? level : t('fromLevel', { level })} />
        {drill.positions.length < POSITIONS.length && <Pill accent="neutral" label={drill.positions.join(' · ')} />}
      </Row>
      <Txt>{useDrillText(drill).description}</Txt>
      <EvenRow gap={8}>
        <StatTile figure={number(drill.durationMin)} label={t('minutes')} />
        <StatTile
          figure={measure === 'seconds' ? t('seconds', { seconds: number(reps) }) : number(reps)}
          label={t(`measure.${measure}`)}
        />
        {jumps > 0 && <StatTile figure={number(jumps)} label={t('jumps')} />}
        {players > 1 && <StatTile figure={`${players}+`} label={t('players')} />}
      </EvenRow>
    </Column>
  );
}
