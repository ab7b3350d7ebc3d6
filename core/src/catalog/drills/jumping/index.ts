import type { Drill } from '../../drill.ts';

export const jumpingDrills: Drill[] = [];
