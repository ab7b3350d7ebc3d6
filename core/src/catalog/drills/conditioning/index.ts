import type { Drill } from '../../drill.ts';

export const conditioningDrills: Drill[] = [];
