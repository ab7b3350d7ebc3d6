import { LEVELS } from '@hoops/core/player/terms.ts';
import type { RatingCard } from '@hoops/core/rating/card.ts';
import { suggestedLevel } from '@hoops/core/rating/insight.ts';
import type { ReactElement } from 'react';
import { useChangeSettings } from '@/hooks/useAccount';
import { ratingStrings } from '@/i18n/rating';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Txt } from '../ui/Txt';

export function LevelAdvice({ card }: { card: RatingCard }): ReactElement | null {
  const t = useStrings(ratingStrings);
  const term = useStrings(termStrings);
  const changeSettings = useChangeSettings();
  const level = suggestedLevel(card.results, card.level);
  if (!level) return null;
  const way = LEVELS.indexOf(level) > LEVELS.indexOf(card.level) ? 'Up' : 'Down';
  const named = { level: term(`level.${level}`) };
  return (
    <Card look="outlined">
      <Txt kind="heading">{t(`level${way}Title`)}</Txt>
      <Txt tone="muted">{t(`level${way}Body`, named)}</Txt>
      <Button look="amber" label={t('switchLevel', named)} onPress={() => changeSettings({ level })} />
    </Card>
  );
}
