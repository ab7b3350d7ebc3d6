import type { Category, Level } from '@hoops/core/player/terms.ts';
import { totalMinutes, type Practice, type PracticeItem } from '@hoops/core/practice/practice.ts';
import { practiceStrings } from '@/i18n/practice';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { trainStrings } from '@/i18n/train';

interface PracticeText {
  title: (practice: Practice) => string;
  minutes: (count: number) => string;
  /** "90 min · 9 drills". */
  size: (items: readonly PracticeItem[]) => string;
  /** The size, and how far edits have moved it from the duration that was asked for. */
  sizeAgainst: (items: readonly PracticeItem[], durationMin: number) => string;
  /** "12 players · Advanced". */
  squad: (players: number, level: Level) => string;
  categories: (categories: readonly Category[]) => string;
}

export function usePracticeText(): PracticeText {
  const t = useStrings(practiceStrings);
  const term = useStrings(termStrings);
  const train = useStrings(trainStrings);
  const minutes: PracticeText['minutes'] = (count) => train('minutes', { count });
  const size: PracticeText['size'] = (items) =>
    `${minutes(totalMinutes(items))} · ${train('drills', { count: items.length })}`;
  return {
    minutes,
    title: ({ focus }) => t('titled', { focus: term(`category.${focus}`) }),
    size,
    sizeAgainst: (items, durationMin) => {
      const over = totalMinutes(items) - durationMin;
      return over === 0 ? size(items) : `${size(items)} · ${t(over > 0 ? 'over' : 'under', { count: Math.abs(over) })}`;
    },
    squad: (count, level) => `${t('players', { count })} · ${term(`level.${level}`)}`,
    categories: (categories) => categories.map((category) => term(`category.${category}`)).join(', '),
  };
}
