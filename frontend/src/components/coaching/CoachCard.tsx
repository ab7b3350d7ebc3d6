import type { ReactElement } from 'react';
import { useCoachProfile } from '@/hooks/coaching/useCoachProfile';
import { FlipCard } from '../rating/FlipCard';
import { CoachBack, CoachFront } from './CoachCardFaces';

export function CoachCard(): ReactElement {
  const profile = useCoachProfile();
  return (
    <FlipCard shareAs="coach-card" front={<CoachFront profile={profile} />} back={<CoachBack profile={profile} />} />
  );
}
