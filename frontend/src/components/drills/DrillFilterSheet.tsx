import { DRILL_TRAITS, type DrillFilter } from '@hoops/core/catalog/search.ts';
import { LEVELS, POSITIONS } from '@hoops/core/player/terms.ts';
import xor from 'lodash/xor.js';
import type { ReactElement } from 'react';
import { whileShown } from '@/components/ui/whileShown';
import { Button } from '@/components/ui/Button';
import { Chip, ChipChoice } from '@/components/ui/Choice';
import { Labelled } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { drillStrings } from '@/i18n/drills';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';

/** No drill is both, so choosing one drops the other. */
const EXCLUDES: Partial<Record<string, string>> = { solo: 'team', team: 'solo' };

interface DrillFilterSheetProps {
  visible: boolean;
  filter: DrillFilter;
  matches: number;
  onChange: (change: Partial<DrillFilter>) => void;
  onClose: () => void;
}

export const DrillFilterSheet = whileShown(function DrillFilterSheet({
  filter,
  matches,
  onChange,
  ...sheet
}: DrillFilterSheetProps): ReactElement {
  const t = useStrings(drillStrings);
  const term = useStrings(termStrings);
  const any = { value: 'any' as const, label: t('all') };
  return (
    <Sheet
      {...sheet}
      title={t('filters')}
      footer={<Button label={t('show', { count: matches })} onPress={sheet.onClose} />}
    >
      <Labelled label={t('only')}>
        <Row wrap gap={8}>
          {DRILL_TRAITS.map((trait) => (
            <Chip
              key={trait}
              label={t(`trait.${trait}`)}
              selected={filter.traits.includes(trait)}
              onPress={() =>
                onChange({ traits: xor(filter.traits, [trait]).filter((kept) => kept !== EXCLUDES[trait]) })
              }
            />
          ))}
        </Row>
      </Labelled>
      <Labelled label={t('suitsLevel')}>
        <ChipChoice
          label={t('suitsLevel')}
          options={[any, ...LEVELS.map((value) => ({ value, label: term(`level.${value}`) }))]}
          value={filter.level ?? 'any'}
          onChange={(level) => onChange({ level: level === 'any' ? undefined : level })}
        />
      </Labelled>
      <Labelled label={t('suitsPosition')}>
        <ChipChoice
          label={t('suitsPosition')}
          options={[any, ...POSITIONS.map((value) => ({ value, short: value, label: term(`position.${value}`) }))]}
          value={filter.position ?? 'any'}
          onChange={(position) => onChange({ position: position === 'any' ? undefined : position })}
        />
      </Labelled>
    </Sheet>
  );
});
