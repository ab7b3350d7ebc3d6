import { HALF_COURT_SETS } from './halfCourt.ts';
import { SPECIAL_SITUATIONS } from './specialSituations.ts';

export const TEMPLATES = [...HALF_COURT_SETS, ...SPECIAL_SITUATIONS];
