import type { Drill } from '../../drill.ts';

export const footworkDrills: Drill[] = [];
