import type { Badge } from '@hoops/core/badges/badges.ts';
import type { Feat } from '@hoops/core/badges/feats.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Award } from '@/hooks/badges/useBadges';
import { badgeStrings } from '@/i18n/badges';
import { localDate, useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { themedStyles } from '@/theme/usePalette';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

const ICONS: Record<Feat, IconName> = {
  streak: 'flame',
  sessions: 'barbell',
  minutes: 'time',
  tests: 'clipboard',
  category: 'flash',
  overall: 'star',
  gamePoints: 'basketball',
  gameRebounds: 'hand-left',
  bigReboundGames: 'layers',
  games: 'shirt',
  points: 'trophy',
  rebounds: 'magnet',
  assists: 'people',
  threes: 'locate',
};

/** Earned if it has an `award`, and otherwise locked, with `amount` as its progress. */
export function BadgeTile({ badge, amount, award }: { badge: Badge; amount: number; award?: Award }): ReactElement {
  const t = useStrings(badgeStrings);
  const format = useFormat();
  const styles = useStyles();
  const { id, feat, threshold } = badge;
  const [name, goal] = [t(`name.${id}`), t(`goal.${feat}`, { count: threshold })];
  const progress = t('progress', { amount, threshold });
  const date = award?.earnedAt && format.date(localDate(award.earnedAt), 'dated');
  const state = award ? [t('earned'), date] : [t('locked'), progress];
  const ink = award ? 'onBright' : 'muted';
  return (
    <Card accessible role="group" aria-label={[name, goal, ...state].filter(Boolean).join(', ')} style={styles.tile}>
      <View style={[styles.medal, award && styles.earned]}>
        <Icon name={ICONS[feat]} size={22} tone={ink} />
        <Txt kind="label" tone={ink} maxFontSizeMultiplier={1}>
          {threshold}
        </Txt>
      </View>
      <Txt kind="strong" centered>
        {name}
      </Txt>
      <Txt kind="caption" centered style={styles.goal}>
        {goal}
      </Txt>
      {award ? (
        <Pill accent="green" icon="checkmark" label={date || t('earned')} />
      ) : (
        <View style={styles.progress}>
          <ProgressBar share={amount / threshold} label={progress} />
          <Row gap={4} style={styles.count}>
            <Icon name="lock-closed" size={11} tone="muted" />
            <Txt kind="caption">{progress}</Txt>
          </Row>
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { flexGrow: 1, alignItems: 'center', gap: 3, paddingVertical: 14, paddingHorizontal: 8 },
  medal: {
    width: 58,
    height: 58,
    marginBottom: 5,
    borderRadius: 19,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  earned: { backgroundColor: colors.amber },
  goal: { flexGrow: 1, marginBottom: 5 },
  progress: { alignSelf: 'stretch', gap: 4, paddingHorizontal: 8 },
  count: { justifyContent: 'center' },
}));
