import type { Game } from '@hoops/core/games/game.ts';
import type { ReactElement } from 'react';
import type { GameLog } from '@/hooks/games/useGameLog';
import { usePendingEdits } from '@/hooks/useRecords';
import { gameStrings } from '@/i18n/games';
import { useStrings } from '@/i18n/strings';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { GameRow } from './GameRow';

/** Games logged here in a season that another phone has deleted. No season's list would show them. */
export function StrayGames({ log, onOpen }: { log: GameLog; onOpen: (game: Game) => void }): ReactElement | null {
  const t = useStrings(gameStrings);
  const unsent = new Set(usePendingEdits().map(({ record }) => record.id));
  const strays = log.games.filter(
    ({ id, seasonId }) => unsent.has(id) && !log.seasons.some((it) => it.id === seasonId),
  );
  if (strays.length === 0) return null;
  return (
    <Column gap={8}>
      <Notice accent="red" message={t('strays', { count: strays.length })} />
      {strays.map((game) => (
        <GameRow key={game.id} game={game} onOpen={onOpen} />
      ))}
    </Column>
  );
}
