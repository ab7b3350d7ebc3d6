import type { Drill } from '../../drill.ts';

export const passingDrills: Drill[] = [];
