import { COURT_INKS, type CourtInks } from '@/theme/courtInks';
import { usePalette } from '@/theme/usePalette';

export function useCourtInks(): CourtInks {
  return COURT_INKS[usePalette().scheme];
}
