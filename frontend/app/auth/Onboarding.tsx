import { useState, type ReactElement } from 'react';
import type { TabName } from '@/context/spaces';
import { CombineIntroScreen } from './CombineIntroScreen';
import { YourGameScreen } from './YourGameScreen';

export function Onboarding({ onDone }: { onDone: (firstTab: TabName) => void }): ReactElement {
  const [answered, setAnswered] = useState(false);
  if (!answered) return <YourGameScreen onSaved={() => setAnswered(true)} />;
  return <CombineIntroScreen onStart={() => onDone('Combine')} onSkip={() => onDone('Train')} />;
}
