import type { Drill } from '../../drill.ts';
import { poundAndCross } from './poundAndCross.ts';

export const ballHandlingDrills: Drill[] = [poundAndCross];
