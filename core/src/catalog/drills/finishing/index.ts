import type { Drill } from '../../drill.ts';

export const finishingDrills: Drill[] = [];
