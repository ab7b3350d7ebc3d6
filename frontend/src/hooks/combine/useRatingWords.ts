import { CATEGORIES, type Category } from '@hoops/core/player/terms.ts';
import type { RatingCard } from '@hoops/core/rating/card.ts';
import { useFormat } from '@/i18n/format';
import { ratingStrings } from '@/i18n/rating';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';

export interface RatingWords {
  /** The level that the ratings are relative to, and how many categories the overall covers if not all. */
  scale: string;
  overall: string;
  category: (category: Category) => string;
  whole: string;
}

/** A card in words, mostly for screen readers. */
export function useRatingWords(card: RatingCard): RatingWords {
  const t = useStrings(ratingStrings);
  const term = useStrings(termStrings);
  const format = useFormat();
  const join = (parts: (string | false | undefined)[], by: string): string => parts.filter(Boolean).join(by);
  const rated = (name: string, rating: number | null, change: number | null): string =>
    join(
      [`${name} ${rating ?? t('unrated')}`, change !== null && t('changed', { change: format.change(change) })],
      ', ',
    );
  const listed = (title: string, categories: Category[]): string | false =>
    categories.length > 0 && `${title}: ${categories.map((category) => term(`category.${category}`)).join(', ')}`;

  const { coverage, level } = card;
  const scale = join(
    [t('scale', { level: term(`level.${level}`) }), coverage < CATEGORIES.length && t('coverage', { coverage })],
    ' · ',
  );
  const overall = rated(term('overall'), card.overall, card.change.overall);
  const category: RatingWords['category'] = (which) => {
    const carriedFrom = card.carriedFrom[which];
    const words = rated(term(`category.${which}`), card.ratings[which], card.change.ratings[which]);
    return join([words, carriedFrom && t('carried', { date: format.date(carriedFrom, 'dated') })], ', ');
  };
  const standouts = [listed(t('strengths'), card.strengths), listed(t('weaknesses'), card.weaknesses)];
  return { scale, overall, category, whole: join([overall, scale, ...CATEGORIES.map(category), ...standouts], '. ') };
}
