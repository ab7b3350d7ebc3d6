import type { Drill } from '../../drill.ts';

export const speedDrills: Drill[] = [];
