import type { Drill } from '../../drill.ts';

export const teamDrills: Drill[] = [];
