import type { FiveProfile } from '@hoops/core/lineup/profile.ts';
import { CATEGORIES, type Category } from '@hoops/core/player/terms.ts';
import { useMemo, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { BLANK, useFormat } from '@/i18n/format';
import { lineupStrings } from '@/i18n/lineup';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { Txt, type Tone } from '../ui/Txt';

const share = (rating: number): DimensionValue => `${(rating / 99) * 100}%`;

function toneOf(category: Category, { strength, weakness }: FiveProfile): Tone {
  if (category === strength) return 'green';
  return category === weakness ? 'amber' : 'blue';
}

interface ProfileBarsProps {
  profile: FiveProfile;
  /** What it is compared with. Green and red then mean gain and loss. */
  before?: FiveProfile;
  /** Two rows, with the categories' full names. */
  roomy?: boolean;
}

export function ProfileBars({ profile, before, roomy }: ProfileBarsProps): ReactElement {
  const t = useStrings(lineupStrings);
  const term = useStrings(termStrings);
  const format = useFormat();
  const styles = useStyles();
  const colors = usePalette();

  // This renders in mid-drag, so the words that never change are made once.
  const columns = useMemo(
    () =>
      CATEGORIES.map((category) => {
        const name = term(`category.${category}`);
        const caption = (
          <Txt kind="tab" tone="muted" numberOfLines={1} allowFontScaling={false} style={!roomy && styles.name}>
            {roomy ? name : t(`short.${category}`)}
          </Txt>
        );
        return { category, name, caption };
      }),
    [t, term, roomy, styles],
  );

  return (
    <View style={styles.bars}>
      {columns.map(({ category, name, caption }) => {
        const [rating, was] = [profile.ratings[category], before?.ratings[category] ?? null];
        const change = rating === null || was === null ? 0 : rating - was;
        const moved = change === 0 ? '' : format.change(change);
        const accent = change > 0 ? 'green' : 'red';
        const tone = before ? 'blue' : toneOf(category, profile);
        const spoken = `${name} ${rating ?? t('unrated')}${moved && ` (${moved})`}`;
        return (
          <View key={category} accessible role="img" aria-label={spoken} style={roomy ? styles.third : styles.sixth}>
            <View style={styles.figures}>
              <Txt
                kind={roomy ? 'figure' : 'heading'}
                tone={rating === null ? 'muted' : 'text'}
                allowFontScaling={false}
                style={!roomy && styles.rating}
              >
                {rating ?? BLANK}
              </Txt>
              <Txt kind="strong" tone={`${accent}Text`} allowFontScaling={false} style={!roomy && styles.change}>
                {moved}
              </Txt>
            </View>
            <View style={styles.track}>
              <View style={{ width: share((rating ?? 0) - Math.max(0, change)), backgroundColor: colors[tone] }} />
              <View style={{ width: share(Math.abs(change)), backgroundColor: colors[accent] }} />
            </View>
            {caption}
          </View>
        );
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
