import type { BadgeId } from '@hoops/core/badges/badges.ts';
import { GAMES } from '@hoops/core/games/game.ts';
import { SESSIONS } from '@hoops/core/plan/session.ts';
import { COMBINE_RUNS } from '@hoops/core/rating/run.ts';
import { useEffect, useState } from 'react';
import { openToast, toast } from '@/context/overlays';
import { SEEN_BADGES, useBadges, type SeenBadges } from '@/hooks/badges/useBadges';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { serverNow } from '@/hooks/useNow';
import { useObserved } from '@/hooks/useObserved';
import { usePendingEdits } from '@/hooks/useRecords';
import { badgeStrings } from '@/i18n/badges';
import { useStrings } from '@/i18n/strings';
import { haptic } from '@/platform/haptics';

const EARNING_KINDS = [GAMES.name, SESSIONS.name, COMBINE_RUNS.name];

/** The save's own message comes first, and would replace this one. */
const AFTER_SAVE_MS = 300;

/** Announces a badge on the phone that earned it. What only arrives by sync, as on a new phone, is noted in silence. */
export function BadgeAnnouncer(): null {
  const t = useStrings(badgeStrings);
  const { earned } = useBadges();
  const [seen, keepSeen] = useDeviceValue<SeenBadges>(SEEN_BADGES);
  const anotherMessageShows = useObserved(openToast) !== null;
  const edits = usePendingEdits();
  const [editedHere] = useState(() => new Set<string>());

  useEffect(() => {
    for (const { kind, record } of edits) if (EARNING_KINDS.includes(kind)) editedHere.add(record.id);
  }, [edits, editedHere]);

  useEffect(() => {
    const unseen = [...earned].filter(([id]) => !seen?.[id]);
    const isNews = ([, { earnedWith }]: (typeof unseen)[number]): boolean =>
      earnedWith ? editedHere.has(earnedWith) : editedHere.size > 0;
    const noteAll = (ids: BadgeId[]): void => {
      const now = new Date(serverNow()).toISOString();
      keepSeen({ ...seen, ...Object.fromEntries(ids.map((id) => [id, now])) });
    };

    const old = unseen.filter((badge) => !isNews(badge)).map(([id]) => id);
    if (old.length > 0) return noteAll(old);
    if (unseen.length === 0 || anotherMessageShows) return;
    const timer = setTimeout(() => {
      const ids = unseen.map(([id]) => id);
      noteAll(ids);
      haptic('success');
      toast(t('unlocked', { count: ids.length, names: ids.map((id) => t(`name.${id}`)).join(', ') }), 'success');
    }, AFTER_SAVE_MS);
    return () => clearTimeout(timer);
  }, [earned, seen, keepSeen, anotherMessageShows, editedHere, t]);

  return null;
}
