import { asShown } from '@hoops/core/games/averages.ts';
import { useFormat } from '@/i18n/format';

/** An average or a target with one decimal, and a dash for none. */
export function useAverageText(): (average: number | null) => string {
  const format = useFormat();
  return (average) => format.number(average === null ? null : asShown(average), 1);
}
