import type { ReactElement } from 'react';
import type { TabName } from '@/context/spaces';
import { useAccount } from '@/hooks/useAccount';
import { CombineIntroScreen } from './CombineIntroScreen';
import { YourGameScreen } from './YourGameScreen';

export function Onboarding({ onDone }: { onDone: (firstTab: TabName) => void }): ReactElement {
  const { position, level } = useAccount();
  if (!position || !level) return <YourGameScreen />;
  return <CombineIntroScreen onStart={() => onDone('Combine')} onSkip={() => onDone('Train')} />;
}
