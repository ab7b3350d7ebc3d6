import type { DrillSummary } from '@hoops/core/catalog/drill.ts';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { useFavorite } from '@/hooks/drills/useFavorites';
import { drillCardStrings } from '@/i18n/drillCard';
import { useLanguage, useStrings } from '@/i18n/strings';
import { haptic } from '@/platform/haptics';

export function FavoriteStar({ drill }: { drill: DrillSummary }): ReactElement {
  const t = useStrings(drillCardStrings);
  const [starred, toggle] = useFavorite(drill.id);
  return (
    <IconButton
      look="bare"
      role="checkbox"
      aria-checked={starred}
      icon={starred ? 'star' : 'star-outline'}
      tone={starred ? 'amber' : 'muted'}
      label={t('favorite', { drill: drill.names[useLanguage()] })}
      onPress={() => {
        haptic('select');
        toggle();
      }}
    />
  );
}
