import type { Play } from '@hoops/core/board/play.ts';
import { useDeviceValue } from '../useDeviceValue';

type Sharing = Pick<Play, 'id' | 'sharedAt'>;

/** Far more than the plays that five teams can hold. */
const REMEMBERED = 1000;

/** A play that is shared again is news again. */
const markOf = ({ id, sharedAt }: Sharing): string => `${id} ${sharedAt}`;

export function useSeenPlays(): { isNew: (play: Sharing) => boolean; markSeen: (play: Sharing) => void } {
  const [seen = [], setSeen] = useDeviceValue<string[]>('plays.seen');
  const isNew = (play: Sharing): boolean => !seen.includes(markOf(play));
  return { isNew, markSeen: (play) => void (isNew(play) && setSeen([...seen, markOf(play)].slice(-REMEMBERED))) };
}
