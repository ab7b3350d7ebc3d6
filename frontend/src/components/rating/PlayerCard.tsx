import type { Level } from '@hoops/core/player/terms.ts';
import { buildCard } from '@hoops/core/rating/card.ts';
import { topBests } from '@hoops/core/rating/insight.ts';
import type { CombineRun } from '@hoops/core/rating/run.ts';
import { useMemo, type ReactElement } from 'react';
import { CardBack, type CardPerson } from './CardBack';
import { CardFront } from './CardFront';
import { FlipCard } from './FlipCard';

const BESTS_SHOWN = 4;

interface PlayerCardProps {
  person: CardPerson;
  runs: readonly CombineRun[];
  /** The scale to rate on, if not the person's own level. */
  level?: Level;
  /** Only one's own card can be shared. */
  shareable?: boolean;
}

/** The rating card, which flips to the profile. */
export function PlayerCard({ person, runs, level = person.level, shareable }: PlayerCardProps): ReactElement {
  const card = useMemo(() => buildCard(runs, level), [runs, level]);
  const bests = useMemo(() => topBests(runs, level).slice(0, BESTS_SHOWN), [runs, level]);
  return (
    <FlipCard
      shareAs={shareable ? 'rating-card' : undefined}
      front={<CardFront card={card} name={person.displayName} position={person.position} />}
      back={<CardBack person={person} bests={bests} />}
    />
  );
}
