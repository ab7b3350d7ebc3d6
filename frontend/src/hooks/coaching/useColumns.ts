import { FIGURES, type Figure } from '@hoops/core/coaching/overview.ts';
import { TARGETS, type Target } from '@hoops/core/games/game.ts';
import { asShown } from '@hoops/core/games/averages.ts';
import { CATEGORIES, type Category } from '@hoops/core/player/terms.ts';
import { useMemo } from 'react';
import { coachingStrings } from '@/i18n/coaching';
import { BLANK, useFormat } from '@/i18n/format';
import { gameStrings } from '@/i18n/games';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';

export interface FigureColumn {
  figure: Figure;
  heading: string;
  /** The heading in full, for a screen reader. */
  name: string;
  write: (value: number | null) => string;
}

const isTarget = (figure: Figure): figure is Target => TARGETS.some((target) => target === figure);
const isCategory = (figure: Figure): figure is Category => CATEGORIES.some((category) => category === figure);

/** The overview's columns, in order. */
export function useColumns(): FigureColumn[] {
  const t = useStrings(coachingStrings);
  const term = useStrings(termStrings);
  const game = useStrings(gameStrings);
  const format = useFormat();
  return useMemo(() => {
    const whole: FigureColumn['write'] = (value) => (value === null ? BLANK : String(value));
    const signed: FigureColumn['write'] = (value) => (value === null ? BLANK : format.change(value));
    const average: FigureColumn['write'] = (value) => format.number(value && asShown(value), 1);
    return FIGURES.map((figure): FigureColumn => {
      if (isTarget(figure))
        return { figure, heading: game(`short.${figure}`), name: game(`name.${figure}`), write: average };
      const name = isCategory(figure)
        ? term(`category.${figure}`)
        : figure === 'overall'
          ? term(figure)
          : t(`column.${figure}`);
      return { figure, heading: name, name, write: figure === 'change' ? signed : whole };
    });
  }, [t, term, game, format]);
}
