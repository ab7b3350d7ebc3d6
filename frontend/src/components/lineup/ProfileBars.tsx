import type { FiveProfile } from '@hoops/core/lineup/profile.ts';
import { CATEGORIES, type Category } from '@hoops/core/player/terms.ts';
import { memo, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { BLANK, useFormat } from '@/i18n/format';
import { lineupStrings } from '@/i18n/lineup';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { Txt, type Tone } from '../ui/Txt';

const share = (rating: number): DimensionValue => `${(rating / 99) * 100}%`;

interface BarProps {
  category: Category;
  rating: number | null;
  change: number;
  tone: Tone;
  roomy: boolean;
}

const Bar = memo(function Bar({ category, rating, change, tone, roomy }: BarProps): ReactElement {
  const t = useStrings(lineupStrings);
  const name = useStrings(termStrings)(`category.${category}`);
  const styles = useStyles();
  const colors = usePalette();
  const moved = useFormat().change(change);
  const accent = change > 0 ? 'green' : 'red';
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} ${rating ?? t('unrated')}${change ? ` (${moved})` : ''}`}
      style={roomy ? styles.third : styles.sixth}
    >
      <View style={styles.figures}>
        <Txt
          kind={roomy ? 'figure' : 'heading'}
          style={!roomy && styles.rating}
          tone={rating === null ? 'muted' : 'text'}
          allowFontScaling={false}
        >
          {rating ?? BLANK}
        </Txt>
        {change !== 0 && (
          <Txt kind="strong" tone={`${accent}Text`} allowFontScaling={false} style={!roomy && styles.change}>
            {moved}
          </Txt>
        )}
      </View>
      <View style={styles.track}>
        <View style={{ width: share((rating ?? 0) - Math.max(0, change)), backgroundColor: colors[tone] }} />
        <View style={{ width: share(Math.abs(change)), backgroundColor: colors[accent] }} />
      </View>
      <Txt kind="tab" style={!roomy && styles.name} tone="muted" numberOfLines={1} allowFontScaling={false}>
        {roomy ? name : t(`short.${category}`)}
      </Txt>
    </View>
  );
});

interface ProfileBarsProps {
  profile: FiveProfile;
  /** What it is compared with. */
  before?: FiveProfile;
  /** Two rows, with the categories' full names. */
  roomy?: boolean;
}

export function ProfileBars({ profile, before, roomy = false }: ProfileBarsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {CATEGORIES.map((category) => {
        const [rating, was] = [profile.ratings[category], before?.ratings[category] ?? null];
        const change = rating === null || was === null ? 0 : rating - was;
        // While comparing, green and red mean gain and loss.
        const tone = before
          ? 'blue'
          : category === profile.strength
            ? 'green'
            : category === profile.weakness
              ? 'amber'
              : 'blue';
        return <Bar key={category} {...{ category, rating, change, tone, roomy }} />;
      })}
    </View>
  );
}

const cell = { gap: 2, paddingHorizontal: 3 };

const useStyles = themedStyles((colors) => ({
  bars: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginHorizontal: -3 },
  sixth: { ...cell, width: '16.66%' },
  third: { ...cell, width: '33.33%' },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: 1.5 },
  rating: { fontSize: 17, letterSpacing: -0.4 },
  change: { fontSize: 10, lineHeight: 14, letterSpacing: -0.4 },
  name: { fontSize: 10 },
  track: { flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
}));
