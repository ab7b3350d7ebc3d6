import type { Drill } from '../../drill.ts';
import { elbowToElbow } from './elbowToElbow.ts';

export const shootingDrills: Drill[] = [elbowToElbow];
