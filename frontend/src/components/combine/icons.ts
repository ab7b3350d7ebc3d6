import type { Category } from '@hoops/core/player/terms.ts';
import type { Kit } from '@hoops/core/rating/protocols.ts';
import type { TestId } from '@hoops/core/rating/tests.ts';
import type { IconName } from '../ui/Icon';

export const TEST_ICONS: Record<TestId, IconName> = {
  standingVertical: 'arrow-up',
  maxVertical: 'rocket-outline',
  sprint: 'flash-outline',
  laneAgility: 'scan-outline',
  tTest: 'move-outline',
  spotUp: 'locate-outline',
  onMove: 'walk-outline',
  freeThrows: 'basketball-outline',
  weakHand: 'hand-left-outline',
  wallPasses: 'swap-horizontal',
  lineDribbling: 'git-commit-outline',
  yoYo: 'pulse',
  seventeens: 'repeat',
};

export const CATEGORY_ICONS: Record<Category, IconName> = {
  perimeter: 'locate-outline',
  paint: 'basketball-outline',
  playmaking: 'swap-horizontal',
  pace: 'flash-outline',
  agility: 'move-outline',
  stamina: 'pulse',
};

export const KIT_ICONS: Record<Kit, IconName> = {
  ball: 'basketball-outline',
  hoop: 'funnel-outline',
  wall: 'grid-outline',
  cones: 'triangle-outline',
  tape: 'resize-outline',
  chalk: 'pencil-outline',
};
