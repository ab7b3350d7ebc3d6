import type { Drill } from '@hoops/core/catalog/drill.ts';
import type { SessionItem } from '@hoops/core/plan/session.ts';
import { memo, type ReactElement } from 'react';
import { useDrill } from '@/hooks/drills/useDrill';
import { useDrillText } from '@/hooks/drills/useDrillText';
import { useItemText } from '@/hooks/training/useItemText';
import { DrillAnimation } from '../drills/DrillAnimation';
import { DrillInstructions } from '../drills/DrillInstructions';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

function Guide({ drill, why }: { drill: Drill; why: string }): ReactElement {
  return (
    <Column>
      <Card>
        <Column gap={4}>
          <Txt kind="label" tone="blueText">
            {why}
          </Txt>
          <Txt>{useDrillText(drill).description}</Txt>
        </Column>
      </Card>
      <DrillAnimation compact drill={drill} />
      <DrillInstructions drill={drill} />
    </Column>
  );
}

/** The diagram and instructions under the timer. The timer runs without them if they were never downloaded. */
export const DrillGuide = memo(function DrillGuide({ item }: { item: SessionItem }): ReactElement {
  const { why } = useItemText();
  return <Loaded read={useDrill(item.drillId)}>{(drill) => drill && <Guide drill={drill} why={why(item)} />}</Loaded>;
});
