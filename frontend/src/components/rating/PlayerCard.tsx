import type { Level } from '@hoops/core/player/terms.ts';
import { buildCard } from '@hoops/core/rating/card.ts';
import { topBests } from '@hoops/core/rating/insight.ts';
import type { CombineRun } from '@hoops/core/rating/run.ts';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, type View } from 'react-native';
import { useShareImage } from '@/hooks/useShareImage';
import { ratingStrings } from '@/i18n/rating';
import { useStrings } from '@/i18n/strings';
import { haptic } from '@/platform/haptics';
import { GUTTER, useIsWide } from '@/theme/layout';
import { CardLink } from '../profile/CardLink';
import { Button } from '../ui/Button';
import { Flip } from '../ui/Flip';
import { Column, EvenRow } from '../ui/Stack';
import { CardBack, type CardPerson } from './CardBack';
import { CARD, CardScale } from './CardFace';
import { CardFront } from './CardFront';

const MAX_WIDTH = 400;
const BESTS_SHOWN = 4;

interface PlayerCardProps {
  person: CardPerson;
  runs: readonly CombineRun[];
  /** The scale to rate on, if not the person's own level. */
  level?: Level;
  /** Only one's own card can be shared. */
  shareable?: boolean;
}

/** The rating card, which flips to the profile. It fits a page or one of two panes. */
export function PlayerCard({ person, runs, level = person.level, shareable }: PlayerCardProps): ReactElement {
  const t = useStrings(ratingStrings);
  const [flipped, setFlipped] = useState(false);
  const front = useRef<View>(null);
  const back = useRef<View>(null);
  const { share, sharing } = useShareImage(flipped ? back : front, 'rating-card');
  const card = useMemo(() => buildCard(runs, level), [runs, level]);
  const bests = useMemo(() => topBests(runs, level).slice(0, BESTS_SHOWN), [runs, level]);
  // The hidden side can wait until the front has been painted.
  const settled = useDeferredValue(true, false);
  const panes = useIsWide() ? 2 : 1;
  const width = Math.min(MAX_WIDTH, (useWindowDimensions().width - GUTTER) / panes - GUTTER);

  function flip(): void {
    haptic('select');
    setFlipped(!flipped);
  }

  return (
    <Column style={[styles.column, { width }]}>
      {/* A shortcut for the button below, which is the one that screen readers and keyboards get. */}
      <Pressable accessible={false} tabIndex={-1} onPress={flip}>
        <CardScale value={width / CARD.width}>
          <Flip
            flipped={flipped}
            front={<CardFront ref={front} card={card} name={person.displayName} position={person.position} />}
            back={settled && <CardBack ref={back} person={person} bests={bests} />}
          />
        </CardScale>
      </Pressable>
      <EvenRow gap={8}>
        <Button compact look="tinted" icon="sync" label={t('flip')} onPress={flip} />
        {shareable && <Button compact icon="share-outline" label={t('share')} busy={sharing} onPress={share} />}
      </EvenRow>
      {shareable && <CardLink view={flipped ? back : front} />}
    </Column>
  );
}

const styles = StyleSheet.create({ column: { alignSelf: 'center' } });
