import { useState, type ReactElement } from 'react';
import { absorbDoubleTap } from '@/context/tapShield';
import type { TabName } from '@/context/spaces';
import { useChangeSettings } from '@/hooks/useAccount';
import { CombineIntroScreen } from './CombineIntroScreen';
import { YourGameScreen } from './YourGameScreen';

export function Onboarding({ onDone }: { onDone: (firstTab: TabName) => void }): ReactElement {
  const [answered, setAnswered] = useState(false);
  const changeSettings = useChangeSettings();

  function showIntro(): void {
    absorbDoubleTap();
    setAnswered(true);
  }

  function leaveFor(tab: TabName): void {
    absorbDoubleTap();
    onDone(tab);
  }

  async function startCoaching(): Promise<void> {
    await changeSettings({ coachModeOn: true });
    leaveFor('Team');
  }

  if (!answered) return <YourGameScreen onSaved={showIntro} />;
  return (
    <CombineIntroScreen onStart={() => leaveFor('Combine')} onSkip={() => leaveFor('Train')} onCoach={startCoaching} />
  );
}
