import type { ArenaPlayer } from '@hoops/core/arena/players.ts';
import type { ComponentProps, ReactElement } from 'react';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

export function PlayerRow({
  player: { displayName, handle, position, level },
  ...row
}: { player: ArenaPlayer } & Omit<ComponentProps<typeof ListRow>, 'title'>): ReactElement {
  const term = useStrings(termStrings);
  const caption = [`@${handle}`, position, level && term(`level.${level}`)].filter(Boolean).join(' · ');
  return <ListRow leading={<Avatar tile name={displayName} />} title={displayName} caption={caption} {...row} />;
}
