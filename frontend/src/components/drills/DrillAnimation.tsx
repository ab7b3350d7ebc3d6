import type { Drill } from '@hoops/core/catalog/drill.ts';
import { memo } from 'react';
import { DiagramPlayer } from '@/components/court/DiagramPlayer';
import { useMirroredDrills } from '@/hooks/drills/useMirroredDrills';
import { useLanguage } from '@/i18n/strings';

/** A drill's diagram, on the side that this player has chosen. `useDrillText` gives the words to go with it. */
export const DrillAnimation = memo(function DrillAnimation({ drill, compact }: { drill: Drill; compact?: boolean }) {
  const [mirrored, toggle] = useMirroredDrills();
  const label = drill.names[useLanguage()];
  return <DiagramPlayer key={drill.id} frames={drill.diagram} {...{ label, compact, mirrored }} onMirror={toggle} />;
});
