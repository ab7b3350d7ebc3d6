import { kitFor } from '@hoops/core/rating/protocols.ts';
import type { TestId } from '@hoops/core/rating/tests.ts';
import type { ReactElement } from 'react';
import { combineStrings } from '@/i18n/combine';
import { useStrings } from '@/i18n/strings';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { KIT_ICONS } from './icons';

export function KitList({ testIds, onBlue }: { testIds: readonly TestId[]; onBlue?: boolean }): ReactElement | null {
  const t = useStrings(combineStrings);
  const kit = kitFor(testIds);
  if (kit.length === 0) return null;
  return (
    <Row wrap gap={6} role="group" aria-label={t('bring')}>
      {kit.map((item) => (
        <Pill key={item} accent={onBlue ? 'onBlue' : 'neutral'} icon={KIT_ICONS[item]} label={t(`kit.${item}`)} />
      ))}
    </Row>
  );
}
