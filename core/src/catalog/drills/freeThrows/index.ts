import type { Drill } from '../../drill.ts';

export const freeThrowsDrills: Drill[] = [];
