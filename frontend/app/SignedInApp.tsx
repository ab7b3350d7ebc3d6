import { useEffect, useState, type ReactElement } from 'react';
import { lazyPart, preloadParts } from '@/components/ui/lazyPart';
import { LAST_SPACE, type TabName } from '@/context/spaces';
import { TEAMS_PATH } from '@/hooks/teams/useTeams';
import { useAccount } from '@/hooks/useAccount';
import { useBackgroundWork } from '@/hooks/useBackgroundWork';
import { serverRead } from '@/hooks/useServerRead';
import { useWorkspace } from '@/hooks/useWorkspace';
import { AppNavigator } from './navigation/AppNavigator';

const Onboarding = lazyPart(async () => (await import('./auth/Onboarding')).Onboarding);
const Rehearsal = lazyPart(
  async () => (await import('@/components/court/Rehearsal')).Rehearsal,
  () => null,
);

function IdleWork(): ReactElement | null {
  const [preloaded, setPreloaded] = useState(false);
  const { queries } = useWorkspace();
  useEffect(() => void preloadParts().then(() => setPreloaded(true)), []);
  useEffect(() => {
    // Profile and the coach's tabs start from this read.
    if (preloaded) void queries.prefetchQuery(serverRead(TEAMS_PATH));
  }, [preloaded, queries]);
  return preloaded ? <Rehearsal /> : null;
}

export function SignedInApp(): ReactElement {
  const { position, level, coachModeOn } = useAccount();
  const { values } = useWorkspace();
  const [firstTab, setFirstTab] = useState<TabName | null>(() => {
    if (!position || !level) return null;
    return coachModeOn && values.get(LAST_SPACE) === 'coach' ? 'Team' : 'Train';
  });

  useBackgroundWork();

  return (
    <>
      {firstTab ? <AppNavigator firstTab={firstTab} /> : <Onboarding onDone={setFirstTab} />}
      <IdleWork />
    </>
  );
}
